import { Decimal } from '@/lib/numbers/decimal';
import { createMessage, type NumberOutput } from '@/lib/text/display-text';
import {
  createIntegerOutput,
  createPercentOutput,
  createQuantityOutput,
  createVerdictOutput,
} from '@/lib/text/outputs';
import type { Table } from '../charts';
import { defineCalculator } from '../define-calculator';
import { defineChoiceInput, defineIntegerInput, defineQuantityInput } from '../inputs';

/** The one-rep max ÷ the load of a set. It stays a ratio, so that 82.5 × 35 / 30 is exactly 96.25. */
type Factor = { numerator: number; denominator: number };

const FORMULAS = {
  epley: (repetitions: number): Factor => ({ numerator: 30 + repetitions, denominator: 30 }),
  brzycki: (repetitions: number): Factor => ({ numerator: 36, denominator: 37 - repetitions }),
  lombardi: (repetitions: number): Factor => ({ numerator: repetitions ** 0.1, denominator: 1 }),
};
const TABLE_ROW_COUNT = 12;

type Lift = { weight: Decimal; repetitions: number; formula: keyof typeof FORMULAS };

function getFactor(formula: Lift['formula'], repetitions: number): Factor {
  return repetitions === 1 ? { numerator: 1, denominator: 1 } : FORMULAS[formula](repetitions);
}

function calculateLoad({ weight, repetitions, formula }: Lift, targetRepetitions: number): Decimal {
  const entered = getFactor(formula, repetitions);
  const target = getFactor(formula, targetRepetitions);
  return weight
    .times(Decimal.mul(entered.numerator, target.denominator))
    .dividedBy(Decimal.mul(entered.denominator, target.numerator));
}

function rateReliability(repetitions: number): string {
  if (repetitions <= 5) return 'high';
  return repetitions <= 10 ? 'moderate' : 'low';
}

function createLoadTable(lift: Lift, createLoadOutput: (repetitions: number) => NumberOutput): Table {
  return {
    type: 'table',
    headers: ['inputs.repetitions', 'labels.load', 'labels.shareOfMax'].map((key) => createMessage(key)),
    getRows: () =>
      Array.from({ length: TABLE_ROW_COUNT }, (_, index) => {
        const repetitions = index + 1;
        const { numerator, denominator } = getFactor(lift.formula, repetitions);
        const share = createPercentOutput((100 * denominator) / numerator, 0);
        return {
          cells: [createIntegerOutput(repetitions), createLoadOutput(repetitions), share],
          isHighlighted: repetitions === lift.repetitions,
        };
      }),
  };
}

export const oneRepMax = defineCalculator({
  inputs: {
    weight: defineQuantityInput({
      units: ['kilogram', 'pound'],
      min: 1,
      max: 600,
      example: 80,
      usUnit: 'pound',
      usExample: 175,
      isHalfWidth: true,
    }),
    repetitions: defineIntegerInput({
      min: 1,
      max: 15,
      example: 5,
      aboveMaxErrorKey: 'tooManyRepetitions',
      isHalfWidth: true,
    }),
    formula: defineChoiceInput({ options: ['epley', 'brzycki', 'lombardi'] }),
  },
  compute(lift, { getUnit }) {
    const weightUnits = { unit: 'kilogram', displayUnit: getUnit('weight') } as const;
    const createLoadOutput = (repetitions: number): NumberOutput =>
      createQuantityOutput(calculateLoad(lift, repetitions), { ...weightUnits, fractionDigits: 1 });
    const maximum = createLoadOutput(1);

    return {
      primaryKey: 'oneRepMax',
      outputs: {
        oneRepMax: maximum,
        threeRepMax: createLoadOutput(3),
        fiveRepMax: createLoadOutput(5),
        tenRepMax: createLoadOutput(10),
        reliability: createVerdictOutput(rateReliability(lift.repetitions)),
      },
      summary: createMessage('summary', {
        count: lift.repetitions,
        weight: createQuantityOutput(lift.weight, { ...weightUnits, maxFractionDigits: 2 }),
      }),
      detailKeys: ['reliability'],
      insight: createMessage('insight', { weight: maximum }),
      getVisuals: () => [createLoadTable(lift, createLoadOutput)],
    };
  },
});

import { ZERO, type DecimalValue } from '@/lib/numbers/decimal';
import { createMessage, type NumberOutput, type TextOutput } from '@/lib/text/display-text';
import {
  createIntegerOutput,
  createNumberOutput,
  createTextOutput,
  createVerdictOutput,
} from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import { createFieldError, createNote, defineCalculator } from '../define-calculator';
import {
  defineIntegerInput,
  defineModeInput,
  defineNumberInput,
  defineOptionalInput,
  defineRowsInput,
} from '../inputs';
import type { PlateGroup } from './diagrams';
import { PLATE_WEIGHT_STEP, selectPlates, type PlateStack } from './select-plates';

type WeightUnit = 'kilogram' | 'pound';

const STANDARD_PLATE_WEIGHTS: Record<WeightUnit, number[]> = {
  kilogram: [25, 20, 15, 10, 5, 2.5, 1.25],
  pound: [45, 35, 25, 10, 5, 2.5],
};
const STANDARD_PAIR_COUNT = 10;
const COMPETITION_COLORS: Record<WeightUnit, Partial<Record<number, PlateGroup['color']>>> = {
  kilogram: { 25: 'red', 20: 'blue', 15: 'amber', 10: 'green' },
  pound: { 55: 'red', 45: 'blue', 35: 'amber', 25: 'green' },
};
/** A longer list is displayed with counts, such as "6 × 25 + 10". */
const MAX_LISTED_PLATE_COUNT = 5;

function defineLoadInputs(unit: WeightUnit, examples: { targetWeight: number; barWeight: number }) {
  return {
    targetWeight: defineNumberInput({
      min: 1,
      max: 1500,
      example: examples.targetWeight,
      unit,
      isHalfWidth: true,
    }),
    barWeight: defineNumberInput({ min: 0, max: 100, example: examples.barWeight, unit, isHalfWidth: true }),
    collarWeight: defineOptionalInput(defineNumberInput({ min: 0, max: 20, unit })),
    plates: defineRowsInput({
      fields: {
        plateWeight: defineNumberInput({ min: PLATE_WEIGHT_STEP, max: 100, unit, isHalfWidth: true }),
        pairCount: defineIntegerInput({ min: 1, max: 20, isHalfWidth: true }),
      },
      minRowCount: 0,
      maxRowCount: 12,
    }),
  };
}

function createWeightOutput(weight: DecimalValue, unit?: WeightUnit): NumberOutput {
  return createNumberOutput(weight, { unit, maxFractionDigits: 2 });
}

function listPlateWeights(selection: PlateStack[]): number[] {
  return selection.flatMap(({ weight, count }) => new Array<number>(count).fill(weight));
}

function createPlateListOutput(selection: PlateStack[]): TextOutput {
  const joinTerms = (terms: (string | number)[]) =>
    createTextOutput(terms.join(' + '), { hasDecimalPoints: true });
  const plateWeights = listPlateWeights(selection);
  const output = joinTerms(plateWeights);
  if (plateWeights.length === 0) return { ...output, display: createMessage('labels.barOnly') };
  if (plateWeights.length <= MAX_LISTED_PLATE_COUNT) return output;
  const countedTerms = selection.map(({ weight, count }) => (count > 1 ? `${count} × ${weight}` : weight));
  return { ...output, display: joinTerms(countedTerms) };
}

function createPlateGroup({ weight, count }: PlateStack, unit: WeightUnit): PlateGroup {
  return {
    label: createWeightOutput(weight),
    legendLabel: createMessage('labels.plateCount', {
      number: count,
      weight: createWeightOutput(weight, unit),
    }),
    color: COMPETITION_COLORS[unit][weight] ?? 'gray',
    kilograms: convertQuantity(weight, unit, 'kilogram').toNumber(),
    count,
  };
}

export const barbellPlates = defineCalculator({
  inputs: {
    weightUnit: defineModeInput({
      modes: {
        kilogram: defineLoadInputs('kilogram', { targetWeight: 100, barWeight: 20 }),
        pound: defineLoadInputs('pound', { targetWeight: 225, barWeight: 45 }),
      },
      usExample: 'pound',
    }),
  },
  compute({ weightUnit: { id: unit, targetWeight, barWeight, collarWeight = ZERO, plates } }) {
    const invalidIndex = plates.findIndex(({ plateWeight }) => !plateWeight.mod(PLATE_WEIGHT_STEP).isZero());
    if (invalidIndex !== -1) {
      const step = createWeightOutput(PLATE_WEIGHT_STEP, unit);
      return createFieldError(`plates.${invalidIndex}.plateWeight`, 'plateStep', { step });
    }
    const emptyWeight = barWeight.plus(collarWeight);
    if (targetWeight.lessThan(emptyWeight)) {
      return createFieldError('targetWeight', 'belowBar', { weight: createWeightOutput(emptyWeight, unit) });
    }

    const availableStacks =
      plates.length > 0
        ? plates.map(({ plateWeight, pairCount }) => ({ weight: plateWeight.toNumber(), count: pairCount }))
        : STANDARD_PLATE_WEIGHTS[unit].map((weight) => ({ weight, count: STANDARD_PAIR_COUNT }));
    const stepsPerSide = targetWeight
      .minus(emptyWeight)
      .divToInt(2 * PLATE_WEIGHT_STEP)
      .toNumber();
    const selection = selectPlates(availableStacks, stepsPerSide * PLATE_WEIGHT_STEP);
    const plateWeights = listPlateWeights(selection);
    const loaded = emptyWeight.plus(2 * plateWeights.reduce((total, weight) => total + weight, 0));
    const isExact = loaded.equals(targetWeight);
    const platesPerSide = createPlateListOutput(selection);
    const loadedWeight = createWeightOutput(loaded, unit);
    const shortfall = createWeightOutput(targetWeight.minus(loaded), unit);

    return {
      primaryKey: 'platesPerSide',
      outputs: {
        platesPerSide,
        loadedWeight,
        shortfall,
        plateCountPerSide: createIntegerOutput(plateWeights.length),
        loadStatus: createVerdictOutput(isExact ? 'exact' : 'roundedDown'),
      },
      summary: createMessage(isExact ? 'summaries.exact' : 'summaries.roundedDown', {
        weight: loadedWeight,
        shortfall,
      }),
      detailKeys: [],
      notes: isExact ? [] : [createNote('info', 'roundedDown')],
      insight: createMessage(plateWeights.length > 0 ? 'insights.loaded' : 'insights.barOnly', {
        weight: loadedWeight,
        plates: platesPerSide,
      }),
      cardDetail: loadedWeight,
      getVisuals: () => [
        {
          type: 'barbell',
          title: createMessage(selection.length > 0 ? 'outputs.platesPerSide' : 'labels.barOnly'),
          plateGroups: selection.map((stack) => createPlateGroup(stack, unit)),
          hasCollar: !collarWeight.isZero(),
        },
      ],
    };
  },
});

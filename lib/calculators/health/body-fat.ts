import { Decimal } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createNumberOutput, createQuantityOutput, createVerdictOutput } from '@/lib/text/outputs';
import { createFieldError, createNote, defineCalculator } from '../define-calculator';
import {
  defineHeightInput,
  defineTapeInput,
  optionalBodyWeightInput,
  type Sex,
} from '../formulas/body-inputs';
import { createRatingGauge, findRatingId, type RatingScale } from '../formulas/rating-scale';
import { calculateShare } from '../formulas/shares';
import { defineModeInput } from '../inputs';
import type { MeasuringGuide, MeasuringSite } from './diagrams';

/** A result below a scale's `min` is rejected. */
const SCALES: Record<Sex, RatingScale> = {
  female: createScale(8, [14, 21, 25, 32, 45]),
  male: createScale(2, [6, 14, 18, 25, 38]),
};
const MAX_PERCENT = 60;

const INSTRUCTION_KEYS: Record<Sex, [MeasuringSite, string][]> = {
  female: [
    ['neck', 'belowLarynx'],
    ['waist', 'atNarrowest'],
    ['hip', 'atWidest'],
  ],
  male: [
    ['neck', 'belowLarynx'],
    ['waist', 'atNavel'],
  ],
};

/** In centimeters. */
type Measurements = { height: Decimal; neck: Decimal; waist: Decimal } & (
  { id: 'female'; hip: Decimal } | { id: 'male' }
);

const commonInputs = {
  height: defineHeightInput({ example: 178 }),
  neck: defineTapeInput({ min: 20, max: 70, example: 38, usExample: 15 }),
  waist: defineTapeInput({ min: 40, max: 200, example: 86, usExample: 34 }),
};

function createScale(min: number, bandEnds: number[]): RatingScale {
  const bands = [
    { id: 'veryLow', color: 'blue' },
    { id: 'athletic', color: 'teal' },
    { id: 'fit', color: 'green' },
    { id: 'average', color: 'amber' },
    { id: 'high', color: 'red' },
  ] as const;
  return { min, fractionDigits: 1, bands: bands.map((band, index) => ({ ...band, end: bandEnds[index] })) };
}

/** The US Navy equations of Hodgdon and Beckett, in grams per milliliter. */
function calculateBodyDensity(body: Measurements): number {
  const heightLogarithm = Math.log10(body.height.toNumber());
  const girth = body.waist.minus(body.neck);
  return body.id === 'male'
    ? 1.0324 - 0.19077 * Math.log10(girth.toNumber()) + 0.15456 * heightLogarithm
    : 1.29579 - 0.35004 * Math.log10(girth.plus(body.hip).toNumber()) + 0.221 * heightLogarithm;
}

function createMeasuringGuide(sex: Sex): MeasuringGuide {
  return {
    type: 'measuringGuide',
    title: createMessage('labels.whereToMeasure'),
    sex,
    sites: INSTRUCTION_KEYS[sex].map(([id, instructionKey]) => ({
      id,
      label: createMessage(`inputs.${id}`),
      instruction: createMessage(`labels.${instructionKey}`),
    })),
  };
}

export const bodyFat = defineCalculator({
  inputs: {
    sex: defineModeInput({
      modes: {
        female: { ...commonInputs, hip: defineTapeInput({ min: 50, max: 200, example: 98, usExample: 39 }) },
        male: commonInputs,
      },
      example: 'male',
    }),
    weight: optionalBodyWeightInput,
  },
  compute({ sex: body, weight }, { getUnit }) {
    if (body.waist.lte(body.neck)) return createFieldError('waist', 'implausibleMeasurements');

    const scale = SCALES[body.id];
    const percent = new Decimal(495 / calculateBodyDensity(body) - 450).toDecimalPlaces(1);
    if (percent.lessThan(scale.min) || percent.greaterThan(MAX_PERCENT)) {
      return createFieldError('waist', 'implausibleMeasurements');
    }

    const categoryId = findRatingId(scale, percent);
    const bodyFatPercent = createNumberOutput(percent, { unit: 'percent', fractionDigits: 1 });
    const createMassOutput = (sharePercent: Decimal) =>
      weight &&
      createQuantityOutput(calculateShare(weight, sharePercent), {
        unit: 'kilogram',
        displayUnit: getUnit('weight'),
        fractionDigits: 1,
      });
    const summary = createVerdictOutput(categoryId);

    return {
      primaryKey: 'bodyFatPercent',
      outputs: {
        bodyFatPercent,
        fatCategory: summary,
        fatMass: createMassOutput(percent),
        leanMass: createMassOutput(Decimal.sub(100, percent)),
      },
      summary,
      cardDetail: summary,
      detailKeys: ['fatMass', 'leanMass'],
      notes: categoryId === 'veryLow' ? [createNote('warning', 'veryLow')] : [],
      insight: createMessage(`insights.${categoryId}`, { percent: bodyFatPercent }),
      getVisuals: () => [
        { ...createRatingGauge(scale, percent), valueText: bodyFatPercent },
        createMeasuringGuide(body.id),
      ],
    };
  },
});

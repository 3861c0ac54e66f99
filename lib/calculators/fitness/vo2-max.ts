import { Decimal, removeRoundingError } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createNumberOutput, createVerdictOutput } from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import { createFieldError, defineCalculator } from '../define-calculator';
import { ADULT_AGE, defineBodyWeightInput, defineSexInput } from '../formulas/body-inputs';
import { createRatingGauge, findRatingId, type RatingScale } from '../formulas/rating-scale';
import { SECONDS_PER_MINUTE } from '../formulas/time-units';
import {
  defineDurationInput,
  defineIntegerInput,
  defineModeInput,
  defineOptionalInput,
  defineQuantityInput,
} from '../inputs';
import type { ParsedValues } from '../inputs/input';
import { calculateTanakaMaximum, defineHeartRateInput, RESTING_HEART_RATE_RANGE } from './heart-rate';
import { getPercentiles, type Percentiles } from './vo2-max-norms';

// In mL/kg/min.
const MIN_PLAUSIBLE_UPTAKE = 10;
const MAX_PLAUSIBLE_UPTAKE = 95;
const RESTING_UPTAKE = 3.5;

const UPTAKE_FORMAT = { unit: 'milliliter-per-kilogram-minute', fractionDigits: 1 } as const;

const inputs = {
  method: defineModeInput({
    modes: {
      cooperRun: {
        distance: defineQuantityInput({
          units: ['meter', 'kilometer', 'mile', 'yard'],
          min: 1000,
          max: 4700,
          example: 2400,
          usUnit: 'mile',
          usExample: 1.5,
        }),
      },
      rockportWalk: {
        walkTime: defineDurationInput({
          minSeconds: 9 * SECONDS_PER_MINUTE,
          maxSeconds: 30 * SECONDS_PER_MINUTE,
          example: '0:14:00',
        }),
        finishHeartRate: defineHeartRateInput({ min: 60, max: 220, example: 130 }),
        weight: defineBodyWeightInput({ max: 200, example: 70 }),
      },
      heartRateRatio: {
        restingHeartRate: defineHeartRateInput({ ...RESTING_HEART_RATE_RANGE, example: 60 }),
        measuredMaximumHeartRate: defineOptionalInput(defineHeartRateInput({ min: 130, max: 230 })),
      },
    },
  }),
  sex: defineSexInput('male'),
  age: defineIntegerInput({ min: ADULT_AGE, max: 90, example: 30, unitLabel: 'yearsOfAge' }),
};

function estimateUptake({ method, sex, age }: ParsedValues<typeof inputs>): Decimal {
  switch (method.id) {
    case 'cooperRun':
      return method.distance.minus(504.9).dividedBy(44.73);
    case 'rockportWalk':
      return Decimal.sum(
        132.853,
        convertQuantity(method.weight, 'kilogram', 'pound').times(-0.0769),
        Decimal.mul(age, -0.3877),
        sex === 'male' ? 6.315 : 0,
        convertQuantity(method.walkTime, 'second', 'minute').times(-3.2649),
        Decimal.mul(method.finishHeartRate, -0.1565),
      );
    case 'heartRateRatio': {
      const maximum = method.measuredMaximumHeartRate ?? calculateTanakaMaximum(age);
      return Decimal.mul(15.3, maximum).dividedBy(method.restingHeartRate);
    }
  }
}

function createScale([lowerQuartile, median, upperQuartile, topDecile]: Percentiles): RatingScale {
  const outerBandWidth = (topDecile - lowerQuartile) / 3;
  return {
    min: Math.floor(lowerQuartile - outerBandWidth),
    fractionDigits: 1,
    bands: [
      { id: 'low', end: lowerQuartile, color: 'red' },
      { id: 'belowAverage', end: median, color: 'amber' },
      { id: 'aboveAverage', end: upperQuartile, color: 'green' },
      { id: 'high', end: topDecile, color: 'blue' },
      { id: 'veryHigh', end: Math.ceil(topDecile + outerBandWidth), color: 'violet' },
    ],
  };
}

export const vo2Max = defineCalculator({
  inputs,
  compute(values) {
    const uptake = removeRoundingError(estimateUptake(values)).toDecimalPlaces(1);
    // The limits of the Cooper distance keep that method's result plausible.
    if (uptake.lessThan(MIN_PLAUSIBLE_UPTAKE) || uptake.greaterThan(MAX_PLAUSIBLE_UPTAKE)) {
      const path = values.method.id === 'rockportWalk' ? 'walkTime' : 'restingHeartRate';
      return createFieldError(path, 'implausibleResult');
    }

    const percentiles = getPercentiles(values.sex, values.age);
    const [, median] = percentiles;
    const scale = createScale(percentiles);
    const ratingId = findRatingId(scale, uptake);
    const summary = createVerdictOutput(ratingId);

    return {
      primaryKey: 'vo2Max',
      outputs: {
        vo2Max: createNumberOutput(uptake, UPTAKE_FORMAT),
        fitnessRating: summary,
        ageGroupMedian: createNumberOutput(median, UPTAKE_FORMAT),
        metabolicEquivalents: createNumberOutput(uptake.dividedBy(RESTING_UPTAKE), { fractionDigits: 1 }),
      },
      summary,
      cardDetail: summary,
      detailKeys: ['ageGroupMedian', 'metabolicEquivalents'],
      insight: createMessage(`insights.${ratingId}`, {
        value: createNumberOutput(uptake, { fractionDigits: 1 }),
      }),
      getVisuals: () => [createRatingGauge(scale, uptake)],
    };
  },
});

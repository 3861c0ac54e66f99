import { Decimal, removeRoundingError, ZERO } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createNumberOutput, createQuantityOutput, createVerdictOutput } from '@/lib/text/outputs';
import { createNote, defineCalculator } from '../define-calculator';
import { defineHeightInput, defineTapeInput } from '../formulas/body-inputs';
import { createRatingGauge, findRatingId, type RatingScale } from '../formulas/rating-scale';

const SCALE: RatingScale = {
  min: 0.3,
  fractionDigits: 2,
  bands: [
    { id: 'low', end: 0.4, color: 'blue' },
    { id: 'healthy', end: 0.5, color: 'green' },
    { id: 'increased', end: 0.6, color: 'amber' },
    { id: 'high', end: 0.75, color: 'red' },
  ],
};

/** Returns the largest multiple of 0.1 cm whose rounded ratio is below 0.50. */
function calculateMaximumHealthyWaist(height: Decimal): Decimal {
  return removeRoundingError(height.times(0.495)).toDecimalPlaces(1, Decimal.ROUND_CEIL).minus(0.1);
}

export const waistToHeight = defineCalculator({
  inputs: {
    waist: defineTapeInput({ min: 40, max: 250, example: 80, usExample: 32 }),
    height: defineHeightInput({ example: 175 }),
  },
  compute({ waist, height }, { getUnit }) {
    const ratio = waist.dividedBy(height).toDecimalPlaces(2);
    const categoryId = findRatingId(SCALE, ratio);
    const isAboveRange = categoryId === 'increased' || categoryId === 'high';
    const maximumWaist = calculateMaximumHealthyWaist(height);
    const waistToHeightRatio = createNumberOutput(ratio, { fractionDigits: 2 });
    const waistFormat = { unit: 'centimeter', displayUnit: getUnit('waist'), fractionDigits: 1 } as const;
    const summary = createVerdictOutput(categoryId);

    return {
      primaryKey: 'waistToHeightRatio',
      outputs: {
        waistToHeightRatio,
        riskCategory: summary,
        maximumHealthyWaist: createQuantityOutput(maximumWaist, waistFormat),
        waistAboveRange: createQuantityOutput(isAboveRange ? waist.minus(maximumWaist) : ZERO, waistFormat),
      },
      summary,
      cardDetail: summary,
      detailKeys: isAboveRange ? ['maximumHealthyWaist', 'waistAboveRange'] : ['maximumHealthyWaist'],
      notes: categoryId === 'low' ? [createNote('warning', 'possiblyUnderweight')] : [],
      insight: createMessage(`insights.${categoryId}`, { ratio: waistToHeightRatio }),
      getVisuals: () => [createRatingGauge(SCALE, ratio)],
    };
  },
});

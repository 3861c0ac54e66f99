import type { Decimal } from '@/lib/numbers/decimal';
import { createMessage, createTextList } from '@/lib/text/display-text';
import { createIntegerOutput } from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { ComparisonBars } from '../charts';
import { defineCalculator } from '../define-calculator';
import { adultAgeInput, bodyWeightInput, defineHeightInput, defineSexInput } from '../formulas/body-inputs';
import {
  BODY_FAT_PERCENT_RANGE,
  calculateHarrisBenedictRate,
  calculateKatchMcArdleRate,
  calculateMifflinStJeorRate,
  createCalorieOutput,
  createDailyCalorieOutput,
} from '../formulas/energy-expenditure';
import { HOURS_PER_DAY } from '../formulas/time-units';
import { defineModeInput, definePercentInput } from '../inputs';

const LOW_ESTIMATE_FACTOR = 0.9;
const HIGH_ESTIMATE_FACTOR = 1.1;

const profileInputs = {
  sex: defineSexInput('male'),
  age: adultAgeInput,
  height: defineHeightInput({ example: 175 }),
};

function createFormulaBars(rates: Record<string, Decimal>, selectedFormulaId: string): ComparisonBars {
  return {
    type: 'comparisonBars',
    bars: Object.entries(rates).map(([formulaId, rate]) => ({
      label: createMessage(`options.${formulaId}`),
      value: rate.toNumber(),
      valueText: createCalorieOutput(rate),
      isHighlighted: formulaId === selectedFormulaId,
    })),
  };
}

export const basalMetabolicRate = defineCalculator({
  inputs: {
    formula: defineModeInput({
      modes: {
        mifflinStJeor: profileInputs,
        harrisBenedict: profileInputs,
        katchMcArdle: { bodyFatPercent: definePercentInput({ ...BODY_FAT_PERCENT_RANGE, example: 20 }) },
      },
    }),
    weight: bodyWeightInput,
  },
  compute({ formula, weight }) {
    const rates: Record<string, Decimal> =
      formula.id === 'katchMcArdle'
        ? { katchMcArdle: calculateKatchMcArdleRate(weight, formula.bodyFatPercent) }
        : {
            mifflinStJeor: calculateMifflinStJeorRate({ ...formula, weight }),
            harrisBenedict: calculateHarrisBenedictRate({ ...formula, weight }),
          };
    const rate = rates[formula.id];
    const kilojoules = createIntegerOutput(convertQuantity(rate, 'kilocalorie', 'kilojoule'), {
      unit: 'kilojoule',
    });

    return {
      primaryKey: 'basalMetabolicRate',
      outputs: {
        basalMetabolicRate: createDailyCalorieOutput(rate),
        hourlyEnergy: createCalorieOutput(rate.dividedBy(HOURS_PER_DAY)),
        lowEstimate: createCalorieOutput(rate.times(LOW_ESTIMATE_FACTOR)),
        highEstimate: createCalorieOutput(rate.times(HIGH_ESTIMATE_FACTOR)),
      },
      summary: createTextList([kilojoules, createMessage(`options.${formula.id}`)]),
      detailKeys: ['lowEstimate', 'highEstimate', 'hourlyEnergy'],
      insight: createMessage('insight', { calories: createCalorieOutput(rate) }),
      getVisuals: () => [createFormulaBars(rates, formula.id)],
    };
  },
});

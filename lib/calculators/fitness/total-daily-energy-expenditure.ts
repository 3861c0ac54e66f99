import type { Decimal } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createVerdictOutput } from '@/lib/text/outputs';
import type { Donut } from '../charts';
import { defineCalculator } from '../define-calculator';
import { adultAgeInput, bodyWeightInput, defineHeightInput, defineSexInput } from '../formulas/body-inputs';
import {
  BODY_FAT_PERCENT_RANGE,
  calculateKatchMcArdleRate,
  calculateMifflinStJeorRate,
  calculateTotalEnergy,
  createCalorieOutput,
  createDailyCalorieOutput,
  defineActivityLevelInput,
} from '../formulas/energy-expenditure';
import { DAYS_PER_WEEK } from '../formulas/time-units';
import { defineOptionalInput, definePercentInput } from '../inputs';
import type { CalculatorLink } from './diagrams';

const DIGESTION_SHARE = 0.1;
const SLICES = [
  { outputKey: 'restingEnergy', color: 'accent' },
  { outputKey: 'activityEnergy', color: 'teal' },
  { outputKey: 'digestionEnergy', color: 'amber' },
] as const;

const CALORIE_INTAKE_LINK: CalculatorLink = {
  type: 'calculatorLink',
  calculatorId: 'calorie-intake',
  label: createMessage('health:calorie-intake.name'),
  detail: createMessage('labels.getEatingTarget'),
};

type EnergyParts = Record<(typeof SLICES)[number]['outputKey'], Decimal>;

function createEnergyDonut(parts: EnergyParts): Donut {
  return {
    type: 'donut',
    slices: SLICES.map(({ outputKey, color }) => ({
      label: createMessage(`outputs.${outputKey}`),
      color,
      value: parts[outputKey].toNumber(),
      valueText: createCalorieOutput(parts[outputKey]),
    })),
  };
}

export const totalDailyEnergyExpenditure = defineCalculator({
  inputs: {
    sex: defineSexInput('male'),
    age: adultAgeInput,
    height: defineHeightInput({ example: 175 }),
    weight: bodyWeightInput,
    activityLevel: defineActivityLevelInput('moderate'),
    bodyFatPercent: defineOptionalInput(definePercentInput(BODY_FAT_PERCENT_RANGE)),
  },
  compute({ activityLevel, bodyFatPercent, ...profile }) {
    const restingRate = bodyFatPercent
      ? calculateKatchMcArdleRate(profile.weight, bodyFatPercent)
      : calculateMifflinStJeorRate(profile);
    const total = calculateTotalEnergy(restingRate, activityLevel);
    const restingEnergy = restingRate.round();
    const digestionEnergy = total.times(DIGESTION_SHARE).round();
    const activityEnergy = total.minus(restingEnergy).minus(digestionEnergy);

    return {
      primaryKey: 'totalEnergy',
      outputs: {
        totalEnergy: createDailyCalorieOutput(total),
        restingEnergy: createDailyCalorieOutput(restingEnergy),
        activityEnergy: createDailyCalorieOutput(activityEnergy),
        digestionEnergy: createDailyCalorieOutput(digestionEnergy),
        weeklyEnergy: createCalorieOutput(total.times(DAYS_PER_WEEK)),
        formulaUsed: createVerdictOutput(bodyFatPercent ? 'katchMcArdle' : 'mifflinStJeor'),
      },
      summary: createMessage('summary', { calories: createCalorieOutput(restingEnergy) }),
      detailKeys: ['weeklyEnergy', 'formulaUsed'],
      insight: createMessage('insight', { calories: createCalorieOutput(total) }),
      getVisuals: () => [
        createEnergyDonut({ restingEnergy, activityEnergy, digestionEnergy }),
        CALORIE_INTAKE_LINK,
      ],
    };
  },
});

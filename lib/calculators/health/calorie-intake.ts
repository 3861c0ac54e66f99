import { Decimal, ZERO } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createIntegerOutput, createQuantityOutput, createVerdictOutput } from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { ComparisonBars } from '../charts';
import { createFieldError, createNote, defineCalculator, type InvalidEvaluation } from '../define-calculator';
import {
  adultAgeInput,
  bodyWeightInput,
  defineHeightInput,
  defineSexInput,
  optionalBodyWeightInput,
  type Sex,
} from '../formulas/body-inputs';
import {
  calculateMifflinStJeorRate,
  calculateTotalEnergy,
  createCalorieOutput,
  defineActivityLevelInput,
  type BodyProfile,
} from '../formulas/energy-expenditure';
import { defineModeInput, defineQuantityInput } from '../inputs';
import { calculateBodyMassIndex, MIN_NORMAL_BMI } from './body-mass-index';

const MIN_DAILY_CALORIES: Record<Sex, number> = { female: 1200, male: 1500 };
/** 7700 kcal per kilogram, spread over 7 days. */
const DAILY_CALORIES_PER_WEEKLY_KILOGRAM = 1100;

type Goal = { id: 'maintain' } | { id: 'lose' | 'gain'; weeklyChange: Decimal; targetWeight?: Decimal };

const weightChangeInputs = {
  weeklyChange: defineQuantityInput({
    units: ['kilogram', 'pound'],
    min: 0.1,
    max: 1,
    example: 0.5,
    usUnit: 'pound',
    usExample: 1,
  }),
  targetWeight: optionalBodyWeightInput,
};

function findGoalError(goal: Goal, { weight, height }: BodyProfile): InvalidEvaluation | undefined {
  if (goal.id === 'maintain') return undefined;
  const { targetWeight } = goal;
  if (goal.id === 'gain') {
    return targetWeight?.lte(weight) ? createFieldError('targetWeight', 'targetNotAbove') : undefined;
  }

  const meters = convertQuantity(height, 'centimeter', 'meter');
  const isUnderweight = (kilograms: Decimal): boolean =>
    calculateBodyMassIndex(kilograms, meters).lessThan(MIN_NORMAL_BMI);
  if (isUnderweight(weight)) return createFieldError('goal', 'alreadyUnderweight');
  if (targetWeight?.gte(weight)) return createFieldError('targetWeight', 'targetNotBelow');
  if (targetWeight && isUnderweight(targetWeight))
    return createFieldError('targetWeight', 'targetUnderweight');
  return undefined;
}

function calculateAdjustment(goal: Goal): Decimal {
  if (goal.id === 'maintain') return ZERO;
  const calories = goal.weeklyChange.times(DAILY_CALORIES_PER_WEEKLY_KILOGRAM).round();
  return goal.id === 'lose' ? calories.negated() : calories;
}

function countWeeks(weightChange: Decimal, dailyBalance: Decimal): Decimal {
  return weightChange.times(DAILY_CALORIES_PER_WEEKLY_KILOGRAM).dividedBy(dailyBalance).ceil();
}

function createCalorieBars(maintenance: Decimal, target: Decimal, minimum: number): ComparisonBars {
  const createBar = (outputKey: string, calories: Decimal) => ({
    label: createMessage(`outputs.${outputKey}`),
    value: calories.toNumber(),
    valueText: createCalorieOutput(calories),
  });
  return {
    type: 'comparisonBars',
    bars: [
      createBar('maintenanceCalories', maintenance),
      { ...createBar('dailyCalories', target), isHighlighted: true },
    ],
    referenceLine: {
      value: minimum,
      label: createMessage('labels.safeMinimum', { calories: createCalorieOutput(minimum) }),
    },
  };
}

export const calorieIntake = defineCalculator({
  inputs: {
    sex: defineSexInput('female'),
    age: adultAgeInput,
    height: defineHeightInput({ example: 165 }),
    weight: bodyWeightInput,
    activityLevel: defineActivityLevelInput('light'),
    goal: defineModeInput({ modes: { lose: weightChangeInputs, maintain: {}, gain: weightChangeInputs } }),
  },
  compute({ activityLevel, goal, ...profile }, { getUnit }) {
    const goalError = findGoalError(goal, profile);
    if (goalError) return goalError;

    const maintenance = calculateTotalEnergy(calculateMifflinStJeorRate(profile), activityLevel);
    const minimum = MIN_DAILY_CALORIES[profile.sex];
    const requested = maintenance.plus(calculateAdjustment(goal));
    const target = Decimal.max(requested, minimum);
    const calories = createCalorieOutput(target);
    const hasNoSafeDeficit = goal.id === 'lose' && maintenance.lte(minimum);
    const limitedStatus = hasNoSafeDeficit ? 'noSafeDeficit' : 'raisedToMinimum';
    const status = requested.lessThan(minimum) ? limitedStatus : 'asRequested';
    const calculation = {
      primaryKey: 'dailyCalories',
      outputs: {
        dailyCalories: { ...calories, unitLabel: 'perDay' },
        maintenanceCalories: createCalorieOutput(maintenance),
        targetStatus: createVerdictOutput(status),
      },
      notes: status === 'asRequested' ? [] : [createNote('warning', status)],
      getVisuals: () => [createCalorieBars(maintenance, target, minimum)],
    };
    if (goal.id === 'maintain' || hasNoSafeDeficit) {
      const textKey = status === 'asRequested' ? 'maintain' : 'minimum';
      return {
        ...calculation,
        summary: createMessage(`summaries.${textKey}`),
        detailKeys: [],
        insight: createMessage(`insights.${textKey}`, { calories }),
      };
    }

    const dailyBalance = target.minus(maintenance);
    const weeklyChange = dailyBalance.dividedBy(DAILY_CALORIES_PER_WEEKLY_KILOGRAM);
    const format = { unit: 'kilogram', displayUnit: getUnit('weeklyChange'), maxFractionDigits: 2 } as const;
    const change = createQuantityOutput(weeklyChange.abs(), format);
    const weekCount = goal.targetWeight && countWeeks(goal.targetWeight.minus(profile.weight), dailyBalance);
    return {
      ...calculation,
      outputs: {
        ...calculation.outputs,
        expectedWeeklyChange: createQuantityOutput(weeklyChange, { ...format, isSigned: true }),
        weeksToTarget: weekCount && createIntegerOutput(weekCount, { unitLabel: 'weeks' }),
      },
      summary: createMessage(`summaries.${goal.id}`, { change }),
      detailKeys: ['expectedWeeklyChange', 'weeksToTarget'],
      insight: createMessage(`insights.${goal.id}`, { calories, change }),
    };
  },
});

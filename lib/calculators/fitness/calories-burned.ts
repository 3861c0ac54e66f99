import { Decimal, type DecimalValue } from '@/lib/numbers/decimal';
import { createMessage, createTextList } from '@/lib/text/display-text';
import { createDurationOutput, createNumberOutput, createVerdictOutput } from '@/lib/text/outputs';
import type { ComparisonBars } from '../charts';
import { defineCalculator } from '../define-calculator';
import { bodyWeightInput } from '../formulas/body-inputs';
import { createCalorieOutput } from '../formulas/energy-expenditure';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../formulas/time-units';
import { defineDurationInput, defineModeInput, defineNumberInput } from '../inputs';
import { ACTIVITIES, type ActivityId } from './activities';

const COMPARED_ACTIVITY_IDS: ActivityId[] = ['walkingBrisk', 'cyclingModerate', 'runningModerate'];

type Workout = { weight: Decimal; duration: number };

const listedActivityModes = Object.fromEntries(Object.keys(ACTIVITIES).map((id) => [id, {}])) as Record<
  ActivityId,
  Record<never, never>
>;

/** One MET is 3.5 mL of oxygen per kilogram and minute, and 200 mL of oxygen release 1 kcal. */
function calculateCalories(met: DecimalValue, { weight, duration }: Workout): Decimal {
  return weight
    .times(met)
    .times(3.5)
    .times(duration)
    .dividedBy(200 * SECONDS_PER_MINUTE);
}

function classifyIntensity(met: Decimal): string {
  if (met.lessThan(3)) return 'light';
  return met.lessThan(6) ? 'moderate' : 'vigorous';
}

function createActivityBars(activityId: string, met: Decimal, workout: Workout): ComparisonBars {
  const createBar = (id: string, barMet: DecimalValue) => {
    const calories = calculateCalories(barMet, workout);
    return {
      label: createMessage(`options.${id}`),
      value: calories.toNumber(),
      valueText: createCalorieOutput(calories),
      isHighlighted: id === activityId,
    };
  };
  const otherIds = COMPARED_ACTIVITY_IDS.filter((id) => id !== activityId);
  return {
    type: 'comparisonBars',
    title: createMessage('labels.inTheSameTime'),
    bars: [createBar(activityId, met), ...otherIds.map((id) => createBar(id, ACTIVITIES[id].met))],
  };
}

export const caloriesBurned = defineCalculator({
  inputs: {
    activity: defineModeInput({
      modes: {
        ...listedActivityModes,
        custom: { metabolicEquivalent: defineNumberInput({ min: 1, max: 23, example: 5, unitLabel: 'met' }) },
      },
      example: 'runningModerate',
    }),
    weight: bodyWeightInput,
    duration: defineDurationInput({ minSeconds: 60, maxSeconds: 24 * SECONDS_PER_HOUR, example: '0:30:00' }),
  },
  compute({ activity, ...workout }) {
    const isCustom = activity.id === 'custom';
    const met = isCustom ? activity.metabolicEquivalent : new Decimal(ACTIVITIES[activity.id].met);
    const totalCalories = createCalorieOutput(calculateCalories(met, workout));
    const duration = createDurationOutput(workout.duration, { format: 'hoursMinutes' });
    const intensity = createVerdictOutput(classifyIntensity(met));

    return {
      primaryKey: 'totalCalories',
      outputs: {
        totalCalories,
        activeCalories: createCalorieOutput(calculateCalories(met.minus(1), workout)),
        caloriesPerHour: createCalorieOutput(
          calculateCalories(met, { ...workout, duration: SECONDS_PER_HOUR }),
        ),
        intensity,
      },
      summary: createTextList([
        duration,
        intensity,
        createNumberOutput(met, { maxFractionDigits: 2, unitLabel: 'met' }),
      ]),
      detailKeys: ['activeCalories', 'caloriesPerHour'],
      insight: createMessage(`insights.${isCustom ? 'custom' : ACTIVITIES[activity.id].sportId}`, {
        calories: totalCalories,
        duration,
      }),
      getVisuals: () => [createActivityBars(activity.id, met, workout)],
    };
  },
});

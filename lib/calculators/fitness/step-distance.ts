import { Decimal } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createDurationOutput, createIntegerOutput, createQuantityOutput } from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { ProgressBar } from '../charts';
import { createNote, defineCalculator } from '../define-calculator';
import { defineHeightInput, defineTapeInput, optionalBodyWeightInput } from '../formulas/body-inputs';
import { createCalorieOutput } from '../formulas/energy-expenditure';
import { SECONDS_PER_MINUTE } from '../formulas/time-units';
import { defineIntegerInput, defineModeInput, defineOptionalInput, defineQuantityInput } from '../inputs';

const STEP_LENGTH_PER_HEIGHT = 0.414;
const DEFAULT_STEPS_PER_MINUTE = 100;
/** The cost of level walking above rest. */
const CALORIES_PER_KILOGRAM_KILOMETER = 0.5;
const STEP_GOAL = 10_000;
const STEP_MARKS = [5000, 7500, STEP_GOAL];
/** Above this count the scale has grown so far that the marks would overlap. */
const MAX_FULLY_MARKED_STEPS = 30_000;

function createStepBar(stepCount: Decimal): ProgressBar {
  const markValues = stepCount.greaterThan(MAX_FULLY_MARKED_STEPS) ? [STEP_GOAL] : STEP_MARKS;
  return {
    type: 'progressBar',
    max: STEP_GOAL,
    segments: [{ value: stepCount.toNumber(), color: 'accent' }],
    marks: markValues.map((value) => ({ value, label: createIntegerOutput(value) })),
    valueText: createIntegerOutput(stepCount, { unitLabel: 'steps' }),
  };
}

export const stepDistance = defineCalculator({
  inputs: {
    mode: defineModeInput({
      modes: {
        stepsToDistance: { stepCount: defineIntegerInput({ min: 1, max: 1e6, example: 10_000 }) },
        distanceToSteps: {
          distance: defineQuantityInput({
            units: ['kilometer', 'mile', 'meter'],
            min: 0.01,
            max: 1000,
            example: 5,
            usUnit: 'mile',
            usExample: 3,
          }),
        },
      },
    }),
    height: defineHeightInput({ min: 100, example: 170 }),
    measuredStepLength: defineOptionalInput(defineTapeInput({ min: 20, max: 200 })),
    stepsPerMinute: defineOptionalInput(defineIntegerInput({ min: 40, max: 220 })),
    weight: optionalBodyWeightInput,
  },
  compute({ mode, height, measuredStepLength, stepsPerMinute = DEFAULT_STEPS_PER_MINUTE, weight }, context) {
    const stepLength = measuredStepLength ?? height.times(STEP_LENGTH_PER_HEIGHT);
    const stepKilometers = convertQuantity(stepLength, 'centimeter', 'kilometer');
    const isFromSteps = mode.id === 'stepsToDistance';
    const kilometers = isFromSteps ? stepKilometers.times(mode.stepCount) : mode.distance;
    const stepCount = kilometers.dividedBy(stepKilometers).round();

    const isUsSystem = context.measurementSystem === 'us';
    const systemDistanceUnit = isUsSystem ? 'mile' : 'kilometer';
    const systemLengthUnit = isUsSystem ? 'inch' : 'centimeter';
    const totalDistance = createQuantityOutput(kilometers, {
      unit: 'kilometer',
      displayUnit: isFromSteps ? systemDistanceUnit : context.getUnit('distance'),
      ...(kilometers.lessThan(1) ? { significantDigits: 3 } : { maxFractionDigits: 2 }),
    });
    const totalSteps = createIntegerOutput(stepCount, { unitLabel: 'steps' });
    const stepParameters = { count: stepCount.toNumber(), steps: createIntegerOutput(stepCount) };

    return {
      primaryKey: isFromSteps ? 'totalDistance' : 'totalSteps',
      outputs: {
        totalDistance,
        totalSteps,
        stepLength: createQuantityOutput(stepLength, {
          unit: 'centimeter',
          displayUnit: measuredStepLength ? context.getUnit('measuredStepLength') : systemLengthUnit,
          maxFractionDigits: 1,
        }),
        walkingTime: createDurationOutput(stepCount.times(SECONDS_PER_MINUTE).dividedBy(stepsPerMinute), {
          format: 'largestUnits',
        }),
        activeCalories:
          weight && createCalorieOutput(weight.times(kilometers).times(CALORIES_PER_KILOGRAM_KILOMETER)),
      },
      summary: createMessage(`summaries.${mode.id}`, { ...stepParameters, distance: totalDistance }),
      detailKeys: ['stepLength', 'walkingTime', 'activeCalories'],
      notes: measuredStepLength ? [] : [createNote('info', 'walkingOnly')],
      insight: createMessage('insight', { ...stepParameters, distance: totalDistance }),
      cardDetail: isFromSteps ? totalSteps : totalDistance,
      getVisuals: () => [createStepBar(stepCount)],
    };
  },
});

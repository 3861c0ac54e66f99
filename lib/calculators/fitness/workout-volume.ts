import { sumDecimals, type Decimal } from '@/lib/numbers/decimal';
import { createMessage, createTextList, type DisplayText, type NumberOutput } from '@/lib/text/display-text';
import {
  createIntegerOutput,
  createNumberOutput,
  createQuantityOutput,
  createTextOutput,
} from '@/lib/text/outputs';
import type { ComparisonBars } from '../charts';
import { defineCalculator } from '../define-calculator';
import { calculateChangePercent } from '../formulas/shares';
import {
  defineIntegerInput,
  defineLabelInput,
  defineOptionalInput,
  defineQuantityInput,
  defineRowsInput,
} from '../inputs';

const WEIGHT_UNITS = { units: ['kilogram', 'pound'], usUnit: 'pound' } as const;
const EXAMPLE_ROWS = [
  { nameKey: 'labels.benchPress', setCount: '3', repetitions: '10', kilogram: '60', pound: '135' },
  { nameKey: 'labels.squat', setCount: '4', repetitions: '8', kilogram: '80', pound: '175' },
];

type SetRow = { exerciseName?: string; setCount: number; repetitions: number; weight: Decimal };

function countSets(rows: SetRow[]): number {
  return rows.reduce((total, row) => total + row.setCount, 0);
}

function countRepetitions(rows: SetRow[]): number {
  return rows.reduce((total, row) => total + row.setCount * row.repetitions, 0);
}

function calculateVolume(rows: SetRow[]): Decimal {
  return sumDecimals(rows.map((row) => row.weight.times(row.setCount * row.repetitions)));
}

function describeEffort(rows: SetRow[]): DisplayText {
  return createTextList([
    createMessage('labels.sets', { count: countSets(rows) }),
    createIntegerOutput(countRepetitions(rows), { unitLabel: 'repetitions' }),
  ]);
}

/** Names match regardless of letter case. A row without a name is an exercise of its own. */
function groupByExercise(rows: SetRow[]): { label: DisplayText; rows: SetRow[] }[] {
  const exercises = new Map<string | number, { label: DisplayText; rows: SetRow[] }>();
  rows.forEach((row, index) => {
    const key = row.exerciseName?.toLowerCase() ?? index;
    const label = row.exerciseName
      ? createTextOutput(row.exerciseName)
      : createMessage('rows.sets.title', { number: index + 1 });
    const exercise = exercises.get(key) ?? { label, rows: [] };
    exercise.rows.push(row);
    exercises.set(key, exercise);
  });
  return [...exercises.values()];
}

function createVolumeBars(
  rows: SetRow[],
  createWeightOutput: (weight: Decimal) => NumberOutput,
): ComparisonBars {
  return {
    type: 'comparisonBars',
    title: createMessage('labels.volumeByExercise'),
    bars: groupByExercise(rows).map((exercise) => {
      const volume = calculateVolume(exercise.rows);
      return {
        label: exercise.label,
        value: volume.toNumber(),
        valueText: volume.isZero() ? createMessage('labels.bodyweight') : createWeightOutput(volume),
        detail: describeEffort(exercise.rows),
      };
    }),
  };
}

export const workoutVolume = defineCalculator({
  inputs: {
    sets: defineRowsInput({
      fields: {
        exerciseName: defineLabelInput({ labelKey: 'label' }),
        setCount: defineIntegerInput({ min: 1, max: 50, isHalfWidth: true }),
        repetitions: defineIntegerInput({ min: 1, max: 500, isHalfWidth: true }),
        weight: defineQuantityInput({ ...WEIGHT_UNITS, min: 0, max: 1000 }),
      },
      minRowCount: 1,
      maxRowCount: 50,
      getExampleRows({ measurementSystem, translate }) {
        const unit = measurementSystem === 'us' ? 'pound' : 'kilogram';
        return EXAMPLE_ROWS.map((row) => ({
          exerciseName: translate(row.nameKey),
          setCount: row.setCount,
          repetitions: row.repetitions,
          weight: { value: row[unit], unit },
        }));
      },
    }),
    previousVolume: defineOptionalInput(defineQuantityInput({ ...WEIGHT_UNITS, min: 1, max: 1e7 })),
  },
  compute({ sets, previousVolume }, { getUnit }) {
    const displayUnit = getUnit('sets.0.weight');
    const createWeightOutput = (kilograms: Decimal): NumberOutput =>
      createQuantityOutput(kilograms, { unit: 'kilogram', displayUnit, maxFractionDigits: 1 });
    const volume = calculateVolume(sets);
    const totalVolume = createWeightOutput(volume);
    const setCount = countSets(sets);
    const loadedRepetitions = countRepetitions(sets.filter((row) => row.weight.greaterThan(0)));
    const changePercent = previousVolume && calculateChangePercent(volume, previousVolume);
    const summary = describeEffort(sets);

    return {
      primaryKey: 'totalVolume',
      outputs: {
        totalVolume,
        totalSets: createIntegerOutput(setCount),
        totalRepetitions: createIntegerOutput(countRepetitions(sets)),
        averageLoad:
          loadedRepetitions > 0 ? createWeightOutput(volume.dividedBy(loadedRepetitions)) : undefined,
        changePercent:
          changePercent &&
          createNumberOutput(changePercent, { unit: 'percent', fractionDigits: 1, isSigned: true }),
      },
      summary,
      cardDetail: summary,
      detailKeys: ['averageLoad', 'changePercent'],
      insight: createMessage('insight', { count: setCount, volume: totalVolume }),
      getVisuals: () => [createVolumeBars(sets, createWeightOutput)],
    };
  },
});

import { Decimal, removeRoundingError } from '@/lib/numbers/decimal';
import { createMessage, createTextList } from '@/lib/text/display-text';
import { createNumberOutput, createQuantityOutput } from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { Table, TableRow } from '../charts';
import { createNote, defineCalculator, type ComputeContext } from '../define-calculator';
import { SECONDS_PER_HOUR } from '../formulas/time-units';
import { defineChoiceInput, defineDurationInput, defineModeInput, defineQuantityInput } from '../inputs';
import type { ExampleContext, ParsedValues } from '../inputs/input';
import {
  createClockOutput,
  createPaceOutput,
  RACE_SHORTCUTS,
  selectPaceUnit,
  type PaceUnit,
} from './running';

const MAX_RUNNING_KILOMETERS_PER_HOUR = 45;

type Run = { kilometers: Decimal; seconds: Decimal; paceUnit: PaceUnit };

const distance = defineQuantityInput({
  units: ['kilometer', 'mile', 'meter', 'yard'],
  min: 0.01,
  max: 1000,
  example: 10,
  usUnit: 'mile',
  usExample: 6,
  shortcuts: RACE_SHORTCUTS,
});
const elapsedTime = defineDurationInput({
  minSeconds: 1,
  maxSeconds: 300 * SECONDS_PER_HOUR,
  example: '0:50:00',
});
const paceInputs = {
  pace: {
    ...defineDurationInput({ minSeconds: 30, maxSeconds: 2 * SECONDS_PER_HOUR }),
    getExample: ({ measurementSystem }: ExampleContext) =>
      measurementSystem === 'us' ? '0:08:00' : '0:05:00',
  },
  paceUnit: defineChoiceInput({ options: ['perKilometer', 'perMile'], usExample: 'perMile' }),
};
const inputs = {
  solveFor: defineModeInput({
    modes: {
      pace: { distance, elapsedTime },
      time: { distance, ...paceInputs },
      distance: { elapsedTime, ...paceInputs },
    },
  }),
};

function solveRun({ solveFor }: ParsedValues<typeof inputs>, context: ComputeContext): Run {
  if (solveFor.id === 'pace') {
    const paceUnit = selectPaceUnit(context.getUnit('distance'), context.measurementSystem);
    return { kilometers: solveFor.distance, seconds: new Decimal(solveFor.elapsedTime), paceUnit };
  }

  const paceUnit = solveFor.paceUnit === 'perMile' ? 'mile' : 'kilometer';
  if (solveFor.id === 'time') {
    const seconds = convertQuantity(solveFor.distance, 'kilometer', paceUnit).times(solveFor.pace);
    return { kilometers: solveFor.distance, seconds, paceUnit };
  }
  const kilometers = convertQuantity(Decimal.div(solveFor.elapsedTime, solveFor.pace), paceUnit, 'kilometer');
  return { kilometers, seconds: new Decimal(solveFor.elapsedTime), paceUnit };
}

function selectSplitInterval(totalDistance: Decimal): number {
  if (totalDistance.greaterThan(250)) return 50;
  return totalDistance.greaterThan(50) ? 5 : 1;
}

function listSplits({ kilometers, seconds, paceUnit }: Run): TableRow[] {
  const totalDistance = convertQuantity(kilometers, 'kilometer', paceUnit);
  const secondsPerUnit = seconds.dividedBy(totalDistance);
  const interval = selectSplitInterval(totalDistance);
  const createRow = (splitDistance: Decimal): TableRow => ({
    cells: [
      createNumberOutput(splitDistance, { unit: paceUnit, maxFractionDigits: 4 }),
      createClockOutput(secondsPerUnit.times(splitDistance)),
    ],
  });

  const splitCount = removeRoundingError(totalDistance).dividedBy(interval).ceil().toNumber() - 1;
  const splits = Array.from({ length: splitCount }, (_, index) =>
    createRow(Decimal.mul(index + 1, interval)),
  );
  return [...splits, { ...createRow(totalDistance), isHighlighted: true }];
}

function createSplitTable(run: Run): Table {
  return {
    type: 'table',
    title: createMessage('labels.splits'),
    headers: [createMessage('outputs.totalDistance'), createMessage('outputs.totalTime')],
    getRows: () => listSplits(run),
  };
}

export const pace = defineCalculator({
  inputs,
  compute(values, context) {
    const run = solveRun(values, context);
    const { kilometers, seconds, paceUnit } = run;
    const modeId = values.solveFor.id;
    const speed = removeRoundingError(kilometers.times(SECONDS_PER_HOUR).dividedBy(seconds));
    const outputs = {
      pacePerKilometer: createPaceOutput(seconds, kilometers, 'kilometer'),
      pacePerMile: createPaceOutput(seconds, kilometers, 'mile'),
      totalTime: createClockOutput(seconds),
      totalDistance: createQuantityOutput(kilometers, {
        unit: 'kilometer',
        displayUnit: modeId === 'distance' ? paceUnit : context.getUnit('distance'),
        maxFractionDigits: modeId === 'distance' ? 2 : 4,
      }),
      speed: createQuantityOutput(speed, {
        unit: 'kilometer-per-hour',
        displayUnit: paceUnit === 'mile' ? 'mile-per-hour' : 'kilometer-per-hour',
        maxFractionDigits: 2,
      }),
    };
    const [paceKey, otherPaceKey] =
      paceUnit === 'mile'
        ? (['pacePerMile', 'pacePerKilometer'] as const)
        : (['pacePerKilometer', 'pacePerMile'] as const);
    const primaryKey = { pace: paceKey, time: 'totalTime', distance: 'totalDistance' }[modeId];
    const givenKeys = (['totalDistance', 'totalTime', paceKey] as const).filter((key) => key !== primaryKey);
    const summary = createTextList(givenKeys.map((key) => outputs[key]));

    return {
      primaryKey,
      outputs,
      summary,
      cardDetail: summary,
      detailKeys: [otherPaceKey, 'speed'],
      notes: speed.greaterThan(MAX_RUNNING_KILOMETERS_PER_HOUR) ? [createNote('warning', 'tooFast')] : [],
      insight: createMessage(`insights.${paceKey}`, {
        distance: outputs.totalDistance,
        pace: { ...outputs[paceKey], unitLabel: undefined },
      }),
      getVisuals: () => [createSplitTable(run)],
    };
  },
});

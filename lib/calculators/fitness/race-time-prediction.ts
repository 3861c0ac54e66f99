import { Decimal } from '@/lib/numbers/decimal';
import { createMessage, createTextList, type DisplayText } from '@/lib/text/display-text';
import { createQuantityOutput, createVerdictOutput } from '@/lib/text/outputs';
import type { Table } from '../charts';
import { createFieldError, createNote, defineCalculator } from '../define-calculator';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../formulas/time-units';
import {
  defineDurationInput,
  defineModeInput,
  defineNumberInput,
  defineOptionalInput,
  defineQuantityInput,
} from '../inputs';
import {
  createClockOutput,
  createPaceOutput,
  RACE_KILOMETERS,
  RACE_SHORTCUTS,
  selectPaceUnit,
  type PaceUnit,
} from './running';

const DEFAULT_FATIGUE_EXPONENT = new Decimal(1.06);
const MIN_SECONDS_PER_KILOMETER = 130;
const MAX_SECONDS_PER_KILOMETER = 1200;
const LONG_RACE_KILOMETERS = 30;
const DISTANCE_OPTIONS = {
  units: ['kilometer', 'mile', 'meter'],
  min: 1.5,
  max: 100,
  usUnit: 'mile',
} as const;

type Race = { id: string; label: DisplayText; kilometers: Decimal };

function createStandardRace(id: string, kilometers: number): Race {
  return { id, label: createMessage(`options.${id}`), kilometers: new Decimal(kilometers) };
}

function rateReliability(recentKilometers: Decimal, targetKilometers: Decimal): string {
  const longer = Decimal.max(recentKilometers, targetKilometers);
  const ratio = longer.dividedBy(Decimal.min(recentKilometers, targetKilometers));
  if (ratio.greaterThan(5) || longer.greaterThan(RACE_KILOMETERS.marathon)) return 'low';
  return ratio.greaterThan(2.5) || targetKilometers.greaterThan(LONG_RACE_KILOMETERS) ? 'moderate' : 'high';
}

function createRaceTable(target: Race, predictSeconds: (race: Race) => Decimal, paceUnit: PaceUnit): Table {
  const otherRaces = Object.entries(RACE_KILOMETERS)
    .filter(([id]) => id !== target.id)
    .map(([id, kilometers]) => createStandardRace(id, kilometers));
  const races = [...otherRaces, target].sort((a, b) => a.kilometers.comparedTo(b.kilometers));
  return {
    type: 'table',
    headers: ['race', 'time', 'pace'].map((key) => createMessage(`labels.${key}`)),
    getRows: () =>
      races.map((race) => {
        const seconds = predictSeconds(race);
        return {
          cells: [
            race.label,
            createClockOutput(seconds),
            createPaceOutput(seconds, race.kilometers, paceUnit),
          ],
          isHighlighted: race === target,
        };
      }),
  };
}

export const raceTimePrediction = defineCalculator({
  inputs: {
    recentDistance: defineQuantityInput({
      ...DISTANCE_OPTIONS,
      example: 10,
      usExample: 6,
      shortcuts: RACE_SHORTCUTS,
    }),
    recentTime: defineDurationInput({
      minSeconds: 3 * SECONDS_PER_MINUTE,
      maxSeconds: 30 * SECONDS_PER_HOUR,
      example: '0:50:00',
    }),
    targetRace: defineModeInput({
      modes: {
        fiveKilometers: {},
        tenKilometers: {},
        halfMarathon: {},
        marathon: {},
        custom: { targetDistance: defineQuantityInput({ ...DISTANCE_OPTIONS, example: 15, usExample: 10 }) },
      },
      example: 'halfMarathon',
    }),
    fatigueExponent: defineOptionalInput(defineNumberInput({ min: 1.01, max: 1.2 })),
  },
  compute({ recentDistance, recentTime, targetRace, fatigueExponent = DEFAULT_FATIGUE_EXPONENT }, context) {
    const recentPace = Decimal.div(recentTime, recentDistance);
    if (recentPace.lessThan(MIN_SECONDS_PER_KILOMETER)) return createFieldError('recentTime', 'paceTooFast');
    if (recentPace.greaterThan(MAX_SECONDS_PER_KILOMETER))
      return createFieldError('recentTime', 'paceTooSlow');

    const target: Race =
      targetRace.id === 'custom'
        ? {
            id: targetRace.id,
            kilometers: targetRace.targetDistance,
            label: createQuantityOutput(targetRace.targetDistance, {
              unit: 'kilometer',
              displayUnit: context.getUnit('targetDistance'),
              maxFractionDigits: 3,
            }),
          }
        : createStandardRace(targetRace.id, RACE_KILOMETERS[targetRace.id]);
    const predictSeconds = ({ kilometers }: Race): Decimal =>
      Decimal.mul(recentTime, kilometers.dividedBy(recentDistance).toNumber() ** fatigueExponent.toNumber());
    const seconds = predictSeconds(target);
    const predictedTime = createClockOutput(seconds);
    const paceUnit = selectPaceUnit(context.getUnit('recentDistance'), context.measurementSystem);

    return {
      primaryKey: 'predictedTime',
      outputs: {
        predictedTime,
        pacePerKilometer: createPaceOutput(seconds, target.kilometers, 'kilometer'),
        pacePerMile: createPaceOutput(seconds, target.kilometers, 'mile'),
        reliability: createVerdictOutput(rateReliability(recentDistance, target.kilometers)),
      },
      summary: createTextList([target.label, createPaceOutput(seconds, target.kilometers, paceUnit)]),
      detailKeys: [paceUnit === 'mile' ? 'pacePerKilometer' : 'pacePerMile', 'reliability'],
      notes: target.kilometers.greaterThan(LONG_RACE_KILOMETERS)
        ? [createNote('info', 'assumesTraining')]
        : [],
      insight: createMessage(`insights.${target.id}`, { time: predictedTime, distance: target.label }),
      cardDetail: target.label,
      getVisuals: () => [createRaceTable(target, predictSeconds, paceUnit)],
    };
  },
});

import { removeRoundingError, type Decimal } from '@/lib/numbers/decimal';
import { createMessage, type DurationOutput } from '@/lib/text/display-text';
import { createDurationOutput } from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { UnitId } from '@/lib/units/unit-table';
import type { MeasurementSystem, Shortcut } from '../inputs/input';

export type PaceUnit = 'kilometer' | 'mile';

export const RACE_KILOMETERS = {
  fiveKilometers: 5,
  tenKilometers: 10,
  halfMarathon: 21.0975,
  marathon: 42.195,
};

export const RACE_SHORTCUTS: Shortcut[] = Object.entries(RACE_KILOMETERS).map(([raceId, kilometers]) => ({
  value: { value: String(kilometers), unit: 'kilometer' },
  label: createMessage(`shortcuts.${raceId}`),
}));

/** The US system keeps miles for metric races, such as a 10K. */
export function selectPaceUnit(distanceUnit: UnitId, measurementSystem: MeasurementSystem): PaceUnit {
  return distanceUnit === 'mile' || distanceUnit === 'yard' || measurementSystem === 'us'
    ? 'mile'
    : 'kilometer';
}

export function createClockOutput(seconds: Decimal): DurationOutput {
  return createDurationOutput(removeRoundingError(seconds), { format: 'clock' });
}

export function createPaceOutput(seconds: Decimal, kilometers: Decimal, unit: PaceUnit): DurationOutput {
  const pace = seconds.dividedBy(convertQuantity(kilometers, 'kilometer', unit));
  return { ...createClockOutput(pace), unitLabel: unit === 'mile' ? 'perMile' : 'perKilometer' };
}

import { Decimal } from '@/lib/numbers/decimal';
import type { NumberOutput } from './display-text';

type TimeUnit = { unit: string; seconds: number };

const HOUR: TimeUnit = { unit: 'hour', seconds: 3600 };
const MINUTE: TimeUnit = { unit: 'minute', seconds: 60 };
/** Largest first; a year has 365 days. */
const WHOLE_UNITS: TimeUnit[] = [
  { unit: 'year', seconds: 31_536_000 },
  { unit: 'day', seconds: 86_400 },
  HOUR,
  MINUTE,
  { unit: 'second', seconds: 1 },
];
const FRACTIONAL_UNITS: TimeUnit[] = [
  { unit: 'second', seconds: 1 },
  { unit: 'millisecond', seconds: 1e-3 },
  { unit: 'microsecond', seconds: 1e-6 },
  { unit: 'nanosecond', seconds: 1e-9 },
];
const SIGNIFICANT_DIGITS = 4;
const MAX_TWO_PART_YEARS = 1000;

function createPart(value: Decimal, { unit }: TimeUnit): NumberOutput {
  return { type: 'number', value: value.toString(), unit, significantDigits: SIGNIFICANT_DIGITS };
}

/** Rounds to `minor` before splitting, so that "1 h 60 min" cannot appear. A zero part is left out. */
function splitInTwo(seconds: Decimal, major: TimeUnit, minor: TimeUnit): NumberOutput[] {
  const minorCount = seconds.dividedBy(minor.seconds).round();
  const ratio = major.seconds / minor.seconds;
  const parts = [createPart(minorCount.divToInt(ratio), major), createPart(minorCount.mod(ratio), minor)];
  return minorCount.isZero() ? [parts[1]] : parts.filter((part) => part.value !== '0');
}

export function splitIntoHoursAndMinutes(seconds: Decimal): NumberOutput[] {
  return splitInTwo(seconds, HOUR, MINUTE);
}

/** `seconds` must not be negative. */
export function splitIntoLargestUnits(seconds: Decimal): NumberOutput[] {
  const rounded = seconds.toSignificantDigits(SIGNIFICANT_DIGITS);
  if (rounded.lessThan(MINUTE.seconds)) {
    const unit = FRACTIONAL_UNITS.find((candidate) => rounded.isZero() || rounded.gte(candidate.seconds));
    const displayUnit = unit ?? FRACTIONAL_UNITS[FRACTIONAL_UNITS.length - 1];
    return [createPart(rounded.dividedBy(displayUnit.seconds), displayUnit)];
  }

  const years = seconds.dividedBy(WHOLE_UNITS[0].seconds);
  if (years.gte(MAX_TWO_PART_YEARS)) return [createPart(years, WHOLE_UNITS[0])];
  // A duration that rounds up to a whole unit belongs to that unit: 59 min 59.7 s is 1 h.
  const majorIndex = WHOLE_UNITS.slice(0, -1).findIndex((unit, index) =>
    seconds.plus(WHOLE_UNITS[Math.min(index + 2, 4)].seconds / 2).gte(unit.seconds),
  );
  return splitInTwo(seconds, WHOLE_UNITS[majorIndex], WHOLE_UNITS[majorIndex + 1]);
}

/** Returns H:MM:SS, or M:SS below an hour, rounded to whole seconds. */
export function formatClockDuration(seconds: Decimal): string {
  const total = new Decimal(seconds).round().toNumber();
  const [hours, minutes] = [Math.floor(total / 3600), Math.floor(total / 60) % 60];
  const secondsText = String(total % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${secondsText}`
    : `${minutes}:${secondsText}`;
}

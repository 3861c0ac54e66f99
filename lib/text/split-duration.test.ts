import { Decimal } from '@/lib/numbers/decimal';
import type { NumberOutput } from './display-text';
import { formatClockDuration, splitIntoHoursAndMinutes, splitIntoLargestUnits } from './split-duration';

function joinParts(parts: NumberOutput[]): string {
  return parts.map(({ value, unit }) => `${value} ${unit}`).join(' ');
}

describe('splitIntoHoursAndMinutes', () => {
  it.each([
    [0, '0 minute'],
    [93_900, '26 hour 5 minute'],
    [7170, '2 hour'],
  ])('splits %d seconds into %s', (seconds, expected) => {
    expect(joinParts(splitIntoHoursAndMinutes(new Decimal(seconds)))).toBe(expected);
  });
});

describe('splitIntoLargestUnits', () => {
  it.each([
    [0, '0 second'],
    [0.00047, '470 microsecond'],
    [0.99999, '1 second'],
    [59.999, '1 minute'],
    [90, '1 minute 30 second'],
    [3599.7, '1 hour'],
    [86_390, '1 day'],
    [273_600, '3 day 4 hour'],
    [31_535_000, '1 year'],
    [63_072_000_000, '2000 year'],
  ])('splits %d seconds into %s', (seconds, expected) => {
    expect(joinParts(splitIntoLargestUnits(new Decimal(seconds)))).toBe(expected);
  });
});

describe('formatClockDuration', () => {
  it.each([
    [330, '5:30'],
    [3599.5, '1:00:00'],
    [93_905, '26:05:05'],
  ])('writes %d seconds as %s', (seconds, expected) => {
    expect(formatClockDuration(new Decimal(seconds))).toBe(expected);
  });
});

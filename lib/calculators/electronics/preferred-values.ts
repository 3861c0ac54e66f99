import { Decimal } from '@/lib/numbers/decimal';
import type { ToleranceColor } from './color-code';

type PreferredSeries = {
  /** One decade, ascending, as whole numbers of `digitCount` digits. */
  values: number[];
  digitCount: number;
  toleranceColor: ToleranceColor;
};

const E12_VALUES = [10, 12, 15, 18, 22, 27, 33, 39, 47, 56, 68, 82];
const E24_VALUES = [...E12_VALUES, 11, 13, 16, 20, 24, 30, 36, 43, 51, 62, 75, 91].sort((a, b) => a - b);
const E96_VALUES = Array.from({ length: 96 }, (_, index) => Math.round(100 * 10 ** (index / 96)));

/** IEC 60063, each series with its nominal tolerance. */
export const PREFERRED_SERIES = {
  e12: { values: E12_VALUES, digitCount: 2, toleranceColor: 'silver' },
  e24: { values: E24_VALUES, digitCount: 2, toleranceColor: 'gold' },
  e96: { values: E96_VALUES, digitCount: 3, toleranceColor: 'brown' },
} satisfies Record<string, PreferredSeries>;

/** Returns the smallest value of the series that is at least `ohms`. */
export function roundUpToSeries(ohms: Decimal, { values, digitCount }: PreferredSeries): Decimal {
  const multiplier = Decimal.pow(10, ohms.e - (digitCount - 1));
  const minimumValue = ohms.dividedBy(multiplier).ceil().toNumber();
  return multiplier.times(values.find((value) => value >= minimumValue) ?? values[0] * 10);
}

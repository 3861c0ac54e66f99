import { Decimal } from '@/lib/numbers/decimal';

// The color code of IEC 60062.

/** The index is the digit. */
export const DIGIT_COLORS = [
  'black',
  'brown',
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'violet',
  'gray',
  'white',
] as const;

/** Consecutive powers of ten, from MIN_EXPONENT. */
export const MULTIPLIER_COLORS = ['pink', 'silver', 'gold', ...DIGIT_COLORS] as const;
const MIN_EXPONENT = -3;

export const TOLERANCE_PERCENTS = {
  silver: 10,
  gold: 5,
  red: 2,
  brown: 1,
  green: 0.5,
  blue: 0.25,
  violet: 0.1,
  orange: 0.05,
  yellow: 0.02,
  gray: 0.01,
};

export type DigitColor = (typeof DIGIT_COLORS)[number];
export type BandColor = (typeof MULTIPLIER_COLORS)[number];
export type ToleranceColor = keyof typeof TOLERANCE_PERCENTS;

export function getMultiplier(color: BandColor): Decimal {
  return Decimal.pow(10, MULTIPLIER_COLORS.indexOf(color) + MIN_EXPONENT);
}

/** Returns the resistance in ohms. */
export function decodeResistance(digitColors: DigitColor[], multiplierColor: BandColor): Decimal {
  const digits = digitColors.map((color) => DIGIT_COLORS.indexOf(color)).join('');
  return getMultiplier(multiplierColor).times(digits);
}

/** Returns the digit bands and the multiplier band, or undefined when `ohms` has no exact code. */
export function encodeResistance(ohms: Decimal, digitCount: number): BandColor[] | undefined {
  const exponent = ohms.e - (digitCount - 1);
  const multiplierColor: BandColor | undefined = MULTIPLIER_COLORS[exponent - MIN_EXPONENT];
  if (multiplierColor === undefined || ohms.precision() > digitCount) return undefined;
  const digits = [...ohms.dividedBy(getMultiplier(multiplierColor)).toFixed()];
  return [...digits.map((digit) => DIGIT_COLORS[Number(digit)]), multiplierColor];
}

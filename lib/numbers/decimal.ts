import DecimalLibrary from 'decimal.js';
import Fraction from 'fraction.js';
import { calculatePower } from './big-integer';

/** The app's decimal type: 40 significant digits, with ties rounded away from zero. */
export const Decimal = DecimalLibrary.clone({ precision: 40, rounding: DecimalLibrary.ROUND_HALF_UP });
// eslint-disable-next-line @typescript-eslint/no-redeclare -- a class-like pair of value and type
export type Decimal = DecimalLibrary;
export type DecimalValue = DecimalLibrary.Value;

export const ZERO = new Decimal(0);

/** Rounds to 9 decimals, so that 2.99…9 from an inexact division counts as 3 in a floor or comparison. */
export function removeRoundingError(value: Decimal): Decimal {
  return value.toDecimalPlaces(9);
}

export function roundToCents(value: Decimal): Decimal {
  return removeRoundingError(value).toDecimalPlaces(2);
}

export function roundUpToCents(value: Decimal): Decimal {
  return removeRoundingError(value).toDecimalPlaces(2, Decimal.ROUND_CEIL);
}

export function sumDecimals(values: readonly Decimal[]): Decimal {
  return values.reduce((total, value) => total.plus(value), ZERO);
}

export function convertFractionToDecimal({ s, n, d }: Fraction): Decimal {
  const numerator = new Decimal((s * n).toString());
  return d === 1n ? numerator : numerator.dividedBy(d.toString());
}

/** Returns the exact value of `digits` × 10^`exponent`; `digits` may have a leading minus. */
export function createScaledFraction(digits: string, exponent: number): Fraction {
  const scale = calculatePower(10, Math.abs(exponent));
  return exponent < 0 ? new Fraction(BigInt(digits), scale) : new Fraction(BigInt(digits) * scale, 1n);
}

export function convertDecimalToFraction(value: Decimal): Fraction {
  const [integerDigits, fractionDigits = ''] = value.toFixed().split('.');
  return createScaledFraction(integerDigits + fractionDigits, -fractionDigits.length);
}

import type Fraction from 'fraction.js';
import { convertDecimalToFraction, convertFractionToDecimal, type Decimal } from './decimal';
import { parseNumber } from './parse-number';

const INPUT_SIGNIFICANT_DIGITS = 30;
const MAX_STORED_FRACTION_LENGTH = 40;

/** Stored text has a decimal dot and no grouping, which this locale reads unchanged. */
export const STORAGE_LOCALE = 'en-US';

/** Rounds a parsed input to the 30 significant digits that calculators receive. */
export function roundInputValue(value: Fraction): Decimal {
  return convertFractionToDecimal(value).toSignificantDigits(INPUT_SIGNIFICANT_DIGITS);
}

/** Returns locale-neutral text that parseNumber reads back: "1234.5", or "1/3" when no decimal is exact. */
export function serializeNumber(value: Fraction): string {
  const decimal = roundInputValue(value);
  const fractionText = value.toFraction();
  const isDecimalExact = convertDecimalToFraction(decimal).equals(value);
  return isDecimalExact || fractionText.length > MAX_STORED_FRACTION_LENGTH
    ? decimal.toString()
    : fractionText;
}

export function parseStoredNumber(text: string): Decimal | undefined {
  const parsed = parseNumber(text, STORAGE_LOCALE);
  return parsed.isValid ? roundInputValue(parsed.value) : undefined;
}

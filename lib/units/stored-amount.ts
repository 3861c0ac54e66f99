import type Fraction from 'fraction.js';
import { convertDecimalToFraction, convertFractionToDecimal } from '@/lib/numbers/decimal';
import { MAX_NUMBER_TEXT_LENGTH, parseNumber } from '@/lib/numbers/parse-number';
import { normalizeCompoundText, parseCompoundAmount } from './compound-units';
import type { UnitId } from './unit-table';

/** Returns an exact decimal, else a fraction such as "750/127", else 40 digits when no field could hold that. */
export function serializeExactAmount(amount: Fraction): string {
  const decimal = convertFractionToDecimal(amount);
  if (convertDecimalToFraction(decimal).equals(amount)) return decimal.toString();
  const fractionText = amount.toFraction();
  return fractionText.length <= MAX_NUMBER_TEXT_LENGTH ? fractionText : decimal.toString();
}

/** Returns typed text in locale-neutral form, or undefined when it is invalid. "5:11" keeps its parts. */
export function serializeAmountText(text: string, unitId: UnitId, locale: string): string | undefined {
  const compound = parseCompoundAmount(text, unitId);
  if (compound) return compound.isValid ? normalizeCompoundText(text, unitId) : undefined;
  const parsed = parseNumber(text, locale);
  return parsed.isValid ? serializeExactAmount(parsed.value) : undefined;
}

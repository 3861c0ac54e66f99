import { getNumberSymbols } from './number-symbols';

export type DigitParts = { integerDigits: string; fractionDigits: string };

const VALID_INTEGER_PATTERNS = [
  /^\d*$/,
  /^[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*$/,
  /^[1-9]\d?(?:,\d{2})+,\d{3}$/, // Indian grouping
];

/** Returns the index of the decimal separator, or -1 when every dot and comma is grouping. */
function findDecimalSeparatorIndex(text: string, locale: string): number {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (index === -1 || (text.includes('.') && text.includes(','))) return index;

  const separator = text[index];
  const isRepeated = text.indexOf(separator) !== index;
  const isLocaleGroup =
    /^[1-9]\d{0,2}[.,]\d{3}$/.test(text) && separator === getNumberSymbols(locale).groupSeparator;
  return isRepeated || isLocaleGroup ? -1 : index;
}

/**
 * Splits an unsigned, normalized number such as "1.234,5" at its decimal separator and removes grouping.
 * Returns undefined when the separators or groups are malformed.
 */
export function splitDigits(text: string, locale: string): DigitParts | undefined {
  const separatorIndex = findDecimalSeparatorIndex(text, locale);
  const integerText = separatorIndex === -1 ? text : text.slice(0, separatorIndex);
  const fractionDigits = separatorIndex === -1 ? '' : text.slice(separatorIndex + 1);

  const isWellFormed =
    /\d/.test(text) &&
    /^\d*$/.test(fractionDigits) &&
    VALID_INTEGER_PATTERNS.some((pattern) => pattern.test(integerText)) &&
    (separatorIndex === -1 || !integerText.includes(text[separatorIndex]));
  return isWellFormed ? { integerDigits: integerText.replace(/\D/g, ''), fractionDigits } : undefined;
}

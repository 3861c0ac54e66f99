import { memoize } from '@/lib/memoize';
import { Decimal, type DecimalValue } from './decimal';
import { getNumberSymbols, replaceNarrowSpaces } from './number-symbols';

/** At most one rule applies; the default is 10 significant digits. */
export type Precision = {
  /** Exactly this many decimals: 22.9, 25.0. */
  fractionDigits?: number;
  /** At most this many decimals, without trailing zeros: 6, 8.875. */
  maxFractionDigits?: number;
  /** At most this many significant digits but all integer digits; exponent form from 1e15 and below 1e-6. */
  significantDigits?: number;
};

export type NumberFormatOptions = Precision & { useGrouping?: boolean };

const DEFAULT_SIGNIFICANT_DIGITS = 10;
const MAX_FIXED_EXPONENT = 20;
const MINUS_SIGN = '−';

/** Rounds half-up and returns locale-neutral text, such as "-1234.5" or "1.6e-19". Never returns "-0". */
export function roundForDisplay(value: DecimalValue, precision: Precision = {}): string {
  const decimal = new Decimal(value);
  const { fractionDigits, maxFractionDigits, significantDigits = DEFAULT_SIGNIFICANT_DIGITS } = precision;
  const decimalPlaceCount = fractionDigits ?? maxFractionDigits;
  if (decimalPlaceCount !== undefined && decimal.e <= MAX_FIXED_EXPONENT) {
    return decimal.toDecimalPlaces(decimalPlaceCount).toFixed(fractionDigits);
  }

  const integerDigitCount = decimal.e < 15 ? decimal.e + 1 : 0;
  const rounded = decimal.toSignificantDigits(Math.max(significantDigits, integerDigitCount));
  return rounded.e >= 15 || rounded.e < -6 ? rounded.toExponential().replace('+', '') : rounded.toFixed();
}

function groupDigits(digits: string, locale: string): string {
  const { groupSeparator, secondaryGroupSize, groupsFourDigits } = getNumberSymbols(locale);
  if (digits.length < (groupsFourDigits ? 4 : 5)) return digits;
  const groups = [digits.slice(-3)];
  for (let endIndex = digits.length - 3; endIndex > 0; endIndex -= secondaryGroupSize) {
    groups.unshift(digits.slice(Math.max(0, endIndex - secondaryGroupSize), endIndex));
  }
  return groups.join(groupSeparator);
}

/** Replaces the dots of locale-neutral number text with the locale's decimal separator. */
export function localizeDecimalSeparator(text: string, locale: string): string {
  return text.replace(/\./g, getNumberSymbols(locale).decimalSeparator);
}

/** Formats without Intl.NumberFormat, which converts decimal strings to doubles on Hermes. */
export function formatNumber(value: DecimalValue, locale: string, options: NumberFormatOptions = {}): string {
  const text = localizeDecimalSeparator(roundForDisplay(value, options), locale);
  const groupedText =
    options.useGrouping === false ? text : text.replace(/\d+/, (digits) => groupDigits(digits, locale));
  return groupedText.replace(/-/g, MINUS_SIGN);
}

/** Returns the locale's text for the amounts 1 and −1, such as "$1" and "-$1". */
const getCurrencyPatterns = memoize((localeAndCurrency: string): [string, string] => {
  const [locale, currency] = localeAndCurrency.split(' ');
  const numberFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  const formatPattern = (amount: number): string =>
    replaceNarrowSpaces(numberFormat.format(amount)).replace('-', MINUS_SIGN);
  return [formatPattern(1), formatPattern(-1)];
});

/** Money has 2 decimals unless `precision` states a rule. */
export function getMoneyPrecision(precision: Precision): Precision {
  const rule = precision.fractionDigits ?? precision.maxFractionDigits ?? precision.significantDigits;
  return rule === undefined ? { fractionDigits: 2 } : precision;
}

export function formatMoney(
  value: DecimalValue,
  locale: string,
  currencyCode: string,
  precision: Precision = { fractionDigits: 2 },
): string {
  const text = formatNumber(value, locale, precision);
  const [positivePattern, negativePattern] = getCurrencyPatterns(`${locale} ${currencyCode}`);
  return text.startsWith(MINUS_SIGN)
    ? negativePattern.replace('1', text.slice(1))
    : positivePattern.replace('1', text);
}

export function getCurrencySymbol(locale: string, currencyCode: string): string {
  return getCurrencyPatterns(`${locale} ${currencyCode}`)[0].replace('1', '').trim();
}

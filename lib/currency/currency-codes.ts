import { normalizeCharacters } from '@/lib/numbers/normalize-characters';
import currencyNames from '@/locales/en/currencies.json';

/** The ISO 4217 codes of the currencies that are legal tender, in alphabetical order. */
export const CURRENCY_CODES: readonly string[] = Object.keys(currencyNames);

/** Returns three letters in upper case, or undefined for any other text. */
export function normalizeCurrencyCode(text: string): string | undefined {
  const code = normalizeCharacters(text);
  return /^[a-z]{3}$/i.test(code) ? code.toUpperCase() : undefined;
}

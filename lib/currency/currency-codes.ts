import currencyNames from '@/locales/en/currencies.json';

/** The ISO 4217 codes of the currencies that are legal tender, in alphabetical order. */
export const CURRENCY_CODES: readonly string[] = Object.keys(currencyNames);

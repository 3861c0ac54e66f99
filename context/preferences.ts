import { useMemo } from 'react';
import type { i18n as I18n } from 'i18next';
import type { Language } from '@/constants/languages';
import type { MeasurementSystem } from '@/lib/calculators/inputs/input';
import { getTextKeyPrefixes } from '@/lib/calculators/registry';
import type { CurrencyRate } from '@/lib/currency/find-rate';
import type { Settings } from '@/lib/database/settings';
import { createFormatter, type Formatter } from '@/lib/text/formatter';
import { createRequiredContext } from './create-required-context';

/** The stored settings, with each "follow the device" resolved. */
export type Preferences = {
  settings: Settings;
  i18n: I18n;
  language: Language;
  locale: string;
  measurementSystem: MeasurementSystem;
  currencyCode: string;
  regionCode: string | null;
};

export const [PreferencesContext, usePreferences] = createRequiredContext<Preferences>('preferences');

/** Inside a calculator screen, this formatter also resolves that calculator's texts. */
export const [FormatterContext, useFormatter] = createRequiredContext<Formatter>('formatter');

// Both are loaded at start-up, so that a calculator opens without waiting for a query.
export const [CurrencyRatesContext, useCurrencyRates] =
  createRequiredContext<CurrencyRate[]>('currencyRates');
export const [LastInputsContext, useLastInputs] = createRequiredContext<Map<string, string>>('lastInputs');

/** `currencyCode` defaults to the currency chosen in Settings. */
export function useCalculatorFormatter(calculatorId: string, currencyCode?: string): Formatter {
  const { i18n, locale, currencyCode: preferredCurrencyCode } = usePreferences();
  return useMemo(
    () =>
      createFormatter({
        i18n,
        locale,
        currencyCode: currencyCode ?? preferredCurrencyCode,
        keyPrefixes: getTextKeyPrefixes(calculatorId),
      }),
    [i18n, locale, calculatorId, currencyCode, preferredCurrencyCode],
  );
}

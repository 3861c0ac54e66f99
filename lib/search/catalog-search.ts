import type { i18n as I18n } from 'i18next';
import type { FormValues } from '@/lib/calculators/form-values';
import { createI18n } from '@/lib/i18n/create-i18n';
import { parseConversionQuery } from '@/lib/units/parse-conversion-query';
import { createCalculatorSearch, type DescribedCalculator } from './calculator-search';

export type SearchResult = {
  calculators: DescribedCalculator[];
  /** The unit converter's stored inputs, when the query is a conversion such as "5 km to mi". */
  conversionInputs?: FormValues;
};

export type CatalogSearch = (query: string) => SearchResult;

export async function createCatalogSearch(i18n: I18n, locale: string): Promise<CatalogSearch> {
  const englishI18n = await createI18n('en', locale);
  const searchCalculators = createCalculatorSearch(i18n, englishI18n);
  const unitTexts = [i18n, englishI18n].map((instance) =>
    instance.getResourceBundle(instance.language, 'units'),
  );
  return (query) => {
    const conversionInputs = parseConversionQuery(query, { locale, unitTexts });
    return conversionInputs
      ? { calculators: [], conversionInputs }
      : { calculators: searchCalculators(query) };
  };
}

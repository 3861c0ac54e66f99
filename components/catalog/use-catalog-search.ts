import { useCallback } from 'react';
import { usePreferences } from '@/context/preferences';
import { useAsyncValue } from '@/context/use-async-value';
import { createCatalogSearch, type CatalogSearch } from '@/lib/search/catalog-search';

/** Builds the search index after the tab has opened, so that the first keystroke does not pay for it. */
export function useCatalogSearch(): CatalogSearch | undefined {
  const { i18n, locale } = usePreferences();
  return useAsyncValue(useCallback(() => createCatalogSearch(i18n, locale), [i18n, locale])).value;
}

import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchField } from '@/components/ui/SearchField';
import { TabHeader } from '@/components/ui/TabHeader';
import { SPACING } from '@/constants/tokens';
import { CategoryBrowser } from './CategoryBrowser';
import { SearchResults } from './SearchResults';
import { useCatalogSearch } from './use-catalog-search';

const useSearchStore = create(() => ({ query: '' }));

function setQuery(query: string): void {
  useSearchStore.setState({ query });
}

function CatalogSearchField(): ReactNode {
  const { t } = useTranslation('catalog');
  const { query } = useSearchStore();
  return <SearchField value={query} onChangeText={setQuery} placeholder={t('searchPlaceholder')} />;
}

function CurrentSearchResults(): ReactNode {
  const search = useCatalogSearch();
  const query = useSearchStore((state) => state.query.trim());
  const result = useMemo(() => (query ? search?.(query) : undefined), [search, query]);
  return result && <SearchResults query={query} result={result} />;
}

export function CatalogScreen(): ReactNode {
  const { t } = useTranslation();
  const isSearching = useSearchStore((state) => state.query.trim() !== '');
  return (
    <ScreenLayout>
      <TabHeader title={t('tabs.calculators')} />
      <View style={styles.search}>
        <CatalogSearchField />
      </View>
      <ScrollContent keyboardDismissMode="on-drag" automaticallyAdjustKeyboardInsets>
        <CurrentSearchResults />
        {/* Hidden rather than unmounted, so that starting and clearing a search stay cheap. */}
        <View style={[styles.browser, isSearching && styles.hidden]}>
          <CategoryBrowser />
        </View>
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  browser: { gap: SPACING.md },
  hidden: { display: 'none' },
});

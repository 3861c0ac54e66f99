import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip, ChipScroller } from '@/components/ui/Chip';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { TabHeader } from '@/components/ui/TabHeader';
import { CATEGORY_IDS } from '@/constants/categories';
import { SPACING } from '@/constants/tokens';
import { useLiveQuery } from '@/context/database';
import { useBackPress } from '@/context/services';
import { hasResults } from '@/lib/database/saved-results';
import { createHistoryStore, HistoryStoreContext, useHistoryState } from './history-store';
import { HistoryList } from './HistoryList';
import { SelectionBar } from './SelectionBar';

function History(): ReactNode {
  const { t } = useTranslation(['history', 'common']);
  const { categoryId, selection, setCategoryId, setAllSelected, endSelection } = useHistoryState(
    (state) => state,
  );
  const isEmpty = useLiveQuery(hasResults).data === false;
  const isFocused = useIsFocused();
  useBackPress(selection !== undefined, endSelection);
  // "Select all" must not come to include results that are saved later, on another screen.
  useEffect(() => {
    if (!isFocused) endSelection();
  }, [isFocused, endSelection]);

  const shownCategoryId = isEmpty ? undefined : categoryId;
  return (
    <ScreenLayout>
      <TabHeader title={t('common:tabs.history')}>
        {!isEmpty && (
          <Button
            variant={selection ? 'tinted' : 'outlined'}
            label={t(selection ? 'common:done' : 'select')}
            onPress={() => (selection ? endSelection() : setAllSelected(false))}
          />
        )}
      </TabHeader>
      {!isEmpty && (
        <View style={styles.filters}>
          <ChipScroller>
            <Chip
              label={t('all')}
              isSelected={categoryId === undefined}
              onPress={() => setCategoryId(undefined)}
            />
            {CATEGORY_IDS.map((id) => (
              <Chip
                key={id}
                label={t(`common:categories.${id}`)}
                isSelected={categoryId === id}
                onPress={() => setCategoryId(id)}
              />
            ))}
          </ChipScroller>
        </View>
      )}
      <HistoryList key={shownCategoryId} categoryId={shownCategoryId} />
      {selection && <SelectionBar selection={selection} />}
    </ScreenLayout>
  );
}

export function HistoryScreen(): ReactNode {
  const [store] = useState(createHistoryStore);
  return (
    <HistoryStoreContext value={store}>
      <History />
    </HistoryStoreContext>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: SPACING.lg } });

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExportDialog } from '@/components/results/ExportDialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/tokens';
import { useDatabase, useLiveQuery } from '@/context/database';
import { createStylesHook } from '@/context/theme-context';
import { countResults, type ResultSelection } from '@/lib/database/saved-results';
import { createSelectionSource, type ExportSource } from '@/lib/export/export-source';
import { useHistoryState } from './history-store';
import { useDeleteResults } from './use-delete-results';

export function SelectionBar({ selection }: { selection: ResultSelection }): ReactNode {
  const { t } = useTranslation(['history', 'common', 'calculator']);
  const styles = useStyles();
  const database = useDatabase();
  const deleteResults = useDeleteResults();
  const setAllSelected = useHistoryState((state) => state.setAllSelected);
  const endSelection = useHistoryState((state) => state.endSelection);
  const count = useLiveQuery(countResults, selection).data ?? 0;
  const [exportSource, setExportSource] = useState<ExportSource>();
  const isAllSelected = selection.isInverted && selection.ids.length === 0;

  async function deleteSelection(): Promise<void> {
    if (await deleteResults(selection)) endSelection();
  }

  return (
    <View style={styles.bar}>
      <View style={styles.texts}>
        <AppText variant="strong">{t('selectedCount', { count })}</AppText>
        <Button
          variant="text"
          label={t(isAllSelected ? 'selectNone' : 'selectAll')}
          onPress={() => setAllSelected(!isAllSelected)}
        />
      </View>
      <IconButton
        icon="trash-outline"
        color="error"
        label={t('common:delete')}
        disabled={count === 0}
        onPress={deleteSelection}
      />
      <IconButton
        icon="download-outline"
        variant="primary"
        label={t('calculator:actions.export')}
        disabled={count === 0}
        onPress={() => setExportSource(createSelectionSource(database, selection, count))}
      />
      {exportSource && <ExportDialog source={exportSource} onClose={() => setExportSource(undefined)} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
}));

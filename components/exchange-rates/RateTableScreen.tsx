import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { StatusCard } from '@/components/ui/StatusCard';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useMutationRunner } from '@/context/database';
import { useCurrencyRates, useFormatter } from '@/context/preferences';
import { showSnackbar } from '@/context/snackbar';
import { createStylesHook } from '@/context/theme-context';
import { describeInverseRate, describeRate } from '@/lib/currency/describe-rate';
import type { CurrencyRate } from '@/lib/currency/find-rate';
import { deleteCurrencyRate, restoreCurrencyRate } from '@/lib/database/currency-rates';
import { openRateEditor } from './open-rate-editor';
import { RateAge, useRateAge } from './RateAge';

function RateRow({ row }: { row: CurrencyRate }): ReactNode {
  const { t } = useTranslation(['converters', 'common']);
  const { formatText } = useFormatter();
  const runMutation = useMutationRunner();
  const styles = useStyles();
  const { ageText, staleText } = useRateAge(row);
  const pair = { from: row.from, to: row.to };
  const rateText = formatText(describeRate(row));

  async function deleteRow(): Promise<void> {
    const outcome = await runMutation(deleteCurrencyRate, pair);
    const deletedRow = outcome.isSuccess && outcome.value;
    if (!deletedRow) return;
    showSnackbar(t('table.deleted', pair), {
      label: t('common:undo'),
      onPress: () => void runMutation(restoreCurrencyRate, deletedRow),
    });
  }

  return (
    <View style={styles.row}>
      <Touchable
        label={[rateText, staleText, ageText].filter(Boolean).join(', ')}
        accessibilityHint={t('table.editRate')}
        style={styles.editTarget}
        onPress={() => openRateEditor(pair)}
      >
        <View style={styles.tile}>
          <AppText variant="overline" color="accent" maxFontSizeMultiplier={1.3}>
            {`${row.from}\n${row.to}`}
          </AppText>
        </View>
        <View style={styles.texts}>
          <AppText variant="strong">{rateText}</AppText>
          <AppText variant="label" color="secondaryText">
            {formatText(describeInverseRate(row))}
          </AppText>
          <RateAge row={row} />
        </View>
      </Touchable>
      <IconButton
        icon="trash-outline"
        variant="plain"
        label={t('table.deleteRate', pair)}
        onPress={deleteRow}
      />
    </View>
  );
}

export function RateTableScreen(): ReactNode {
  const { t } = useTranslation('converters');
  const rates = useCurrencyRates();
  const styles = useStyles();
  const addAction = { label: t('table.add'), onPress: () => openRateEditor() };
  return (
    <ScreenLayout>
      <StackHeader title={t('table.title')}>
        {rates.length > 0 && <IconButton icon="add" variant="primary" {...addAction} />}
      </StackHeader>
      <ScrollContent>
        {rates.length === 0 ? (
          <StatusCard
            icon="cash-outline"
            title={t('table.emptyTitle')}
            description={t('table.emptyDescription')}
            action={addAction}
          />
        ) : (
          <>
            <ListCard>
              {rates.map((row) => (
                <RateRow key={`${row.from} ${row.to}`} row={row} />
              ))}
            </ListCard>
            <AppText variant="caption" color="secondaryText" style={styles.footer}>
              {t('table.footer')}
            </AppText>
          </>
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  editTarget: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  tile: {
    minWidth: 50,
    alignItems: 'center',
    paddingVertical: 9,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.field,
    backgroundColor: colors.accentTint,
  },
  texts: { flex: 1 },
  footer: { textAlign: 'center', paddingHorizontal: SPACING.md },
}));

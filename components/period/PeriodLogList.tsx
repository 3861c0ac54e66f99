import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import { countDays } from '@/lib/dates/calendar-date';
import { formatDate } from '@/lib/dates/format-date';
import type { LoggedPeriod } from '@/lib/period/forecast';
import type { StoredPeriodLog } from '@/lib/period/period-history';

type Props = { loggedPeriods: LoggedPeriod<StoredPeriodLog>[]; onEdit: (log: StoredPeriodLog) => void };

/** The starts that the average uses, so every flagged entry is in view. */
const INITIAL_ROW_COUNT = 6;
const ROW_COUNT_STEP = 24;

function LogRow({
  period,
  onPress,
}: {
  period: LoggedPeriod<StoredPeriodLog>;
  onPress: () => void;
}): ReactNode {
  const { log, gapDays, isIrregular } = period;
  const { t } = useTranslation('period');
  const { locale } = useFormatter();
  const title = formatDate(log.startDate, locale);
  const lengthText = log.endDate
    ? t('log.length', { count: countDays(log.startDate, log.endDate) + 1 })
    : t('log.noEnd');
  const gapText = gapDays === undefined ? undefined : t('log.gap', { count: gapDays });
  const label = [title, lengthText, gapText, isIrregular && t('log.irregular')].filter(Boolean).join(', ');
  return (
    <Touchable testID="period-row" label={label} onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <View style={styles.heading}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="label" color="secondaryText">
            {lengthText}
          </AppText>
        </View>
        {gapText ? (
          <AppText variant="caption" color="secondaryText">
            {gapText}
          </AppText>
        ) : null}
        {isIrregular && (
          <View style={styles.flag}>
            <Icon name="warning-outline" size={14} color="warning" />
            <AppText variant="label" color="warning">
              {t('log.irregular')}
            </AppText>
          </View>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="secondaryText" />
    </Touchable>
  );
}

/** The logged periods, newest first. */
export function PeriodLogList({ loggedPeriods, onEdit }: Props): ReactNode {
  const { t } = useTranslation('period');
  const { translate } = useFormatter();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      <SectionLabel text={translate('inputs.periodLogs')} />
      <ListCard>
        {loggedPeriods
          .slice(-rowCount)
          .reverse()
          .map((period) => (
            <LogRow key={period.log.id} period={period} onPress={() => onEdit(period.log)} />
          ))}
        {loggedPeriods.length > rowCount && (
          <Button
            variant="text"
            label={t('log.showEarlier')}
            onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
          />
        )}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 52, paddingVertical: 10 },
  texts: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  flag: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: 2 },
});

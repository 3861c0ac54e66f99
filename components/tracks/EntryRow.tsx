import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useToday } from '@/context/clock';
import { usePreferences } from '@/context/preferences';
import { createStylesHook } from '@/context/theme-context';
import { addDays, splitDate } from '@/lib/dates/calendar-date';
import { formatDate } from '@/lib/dates/format-date';
import { isGoalMet } from '@/lib/tracks/goal';
import type { Track, TrackEntry } from '@/lib/tracks/track';
import { useTrackTexts } from './use-track-texts';

type Props = { track: Track; entry: TrackEntry; isFirst: boolean; isLast: boolean; onPress: () => void };

/** One row of the entries card. The list is virtualized, so the first and last rows draw the card's ends. */
export function EntryRow({ track, entry: { date, value }, isFirst, isLast, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const { formatAmount, formatStatus } = useTrackTexts(track);
  const today = useToday();
  const styles = useStyles();

  function formatTitle(): string {
    if (date === today) return t('today');
    if (date === addDays(today, -1)) return t('yesterday');
    return formatDate(
      date,
      locale,
      splitDate(date).year === splitDate(today).year ? 'shortWeekdayMonthDay' : 'medium',
    );
  }

  const title = formatTitle();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <ListRow
        testID="entry-row"
        label={`${title}, ${formatAmount(value)}, ${formatStatus(value)}`}
        title={title}
        leading={
          isGoalMet(track, value) ? (
            <Icon name="checkmark-circle" color="accent" />
          ) : (
            <Icon name="ellipse-outline" color="secondaryText" />
          )
        }
        trailing={
          <AppText variant="strong" style={styles.value}>
            {formatAmount(value)}
          </AppText>
        }
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  value: { maxWidth: '55%', textAlign: 'right' },
}));

import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StatusCard } from '@/components/ui/StatusCard';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useToday } from '@/context/clock';
import { usePreferences } from '@/context/preferences';
import { createStylesHook } from '@/context/theme-context';
import { getCreationTime, type SavedResultRow } from '@/lib/database/saved-result-row';
import { countDays, getLocalDate, type CalendarDate } from '@/lib/dates/calendar-date';
import { formatDate } from '@/lib/dates/format-date';
import { useHistoryState } from './history-store';
import { HistoryRow } from './HistoryRow';
import { useResultPages } from './use-result-pages';

/** A new result appears at the top instead of above the visible rows. */
const CONTENT_POSITION = { disabled: true };

function DayHeading({ date }: { date: CalendarDate }): ReactNode {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const today = useToday();
  const relativeText = [t('today'), t('yesterday')][countDays(date, today)];
  const style = date.slice(0, 4) === today.slice(0, 4) ? 'weekdayMonthDay' : 'full';
  return (
    <View style={useStyles().dayHeading}>
      <SectionLabel text={relativeText ?? formatDate(date, locale, style)} />
    </View>
  );
}

function EmptyHistory({ isFiltered }: { isFiltered: boolean }): ReactNode {
  const { t } = useTranslation('history');
  const setCategoryId = useHistoryState((state) => state.setCategoryId);
  const keyPrefix = isFiltered ? 'emptyFilter' : 'empty';
  return (
    <StatusCard
      icon={isFiltered ? 'filter-outline' : 'bookmark-outline'}
      title={t(`${keyPrefix}.title`)}
      description={t(`${keyPrefix}.description`)}
      action={{
        label: t(`${keyPrefix}.action`),
        onPress: () => (isFiltered ? setCategoryId(undefined) : router.navigate('/calculators')),
      }}
    />
  );
}

export function HistoryList({ categoryId }: { categoryId?: string }): ReactNode {
  const styles = useStyles();
  const { page, hasFailed, loadNextPage, reload } = useResultPages(categoryId);
  if (!page || hasFailed || page.rows.length === 0) {
    return (
      <ScrollContent style={styles.status}>
        {page && !hasFailed ? (
          <EmptyHistory isFiltered={categoryId !== undefined} />
        ) : (
          <QueryStatus query={{ hasFailed, retry: reload }} />
        )}
      </ScrollContent>
    );
  }

  const getDate = (index: number): CalendarDate | undefined =>
    page.rows[index] && getLocalDate(getCreationTime(page.rows[index]));
  function renderRow({ item, index }: { item: SavedResultRow; index: number }): ReactNode {
    const date = getLocalDate(getCreationTime(item));
    const isFirstOfDay = date !== getDate(index - 1);
    return (
      <>
        {isFirstOfDay && <DayHeading date={date} />}
        <View
          style={[
            styles.cell,
            isFirstOfDay && styles.firstCell,
            date !== getDate(index + 1) && styles.lastCell,
          ]}
        >
          <HistoryRow row={item} />
        </View>
      </>
    );
  }

  return (
    <GestureHandlerRootView>
      <FlashList
        testID="history-list"
        data={page.rows}
        keyExtractor={(row) => row.id}
        renderItem={(info) => <>{renderRow(info)}</>}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={CONTENT_POSITION}
        contentContainerStyle={styles.content}
      />
    </GestureHandlerRootView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  status: { paddingTop: SPACING.sm },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  dayHeading: { paddingVertical: SPACING.sm },
  cell: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstCell: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastCell: {
    marginBottom: SPACING.xs,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));

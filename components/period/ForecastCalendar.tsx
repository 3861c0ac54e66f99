import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MonthGrid } from '@/components/charts/MonthGrid';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import { useToday } from '@/context/clock';
import { usePreferences } from '@/context/preferences';
import { splitDate, type CalendarDate } from '@/lib/dates/calendar-date';
import { formatDate } from '@/lib/dates/format-date';
import { getDayKind, listForecastMonths, type DayKind } from '@/lib/period/calendar-days';
import type { Forecast, PeriodLog } from '@/lib/period/forecast';
import { DayMark } from './DayMark';

type Props = { forecast: Forecast<PeriodLog>; onSelectDate: (date: CalendarDate) => void };

const LEGEND_KINDS: DayKind[] = ['logged', 'predicted', 'fertile', 'ovulation'];

function CalendarLegend(): ReactNode {
  const { t } = useTranslation('period');
  return (
    <View style={styles.legend}>
      {LEGEND_KINDS.map((kind) => (
        <View key={kind} style={styles.legendItem}>
          <DayMark kind={kind} size={12} />
          <AppText variant="caption" color="secondaryText">
            {t(`calendar.${kind}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function ForecastCalendar({ forecast, onSelectDate }: Props): ReactNode {
  const { t } = useTranslation(['period', 'common']);
  const { locale } = usePreferences();
  const today = useToday();
  const [earlierMonthCount, setEarlierMonthCount] = useState(0);
  const months = listForecastMonths(forecast, today, earlierMonthCount);
  const hasEarlierLog = forecast.loggedPeriods[0].log.startDate < months[0];

  function renderDay(date: CalendarDate): ReactNode {
    const kind = getDayKind(forecast, date);
    const isToday = date === today;
    const labelParts = [
      formatDate(date, locale, 'full'),
      isToday && t('common:today'),
      kind && t(`spokenDays.${kind}`),
    ];
    return (
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onSelectDate(date)}
        style={styles.day}
      >
        <DayMark kind={kind} size={32} day={splitDate(date).day} isToday={isToday} />
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <CalendarLegend />
      {months.map((month, index) => (
        <View key={month}>
          <Divider />
          <View style={styles.monthHeader}>
            <AppText role="heading" variant="strong" style={styles.monthTitle}>
              {formatDate(month, locale, 'monthYear')}
            </AppText>
            {index === 0 && hasEarlierLog && (
              <Button
                icon="chevron-up"
                variant="text"
                text={t('calendar.earlier')}
                label={t('calendar.earlierMonth')}
                onPress={() => setEarlierMonthCount(earlierMonthCount + 1)}
              />
            )}
          </View>
          <MonthGrid monthDate={month} renderDay={renderDay} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 10 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  monthHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
  },
  monthTitle: { flex: 1 },
  day: { alignSelf: 'stretch', minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});

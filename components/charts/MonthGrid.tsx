import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACING } from '@/constants/tokens';
import { usePreferences } from '@/context/preferences';
import { createStylesHook } from '@/context/theme-context';
import type { MonthChart } from '@/lib/calculators/charts';
import {
  addDays,
  countDaysInMonth,
  getWeekdayIndex,
  joinDate,
  splitDate,
  type CalendarDate,
} from '@/lib/dates/calendar-date';
import { formatDate } from '@/lib/dates/format-date';
import { getFirstWeekdayIndex } from '@/lib/i18n/resolve-locale';
import { createDateOutput } from '@/lib/text/outputs';
import { ChartCard } from './ChartCard';

const SAMPLE_SUNDAY = '2023-01-01';
const COLUMN_INDEXES = [0, 1, 2, 3, 4, 5, 6];

/** Two letters where the language has such abbreviations: Russian's single letters repeat three times. */
function formatWeekdayInitials(date: CalendarDate, locale: string): string {
  const abbreviation = formatDate(date, locale, 'shortWeekday');
  return abbreviation.length <= 2 ? abbreviation : formatDate(date, locale, 'narrowWeekday');
}

type Props = {
  /** Any date of the month. */ monthDate: CalendarDate;
  renderDay: (date: CalendarDate) => ReactNode;
};

/** The weekday letters and the days of one month, from the locale's first weekday. */
export function MonthGrid({ monthDate, renderDay }: Props): ReactNode {
  const { locale } = usePreferences();
  const styles = useStyles();
  const { year, month } = splitDate(monthDate);
  const firstWeekdayIndex = getFirstWeekdayIndex(locale);
  const leadingCellCount = (getWeekdayIndex(joinDate({ year, month, day: 1 })) - firstWeekdayIndex + 7) % 7;
  const dayCount = countDaysInMonth(year, month);
  const weekIndexes = Array.from(
    { length: Math.ceil((leadingCellCount + dayCount) / 7) },
    (_, index) => index,
  );

  return (
    <View>
      <View aria-hidden style={[styles.week, styles.header]}>
        {COLUMN_INDEXES.map((index) => (
          <AppText
            key={index}
            variant="label"
            color="secondaryText"
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {formatWeekdayInitials(addDays(SAMPLE_SUNDAY, firstWeekdayIndex + index), locale)}
          </AppText>
        ))}
      </View>
      {weekIndexes.map((weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {COLUMN_INDEXES.map((index) => {
            const day = weekIndex * 7 + index - leadingCellCount + 1;
            return (
              <View key={index} style={styles.cell}>
                {day >= 1 && day <= dayCount && renderDay(joinDate({ year, month, day }))}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

export function DayCircle({
  date,
  isSelected,
  isToday,
}: {
  date: CalendarDate;
  isSelected: boolean;
  isToday?: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
      <AppText
        variant={isSelected ? 'strong' : 'body'}
        color={isSelected ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={1.3}
      >
        {splitDate(date).day}
      </AppText>
    </View>
  );
}

export function MonthChartView({ visual: { title, date } }: { visual: MonthChart }): ReactNode {
  const { locale } = usePreferences();
  return (
    <ChartCard title={title ?? createDateOutput(date, 'monthYear')}>
      <View accessible role="img" aria-label={formatDate(date, locale, 'full')}>
        <MonthGrid monthDate={date} renderDay={(day) => <DayCircle date={day} isSelected={day === date} />} />
      </View>
    </ChartCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  week: { flexDirection: 'row' },
  header: { marginBottom: SPACING.xs },
  weekday: { flex: 1, textAlign: 'center' },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 36,
    height: 36,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { borderWidth: 1.5, borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
}));

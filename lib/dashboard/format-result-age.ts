import type { i18n as I18n } from 'i18next';
import { countDays, getLocalDate, getLocalTime } from '@/lib/dates/calendar-date';
import { formatDate, formatTime } from '@/lib/dates/format-date';

/** Returns "Just now", "2 min ago", "Today, 9:12", "Yesterday" or a date. */
export function formatResultAge(createdAt: string, currentTime: Date, i18n: I18n, locale: string): string {
  const minuteCount = Math.floor((currentTime.getTime() - Date.parse(createdAt)) / 60_000);
  // The clock is read once a minute, so a new result can be up to a minute ahead of it.
  if (minuteCount === 0 || minuteCount === -1) return i18n.t('dashboard:justNow');
  if (minuteCount > 0 && minuteCount < 60) return i18n.t('dashboard:minutesAgo', { count: minuteCount });

  const [date, today] = [getLocalDate(createdAt), getLocalDate(currentTime)];
  if (date === today)
    return i18n.t('dashboard:todayAt', { time: formatTime(getLocalTime(createdAt), locale) });
  if (countDays(date, today) === 1) return i18n.t('yesterday');
  return formatDate(date, locale, date.slice(0, 4) === today.slice(0, 4) ? 'monthDay' : 'medium');
}

import { memoize } from '@/lib/memoize';
import { replaceNarrowSpaces } from '@/lib/numbers/number-symbols';
import { splitDate, type CalendarDate } from './calendar-date';

const FORMAT_OPTIONS = {
  numeric: { year: 'numeric', month: '2-digit', day: '2-digit' },
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  full: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  shortWeekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  weekdayMonthDay: { weekday: 'long', month: 'long', day: 'numeric' },
  monthYear: { year: 'numeric', month: 'long' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMAT_OPTIONS;
export type DateStyle = Exclude<FormatName, 'time'>;

export const DATE_STYLES = Object.keys(FORMAT_OPTIONS).filter((name) => name !== 'time') as DateStyle[];

const GREGORIAN_CYCLE_YEARS = 400;

const getDateTimeFormat = memoize((locale: string) =>
  memoize(
    (name: FormatName) => new Intl.DateTimeFormat(locale, { ...FORMAT_OPTIONS[name], timeZone: 'UTC' }),
  ),
);

export function formatDate(date: CalendarDate, locale: string, style: DateStyle = 'medium'): string {
  const { year, month, day } = splitDate(date);
  // The phones' Intl switches to the Julian calendar before 1582, so an early date is formatted
  // in the year of 2000–2399 that has the same Gregorian calendar.
  const formattedYear = year < 1600 ? 2000 + (year % GREGORIAN_CYCLE_YEARS) : year;
  const text = getDateTimeFormat(locale)(style).format(Date.UTC(formattedYear, month - 1, day));
  const yearText = style === 'numeric' ? String(year).padStart(4, '0') : String(year);
  const result = replaceNarrowSpaces(text.replace(String(formattedYear), yearText));
  // These two styles stand alone as headings and captions.
  return style === 'monthYear' || style === 'weekday' ? result[0].toUpperCase() + result.slice(1) : result;
}

/** Formats an HH:mm time with the locale's 12-hour or 24-hour clock. */
export function formatTime(time: string, locale: string): string {
  const [hour, minute] = time.split(':').map(Number);
  return replaceNarrowSpaces(getDateTimeFormat(locale)('time').format(Date.UTC(2000, 0, 1, hour, minute)));
}

export function usesTwelveHourClock(locale: string): boolean {
  return !formatTime('13:00', locale).includes('13');
}

import { getDayNumber, type CalendarDate } from '@/lib/dates/calendar-date';
import { formatDate } from '@/lib/dates/format-date';
import { MINUTES_PER_DAY } from '@/lib/dates/time-zones';
import { memoize } from '@/lib/memoize';
import { normalizeCharacters } from '@/lib/numbers/normalize-characters';
import { replaceNarrowSpaces } from '@/lib/numbers/number-symbols';
import { acceptValue, rejectValue, type ParseResult } from '../inputs';

// An instant is in milliseconds since 1970-01-01T00:00:00Z, and an offset in minutes east of UTC.

const MILLISECONDS_PER_MINUTE = 60_000;
const MIN_OFFSET_MINUTES = -12 * 60;
const MAX_OFFSET_MINUTES = 14 * 60;

export function parseUtcOffset(typedText: string): ParseResult<number> {
  const match = /^([+-])(\d\d):([0-5]\d)$/.exec(normalizeCharacters(typedText));
  if (!match) return rejectValue('invalidOffset');
  const magnitude = Number(match[2]) * 60 + Number(match[3]);
  const offsetMinutes = match[1] === '-' ? -magnitude : magnitude;
  const isInRange = offsetMinutes >= MIN_OFFSET_MINUTES && offsetMinutes <= MAX_OFFSET_MINUTES;
  return isInRange ? acceptValue(offsetMinutes) : rejectValue('offsetRange');
}

export function formatIsoOffset(offsetMinutes: number): string {
  const magnitude = Math.round(Math.abs(offsetMinutes));
  const parts = [Math.floor(magnitude / 60), magnitude % 60].map((part) => String(part).padStart(2, '0'));
  return (offsetMinutes < 0 ? '-' : '+') + parts.join(':');
}

export function getDeviceOffsetMinutes(instant: number): number {
  return -new Date(instant).getTimezoneOffset();
}

export function getInstant(date: CalendarDate, minuteOfDay: number, offsetMinutes: number): number {
  return (getDayNumber(date) * MINUTES_PER_DAY + minuteOfDay - offsetMinutes) * MILLISECONDS_PER_MINUTE;
}

/** Returns a Date whose UTC fields read as the clock does at `offsetMinutes`. */
function shiftToOffset(instant: number, offsetMinutes: number): Date {
  return new Date(instant + offsetMinutes * MILLISECONDS_PER_MINUTE);
}

export function isYearSupported(instant: number, offsetMinutes: number): boolean {
  const year = shiftToOffset(instant, offsetMinutes).getUTCFullYear();
  return year >= 1 && year <= 9999;
}

/** `time` is HH:mm:ss, with .SSS when the milliseconds are not 0. The year must be supported. */
export function splitInstant(instant: number, offsetMinutes: number): { date: CalendarDate; time: string } {
  const [date, time] = shiftToOffset(instant, offsetMinutes).toISOString().split('T');
  return { date, time: time.replace(/(\.000)?Z$/, '') };
}

const getClockFormat = memoize(
  (locale: string) =>
    new Intl.DateTimeFormat(locale, {
      hour: 'numeric',
      minute: '2-digit',
      second: '2-digit',
      timeZone: 'UTC',
    }),
);

/** Returns the date and the time, to the second, in the locale's format. */
export function formatInstant(
  instant: number,
  offsetMinutes: number,
  locale: string,
): { date: string; time: string } {
  const { date, time } = splitInstant(instant, offsetMinutes);
  const clockText = getClockFormat(locale).format(new Date(`2000-01-01T${time}Z`));
  return { date: formatDate(date, locale, 'full'), time: replaceNarrowSpaces(clockText) };
}

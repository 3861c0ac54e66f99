import dayjs from 'dayjs';

/** A proleptic Gregorian date as YYYY-MM-DD. Dates of years 1–9999 sort and compare as strings. */
export type CalendarDate = string;
export type DateParts = { year: number; month: number; day: number };

export const MIN_DATE: CalendarDate = '0001-01-01';
export const MAX_DATE: CalendarDate = '9999-12-31';

/** Indexed by getWeekdayIndex. */
export const WEEKDAY_IDS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

const MILLISECONDS_PER_DAY = 86_400_000;
const EPOCH_WEEKDAY_INDEX = 4;

export function splitDate(date: CalendarDate): DateParts {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

export function joinDate({ year, month, day }: DateParts): CalendarDate {
  const padDigits = (value: number, length: number): string => String(value).padStart(length, '0');
  return `${padDigits(year, 4)}-${padDigits(month, 2)}-${padDigits(day, 2)}`;
}

/** Returns the days since 1970-01-01. A month or day outside its range carries over. */
export function getDayNumberOfParts({ year, month, day }: DateParts): number {
  // Date.UTC and dayjs map the years 0–99 to 19xx; setUTCFullYear does not.
  return new Date(0).setUTCFullYear(year, month - 1, day) / MILLISECONDS_PER_DAY;
}

export function getDayNumber(date: CalendarDate): number {
  return getDayNumberOfParts(splitDate(date));
}

export function getDateOfDayNumber(dayNumber: number): CalendarDate {
  const date = new Date(dayNumber * MILLISECONDS_PER_DAY);
  return joinDate({ year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() });
}

export function isValidDate(text: string): boolean {
  return (
    /^\d{4}-\d{2}-\d{2}$/.test(text) && text >= MIN_DATE && getDateOfDayNumber(getDayNumber(text)) === text
  );
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getDateOfDayNumber(getDayNumber(date) + dayCount);
}

/** Returns `endDate` − `startDate`, negative when `endDate` is earlier. */
export function countDays(startDate: CalendarDate, endDate: CalendarDate): number {
  return getDayNumber(endDate) - getDayNumber(startDate);
}

export function countDaysInMonth(year: number, month: number): number {
  return (
    getDayNumberOfParts({ year, month: month + 1, day: 1 }) - getDayNumberOfParts({ year, month, day: 1 })
  );
}

/** Keeps the day of the month, or takes the last day of a shorter target month. The result year must be ≥ 0. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  const start = splitDate(date);
  const monthIndex = start.year * 12 + start.month - 1 + monthCount;
  const year = Math.floor(monthIndex / 12);
  const month = monthIndex - year * 12 + 1;
  return joinDate({ year, month, day: Math.min(start.day, countDaysInMonth(year, month)) });
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndexOfDayNumber(dayNumber: number): number {
  return (((dayNumber + EPOCH_WEEKDAY_INDEX) % 7) + 7) % 7;
}

export function getWeekdayIndex(date: CalendarDate): number {
  return getWeekdayIndexOfDayNumber(getDayNumber(date));
}

/** Returns the date of an instant in the device's time zone. */
export function getLocalDate(instant: Date | string): CalendarDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Returns the time of an instant in the device's time zone, as HH:mm. */
export function getLocalTime(instant: Date | string): string {
  return dayjs(instant).format('HH:mm');
}

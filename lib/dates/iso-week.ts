import { addDays, countDays, getWeekdayIndex, joinDate, splitDate, type CalendarDate } from './calendar-date';

/** An ISO 8601 week starts on Monday and belongs to the year of its Thursday. */
export function getIsoWeekNumber(date: CalendarDate): number {
  const daysSinceMonday = (getWeekdayIndex(date) + 6) % 7;
  const thursday = addDays(date, 3 - daysSinceMonday);
  const firstDateOfYear = joinDate({ year: splitDate(thursday).year, month: 1, day: 1 });
  return Math.floor(countDays(firstDateOfYear, thursday) / 7) + 1;
}

import { addMonths, countDays, splitDate, type CalendarDate } from './calendar-date';

export type CalendarPeriod = { years: number; months: number; days: number };

/** Counts whole months as addMonths adds them, then the remaining days. `endDate` must not be earlier. */
export function getCalendarPeriod(startDate: CalendarDate, endDate: CalendarDate): CalendarPeriod {
  const start = splitDate(startDate);
  const end = splitDate(endDate);
  const monthDistance = (end.year - start.year) * 12 + end.month - start.month;
  const isLastMonthComplete = countDays(addMonths(startDate, monthDistance), endDate) >= 0;
  const monthCount = isLastMonthComplete ? monthDistance : monthDistance - 1;
  return {
    years: Math.floor(monthCount / 12),
    months: monthCount % 12,
    days: countDays(addMonths(startDate, monthCount), endDate),
  };
}

import { addMonths, type CalendarDate } from '@/lib/dates/calendar-date';
import type { DateRange, Forecast, PeriodLog } from './forecast';

export type DayKind = 'logged' | 'predicted' | 'ovulation' | 'fertile';

const MIN_MONTH_COUNT = 3;

function containsDate({ startDate, endDate }: DateRange, date: CalendarDate): boolean {
  return date >= startDate && date <= endDate;
}

function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 8)}01`;
}

export function findLogAtDate<Log>({ loggedPeriods }: Forecast<Log>, date: CalendarDate): Log | undefined {
  return loggedPeriods.find(({ period }) => containsDate(period, date))?.log;
}

/** A period day wins over a fertile day. */
export function getDayKind(forecast: Forecast<PeriodLog>, date: CalendarDate): DayKind | undefined {
  const { cycles } = forecast;
  if (findLogAtDate(forecast, date)) return 'logged';
  if (cycles.some((cycle) => containsDate(cycle.period, date))) return 'predicted';
  if (cycles.some((cycle) => cycle.ovulationDate === date)) return 'ovulation';
  return cycles.some((cycle) => containsDate(cycle.fertileWindow, date)) ? 'fertile' : undefined;
}

/**
 * Returns the first day of each month to draw, at least three: from the month of `today` or of the next
 * fertile window, whichever is earlier, to the end of the third predicted period. `earlierMonthCount`
 * more months come before them.
 */
export function listForecastMonths(
  { cycles }: Forecast<PeriodLog>,
  today: CalendarDate,
  earlierMonthCount = 0,
): CalendarDate[] {
  const fertileStart = cycles[0].fertileWindow.startDate;
  const lastDate = cycles[cycles.length - 1].period.endDate;
  // A start that was logged far in the future must not add all the months before it.
  const isTodayNear = today < fertileStart && today >= addMonths(fertileStart, -2);
  const months: CalendarDate[] = [];
  let month = addMonths(getMonthStart(isTodayNear ? today : fertileStart), -earlierMonthCount);
  while (month <= lastDate || months.length < MIN_MONTH_COUNT + earlierMonthCount) {
    months.push(month);
    month = addMonths(month, 1);
  }
  return months;
}

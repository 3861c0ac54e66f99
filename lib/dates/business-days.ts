import { getDayNumber, getWeekdayIndexOfDayNumber, type CalendarDate } from './calendar-date';

export type BusinessCalendar = {
  /** Distinct indexes, 0 for Sunday to 6 for Saturday; at most six of them. */
  weekendIndexes: readonly number[];
  holidays: readonly CalendarDate[];
};

/** 1 moves into the future and −1 into the past. */
export type DayStep = 1 | -1;

function isWorkday(dayNumber: number, { weekendIndexes }: BusinessCalendar): boolean {
  return !weekendIndexes.includes(getWeekdayIndexOfDayNumber(dayNumber));
}

/** Returns the distinct day numbers of the holidays that do not fall on a weekend. */
function listWorkdayHolidays(calendar: BusinessCalendar): number[] {
  const dayNumbers = [...new Set(calendar.holidays)].map(getDayNumber);
  return dayNumbers.filter((dayNumber) => isWorkday(dayNumber, calendar));
}

/** Classifies the `dayCount` days that start at `startDate`. A holiday on a weekend is a weekend day. */
export function countDaysByKind(
  startDate: CalendarDate,
  dayCount: number,
  calendar: BusinessCalendar,
): { businessDays: number; weekendDays: number; holidays: number } {
  const start = getDayNumber(startDate);
  const end = start + dayCount;
  let weekendDays = Math.floor(dayCount / 7) * calendar.weekendIndexes.length;
  for (let dayNumber = end - (dayCount % 7); dayNumber < end; dayNumber += 1) {
    if (!isWorkday(dayNumber, calendar)) weekendDays += 1;
  }
  const holidays = listWorkdayHolidays(calendar).filter(
    (holiday) => holiday >= start && holiday < end,
  ).length;
  return { businessDays: dayCount - weekendDays - holidays, weekendDays, holidays };
}

function moveByWorkdays(start: number, count: number, step: DayStep, calendar: BusinessCalendar): number {
  const workdaysPerWeek = 7 - calendar.weekendIndexes.length;
  // At least one day is left to the loop, so that the result is a workday even from a weekend.
  const weekCount = Math.max(0, Math.floor((count - 1) / workdaysPerWeek));
  let dayNumber = start + weekCount * 7 * step;
  let remainingCount = count - weekCount * workdaysPerWeek;
  while (remainingCount > 0) {
    dayNumber += step;
    if (isWorkday(dayNumber, calendar)) remainingCount -= 1;
  }
  return dayNumber;
}

/** Returns the day number of the `count`th business day from `startDate`, which itself never counts. */
export function findBusinessDayNumber(
  startDate: CalendarDate,
  count: number,
  step: DayStep,
  calendar: BusinessCalendar,
): number {
  const start = getDayNumber(startDate);
  const getDistance = (dayNumber: number): number => (dayNumber - start) * step;
  const holidayDistances = listWorkdayHolidays(calendar)
    .map(getDistance)
    .filter((distance) => distance > 0)
    .sort((left, right) => left - right);

  let result = moveByWorkdays(start, count, step, calendar);
  for (const distance of holidayDistances) {
    if (distance <= getDistance(result)) result = moveByWorkdays(result, 1, step, calendar);
  }
  return result;
}

/** Day numbers; both ends count. */
export type DayRange = { firstDay: number; lastDay: number };

const WINDOW_DAY_COUNT = 180;
export const MAX_STAY_DAY_COUNT = 90;

export function getWindow(day: number): DayRange {
  return { firstDay: day - WINDOW_DAY_COUNT + 1, lastDay: day };
}

export function countRangeDays({ firstDay, lastDay }: DayRange): number {
  return lastDay - firstDay + 1;
}

/** Returns sorted ranges that cover the same days without overlapping. */
export function mergeStays(stays: readonly DayRange[]): DayRange[] {
  const mergedStays: DayRange[] = [];
  for (const stay of [...stays].sort((first, second) => first.firstDay - second.firstDay)) {
    const previousStay = mergedStays.at(-1);
    if (previousStay && stay.firstDay <= previousStay.lastDay + 1) {
      previousStay.lastDay = Math.max(previousStay.lastDay, stay.lastDay);
    } else {
      mergedStays.push({ ...stay });
    }
  }
  return mergedStays;
}

export function clipStays(stays: readonly DayRange[], { firstDay, lastDay }: DayRange): DayRange[] {
  return stays
    .filter((stay) => stay.lastDay >= firstDay && stay.firstDay <= lastDay)
    .map((stay) => ({
      firstDay: Math.max(stay.firstDay, firstDay),
      lastDay: Math.min(stay.lastDay, lastDay),
    }));
}

export function countPresentDays(mergedStays: readonly DayRange[], range: DayRange): number {
  return clipStays(mergedStays, range).reduce((total, stay) => total + countRangeDays(stay), 0);
}

/**
 * Returns whether every day of `visit` is allowed, counting `mergedStays` up to the day before it.
 * A window's count never falls during a visit, so the last day decides.
 */
function isVisitAllowed(mergedStays: readonly DayRange[], visit: DayRange): boolean {
  const daysBeforeVisit = { firstDay: getWindow(visit.lastDay).firstDay, lastDay: visit.firstDay - 1 };
  const visitDayCount = countRangeDays(visit);
  return (
    visitDayCount <= MAX_STAY_DAY_COUNT &&
    visitDayCount + countPresentDays(mergedStays, daysBeforeVisit) <= MAX_STAY_DAY_COUNT
  );
}

export function hasOverstay(mergedStays: readonly DayRange[]): boolean {
  return mergedStays.some((stay) => !isVisitAllowed(mergedStays, stay));
}

export function calculateMaximumStay(mergedStays: readonly DayRange[], entryDay: number): number {
  let dayCount = 0;
  while (isVisitAllowed(mergedStays, { firstDay: entryDay, lastDay: entryDay + dayCount })) dayCount++;
  return dayCount;
}

/** Returns the first day from `entryDay` that allows a visit of `dayCount` days, or undefined above 90 days. */
export function findEarliestEntry(
  mergedStays: readonly DayRange[],
  entryDay: number,
  dayCount: number,
): number | undefined {
  if (dayCount > MAX_STAY_DAY_COUNT) return undefined;
  let firstDay = entryDay;
  while (!isVisitAllowed(mergedStays, { firstDay, lastDay: firstDay + dayCount - 1 })) firstDay++;
  return firstDay;
}

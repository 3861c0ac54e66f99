import { addDays, countDays, type CalendarDate } from '@/lib/dates/calendar-date';

export type PeriodLog = { startDate: CalendarDate; endDate?: CalendarDate };

/** Both ends are included. */
export type DateRange = { startDate: CalendarDate; endDate: CalendarDate };

type PredictedCycle = {
  period: DateRange;
  /** The fertile window and the ovulation precede `period`. */
  fertileWindow: DateRange;
  ovulationDate: CalendarDate;
};

export type LoggedPeriod<Log> = {
  log: Log;
  /** A log without an end lasts `periodLength` days, but stops before the next start. */
  period: DateRange;
  /** Days since the previous start; undefined for the first log. */
  gapDays: number | undefined;
  /** Only the gaps between the last 6 starts are rated. */
  isIrregular: boolean;
};

export type Forecast<Log> = {
  /** Oldest first. */
  loggedPeriods: LoggedPeriod<Log>[];
  /** The next three cycles, earliest first. */
  cycles: PredictedCycle[];
  /** Unrounded days. */
  averageCycleLength: number;
  averageSource: 'loggedGaps' | 'typicalLength';
  /** Days, counting the first and the last. */
  periodLength: number;
};

const RECENT_LOG_COUNT = 6;
const MIN_REGULAR_GAP_DAYS = 15;
const MAX_REGULAR_GAP_DAYS = 60;
const DEFAULT_PERIOD_LENGTH = 5;
const LUTEAL_PHASE_DAYS = 14;
const FERTILE_DAYS_BEFORE_OVULATION = 5;
const FERTILE_DAYS_AFTER_OVULATION = 1;
const PREDICTED_CYCLE_NUMBERS = [1, 2, 3];

export function sortByStartDate<Log extends PeriodLog>(logs: readonly Log[]): Log[] {
  return [...logs].sort((a, b) => Number(a.startDate > b.startDate) - Number(a.startDate < b.startDate));
}

function calculateMean(values: number[]): number | undefined {
  return values.length > 0 ? values.reduce((sum, value) => sum + value) / values.length : undefined;
}

function isRegularGap(gapDays: number): boolean {
  return gapDays >= MIN_REGULAR_GAP_DAYS && gapDays <= MAX_REGULAR_GAP_DAYS;
}

function calculatePeriodLength(logs: PeriodLog[]): number {
  const lengths = logs.flatMap(({ startDate, endDate }) =>
    endDate ? [countDays(startDate, endDate) + 1] : [],
  );
  return Math.round(calculateMean(lengths) ?? DEFAULT_PERIOD_LENGTH);
}

function predictCycle(startDate: CalendarDate, periodLength: number): PredictedCycle {
  const ovulationDate = addDays(startDate, -LUTEAL_PHASE_DAYS);
  return {
    period: { startDate, endDate: addDays(startDate, periodLength - 1) },
    fertileWindow: {
      startDate: addDays(ovulationDate, -FERTILE_DAYS_BEFORE_OVULATION),
      endDate: addDays(ovulationDate, FERTILE_DAYS_AFTER_OVULATION),
    },
    ovulationDate,
  };
}

/** `logs` may be in any order, but must not be empty and must pass findLogConflict. */
export function calculateForecast<Log extends PeriodLog>(
  logs: readonly Log[],
  typicalCycleLength: number,
): Forecast<Log> {
  const sortedLogs = sortByStartDate(logs);
  const firstRecentIndex = Math.max(sortedLogs.length - RECENT_LOG_COUNT, 0);
  const periodLength = calculatePeriodLength(sortedLogs.slice(firstRecentIndex));

  /** `gaps[index]` runs from `sortedLogs[index]` to the log after it. */
  const gaps = sortedLogs.slice(1).map((log, index) => countDays(sortedLogs[index].startDate, log.startDate));
  const meanGap = calculateMean(gaps.slice(firstRecentIndex).filter(isRegularGap));
  const averageCycleLength = meanGap ?? typicalCycleLength;
  const lastStartDate = sortedLogs[sortedLogs.length - 1].startDate;

  return {
    loggedPeriods: sortedLogs.map((log, index) => {
      const assumedLength = Math.min(periodLength, gaps[index] ?? periodLength);
      const endDate = log.endDate ?? addDays(log.startDate, assumedLength - 1);
      return {
        log,
        period: { startDate: log.startDate, endDate },
        gapDays: gaps[index - 1],
        isIrregular: index > firstRecentIndex && !isRegularGap(gaps[index - 1]),
      };
    }),
    cycles: PREDICTED_CYCLE_NUMBERS.map((cycleNumber) =>
      predictCycle(addDays(lastStartDate, cycleNumber * Math.round(averageCycleLength)), periodLength),
    ),
    averageCycleLength,
    averageSource: meanGap === undefined ? 'typicalLength' : 'loggedGaps',
    periodLength,
  };
}

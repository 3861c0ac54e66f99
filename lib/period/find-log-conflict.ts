import { sortByStartDate, type PeriodLog } from './forecast';

export type LogConflict = {
  /** The index in the list as given. */
  index: number;
  field: keyof PeriodLog;
  reason: 'repeatedStart' | 'endBeforeStart' | 'endOverlapsNextPeriod';
};

/** Returns the first contradiction in `logs`, which are in the order entered. */
export function findLogConflict(logs: readonly PeriodLog[]): LogConflict | undefined {
  const startDates = new Set<string>();
  for (const [index, { startDate, endDate }] of logs.entries()) {
    if (startDates.has(startDate)) return { index, field: 'startDate', reason: 'repeatedStart' };
    if (endDate && endDate < startDate) return { index, field: 'endDate', reason: 'endBeforeStart' };
    startDates.add(startDate);
  }

  const sortedLogs = sortByStartDate(logs);
  const overlappingLog = sortedLogs
    .slice(0, -1)
    .find(({ endDate }, index) => endDate && endDate >= sortedLogs[index + 1].startDate);
  return (
    overlappingLog && {
      index: logs.indexOf(overlappingLog),
      field: 'endDate',
      reason: 'endOverlapsNextPeriod',
    }
  );
}

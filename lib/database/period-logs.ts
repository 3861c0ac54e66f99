import {
  createPeriodSnapshot,
  DEFAULT_CYCLE_LENGTH,
  PERIOD_CALCULATOR_ID,
  type PeriodContext,
  type PeriodHistory,
  type PeriodLogDraft,
} from '@/lib/period/period-history';
import { readPinnedCalculatorIds } from './dashboard-cards';
import { defineMutation, defineQuery, type Mutation, type Reader, type Transaction } from './database';
import { insertResult, RESULT_TABLES } from './saved-results';

type PeriodLogRow = { id: string; start_date: string; end_date: string | null; typical_cycle_length: number };

async function readHistory(reader: Reader): Promise<PeriodHistory> {
  const rows = await reader.execute<PeriodLogRow>('SELECT * FROM period_logs ORDER BY start_date');
  return {
    logs: rows.map((row) => ({ id: row.id, startDate: row.start_date, endDate: row.end_date ?? undefined })),
    typicalCycleLength: rows.at(-1)?.typical_cycle_length ?? DEFAULT_CYCLE_LENGTH,
  };
}

/** Defines a change to the log that, while the calculator is pinned, also saves the new result. */
function defineLogMutation<Change>(
  write: (transaction: Transaction, change: Change) => Promise<unknown>,
): Mutation<Change & { context: PeriodContext }, void> {
  return defineMutation(['period_logs', ...RESULT_TABLES], async (transaction, change) => {
    await write(transaction, change);
    // This throws for a contradictory log, so it runs whether or not the calculator is pinned.
    const snapshot = createPeriodSnapshot(await readHistory(transaction), change.context);
    const pinnedIds = await readPinnedCalculatorIds(transaction);
    if (pinnedIds.includes(PERIOD_CALCULATOR_ID)) await insertResult(transaction, snapshot, Infinity);
  });
}

export const getPeriodHistory = defineQuery(['period_logs'], readHistory);

/** Inserts `log`, or replaces the dates of the log with its id. */
export const savePeriodLog = defineLogMutation(
  (transaction, { log, typicalCycleLength }: { log: PeriodLogDraft; typicalCycleLength: number }) =>
    transaction.execute(
      `INSERT INTO period_logs (id, start_date, end_date, typical_cycle_length) VALUES (?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET start_date = excluded.start_date, end_date = excluded.end_date`,
      [log.id ?? transaction.createId(), log.startDate, log.endDate ?? null, typicalCycleLength],
    ),
);

export const deletePeriodLog = defineLogMutation((transaction, { logId }: { logId: string }) =>
  transaction.execute('DELETE FROM period_logs WHERE id = ?', [logId]),
);

/** Writes every row, so that the length survives the deletion of the row that starts last. */
export const setTypicalCycleLength = defineLogMutation(
  (transaction, { typicalCycleLength }: { typicalCycleLength: number }) =>
    transaction.execute('UPDATE period_logs SET typical_cycle_length = ?', [typicalCycleLength]),
);

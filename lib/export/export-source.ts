import type { Database } from '@/lib/database/database';
import { decodeSavedResult } from '@/lib/database/saved-result-row';
import { listResults, type ResultCursor, type ResultSelection } from '@/lib/database/saved-results';
import type { ResultSnapshot } from '@/lib/results/saved-result';

export type ExportedResult = ResultSnapshot & { createdAt: string };

export type ExportSource = {
  /** The start of the file name, such as "loan-payment". */
  name: string;
  resultCount: number;
  /** Calls `onBatch` with consecutive batches until they end or it returns false. */
  readBatches: (onBatch: (results: ExportedResult[]) => Promise<boolean>) => Promise<void>;
};

const BATCH_SIZE = 100;

export function createSingleResultSource(snapshot: ResultSnapshot, currentTime: Date): ExportSource {
  return {
    name: snapshot.calculatorId,
    resultCount: 1,
    readBatches: async (onBatch) =>
      void (await onBatch([{ ...snapshot, createdAt: currentTime.toISOString() }])),
  };
}

export function createSelectionSource(
  database: Database,
  selection: ResultSelection,
  resultCount: number,
): ExportSource {
  return {
    name: selection.categoryId ?? 'history',
    resultCount,
    async readBatches(onBatch) {
      let cursor: ResultCursor | undefined;
      do {
        const page = await database.query(listResults, { selection, cursor, limit: BATCH_SIZE });
        cursor = (await onBatch(page.rows.map(decodeSavedResult))) ? page.nextCursor : undefined;
      } while (cursor);
    },
  };
}

import type { ResultSnapshot, SavedResult } from '@/lib/results/saved-result';
import { defineMutation, defineQuery, type Transaction } from './database';
import { decodeSavedResult, encodeResultContent, type SavedResultRow } from './saved-result-row';

/** The position of a row in History's order, from which the next page continues. */
export type ResultCursor = { createdAt: string; sequence: number };

/** The rows are not decoded, so that a list parses only those on screen. */
export type ResultPage = { rows: SavedResultRow[]; nextCursor?: ResultCursor };

/** With `isInverted`, the selection is every result of the category except `ids`. */
export type ResultSelection = { categoryId?: string; ids: string[]; isInverted: boolean };

export const RESULT_TABLES = ['saved_results', 'dashboard_cards'] as const;

const DOUBLE_TAP_INTERVAL_MS = 1500;

function createSelectionFilter({ categoryId, ids, isInverted }: ResultSelection): {
  condition: string;
  parameters: string[];
} {
  const idCondition = `id ${isInverted ? 'NOT IN' : 'IN'} (SELECT value FROM json_each(?))`;
  return categoryId === undefined
    ? { condition: idCondition, parameters: [JSON.stringify(ids)] }
    : { condition: `category_id = ? AND ${idCondition}`, parameters: [categoryId, JSON.stringify(ids)] };
}

/** Points each card at the last saved result of its calculator. */
export async function refreshCardResults(transaction: Transaction): Promise<void> {
  await transaction.execute(`
    UPDATE dashboard_cards SET last_result_id = (
      SELECT id FROM saved_results WHERE calculator_id = dashboard_cards.calculator_id
      ORDER BY sequence DESC LIMIT 1)`);
}

/**
 * Inserts `snapshot` and returns its id, unless the calculator's last result is equal to it and
 * at most `duplicateWindowMs` old; then that result's id is returned.
 */
export async function insertResult(
  transaction: Transaction,
  snapshot: ResultSnapshot,
  duplicateWindowMs: number,
): Promise<string> {
  const content = encodeResultContent(snapshot);
  const [last] = await transaction.execute<SavedResultRow>(
    'SELECT * FROM saved_results WHERE calculator_id = ? ORDER BY sequence DESC LIMIT 1',
    [snapshot.calculatorId],
  );
  const isDuplicate =
    last?.inputs === content.inputs &&
    last.outputs === content.outputs &&
    last.currency_code === content.currency_code &&
    Math.abs(Date.parse(transaction.timestamp) - Date.parse(last.created_at)) <= duplicateWindowMs;
  if (isDuplicate) return last.id;

  const row = { ...content, id: transaction.createId(), created_at: transaction.timestamp };
  const columns = Object.keys(row);
  await transaction.execute(
    `INSERT INTO saved_results (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
    Object.values(row),
  );
  await refreshCardResults(transaction);
  return row.id;
}

export const saveResult = defineMutation(RESULT_TABLES, (transaction, snapshot: ResultSnapshot) =>
  insertResult(transaction, snapshot, DOUBLE_TAP_INTERVAL_MS),
);

export const setResultNote = defineMutation(
  ['saved_results'],
  async (transaction, { id, note }: { id: string; note: string }) => {
    await transaction.execute('UPDATE saved_results SET note = ? WHERE id = ?', [note.trim() || null, id]);
  },
);

/** Returns the deleted rows, which restoreResults accepts. */
export const deleteResults = defineMutation(
  RESULT_TABLES,
  async (transaction, selection: ResultSelection) => {
    const { condition, parameters } = createSelectionFilter(selection);
    const rows = await transaction.execute<SavedResultRow>(
      `DELETE FROM saved_results WHERE ${condition} RETURNING *`,
      parameters,
    );
    await refreshCardResults(transaction);
    return rows;
  },
);

export const restoreResults = defineMutation(RESULT_TABLES, async (transaction, rows: SavedResultRow[]) => {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  await transaction.execute(
    `INSERT INTO saved_results (${columns.join()})
     SELECT ${columns.map((column) => `value ->> '${column}'`).join()} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
  await refreshCardResults(transaction);
});

export const findResult = defineQuery([], async (reader, id: string): Promise<SavedResult | null> => {
  const [row] = await reader.execute<SavedResultRow>('SELECT * FROM saved_results WHERE id = ?', [id]);
  return row ? decodeSavedResult(row) : null;
});

/** Returns up to `limit` selected results after `cursor`, newest first. The cost does not grow with the table. */
export const listResults = defineQuery(
  ['saved_results'],
  async (
    reader,
    { selection, cursor, limit }: { selection: ResultSelection; cursor?: ResultCursor; limit: number },
  ): Promise<ResultPage> => {
    const { condition, parameters } = createSelectionFilter(selection);
    const rows = await reader.execute<SavedResultRow>(
      `SELECT * FROM saved_results WHERE ${condition} ${cursor ? 'AND (created_at, sequence) < (?, ?)' : ''}
       ORDER BY created_at DESC, sequence DESC LIMIT ?`,
      [...parameters, ...(cursor ? [cursor.createdAt, cursor.sequence] : []), limit],
    );
    const last = rows.at(limit - 1);
    return {
      rows,
      nextCursor: last && { createdAt: last.created_at, sequence: last.sequence },
    };
  },
);

export const countResults = defineQuery(['saved_results'], async (reader, selection: ResultSelection) => {
  const { condition, parameters } = createSelectionFilter(selection);
  const [{ count }] = await reader.execute<{ count: number }>(
    `SELECT count(*) AS count FROM saved_results WHERE ${condition}`,
    parameters,
  );
  return count;
});

export const hasResults = defineQuery(['saved_results'], async (reader) => {
  const rows = await reader.execute('SELECT 1 FROM saved_results LIMIT 1');
  return rows.length > 0;
});

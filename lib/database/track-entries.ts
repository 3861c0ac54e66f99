import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { TrackEntry } from '@/lib/tracks/track';
import { addValues, isValueInRange } from '@/lib/tracks/track-value';
import { defineMutation, defineQuery, type Reader, type Transaction } from './database';

export type EntryKey = { trackId: string; date: CalendarDate };

/** `value` is undefined where the date has no entry. */
export type EntryState = EntryKey & { value: number | undefined };

async function readValue(reader: Reader, { trackId, date }: EntryKey): Promise<number | undefined> {
  const [row] = await reader.execute<{ value: number }>(
    'SELECT value FROM track_entries WHERE track_id = ? AND date = ?',
    [trackId, date],
  );
  return row?.value;
}

async function writeValue(transaction: Transaction, { trackId, date, value }: EntryState): Promise<void> {
  if (value === undefined) {
    await transaction.execute('DELETE FROM track_entries WHERE track_id = ? AND date = ?', [trackId, date]);
    return;
  }
  await transaction.execute(
    `INSERT INTO track_entries (id, track_id, date, value, updated_at) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (track_id, date) DO UPDATE SET value = excluded.value, updated_at = excluded.updated_at`,
    [transaction.createId(), trackId, date, value, transaction.timestamp],
  );
}

export const getEntry = defineQuery(
  ['track_entries'],
  async (reader, key: EntryKey): Promise<EntryState> => ({ ...key, value: await readValue(reader, key) }),
);

/** Returns the newest `limit` entries, newest first. */
export const listEntries = defineQuery(
  ['track_entries'],
  (reader, { trackId, limit }: { trackId: string; limit: number }) =>
    reader.execute<TrackEntry>(
      'SELECT date, value FROM track_entries WHERE track_id = ? ORDER BY date DESC LIMIT ?',
      [trackId, limit],
    ),
);

/** Creates, replaces or (for an undefined `value`) deletes an entry. Returns the previous state, for Undo. */
export const setEntry = defineMutation(
  ['track_entries'],
  async (transaction, entry: EntryState): Promise<EntryState> => {
    const previous = { ...entry, value: await readValue(transaction, entry) };
    await writeValue(transaction, entry);
    return previous;
  },
);

/**
 * Adds `step` to the stored value, or to `baseValue` when the date has none, so rapid taps all count.
 * Returns null and writes nothing when the total is out of range.
 */
export const addToEntry = defineMutation(
  ['track_entries'],
  async (
    transaction,
    { step, baseValue, ...key }: EntryKey & { step: number; baseValue: number },
  ): Promise<{ total: number; previous: EntryState } | null> => {
    const previousValue = await readValue(transaction, key);
    const total = addValues(previousValue ?? baseValue, step);
    if (!isValueInRange(total)) return null;
    await writeValue(transaction, { ...key, value: total });
    return { total, previous: { ...key, value: previousValue } };
  },
);

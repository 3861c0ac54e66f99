import type { CurrencyPair, CurrencyRate } from '@/lib/currency/find-rate';
import { defineMutation, defineQuery, type Reader, type Transaction } from './database';

/** A whole row, which is what Undo needs to restore it. */
export type StoredCurrencyRate = CurrencyRate & { id: string };

const RATE_COLUMNS = 'from_currency AS "from", to_currency AS "to", rate, updated_at AS updatedAt';

async function findStoredRate(
  reader: Reader,
  { from, to }: CurrencyPair,
): Promise<StoredCurrencyRate | undefined> {
  const [row] = await reader.execute<StoredCurrencyRate>(
    `SELECT id, ${RATE_COLUMNS} FROM currency_rates WHERE from_currency = ? AND to_currency = ?`,
    [from, to],
  );
  return row;
}

async function writeRate(transaction: Transaction, row: StoredCurrencyRate): Promise<void> {
  await transaction.execute(
    'INSERT OR REPLACE INTO currency_rates (id, from_currency, to_currency, rate, updated_at) VALUES (?, ?, ?, ?, ?)',
    [row.id, row.from, row.to, row.rate, row.updatedAt],
  );
}

export const listCurrencyRates = defineQuery(['currency_rates'], (reader) =>
  reader.execute<CurrencyRate>(
    `SELECT ${RATE_COLUMNS} FROM currency_rates ORDER BY from_currency, to_currency`,
  ),
);

/** Dates the rate now, and returns the row that it replaced, if any. */
export const saveCurrencyRate = defineMutation(
  ['currency_rates'],
  async (transaction, rate: Omit<CurrencyRate, 'updatedAt'>) => {
    const replacedRow = await findStoredRate(transaction, rate);
    const id = replacedRow?.id ?? transaction.createId();
    await writeRate(transaction, { ...rate, id, updatedAt: transaction.timestamp });
    return replacedRow;
  },
);

/** Returns the deleted row, if there was one. */
export const deleteCurrencyRate = defineMutation(
  ['currency_rates'],
  async (transaction, pair: CurrencyPair) => {
    const row = await findStoredRate(transaction, pair);
    if (row) await transaction.execute('DELETE FROM currency_rates WHERE id = ?', [row.id]);
    return row;
  },
);

/** Puts back a deleted or replaced row with its original date. */
export const restoreCurrencyRate = defineMutation(['currency_rates'], writeRate);

import { openTestDatabase } from '@/dev/testing/test-database';
import {
  deleteCurrencyRate,
  listCurrencyRates,
  restoreCurrencyRate,
  saveCurrencyRate,
} from './currency-rates';

const RATE = { from: 'EUR', to: 'USD', rate: '1.08' };

async function openDatabaseWithRate() {
  const { database, storage } = await openTestDatabase();
  storage.setCurrentTime('2026-05-01T12:00:00.000Z');
  await database.mutate(saveCurrencyRate, RATE);
  storage.setCurrentTime('2026-06-15T12:00:00.000Z');
  return { database, storage, listRates: () => database.query(listCurrencyRates, undefined) };
}

describe('currency rates', () => {
  it('replaces the rate and date of the same pair', async () => {
    const { database, listRates } = await openDatabaseWithRate();
    await database.mutate(saveCurrencyRate, { ...RATE, rate: '1.1' });
    expect(await listRates()).toEqual([{ ...RATE, rate: '1.1', updatedAt: '2026-06-15T12:00:00.000Z' }]);
  });

  it('keeps the opposite direction as its own row', async () => {
    const { database, listRates } = await openDatabaseWithRate();
    await database.mutate(saveCurrencyRate, { from: 'USD', to: 'EUR', rate: '0.9' });
    expect((await listRates()).map((row) => row.rate)).toEqual(['1.08', '0.9']);
  });

  it('deletes a pair', async () => {
    const { database, listRates } = await openDatabaseWithRate();
    await database.mutate(deleteCurrencyRate, RATE);
    expect(await listRates()).toEqual([]);
  });

  it.each([
    ['deleted', deleteCurrencyRate],
    ['replaced', saveCurrencyRate],
  ])('restores a %s row with its id and date', async (_description, mutation) => {
    const { database, storage } = await openDatabaseWithRate();
    const expectedTables = await storage.dumpTables();
    const removedRow = await database.mutate(mutation, { ...RATE, rate: '2' });
    if (removedRow) await database.mutate(restoreCurrencyRate, removedRow);
    expect(await storage.dumpTables()).toEqual(expectedTables);
  });

  it('keeps the old rate when a write is refused', async () => {
    const { database, listRates } = await openDatabaseWithRate();
    await expect(database.mutate(saveCurrencyRate, { ...RATE, rate: '0' })).rejects.toThrow('CHECK');
    expect(await listRates()).toEqual([{ ...RATE, updatedAt: '2026-05-01T12:00:00.000Z' }]);
  });
});

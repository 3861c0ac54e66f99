import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createBmiSnapshot, createSubnetSnapshot } from '@/dev/testing/result-fixtures';
import { createTestStorage } from '@/dev/testing/test-database';
import { deleteCurrencyRate, listCurrencyRates, saveCurrencyRate } from './currency-rates';
import { getDashboard, pinCalculator, reorderCards, swapCard, unpinCalculator } from './dashboard-cards';
import { openDatabase, USER_TABLES } from './database';
import { listLastInputs, saveLastInputs } from './last-inputs';
import { NewerSchemaError } from './migrations';
import { getPeriodHistory } from './period-logs';
import { decodeSavedResult } from './saved-result-row';
import { deleteResults, saveResult, setResultNote } from './saved-results';
import { deleteAllData, getSettings, updateSettings } from './settings';
import { listTrackSummaries } from './tracks';

const FIXTURE = readFileSync(path.join(__dirname, '../../dev/testing/schema-version-1.db'));

async function openFixture() {
  const storage = await createTestStorage(new Uint8Array(FIXTURE));
  const tablesBeforeOpening = await storage.dumpTables();
  return { storage, tablesBeforeOpening, database: await openDatabase(storage) };
}

const countRows = (tables) => USER_TABLES.map((table) => tables[table].length);

describe('openDatabase', () => {
  it('starts with every user table empty', async () => {
    const storage = await createTestStorage();
    await openDatabase(storage);
    expect(countRows(await storage.dumpTables())).toEqual([0, 0, 0, 0, 0, 0, 0, 0]);
  });

  it('leaves no table behind when a migration fails', async () => {
    const storage = await createTestStorage();
    storage.failStatements(/COMMIT/);
    await expect(openDatabase(storage)).rejects.toThrow('Injected failure');
    expect(await storage.dumpTables()).toEqual({});
  });

  it('refuses a newer schema without changing it', async () => {
    const { storage, tablesBeforeOpening } = await openFixture();
    await storage.connection.executeScript('PRAGMA user_version = 2');
    await expect(openDatabase(storage)).rejects.toThrow(NewerSchemaError);
    expect(await storage.dumpTables()).toEqual(tablesBeforeOpening);
  });

  it('runs overlapping writes one after another', async () => {
    const database = await openDatabase(await createTestStorage());
    const outcomes = await Promise.all([1, 2].map(() => database.mutate(pinCalculator, createBmiSnapshot())));
    expect(outcomes).toEqual(['pinned', 'alreadyPinned']);
  });
});

describe('a database of schema version 1', () => {
  it('has rows in every table', async () => {
    const { tablesBeforeOpening } = await openFixture();
    expect(countRows(tablesBeforeOpening)).not.toContain(0);
  });

  it('keeps every row when opened', async () => {
    const { storage, tablesBeforeOpening } = await openFixture();
    expect(await storage.dumpTables()).toMatchObject(tablesBeforeOpening);
  });

  it('decodes every result whole', async () => {
    const { tablesBeforeOpening } = await openFixture();
    for (const row of tablesBeforeOpening.saved_results) {
      const [inputs, outputs, captions] = [row.inputs, row.outputs, row.captions].map((json) =>
        JSON.parse(json),
      );
      expect(decodeSavedResult(row)).toMatchObject({ inputs, outputs, captions });
    }
  });

  it('reads through every repository', async () => {
    const { database } = await openFixture();
    expect({
      language: (await database.query(getSettings)).language,
      firstCardValue: (await database.query(getDashboard)).cards[0].result.primaryOutput.value,
      rateCount: (await database.query(listCurrencyRates)).length,
      lastInputs: (await database.query(listLastInputs)).get('subnet'),
      streak: (await database.query(listTrackSummaries, '2026-06-15'))[0].currentStreak,
      lastPeriodStart: (await database.query(getPeriodHistory)).logs.at(-1).startDate,
    }).toEqual({
      language: 'de',
      firstCardValue: '22.9',
      rateCount: 3,
      lastInputs: '{"address":"10.0.0.0/8"}',
      streak: 2,
      lastPeriodStart: '2026-06-03',
    });
  });
});

describe('a failure at commit', () => {
  it.each([
    ['saveResult', saveResult, createBmiSnapshot('90')],
    ['setResultNote', setResultNote, { id: 'sample-0', note: 'Changed' }],
    ['deleteResults', deleteResults, { ids: [], isInverted: true }],
    ['pinCalculator', pinCalculator, { ...createSubnetSnapshot(), calculatorId: 'ip-cidr' }],
    ['unpinCalculator', unpinCalculator, 'body-mass-index'],
    ['reorderCards', reorderCards, ['subnet', 'body-mass-index']],
    ['swapCard', swapCard, { calculatorId: 'body-mass-index', replacementId: 'age' }],
    ['saveLastInputs', saveLastInputs, { calculatorId: 'subnet', inputs: {} }],
    ['saveCurrencyRate', saveCurrencyRate, { from: 'EUR', to: 'USD', rate: '2' }],
    ['deleteCurrencyRate', deleteCurrencyRate, { from: 'EUR', to: 'USD' }],
    ['updateSettings', updateSettings, { theme: 'dark' }],
    ['deleteAllData', deleteAllData, undefined],
  ])('leaves the data unchanged in %s', async (_name, mutation, argument) => {
    const { database, storage, tablesBeforeOpening } = await openFixture();
    storage.failStatements(/COMMIT/);
    await expect(database.mutate(mutation, argument)).rejects.toThrow('Injected failure');
    expect(await storage.dumpTables()).toEqual(tablesBeforeOpening);
  });
});

describe('deleteAllData', () => {
  it('empties every user table', async () => {
    const { database, storage } = await openFixture();
    await database.mutate(deleteAllData);
    expect(countRows(await storage.dumpTables())).toEqual([0, 0, 0, 0, 0, 0, 0, 0]);
  });

  it('resets the settings row', async () => {
    const { database } = await openFixture();
    await database.mutate(deleteAllData);
    expect(await database.query(getSettings)).toMatchObject({ language: 'system', theme: 'system' });
  });

  it('leaves every row when it fails halfway', async () => {
    const { database, storage, tablesBeforeOpening } = await openFixture();
    storage.failStatements(/DELETE FROM track_entries/);
    await expect(database.mutate(deleteAllData)).rejects.toThrow('Injected failure');
    expect(await storage.dumpTables()).toEqual(tablesBeforeOpening);
  });
});

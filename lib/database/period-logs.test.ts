import { openTestDatabase, type TestStorage } from '@/dev/testing/test-database';
import { createPeriodSnapshot, type PeriodLogDraft } from '@/lib/period/period-history';
import { getDashboard, pinCalculator } from './dashboard-cards';
import type { Database } from './database';
import { deletePeriodLog, getPeriodHistory, savePeriodLog, setTypicalCycleLength } from './period-logs';

const context = { today: '2026-03-01', locale: 'en-US', currencyCode: 'USD' };
const logId = 'first-log';

let database: Database;
let storage: TestStorage;

const saveLog = (log: PeriodLogDraft) =>
  database.mutate(savePeriodLog, { log, typicalCycleLength: 28, context });
const deleteFirstLog = () => database.mutate(deletePeriodLog, { logId, context });
const setLength = (typicalCycleLength: number) =>
  database.mutate(setTypicalCycleLength, { typicalCycleLength, context });
const readHistory = () => database.query(getPeriodHistory, undefined);
const readDashboard = () => database.query(getDashboard, undefined);
const readCardOutput = async () => (await readDashboard()).cards[0].result?.primaryOutput;

beforeEach(async () => {
  ({ database, storage } = await openTestDatabase());
  await saveLog({ id: logId, startDate: '2026-01-01' });
});

describe('period logs', () => {
  it('replaces the dates of an edited log', async () => {
    const log = { id: logId, startDate: '2026-01-02', endDate: '2026-01-06' };
    await saveLog(log);
    expect((await readHistory()).logs).toEqual([log]);
  });

  it('refuses a log that overlaps the next one', async () => {
    await expect(saveLog({ startDate: '2025-12-30', endDate: '2026-01-01' })).rejects.toThrow(
      'status=invalid',
    );
    expect((await readHistory()).logs).toHaveLength(1);
  });

  it('keeps the typical length when the last log is deleted', async () => {
    await saveLog({ startDate: '2025-09-01' });
    await setLength(31);
    await deleteFirstLog();
    expect((await readHistory()).typicalCycleLength).toBe(31);
  });

  it('saves no result while the calculator is not pinned', async () => {
    await saveLog({ startDate: '2026-01-31' });
    expect((await storage.dumpTables()).saved_results).toEqual([]);
  });
});

describe('period logs while pinned', () => {
  beforeEach(async () => {
    await database.mutate(pinCalculator, createPeriodSnapshot(await readHistory(), context));
  });

  it('updates the card with a new log', async () => {
    await saveLog({ startDate: '2026-01-31' });
    expect((await readCardOutput())?.value).toBe('2026-03-02');
  });

  it('updates the card with a new typical length', async () => {
    await setLength(30);
    expect((await readCardOutput())?.value).toBe('2026-01-31');
  });

  it('saves no result for a log that is saved unchanged', async () => {
    await saveLog({ id: logId, startDate: '2026-01-01' });
    expect((await storage.dumpTables()).saved_results).toHaveLength(1);
  });

  it('replaces the forecast on the card when the only log is deleted', async () => {
    await deleteFirstLog();
    expect(await readCardOutput()).toMatchObject({ value: '', display: { key: 'period:noLogs' } });
  });

  it('removes the insight from Home when the only log is deleted', async () => {
    await deleteFirstLog();
    expect((await readDashboard()).newestResultBySection.health?.captions).toEqual({});
  });

  it.each<[string, () => Promise<unknown>]>([
    ['a new log', () => saveLog({ startDate: '2026-01-31' })],
    ['an edit', () => saveLog({ id: logId, startDate: '2026-01-02' })],
    ['a deletion', deleteFirstLog],
    ['a new typical length', () => setLength(30)],
  ])('rolls back %s when its result cannot be saved', async (_name, runWrite) => {
    const expected = await storage.dumpTables();
    storage.failStatements(/INSERT INTO saved_results/);
    await expect(runWrite()).rejects.toThrow('Injected failure');
    expect(await storage.dumpTables()).toEqual(expected);
  });
});

import { openTestDatabase, type TestStorage } from '@/dev/testing/test-database';
import type { Database } from './database';
import { addToEntry, getEntry, listEntries, setEntry, type EntryKey } from './track-entries';
import { createTrack } from './tracks';

let database: Database;
let storage: TestStorage;
let key: EntryKey;

beforeEach(async () => {
  ({ database, storage } = await openTestDatabase());
  const trackId = await database.mutate(createTrack, {
    name: 'Tea',
    unit: 'L',
    goal: 1,
    direction: 'atLeast',
  });
  key = { trackId, date: '2026-06-15' };
});

const writeValue = (value: number | undefined) => database.mutate(setEntry, { ...key, value });
const addStep = (step: number, baseValue = 0) => database.mutate(addToEntry, { ...key, step, baseValue });
const readValue = async () => (await database.query(getEntry, key)).value;

describe('setEntry', () => {
  it('replaces the entry of the same date', async () => {
    await writeValue(1);
    await writeValue(2);
    expect((await storage.dumpTables()).track_entries).toMatchObject([{ date: '2026-06-15', value: 2 }]);
  });

  it('returns a state that undoes a deletion', async () => {
    await writeValue(0);
    await database.mutate(setEntry, await writeValue(undefined));
    expect(await readValue()).toBe(0);
  });
});

describe('addToEntry', () => {
  it('leaves no floating point residue', async () => {
    await addStep(0.1);
    await addStep(0.2);
    expect(await readValue()).toBe(0.3);
  });

  it('counts each of several concurrent calls', async () => {
    await Promise.all([addStep(250), addStep(250), addStep(250)]);
    expect(await readValue()).toBe(750);
  });

  it('starts from the base value on a day without an entry', async () => {
    await addStep(-0.1, 70.3);
    expect(await readValue()).toBe(70.2);
  });

  it('refuses a total above the limit', async () => {
    await writeValue(999_999_999);
    expect(await addStep(1)).toBeNull();
    expect(await readValue()).toBe(999_999_999);
  });
});

describe('listEntries', () => {
  it('returns the newest entries up to the limit', async () => {
    for (const date of ['2026-06-02', '2026-06-03', '2026-06-01']) {
      await database.mutate(setEntry, { ...key, date, value: 1 });
    }
    const entries = await database.query(listEntries, { trackId: key.trackId, limit: 2 });
    expect(entries.map((entry) => entry.date)).toEqual(['2026-06-03', '2026-06-02']);
  });
});

describe('a failed commit', () => {
  it.each<[string, () => Promise<unknown>]>([
    ['a replacement', () => writeValue(2)],
    ['a deletion', () => writeValue(undefined)],
    ['a quick-add', () => addStep(1)],
  ])('of %s changes no data', async (_name, runWrite) => {
    await writeValue(1);
    const expected = await storage.dumpTables();
    storage.failStatements(/COMMIT/);
    await expect(runWrite()).rejects.toThrow('Injected failure');
    expect(await storage.dumpTables()).toEqual(expected);
  });
});

import { createBmiSnapshot, createLoanSnapshot } from '@/dev/testing/result-fixtures';
import { openTestDatabase } from '@/dev/testing/test-database';
import { createResultPager } from '@/lib/results/result-pager';
import {
  countResults,
  deleteResults,
  findResult,
  listResults,
  restoreResults,
  saveResult,
  setResultNote,
} from './saved-results';

const ALL = { ids: [], isInverted: true };

let database;
let storage;
beforeEach(async () => {
  ({ database, storage } = await openTestDatabase());
});

async function saveLoans(count) {
  const ids = [];
  for (let index = 1; index <= count; index += 1) {
    ids.push(await database.mutate(saveResult, createLoanSnapshot(String(index * 1000))));
  }
  return ids;
}

describe('saveResult', () => {
  it('stores a result that reads back equal', async () => {
    const snapshot = createBmiSnapshot();
    const id = await database.mutate(saveResult, snapshot);
    expect(await database.query(findResult, id)).toMatchObject(JSON.parse(JSON.stringify(snapshot)));
  });

  it('stores the value of an expression, not its text', async () => {
    const id = await database.mutate(saveResult, createLoanSnapshot('2×1,250.5'));
    expect((await database.query(findResult, id)).inputs.principal).toBe('2501');
  });

  it('stores an equal result again after the double-tap interval', async () => {
    await database.mutate(saveResult, createBmiSnapshot());
    storage.setCurrentTime('2026-06-15T12:00:02');
    await database.mutate(saveResult, createBmiSnapshot());
    expect(await database.query(countResults, ALL)).toBe(2);
  });

  it('keeps SQL in a note as text', async () => {
    const [id] = await saveLoans(1);
    await database.mutate(setResultNote, { id, note: "'); DROP TABLE saved_results; --" });
    expect((await database.query(findResult, id)).note).toBe("'); DROP TABLE saved_results; --");
  });
});

describe('listResults', () => {
  it('continues after the cursor when rows share a timestamp', async () => {
    const ids = await saveLoans(3);
    const first = await database.query(listResults, { selection: ALL, limit: 2 });
    const second = await database.query(listResults, { selection: ALL, limit: 2, cursor: first.nextCursor });
    expect([...first.rows, ...second.rows].map((row) => row.id)).toEqual(ids.reverse());
  });

  it('filters by category', async () => {
    await saveLoans(2);
    await database.mutate(saveResult, createBmiSnapshot());
    const { rows } = await database.query(listResults, {
      selection: { ...ALL, categoryId: 'health' },
      limit: 9,
    });
    expect(rows.map((row) => row.primary_value)).toEqual(['22.9']);
  });
});

describe('deleteResults', () => {
  it('spares the excluded ids and other categories of an inverted selection', async () => {
    const [keptId] = await saveLoans(3);
    const bmiId = await database.mutate(saveResult, createBmiSnapshot());
    await database.mutate(deleteResults, { categoryId: 'finance', ids: [keptId], isInverted: true });
    expect((await storage.dumpTables()).saved_results.map((row) => row.id)).toEqual([keptId, bmiId]);
  });

  it('is undone exactly by restoreResults', async () => {
    const [id] = await saveLoans(3);
    await database.mutate(setResultNote, { id, note: '体重 "a"\n1.50' });
    const before = await storage.dumpTables();
    await database.mutate(restoreResults, await database.mutate(deleteResults, ALL));
    expect(await storage.dumpTables()).toEqual(before);
  });
});

describe('findResult', () => {
  it('falls back to the primary value when the JSON is malformed', async () => {
    const [id] = await saveLoans(1);
    await storage.connection.execute(
      `UPDATE saved_results SET inputs = '{', outputs = '[1]', captions = 'null'`,
    );
    expect(await database.query(findResult, id)).toMatchObject({
      inputs: {},
      primaryOutput: { type: 'text', value: '30.42' },
    });
  });
});

describe('createResultPager', () => {
  it('reads one page until the next is requested', async () => {
    await saveLoans(90);
    const pager = createResultPager(database, undefined);
    await pager.reload();
    expect(pager.getState().page.rows).toHaveLength(40);
  });

  it('keeps the loaded length on a reload', async () => {
    const ids = await saveLoans(90);
    const pager = createResultPager(database, undefined);
    await pager.reload();
    await pager.loadNextPage();
    await database.mutate(deleteResults, { ids: [ids[89]], isInverted: false });
    await pager.reload();
    expect(pager.getState().page.rows.map((row) => row.id)).toEqual(ids.slice(8, 89).reverse());
  });
});

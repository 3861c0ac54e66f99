import { openTestDatabase, type TestStorage } from '@/dev/testing/test-database';
import { addDays } from '@/lib/dates/calendar-date';
import type { TrackSettings } from '@/lib/tracks/track';
import type { Database } from './database';
import { setEntry } from './track-entries';
import {
  createTrack,
  deleteTrack,
  findTrack,
  findTrackDetail,
  listTrackSummaries,
  setTrackArchived,
  updateTrack,
} from './tracks';

const TODAY = '2026-06-15';
const AT_LEAST_10: TrackSettings = { name: 'Push-ups', unit: '', goal: 10, direction: 'atLeast' };
const AT_MOST_10: TrackSettings = { ...AT_LEAST_10, direction: 'atMost' };

let database: Database;
let storage: TestStorage;

beforeEach(async () => {
  ({ database, storage } = await openTestDatabase());
});

/** The last of `values` is logged on `lastDate`, and null is a day without an entry. */
async function createLoggedTrack(values: (number | null)[], settings = AT_LEAST_10, lastDate = TODAY) {
  const trackId = await database.mutate(createTrack, settings);
  for (const [index, value] of values.entries()) {
    const date = addDays(lastDate, index + 1 - values.length);
    await database.mutate(setEntry, { trackId, date, value: value ?? undefined });
  }
  return trackId;
}

const readDetail = (trackId: string, today = TODAY) => database.query(findTrackDetail, { trackId, today });

describe('current streak', () => {
  it.each([
    ['counts a value equal to the goal', [10, 11], 2],
    ['ends yesterday while today has no entry', [10, 10, null], 2],
    ['is 0 when the entry of today misses the goal', [10, 10, 9], 0],
    ['is 0 after two days without an entry', [10, null, null], 0],
    ['stops at a day without an entry', [10, null, 10], 1],
    ['stops at a day that misses the goal', [10, 9, 10, 10], 2],
  ])('%s', async (_title, values, expected) => {
    expect((await readDetail(await createLoggedTrack(values)))?.currentStreak).toBe(expected);
  });

  it('is 0 for an at-most goal with no entries', async () => {
    const detail = await readDetail(await createLoggedTrack([], AT_MOST_10));
    expect(detail).toMatchObject({ currentStreak: 0, bestStreak: 0 });
  });

  it('counts a logged 0 toward an at-most goal', async () => {
    expect((await readDetail(await createLoggedTrack([11, 10, 0], AT_MOST_10)))?.currentStreak).toBe(2);
  });

  it('continues across a leap day', async () => {
    const trackId = await createLoggedTrack([10, 10, 10], AT_LEAST_10, '2024-03-01');
    expect((await readDetail(trackId, '2024-03-01'))?.currentStreak).toBe(3);
  });

  it('stays the same when a move west turns the local date back', async () => {
    const trackId = await createLoggedTrack([10, 10, 10]);
    expect((await readDetail(trackId, '2026-06-14'))?.currentStreak).toBe(3);
  });

  it('is counted for each track separately', async () => {
    await createLoggedTrack([10, 10, 10]);
    await createLoggedTrack([10]);
    const summaries = await database.query(listTrackSummaries, TODAY);
    expect(summaries.map((summary) => summary.currentStreak)).toEqual([3, 1]);
  });
});

describe('best streak', () => {
  let trackId: string;
  beforeEach(async () => {
    trackId = await createLoggedTrack([20, 20, 12, 20, null, 20]);
  });

  it('is the longest run of met days', async () => {
    expect((await readDetail(trackId))?.bestStreak).toBe(4);
  });

  it('is recomputed after an entry is edited', async () => {
    await database.mutate(setEntry, { trackId, date: '2026-06-10', value: 1 });
    expect((await readDetail(trackId))?.bestStreak).toBe(3);
  });

  it('is recomputed after an entry is deleted', async () => {
    await database.mutate(setEntry, { trackId, date: '2026-06-11', value: undefined });
    expect((await readDetail(trackId))?.bestStreak).toBe(2);
  });

  it('is recomputed after the goal changes', async () => {
    await database.mutate(updateTrack, { trackId, settings: { ...AT_LEAST_10, goal: 15 } });
    expect((await readDetail(trackId))?.bestStreak).toBe(2);
  });
});

describe('track summaries', () => {
  it('cover the last 7 days, with no value for a missing day', async () => {
    const detail = await readDetail(await createLoggedTrack([99, 1, 2, null, 0, 5, 6, null]));
    expect(detail?.recentDays.map((day) => day.value)).toEqual([1, 2, undefined, 0, 5, 6, undefined]);
  });

  it('include the newest value when it is older than 7 days', async () => {
    const detail = await readDetail(await createLoggedTrack([71, 70], AT_MOST_10, '2026-01-01'));
    expect(detail?.latestValue).toBe(70);
  });

  it('read entries only through a date range, a single date or the newest row', async () => {
    await createLoggedTrack([10]);
    const planSteps: string[] = [];
    await listTrackSummaries.read(
      {
        async execute(sql, parameters) {
          const plan = await storage.connection.execute<{ detail: string }>(
            `EXPLAIN QUERY PLAN ${sql}`,
            parameters,
          );
          planSteps.push(
            ...plan.map((step) => step.detail).filter((detail) => /\b(track_entries|entry)\b/.test(detail)),
          );
          return storage.connection.execute(sql, parameters);
        },
      },
      TODAY,
    );
    expect(planSteps).toEqual([
      'SEARCH track_entries USING PRIMARY KEY (track_id=?)',
      'SEARCH track_entries USING PRIMARY KEY (track_id=? AND date>? AND date<?)',
      'SEARCH entry USING PRIMARY KEY (track_id=? AND date=?)',
      'SEARCH track_entries USING PRIMARY KEY (track_id=? AND date>? AND date<?)',
    ]);
  });
});

describe('tracks', () => {
  it('keep the measurement system of their template', async () => {
    const template = { id: 'water', measurementSystem: 'us' } as const;
    const trackId = await database.mutate(createTrack, { template, goal: 64, direction: 'atLeast' });
    expect(await database.query(findTrack, trackId)).toMatchObject({
      template,
      name: undefined,
      unit: undefined,
    });
  });

  it('keep their entries while archived', async () => {
    const trackId = await createLoggedTrack([10]);
    await database.mutate(setTrackArchived, { trackId, isArchived: true });
    expect(await readDetail(trackId)).toMatchObject({ track: { isArchived: true }, today: { value: 10 } });
  });

  it('take only their own entries with them when deleted', async () => {
    const deletedId = await createLoggedTrack([1, 2]);
    await createLoggedTrack([3]);
    await database.mutate(deleteTrack, deletedId);
    expect((await storage.dumpTables()).track_entries).toMatchObject([{ value: 3 }]);
  });

  it.each<[string, (trackId: string) => Promise<unknown>]>([
    ['createTrack', () => database.mutate(createTrack, AT_MOST_10)],
    ['updateTrack', (trackId) => database.mutate(updateTrack, { trackId, settings: AT_MOST_10 })],
    ['setTrackArchived', (trackId) => database.mutate(setTrackArchived, { trackId, isArchived: true })],
    ['deleteTrack', (trackId) => database.mutate(deleteTrack, trackId)],
  ])('are unchanged when %s fails to commit', async (_name, runWrite) => {
    const trackId = await createLoggedTrack([10]);
    const expected = await storage.dumpTables();
    storage.failStatements(/COMMIT/);
    await expect(runWrite(trackId)).rejects.toThrow('Injected failure');
    expect(await storage.dumpTables()).toEqual(expected);
  });
});

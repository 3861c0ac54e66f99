import { act, fireEvent, screen } from 'expo-router/testing-library';
import { renderApp, waitForIdle } from '@/dev/testing/render-app';
import { openTestDatabase, type TestStorage } from '@/dev/testing/test-database';
import { setEntry } from '@/lib/database/track-entries';
import { createTrack } from '@/lib/database/tracks';
import { addDays } from '@/lib/dates/calendar-date';
import { createTemplateSettings } from '@/lib/tracks/track';

const TODAY = '2026-03-03';
const VALUE_LABEL = /^Value for/;
const WRITE_FAILURE = /couldn’t be saved/;

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await waitForIdle();
}

async function typeText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitForIdle();
}

/**
 * Opens `url` at 23:58 with one water track that has 2,000 mL on each of the last `dayCount` days.
 * `[id]` in `url` is replaced with the ID of that track.
 */
async function renderWaterTrack(url: string, dayCount = 1): Promise<TestStorage> {
  const { database, storage } = await openTestDatabase();
  const settings = createTemplateSettings({ id: 'water', measurementSystem: 'metric' }, 'USD');
  const trackId = await database.mutate(createTrack, settings);
  for (let offset = 0; offset < dayCount; offset += 1) {
    await database.mutate(setEntry, { trackId, date: addDays(TODAY, -offset), value: 2000 });
  }
  storage.setCurrentTime(`${TODAY}T23:58:00`);
  await renderApp(url.replace('[id]', trackId), storage);
  return storage;
}

async function passMidnight(storage: TestStorage): Promise<void> {
  storage.setCurrentTime('2026-03-04T00:05:00');
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await waitForIdle();
}

describe('tracks across midnight', () => {
  it('moves the open list to the new day', async () => {
    const storage = await renderWaterTrack('/tracks');
    expect(screen.getByText('1 of 1 goal met today')).toBeOnTheScreen();
    await passMidnight(storage);
    expect(screen.getByText('0 of 1 goal met today')).toBeOnTheScreen();
  });

  it('stores 3 March for an entry opened on 3 March and confirmed at 00:05 on 4 March', async () => {
    const storage = await renderWaterTrack('/tracks', 0);
    await pressButton('Log Water');
    await typeText(VALUE_LABEL, '1500');
    await passMidnight(storage);
    await pressButton('Save');
    expect((await storage.dumpTables()).track_entries).toMatchObject([{ date: '2026-03-03', value: 1500 }]);
  });
});

describe('track entries', () => {
  it('keeps a typed value when closing the sheet is called off', async () => {
    await renderWaterTrack('/tracks');
    await pressButton('Log Water');
    await typeText(VALUE_LABEL, '1500');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText(VALUE_LABEL)).toHaveDisplayValue('1500');
  });

  it('shows the streak of ten years of entries without rendering them all', async () => {
    await renderWaterTrack('/track/[id]', 3650);
    expect(screen.getByLabelText('Best streak, 3,650 days')).toBeOnTheScreen();
    expect(screen.getAllByTestId('entry-row').length).toBeLessThanOrEqual(50);
  });
});

describe('a storage failure', () => {
  it.each([
    ['a new track', '/track/new?templateId=sleep', 'Create track'],
    ['an edited track', '/track/[id]/edit', 'Save'],
  ])('keeps the typed name of %s', async (_title, url, buttonName) => {
    const storage = await renderWaterTrack(url);
    await typeText('Name', 'Tea');
    storage.failStatements(/COMMIT/);
    await pressButton(buttonName);
    expect(screen.getByText(WRITE_FAILURE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tea');
  });

  it('keeps the typed value of an entry', async () => {
    const storage = await renderWaterTrack('/tracks');
    await pressButton('Log Water');
    await typeText(VALUE_LABEL, '1500');
    storage.failStatements(/COMMIT/);
    await pressButton('Save');
    expect(screen.getByText(WRITE_FAILURE)).toBeOnTheScreen();
    expect(screen.getByLabelText(VALUE_LABEL)).toHaveDisplayValue('1500');
  });

  it.each([
    ['a quick-add', '/tracks', ['Water, +250 mL']],
    ['deleting an entry', '/track/[id]', [/^Today, 2,000/, 'Delete entry']],
    ['archiving', '/track/[id]/edit', [/^Archive/]],
    ['deleting a track', '/track/[id]/edit', ['Delete track', 'Delete']],
  ])('is shown for %s, which changes no data', async (_title, url, buttonNames) => {
    const storage = await renderWaterTrack(url);
    const expected = await storage.dumpTables();
    storage.failStatements(/COMMIT/);
    for (const name of buttonNames) await pressButton(name);
    expect(screen.getByText(WRITE_FAILURE)).toBeOnTheScreen();
    expect(await storage.dumpTables()).toEqual(expected);
  });

  it('keeps the offer of a linked calculator open', async () => {
    const storage = await renderWaterTrack('/calculator/hydration?trackId=[id]');
    await pressButton('Save');
    storage.failStatements(/COMMIT/);
    await pressButton('Log');
    expect(screen.getByText(WRITE_FAILURE)).toBeOnTheScreen();
    expect(screen.getByText('Log this in Water?')).toBeOnTheScreen();
  });
});

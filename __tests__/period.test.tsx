import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp, waitForIdle, type TestApp } from '@/dev/testing/render-app';
import { openTestDatabase } from '@/dev/testing/test-database';
import { savePeriodLog } from '@/lib/database/period-logs';

const context = { today: '2026-06-15', locale: 'en-US', currencyCode: 'USD' };
const LENGTH_LABEL = 'Typical cycle length';
const WRITE_FAILURE = /couldn’t be saved/;

/** Presses the last match, which is the one in an open sheet. */
async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = screen.getAllByLabelText(name);
  fireEvent.press(buttons[buttons.length - 1]);
  await waitForIdle();
}

async function renderPeriodScreen(startDates: string[]): Promise<TestApp> {
  const { database, storage } = await openTestDatabase();
  for (const startDate of startDates) {
    await database.mutate(savePeriodLog, { log: { startDate }, typicalCycleLength: 28, context });
  }
  return renderApp('/calculator/period', storage);
}

describe('period screen', () => {
  it('keeps an overdue date and says how late it is', async () => {
    await renderPeriodScreen(['2026-05-15']);
    expect(screen.getByTestId('result-value')).toHaveTextContent('Jun 12');
    expect(screen.getByText('3 days later than expected. Log your period when it starts.')).toBeOnTheScreen();
  });

  it('flags the later log of an irregular gap', async () => {
    await renderPeriodScreen(['2026-01-01', '2026-06-01']);
    expect(screen.getByLabelText(/^Jun 1, 2026.*Irregular entry\?$/)).toBeOnTheScreen();
  });

  it('shares the forecast of the stored log', async () => {
    const { services } = await renderPeriodScreen(['2026-06-01']);
    await pressButton('Share');
    expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining('Next period: Jun 29'));
  });
});

describe('closing a period sheet', () => {
  it('keeps a typed typical length after Keep editing', async () => {
    await renderPeriodScreen(['2026-06-01']);
    await pressButton(/^Typical cycle length/);
    fireEvent.changeText(screen.getByLabelText(LENGTH_LABEL), '31');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText(LENGTH_LABEL)).toHaveDisplayValue('31');
  });

  it('keeps a changed date after Keep editing', async () => {
    await renderPeriodScreen(['2026-06-01']);
    await pressButton(/^Jun 1, 2026/);
    await pressButton(/^Start date/);
    await pressButton('Today');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Start date, Jun 15, 2026')).toBeOnTheScreen();
  });

  it('does not ask when nothing changed', async () => {
    await renderPeriodScreen(['2026-06-01']);
    await pressButton(/^Jun 1, 2026/);
    await pressButton('Close');
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });
});

describe('a storage failure', () => {
  it('keeps the answers of the first-use form', async () => {
    const { storage } = await renderPeriodScreen([]);
    await pressButton(/^Last start date/);
    await pressButton('Today');
    fireEvent.changeText(screen.getByLabelText(LENGTH_LABEL), '31');
    storage.failStatements(/COMMIT/);
    await pressButton('Show my forecast');
    expect(screen.getByText(WRITE_FAILURE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Last start date, Jun 15, 2026')).toBeOnTheScreen();
    expect(screen.getByLabelText(LENGTH_LABEL)).toHaveDisplayValue('31');
  });

  it('keeps the date of a new log', async () => {
    const { storage } = await renderPeriodScreen(['2026-06-01']);
    await pressButton('Saturday, June 13, 2026, Fertile day');
    storage.failStatements(/COMMIT/);
    await pressButton('Save');
    expect(screen.getByText(WRITE_FAILURE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Start date, Jun 13, 2026')).toBeOnTheScreen();
  });

  it('keeps a typed typical length', async () => {
    const { storage } = await renderPeriodScreen(['2026-06-01']);
    await pressButton(/^Typical cycle length/);
    fireEvent.changeText(screen.getByLabelText(LENGTH_LABEL), '31');
    storage.failStatements(/COMMIT/);
    await pressButton('Save');
    expect(screen.getByText(WRITE_FAILURE)).toBeOnTheScreen();
    expect(screen.getByLabelText(LENGTH_LABEL)).toHaveDisplayValue('31');
  });

  it('keeps a log that could not be deleted', async () => {
    const { storage } = await renderPeriodScreen(['2026-06-01']);
    await pressButton(/^Jun 1, 2026/);
    storage.failStatements(/COMMIT/);
    await pressButton('Delete period');
    expect(screen.getByText(WRITE_FAILURE)).toBeOnTheScreen();
    expect((await storage.dumpTables()).period_logs).toHaveLength(1);
  });
});

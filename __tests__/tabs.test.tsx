import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { pressButton, renderApp, waitForIdle } from '@/dev/testing/render-app';
import { createBmiSnapshot, createLoanSnapshot } from '@/dev/testing/result-fixtures';
import { createTestStorage, openTestDatabase } from '@/dev/testing/test-database';
import { pinCalculator } from '@/lib/database/dashboard-cards';
import { SharingUnavailableError } from '@/lib/device/device-services';

async function createPinnedStorage() {
  const { database, storage } = await openTestDatabase();
  await database.mutate(pinCalculator, createBmiSnapshot());
  await database.mutate(pinCalculator, createLoanSnapshot());
  return storage;
}

async function performAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await waitForIdle();
}

async function selectOption(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await waitForIdle();
}

describe('Home', () => {
  it('changes the fact on return from the background on a new day', async () => {
    const { storage } = await renderApp('/');
    const previousFact = screen.getByTestId('daily-fact').props.children;
    storage.setCurrentTime('2026-06-16T00:00:01');
    act(() =>
      AppState.addEventListener.mock.calls.forEach(
        ([type, listener]) => type === 'change' && listener('active'),
      ),
    );
    expect(screen.getByTestId('daily-fact').props.children).not.toBe(previousFact);
  });

  it('moves a card with the screen reader action', async () => {
    const { storage } = await renderApp('/', await createPinnedStorage());
    await pressButton('Edit');
    await performAccessibilityAction(screen.getByLabelText('Loan payment'), 'moveUp');
    expect((await storage.dumpTables()).dashboard_cards).toMatchObject([
      { calculator_id: 'body-mass-index', position: 1 },
      { calculator_id: 'loan-payment', position: 0 },
    ]);
  });

  it('leaves edit mode on the back button', async () => {
    const { pressBack } = await renderApp('/', await createPinnedStorage());
    await pressButton('Edit');
    pressBack();
    expect(screen.getAllByTestId('dashboard-card')).toHaveLength(2);
  });
});

describe('History', () => {
  it('shows the filtered-empty state', async () => {
    await renderApp('/history', await createPinnedStorage());
    await selectOption('Travel');
    expect(screen.getByText('Nothing saved in this category')).toBeOnTheScreen();
  });

  it.each([
    ['an unknown calculator', `calculator_id = 'removed'`],
    [
      'an unknown unit',
      `inputs = replace(inputs, 'kilogram', 'x'), outputs = replace(outputs, 'kilogram', 'x')`,
    ],
    [
      'malformed JSON',
      `inputs = '{', outputs = 'null', captions = '[', created_at = '?', currency_code = ''`,
    ],
  ])('lists and deletes a result with %s', async (_name, assignments) => {
    const storage = await createPinnedStorage();
    await storage.connection.execute(`UPDATE saved_results SET ${assignments} WHERE category_id = 'health'`);
    await renderApp('/history', storage);
    await performAccessibilityAction(screen.getByRole('button', { name: /22\.9/ }), 'delete');
    expect((await storage.dumpTables()).saved_results).toMatchObject([{ calculator_id: 'loan-payment' }]);
  });

  it('offers Retry when the list cannot be read', async () => {
    const storage = await createPinnedStorage();
    storage.failStatements(/LIMIT \?/);
    await renderApp('/history', storage);
    storage.failStatements(undefined);
    await pressButton('Retry');
    expect(screen.getAllByTestId('history-row')).toHaveLength(2);
  });

  it('says when sharing is unavailable', async () => {
    const { services } = await renderApp('/history', await createPinnedStorage());
    services.shareCsv.mockRejectedValue(new SharingUnavailableError());
    for (const name of ['Select', 'Select all', 'Export', /^CSV/]) await pressButton(name);
    expect(screen.getByText('Sharing files isn’t available on this device.')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('applies the theme to the system bars', async () => {
    const { services } = await renderApp('/settings');
    await selectOption('Dark');
    expect(services.setSystemBarsScheme).toHaveBeenLastCalledWith('dark');
  });

  it('deletes nothing after only one confirmation', async () => {
    const { storage } = await renderApp('/settings', await createPinnedStorage());
    for (const name of ['Delete all data', 'Continue', 'Cancel']) await pressButton(name);
    expect((await storage.dumpTables()).saved_results).toHaveLength(2);
  });

  it('removes exported files with the data', async () => {
    const { services } = await renderApp('/settings', await createPinnedStorage());
    for (const name of ['Delete all data', 'Continue', 'Delete everything']) await pressButton(name);
    expect(services.deleteExportedFiles).toHaveBeenCalledTimes(1);
  });

  it('says that nothing was removed when the deletion fails', async () => {
    const { storage } = await renderApp('/settings', await createPinnedStorage());
    storage.failStatements(/DELETE FROM tracks/);
    for (const name of ['Delete all data', 'Continue', 'Delete everything']) await pressButton(name);
    expect(screen.getByText('Your data couldn’t be deleted. Nothing was removed.')).toBeOnTheScreen();
  });

  it('uses Russian plurals on an engine without Intl.PluralRules', async () => {
    const { storage } = await openTestDatabase();
    await storage.connection.execute(`UPDATE settings SET language = 'ru'`);
    await renderApp('/calculators', storage);
    expect(screen.getByText('14 калькуляторов')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  it('offers Retry when the database cannot be opened, and keeps the data', async () => {
    const storage = await createPinnedStorage();
    storage.failStatements(/PRAGMA/);
    await renderApp('/', storage);
    storage.failStatements(undefined);
    await pressButton('Retry');
    await waitForIdle();
    expect(screen.getAllByTestId('dashboard-card')).toHaveLength(2);
  });

  it('asks for an update when the data is from a newer version', async () => {
    const storage = await createTestStorage();
    await storage.connection.executeScript('PRAGMA user_version = 99');
    await renderApp('/', storage);
    expect(screen.getByText('Update Sumdeck to continue')).toBeOnTheScreen();
  });

  it('shows the recovery screen after a render error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const { storage } = await openTestDatabase();
    await storage.connection.execute(`UPDATE settings SET fact_seed = 'damaged'`);
    await renderApp('/', storage);
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    consoleError.mockRestore();
  });

  it.each(['/category/unknown', '/track/unknown', '/calculator/subnet?resultId=unknown', '/unknown'])(
    'shows the not-found screen at %s',
    async (url) => {
      await renderApp(url);
      expect(screen.getByText('There’s nothing here')).toBeOnTheScreen();
    },
  );
});

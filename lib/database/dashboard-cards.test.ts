import {
  createBmiSnapshot,
  createLoanSnapshot,
  createSnapshot,
  createSubnetSnapshot,
} from '@/dev/testing/result-fixtures';
import { openTestDatabase } from '@/dev/testing/test-database';
import {
  getDashboard,
  listPinnedCalculatorIds,
  pinCalculator,
  reorderCards,
  swapCard,
} from './dashboard-cards';
import { deleteResults, saveResult } from './saved-results';

let database;
let storage;
beforeEach(async () => {
  ({ database, storage } = await openTestDatabase());
});

const getFirstCard = async () => (await database.query(getDashboard)).cards[0];

describe('pinCalculator', () => {
  it('saves the current result', async () => {
    await database.mutate(pinCalculator, createBmiSnapshot());
    expect((await getFirstCard()).result.primaryOutput.value).toBe('22.9');
  });

  it('does not save the last saved result again', async () => {
    await database.mutate(saveResult, createBmiSnapshot());
    storage.setCurrentTime('2026-07-01T12:00:00');
    await database.mutate(pinCalculator, createBmiSnapshot());
    expect((await storage.dumpTables()).saved_results).toHaveLength(1);
  });

  it('refuses a calculator that is already pinned', async () => {
    await database.mutate(pinCalculator, createBmiSnapshot());
    expect(await database.mutate(pinCalculator, createBmiSnapshot('80'))).toBe('alreadyPinned');
  });

  it('refuses a 31st card', async () => {
    for (let index = 0; index < 30; index += 1) {
      await database.mutate(pinCalculator, { ...createBmiSnapshot(), calculatorId: `calculator-${index}` });
    }
    expect(await database.mutate(pinCalculator, createLoanSnapshot())).toBe('dashboardFull');
  });

  it('inserts cards in section order', async () => {
    for (const snapshot of [createSubnetSnapshot(), createBmiSnapshot(), createLoanSnapshot()]) {
      await database.mutate(pinCalculator, snapshot);
    }
    expect(await database.query(listPinnedCalculatorIds)).toEqual([
      'body-mass-index',
      'loan-payment',
      'subnet',
    ]);
  });
});

describe('getDashboard', () => {
  it('shows the newest result with the trend of the earlier ones', async () => {
    await database.mutate(pinCalculator, createBmiSnapshot('80'));
    await database.mutate(saveResult, createBmiSnapshot('75'));
    await database.mutate(saveResult, createBmiSnapshot('70'));
    expect((await getFirstCard()).trend).toEqual([26.1, 24.5, 22.9]);
  });

  it('leaves results in another currency out of the trend', async () => {
    await database.mutate(pinCalculator, { ...createLoanSnapshot('5000'), currencyCode: 'EUR' });
    await database.mutate(saveResult, createLoanSnapshot());
    expect((await getFirstCard()).trend).toEqual([304.22]);
  });

  it('leaves results of another kind out of the trend', async () => {
    await database.mutate(
      pinCalculator,
      createSnapshot('unit-converter', { amount: '1', fromUnit: 'mile', toUnit: 'meter' }),
    );
    await database.mutate(
      saveResult,
      createSnapshot('unit-converter', { amount: '1', fromUnit: 'kilogram', toUnit: 'gram' }),
    );
    expect((await getFirstCard()).trend).toEqual([1000]);
  });

  it('falls back to the next newest result after a deletion', async () => {
    await database.mutate(pinCalculator, createBmiSnapshot('80'));
    const id = await database.mutate(saveResult, createBmiSnapshot('70'));
    await database.mutate(deleteResults, { ids: [id], isInverted: false });
    expect((await getFirstCard()).result.primaryOutput.value).toBe('26.1');
  });

  it('keeps the card when its last result is deleted', async () => {
    await database.mutate(pinCalculator, createBmiSnapshot());
    await database.mutate(deleteResults, { ids: [], isInverted: true });
    expect(await getFirstCard()).toEqual({ calculatorId: 'body-mass-index', trend: [] });
  });

  it('takes a section insight from an unpinned result', async () => {
    await database.mutate(saveResult, createBmiSnapshot());
    const { newestResultBySection } = await database.query(getDashboard);
    expect(newestResultBySection.health.captions.insight.key).toBe('insights.normal');
  });
});

describe('editing', () => {
  beforeEach(async () => {
    await database.mutate(pinCalculator, createBmiSnapshot());
    await database.mutate(pinCalculator, createLoanSnapshot());
  });

  it('stores a new order', async () => {
    await database.mutate(reorderCards, ['loan-payment', 'body-mass-index']);
    expect(await database.query(listPinnedCalculatorIds)).toEqual(['loan-payment', 'body-mass-index']);
  });

  it('keeps the position of a swapped card', async () => {
    await database.mutate(swapCard, { calculatorId: 'body-mass-index', replacementId: 'subnet' });
    expect(await database.query(listPinnedCalculatorIds)).toEqual(['subnet', 'loan-payment']);
  });

  it('refuses to swap in a pinned calculator', async () => {
    const request = { calculatorId: 'body-mass-index', replacementId: 'loan-payment' };
    expect(await database.mutate(swapCard, request)).toBe('alreadyPinned');
  });
});

import { openTestDatabase } from '@/dev/testing/test-database';
import type { UnitPair } from '@/lib/units/unit-pairs';
import { listRecentUnitPairs, saveRecentUnitPair } from './recent-unit-pairs';

const LENGTH_PAIR: UnitPair = { fromUnit: 'meter', toUnit: 'yard' };
const MASS_PAIR: UnitPair = { fromUnit: 'gram', toUnit: 'ounce' };

describe('recent unit pairs', () => {
  it('moves a pair that is used again to the front', async () => {
    const { database } = await openTestDatabase();
    for (const pair of [LENGTH_PAIR, MASS_PAIR, LENGTH_PAIR]) await database.mutate(saveRecentUnitPair, pair);
    expect(await database.query(listRecentUnitPairs, undefined)).toEqual([LENGTH_PAIR, MASS_PAIR]);
  });

  it('skips a pair with an unknown unit', async () => {
    const { database, storage } = await openTestDatabase();
    await storage.connection.execute("INSERT INTO recent_unit_pairs VALUES ('smoot', 'meter', '2026-06-15')");
    expect(await database.query(listRecentUnitPairs, undefined)).toEqual([]);
  });
});

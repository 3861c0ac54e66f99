import type { UnitPair } from '@/lib/units/unit-pairs';
import { isConverterUnitId } from '@/lib/units/unit-table';
import { defineMutation, defineQuery } from './database';

/** Newest first, by rowid, so that a change of the clock cannot reorder them. Unknown units are skipped. */
export const listRecentUnitPairs = defineQuery(['recent_unit_pairs'], async (reader): Promise<UnitPair[]> => {
  const rows = await reader.execute<{ fromUnit: string; toUnit: string }>(
    'SELECT from_unit AS fromUnit, to_unit AS toUnit FROM recent_unit_pairs ORDER BY rowid DESC',
  );
  return rows.flatMap(({ fromUnit, toUnit }) =>
    isConverterUnitId(fromUnit) && isConverterUnitId(toUnit) ? [{ fromUnit, toUnit }] : [],
  );
});

export const saveRecentUnitPair = defineMutation(
  ['recent_unit_pairs'],
  async (transaction, { fromUnit, toUnit }: UnitPair) => {
    await transaction.execute(
      'INSERT OR REPLACE INTO recent_unit_pairs (from_unit, to_unit, used_at) VALUES (?, ?, ?)',
      [fromUnit, toUnit, transaction.timestamp],
    );
  },
);

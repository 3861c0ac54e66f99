/** `count` plates of one `weight`, which is a multiple of PLATE_WEIGHT_STEP. */
export type PlateStack = { weight: number; count: number };

export const PLATE_WEIGHT_STEP = 0.25;

/** Indexed by a load in steps: the fewest plates that add up to it, or Infinity when none do. */
type MinCountTable = number[];

/** Adds up equal weights and sorts the heaviest first. */
function mergeStacks(stacks: PlateStack[]): PlateStack[] {
  const counts = new Map<number, number>();
  for (const { weight, count } of stacks) counts.set(weight, (counts.get(weight) ?? 0) + count);
  return [...counts].map(([weight, count]) => ({ weight, count })).sort((a, b) => b.weight - a.weight);
}

/** A bounded knapsack step. Batches of 1, 2, 4, … plates combine into every count of the stack. */
function extendTable(previousTable: MinCountTable, { weight, count }: PlateStack): MinCountTable {
  const table = [...previousTable];
  for (let batchSize = 1, remainingCount = count; remainingCount > 0; batchSize *= 2) {
    const batchCount = Math.min(batchSize, remainingCount);
    const batchLoad = (batchCount * weight) / PLATE_WEIGHT_STEP;
    for (let load = table.length - 1; load >= batchLoad; load--) {
      const plateCount = table[load - batchLoad] + batchCount;
      if (plateCount < table[load]) table[load] = plateCount;
    }
    remainingCount -= batchCount;
  }
  return table;
}

/**
 * Returns the heaviest selection within `maxWeight`, heaviest plate first. Ties go to fewer plates, then
 * to heavier plates. A greedy search would miss 20 + 20 for 40 when only 25s and 20s are available.
 */
export function selectPlates(availableStacks: PlateStack[], maxWeight: number): PlateStack[] {
  const stacks = mergeStacks(availableStacks);
  const maxLoad = Math.floor(maxWeight / PLATE_WEIGHT_STEP);

  // tables[index] uses the stacks from `index` on.
  const tables: MinCountTable[] = [[0, ...new Array<number>(maxLoad).fill(Infinity)]];
  for (const stack of [...stacks].reverse()) tables.unshift(extendTable(tables[0], stack));

  let remainingLoad = maxLoad;
  while (tables[0][remainingLoad] === Infinity) remainingLoad--;

  const selection: PlateStack[] = [];
  for (const [index, { weight, count: availableCount }] of stacks.entries()) {
    const plateLoad = weight / PLATE_WEIGHT_STEP;
    let count = Math.min(availableCount, Math.floor(remainingLoad / plateLoad));
    while (count + tables[index + 1][remainingLoad - count * plateLoad] > tables[index][remainingLoad])
      count--;
    remainingLoad -= count * plateLoad;
    if (count > 0) selection.push({ weight, count });
  }
  return selection;
}

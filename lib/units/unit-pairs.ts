import {
  areUnitsCompatible,
  getOpeningPair,
  getUnitDimension,
  type ConverterUnitId,
  type DimensionId,
} from './unit-table';

export type UnitPair = { fromUnit: ConverterUnitId; toUnit: ConverterUnitId };

// `recentPairs` is newest first throughout.

/** Returns the pair last used in a dimension, at first its opening pair. */
export function getDimensionPair(dimensionId: DimensionId, recentPairs: readonly UnitPair[]): UnitPair {
  const [fromUnit, toUnit] = getOpeningPair(dimensionId);
  return recentPairs.find((pair) => getUnitDimension(pair.fromUnit) === dimensionId) ?? { fromUnit, toUnit };
}

export function listRecentUnits(recentPairs: readonly UnitPair[]): ConverterUnitId[] {
  return [...new Set(recentPairs.flatMap((pair) => [pair.fromUnit, pair.toUnit]))];
}

/**
 * Returns `pair` with `unitId` on `side`. The other side stays when it can; it takes the replaced unit
 * when both would be equal, and a unit of the new dimension when they would not convert.
 */
export function selectUnit(
  pair: UnitPair,
  side: keyof UnitPair,
  unitId: ConverterUnitId,
  recentPairs: readonly UnitPair[],
): UnitPair {
  const otherSide = side === 'fromUnit' ? 'toUnit' : 'fromUnit';
  const basePair = areUnitsCompatible(unitId, pair[otherSide])
    ? pair
    : getDimensionPair(getUnitDimension(unitId), recentPairs);
  const otherUnit = basePair[otherSide] === unitId ? basePair[side] : basePair[otherSide];
  return { ...basePair, [side]: unitId, [otherSide]: otherUnit };
}

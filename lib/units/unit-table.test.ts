import { getUnitFactor, getUnitScale } from './unit-scale';
import {
  CONVERTER_UNIT_IDS,
  DIMENSION_IDS,
  getCompatibleDimensions,
  getDimensionUnits,
  getOpeningPair,
  getUnitDimension,
  isConverterUnitId,
  isUnitId,
} from './unit-table';

describe('unit table', () => {
  it('has 30 dimensions', () => {
    expect(new Set(DIMENSION_IDS).size).toBe(30);
  });

  it('offers 379 units in the converter', () => {
    expect(CONVERTER_UNIT_IDS).toHaveLength(379);
  });

  it('lists each unit in one dimension only', () => {
    expect(DIMENSION_IDS.flatMap(getDimensionUnits)).toEqual(CONVERTER_UNIT_IDS);
  });

  it('knows a supplementary unit without offering it', () => {
    expect([isUnitId('ohm'), isConverterUnitId('ohm')]).toEqual([true, false]);
  });

  it('rejects the name of an Object.prototype member as a unit id', () => {
    expect(isUnitId('constructor')).toBe(false);
  });

  it('lists a dimension before the others with its base unit', () => {
    expect(getCompatibleDimensions('cooking')).toEqual(['cooking', 'volume']);
  });

  it.each(DIMENSION_IDS)('opens %s with two of its own units', (dimensionId) => {
    expect(getOpeningPair(dimensionId).map((unitId) => getUnitDimension(unitId))).toEqual([
      dimensionId,
      dimensionId,
    ]);
  });

  it.each(DIMENSION_IDS)('lists the units of %s smallest first', (dimensionId) => {
    const unitIds = getDimensionUnits(dimensionId);
    const sortedUnitIds = ['proportional', 'temperature', 'reciprocal', 'formula'].flatMap((kind) =>
      unitIds
        .filter((unitId) => getUnitScale(unitId).kind === kind)
        .sort((first, second) => getUnitFactor(first).compare(getUnitFactor(second))),
    );
    expect(unitIds).toEqual(sortedUnitIds);
  });
});

import { LANGUAGE_CODES } from '@/constants/languages';
import { DIMENSION_IDS, getDimensionUnits, UNIT_IDS } from './unit-table';

type UnitTexts = Record<'names' | 'symbols' | 'dimensions', Record<string, string>>;

describe.each(LANGUAGE_CODES)('units.json in %s', (language) => {
  const unitTexts = jest.requireActual<UnitTexts>(`@/locales/${language}/units.json`);

  it('names every dimension', () => {
    expect(Object.keys(unitTexts.dimensions)).toEqual(DIMENSION_IDS);
  });

  describe.each(['names', 'symbols'] as const)('%s', (section) => {
    it('has an entry for every unit', () => {
      expect(Object.keys(unitTexts[section])).toEqual(UNIT_IDS);
    });

    it('has no duplicate within a dimension', () => {
      const duplicates = DIMENSION_IDS.flatMap((dimensionId) =>
        getDimensionUnits(dimensionId)
          .map((unitId) => unitTexts[section][unitId])
          .filter((text, index, texts) => texts.indexOf(text) !== index),
      );
      expect(duplicates).toEqual([]);
    });
  });
});

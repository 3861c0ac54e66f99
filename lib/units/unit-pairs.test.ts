import { getDimensionPair, listRecentUnits, selectUnit, type UnitPair } from './unit-pairs';

const PAIR: UnitPair = { fromUnit: 'centimeter', toUnit: 'foot' };
const RECENT_PAIRS: UnitPair[] = [
  { fromUnit: 'gram', toUnit: 'ounce' },
  { fromUnit: 'stone', toUnit: 'gram' },
];

describe('getDimensionPair', () => {
  it('returns the newest pair of the dimension', () => {
    expect(getDimensionPair('mass', RECENT_PAIRS)).toEqual({ fromUnit: 'gram', toUnit: 'ounce' });
  });

  it('returns the opening pair of an unused dimension', () => {
    expect(getDimensionPair('volume', RECENT_PAIRS)).toEqual({ fromUnit: 'liter', toUnit: 'gallon' });
  });
});

describe('listRecentUnits', () => {
  it('lists each unit once, newest first', () => {
    expect(listRecentUnits(RECENT_PAIRS)).toEqual(['gram', 'ounce', 'stone']);
  });
});

describe('selectUnit', () => {
  it('keeps a compatible other side', () => {
    expect(selectUnit(PAIR, 'toUnit', 'point', [])).toEqual({ fromUnit: 'centimeter', toUnit: 'point' });
  });

  it('exchanges the sides when both would be equal', () => {
    expect(selectUnit(PAIR, 'fromUnit', 'foot', [])).toEqual({ fromUnit: 'foot', toUnit: 'centimeter' });
  });

  it('takes the other side from the last pair of a new dimension', () => {
    expect(selectUnit(PAIR, 'fromUnit', 'pound', RECENT_PAIRS)).toEqual({
      fromUnit: 'pound',
      toUnit: 'ounce',
    });
  });
});

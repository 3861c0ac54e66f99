import cldrData from 'cldr-core/supplemental/units.json';
import Fraction from 'fraction.js';
import { convertDecimalToFraction, Decimal } from '@/lib/numbers/decimal';
import { getUnitFactor } from './unit-scale';
import { CONVERTER_UNIT_IDS, getUnitDimension, type UnitId } from './unit-table';

type CldrTable = Record<string, Record<string, string | undefined>>;

const { convertUnits, unitConstants, unitPrefixes } = cldrData.supplemental as unknown as Record<
  string,
  CldrTable
>;

/** CLDR's factor for these units is wrong, rounded, not in seconds or absent. */
const CORRECTED_UNIT_IDS: UnitId[] = [
  'parsec',
  'sun',
  'shaku-length',
  'shaku-cloth',
  'ken',
  'jo-jp',
  'ri-jp',
  'cup-jp',
  'dessert-spoon',
  'drop',
  'ounce-troy',
  'month',
  'quarter',
  'year',
  'decade',
  'century',
  'electronvolt',
  'radian',
  'milliradian',
  'radian-per-second',
  'beaufort',
];

/** CLDR's grammar reads this id as a quarter of a year times a millimeter. */
const HOMONYM_UNIT_IDS: UnitId[] = ['quarter-millimeter'];

/** In a CLDR expression, everything after "/" is the denominator. */
function evaluateExpression(expression: string): Fraction {
  const [numerator, denominator = new Fraction(1)] = expression.split('/').map((product) =>
    product
      .split('*')
      .map((term) => term.trim())
      .map((term) =>
        unitConstants[term]?._value
          ? evaluateExpression(unitConstants[term]._value)
          : convertDecimalToFraction(new Decimal(term)),
      )
      .reduce((result, factor) => result.mul(factor)),
  );
  return numerator.div(denominator);
}

function findSimpleFactor(id: string): Fraction | undefined {
  if (/^\d+$/.test(id)) return new Fraction(id);
  if (id in convertUnits) return evaluateExpression(convertUnits[id]._factor ?? '1');
  if (id.startsWith('square-')) return findSimpleFactor(id.slice('square-'.length))?.pow(2) ?? undefined;
  if (id.startsWith('cubic-')) return findSimpleFactor(id.slice('cubic-'.length))?.pow(3) ?? undefined;

  const prefix = Object.keys(unitPrefixes).find((name) => id.startsWith(name));
  if (!prefix) return undefined;
  const { _power10, _power2 } = unitPrefixes[prefix];
  const prefixFactor = _power10 ? Decimal.pow(10, _power10) : Decimal.pow(2, Number(_power2));
  return findSimpleFactor(id.slice(prefix.length))?.mul(convertDecimalToFraction(prefixFactor));
}

/** Reads a product such as "pound-force-foot", taking the longest simple unit first. */
function findProductFactor(words: string[]): Fraction | undefined {
  if (words.length === 0) return new Fraction(1);
  for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
    const factor = findSimpleFactor(words.slice(0, wordCount).join('-'));
    if (factor) return findProductFactor(words.slice(wordCount))?.mul(factor);
  }
  return undefined;
}

function findCldrFactor(unitId: string): Fraction | undefined {
  const [numerator, denominator] = unitId.split('-per-');
  const divisor = findProductFactor(denominator?.split('-') ?? []);
  return divisor && findProductFactor(numerator.split('-'))?.div(divisor);
}

/** Our base units are CLDR's, except that blood glucose is in mmol/L and not in items per m³. */
function getExpectedFactor(unitId: UnitId): Fraction | undefined {
  const isGlucose = getUnitDimension(unitId) === 'bloodGlucose';
  return findCldrFactor(unitId)?.div(isGlucose ? evaluateExpression('item_per_mole') : 1);
}

describe('unit factors', () => {
  const comparableUnitIds = CONVERTER_UNIT_IDS.filter(
    (unitId) => findCldrFactor(unitId) && ![...CORRECTED_UNIT_IDS, ...HOMONYM_UNIT_IDS].includes(unitId),
  );

  it('compares all 278 CLDR and composed units that do not depend on a corrected factor', () => {
    expect(comparableUnitIds).toHaveLength(278);
  });

  it.each(comparableUnitIds)('gives %s the exact factor of CLDR', (unitId) => {
    expect(getUnitFactor(unitId).toFraction()).toBe(getExpectedFactor(unitId)?.toFraction());
  });
});

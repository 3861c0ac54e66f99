import fc from 'fast-check';
import Fraction from 'fraction.js';
import { convertFractionToDecimal, Decimal } from '@/lib/numbers/decimal';
import { convertAmount, convertQuantity } from './convert';
import { getUnitScale } from './unit-scale';
import { areUnitsCompatible, UNIT_IDS, type UnitId } from './unit-table';

function getValue(amount: string | Fraction, fromUnit: UnitId, toUnit: UnitId): Fraction {
  const result = convertAmount(new Fraction(amount), fromUnit, toUnit);
  if (!result.isValid) throw new Error(`Unexpected failure: reason=${result.failure.reason}`);
  return result.value;
}

function getFailure(amount: string, fromUnit: UnitId, toUnit: UnitId) {
  const result = convertAmount(new Fraction(amount), fromUnit, toUnit);
  return result.isValid ? undefined : result.failure;
}

function roundToDigits(value: Fraction, digitCount: number): string {
  return convertFractionToDecimal(value).toSignificantDigits(digitCount).toString();
}

describe('convertAmount', () => {
  it.each<[string, UnitId, UnitId, string]>([
    ['32', 'fahrenheit', 'celsius', '0'],
    ['98.6', 'fahrenheit', 'celsius', '37'],
    ['-273.15', 'celsius', 'fahrenheit', '-459.67'],
    ['10', 'celsius-difference', 'fahrenheit-difference', '18'],
    ['1', 'tablespoon', 'teaspoon', '3'],
    ['1', 'cubic-foot', 'cubic-inch', '1728'],
    ['1.5', 'cup', 'milliliter', '354.88235475'],
    ['1', 'cup-jp', 'milliliter', '200'],
    ['1', 'dessert-spoon', 'teaspoon-metric', '2'],
    ['1', 'ounce-troy', 'gram', '31.1034768'],
    ['1', 'year', 'day', '365.2425'],
    ['12', 'kilometer-per-hour', 'minute-per-mile', '8.04672'],
    ['0', 'mile-per-gallon', 'kilometer-per-liter', '0'],
    ['0.25', 'gas-mark', 'fahrenheit', '225'],
    ['262.5', 'fahrenheit', 'gas-mark', '0.75'],
    ['500', 'fahrenheit', 'gas-mark', '10'],
    ['4', 'beaufort', 'meter-per-second', '6.688'],
    ['30', 'decibel-milliwatt', 'watt', '1'],
    ['1', 'microwatt', 'decibel-milliwatt', '-30'],
    ['4.7', 'kiloohm', 'ohm', '4700'],
  ])('converts %s %s to %s exactly', (amount, fromUnit, toUnit, expected) => {
    expect(getValue(amount, fromUnit, toUnit).toString()).toBe(expected);
  });

  it.each<[string, UnitId, UnitId, string]>([
    ['180', 'centimeter', 'foot', '5.90551181102'],
    ['-430', 'meter', 'yard', '-470.253718285'],
    ['4', 'gas-mark', 'celsius', '176.666666667'],
    ['30', 'mile-per-gallon', 'liter-per-100-kilometer', '7.84048611111'],
    ['5.5', 'minute-per-kilometer', 'kilometer-per-hour', '10.9090909091'],
    ['4', 'mile-per-kilowatt-hour', 'kilowatt-hour-per-100-kilometer', '15.5342798059'],
    ['6', 'beaufort', 'knot', '23.8833185633'],
    ['23', 'decibel-milliwatt', 'milliwatt', '199.526231497'],
    ['1', 'shaku-length', 'centimeter', '30.303030303'],
    ['1', 'electronvolt', 'joule', '1.602176634e-19'],
    ['30', 'tsubo', 'square-meter', '99.173553719'],
    ['1', 'terabyte', 'gibibyte', '931.322574615'],
    ['100', 'horsepower', 'horsepower-metric', '101.386966542'],
    ['100', 'milligram-ofglucose-per-deciliter', 'millimole-per-liter', '5.55075415321'],
    ['1500', 'kilolux', 'foot-candle', '139354.56'],
    ['1500', 'cubic-foot', 'sho-jp', '23546.2658146'],
    ['64', 'elementary-charge', 'milliampere-hour', '2.848314016e-18'],
    ['12', 'liter', 'pint-dry', '21.7939916225'],
  ])('converts %s %s to %s to 12 digits', (amount, fromUnit, toUnit, expected) => {
    expect(roundToDigits(getValue(amount, fromUnit, toUnit), 12)).toBe(expected);
  });

  it.each<[string, UnitId, UnitId, string]>([
    ['180', 'degree', 'radian', '3.14159265358979323846264338328'],
    ['5', 'decibel-milliwatt', 'milliwatt', '3.16227766016837933199889354443'],
    ['2', 'milliwatt', 'decibel-milliwatt', '3.01029995663981195213738894724'],
    ['1.672', 'meter-per-second', 'beaufort', '1.58740105196819947475170563927'],
  ])('converts %s %s to %s to 30 digits', (amount, fromUnit, toUnit, expected) => {
    expect(roundToDigits(getValue(amount, fromUnit, toUnit), 30)).toBe(expected);
  });

  it('accepts the speed of the highest Beaufort force', () => {
    expect(getValue(getValue('17', 'beaufort', 'knot'), 'knot', 'beaufort').toString()).toBe('17');
  });

  it.each<[string, UnitId, UnitId, string]>([
    ['1', 'meter', 'kilogram', 'incompatibleUnits'],
    ['1', 'newton-meter', 'joule', 'incompatibleUnits'],
    ['-1', 'kelvin', 'kelvin', 'belowAbsoluteZero'],
    ['-5', 'liter-per-100-kilometer', 'liter-per-kilometer', 'negativeAmount'],
    ['-5', 'knot', 'minute-per-mile', 'negativeAmount'],
    ['-5', 'knot', 'beaufort', 'negativeAmount'],
    ['0', 'liter-per-100-kilometer', 'mile-per-gallon', 'zeroReciprocal'],
    ['0', 'minute-per-mile', 'knot', 'zeroReciprocal'],
    ['0', 'watt', 'decibel-milliwatt', 'nonPositivePower'],
    ['11', 'gas-mark', 'gas-mark', 'outsideFormulaRange'],
    ['18', 'beaufort', 'knot', 'outsideFormulaRange'],
    ['1', 'mach', 'beaufort', 'outsideFormulaRange'],
    ['301', 'decibel-milliwatt', 'watt', 'outsideFormulaRange'],
  ])('rejects %s %s to %s as %s', (amount, fromUnit, toUnit, expectedReason) => {
    expect(getFailure(amount, fromUnit, toUnit)?.reason).toBe(expectedReason);
  });

  it('reports absolute zero in the source unit', () => {
    expect(getFailure('-500', 'fahrenheit', 'kelvin')).toEqual({
      reason: 'belowAbsoluteZero',
      unitId: 'fahrenheit',
      min: new Decimal('-459.67'),
    });
  });

  it('reports the range of the formula unit', () => {
    expect(getFailure('20', 'celsius', 'gas-mark')).toEqual({
      reason: 'outsideFormulaRange',
      unitId: 'gas-mark',
      min: 0.25,
      max: 10,
    });
  });

  it('returns the exact amount after a round trip between units with factors', () => {
    const unitIds = UNIT_IDS.filter((unitId) => getUnitScale(unitId).kind !== 'formula');
    const unitPairs = unitIds.flatMap((fromUnit) =>
      unitIds
        .filter((toUnit) => areUnitsCompatible(fromUnit, toUnit))
        .map((toUnit) => ({ fromUnit, toUnit })),
    );
    const positiveInteger = fc.bigInt({ min: 1n, max: 1_000_000_000_000n });

    fc.assert(
      fc.property(
        fc.constantFrom(...unitPairs),
        positiveInteger,
        positiveInteger,
        ({ fromUnit, toUnit }, numerator, denominator) => {
          const amount = new Fraction(numerator, denominator);
          return getValue(getValue(amount, fromUnit, toUnit), toUnit, fromUnit).equals(amount);
        },
      ),
      { seed: 379, numRuns: 2000 },
    );
  });
});

describe('convertQuantity', () => {
  it('has no rounding error when the ratio is a repeating decimal', () => {
    expect(convertQuantity(12, 'inch', 'foot').toString()).toBe('1');
  });

  it('converts a negative weight change', () => {
    expect(convertQuantity(-2, 'pound', 'kilogram').toString()).toBe('-0.90718474');
  });

  it('applies a temperature offset', () => {
    expect(convertQuantity(20, 'celsius', 'fahrenheit').toString()).toBe('68');
  });

  it('inverts a reciprocal unit', () => {
    expect(convertQuantity(20, 'kilometer-per-liter', 'liter-per-100-kilometer').toString()).toBe('5');
  });

  it('throws an error that names the units and the reason', () => {
    expect(() => convertQuantity(1, 'meter', 'gram')).toThrow(
      'fromUnit=meter, toUnit=gram, reason=incompatibleUnits',
    );
  });
});

import Fraction from 'fraction.js';
import { parseCompoundAmount, splitCompoundAmount } from './compound-units';
import type { UnitId } from './unit-table';

describe('parseCompoundAmount', () => {
  it.each<[string, UnitId, string]>([
    ['5:11', 'foot', '71/12'],
    [`5'11"`, 'foot', '71/12'],
    ['5′ 11″', 'foot', '71/12'],
    ['5’11”', 'foot', '71/12'],
    ['５：１１', 'foot', '71/12'],
    ['5:1,5', 'foot', '41/8'],
    ['7:8', 'pound', '7.5'],
    ['1:30', 'hour', '1.5'],
    ['1:30:36', 'hour', '1.51'],
    ['5:30', 'minute-per-kilometer', '5.5'],
    ['-0:30', 'degree', '-0.5'],
  ])('reads %s in %s as %s', (text, unitId, expected) => {
    expect(parseCompoundAmount(text, unitId)).toEqual({ isValid: true, value: new Fraction(expected) });
  });

  it.each<[string, UnitId]>([
    ['5.5', 'foot'],
    ["5'280", 'foot'],
    [`5'11"`, 'meter'],
  ])('leaves %s in %s to the number parser', (text, unitId) => {
    expect(parseCompoundAmount(text, unitId)).toBeUndefined();
  });

  it.each(['5:', ':5', '5: 11', '5.5:1', '5:1+1', '5:-1', '5:1:1'])(
    'rejects the format of %s in foot',
    (text) => {
      expect(parseCompoundAmount(text, 'foot')).toEqual({
        isValid: false,
        failure: { reason: 'compoundFormat' },
      });
    },
  );

  it('rejects a colon when the unit has no compound form', () => {
    expect(parseCompoundAmount('1:30', 'meter')).toEqual({
      isValid: false,
      failure: { reason: 'compoundNotSupported' },
    });
  });

  it('names the part that reaches its limit', () => {
    expect(parseCompoundAmount('5:12', 'foot')).toEqual({
      isValid: false,
      failure: { reason: 'compoundPartTooLarge', unitId: 'inch', limit: 12 },
    });
  });
});

describe('splitCompoundAmount', () => {
  function formatParts(amount: string, unitId: UnitId, fractionDigits = 2): string {
    const { isNegative, parts } = splitCompoundAmount(new Fraction(amount), unitId, fractionDigits);
    return (isNegative ? '-' : '') + parts.map((part) => `${part.value} ${part.unitId}`).join(' ');
  }

  it('splits a value into three parts', () => {
    expect(formatParts('365.2425', 'day')).toBe('365 day 5 hour 49.2 minute');
  });

  it('carries a last part that rounds up to its limit', () => {
    expect(formatParts('5.99997', 'foot')).toBe('6 foot 0 inch');
  });

  it('rounds a tie away from zero', () => {
    expect(formatParts('-49/24', 'foot', 0)).toBe('-2 foot 1 inch');
  });

  it('splits a pace into minutes and seconds', () => {
    expect(formatParts('8.04672', 'minute-per-mile')).toBe('8 minute 2.8 second');
  });

  it('drops the sign of a value that rounds to zero', () => {
    expect(formatParts('-0.00001', 'foot')).toBe('0 foot 0 inch');
  });

  it('returns one part when the unit has no compound form', () => {
    expect(formatParts('1.234', 'meter')).toBe('1.23 meter');
  });
});

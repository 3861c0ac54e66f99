import { convertDecimalToFraction, Decimal, roundToCents, roundUpToCents } from './decimal';

describe('roundToCents', () => {
  it('rounds a half cent up after an inexact division', () => {
    expect(roundToCents(new Decimal(1).dividedBy(3).times('3.015')).toString()).toBe('1.01');
  });
});

describe('roundUpToCents', () => {
  it('rounds any real remainder up', () => {
    expect(roundUpToCents(new Decimal('33.3301')).toString()).toBe('33.34');
  });

  it('adds no cent for a rounding error', () => {
    expect(roundUpToCents(new Decimal('2.000000000000000000001')).toString()).toBe('2');
  });
});

describe('convertDecimalToFraction', () => {
  it.each([
    ['-0.125', '-1/8'],
    ['1e21', '1000000000000000000000'],
  ])('converts %s exactly', (text, expected) => {
    expect(convertDecimalToFraction(new Decimal(text)).toFraction()).toBe(expected);
  });
});

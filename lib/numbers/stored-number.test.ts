import Fraction from 'fraction.js';
import { parseStoredNumber, serializeNumber } from './stored-number';

describe('serializeNumber', () => {
  it('writes a terminating value as a decimal', () => {
    expect(serializeNumber(new Fraction(-2469, 2))).toBe('-1234.5');
  });

  it('keeps a repeating value as a fraction', () => {
    expect(serializeNumber(new Fraction(1, 3))).toBe('1/3');
  });
});

describe('parseStoredNumber', () => {
  it('reads the dot as a decimal separator', () => {
    expect(parseStoredNumber('1.234')?.toString()).toBe('1.234');
  });

  it('rounds a fraction to 30 digits', () => {
    expect(parseStoredNumber('2/3')?.toString()).toBe(`0.${'6'.repeat(29)}7`);
  });

  it('returns undefined for damaged text', () => {
    expect(parseStoredNumber('12abc')).toBeUndefined();
  });
});

import Fraction from 'fraction.js';
import { formatSum } from './equation-text';

const createTerms = (...coefficients) =>
  coefficients.map((coefficient, index) => ({
    coefficient: typeof coefficient === 'string' ? coefficient : new Fraction(coefficient),
    variable: ['x²', 'x', ''][index],
  }));

describe('formatSum', () => {
  it('subtracts a negative term', () => {
    expect(formatSum(createTerms(2, -3, 2))).toBe('2x² − 3x + 2');
  });

  it('omits a coefficient of 1 before a variable', () => {
    expect(formatSum(createTerms(-1, 1, 1))).toBe('−x² + x + 1');
  });

  it('omits a term whose coefficient is 0', () => {
    expect(formatSum(createTerms(0, 2, 0))).toBe('2x');
  });

  it('writes 0 when no term is left', () => {
    expect(formatSum(createTerms(0, 0, 0))).toBe('0');
  });

  it('writes the symbol of an unknown coefficient', () => {
    expect(formatSum(createTerms('a', 2, 'c'))).toBe('ax² + 2x + c');
  });
});

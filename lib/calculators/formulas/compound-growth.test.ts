import { Decimal } from '@/lib/numbers/decimal';
import { calculateExponential, calculateGrowthFactor, calculateLogarithm } from './compound-growth';

const formatDigits = (value: Decimal): string => value.toExponential(34);

describe('compound growth', () => {
  it.each(['0', '1e-12', '0.05', '1', '-22.3', '239.8'])(
    'matches Decimal.exp for exponent=%s',
    (exponent) => {
      expect(formatDigits(calculateExponential(new Decimal(exponent)))).toBe(
        formatDigits(Decimal.exp(exponent)),
      );
    },
  );

  it.each(['0.8', '1', '1.05', '11'])('matches Decimal.ln for value=%s', (value) => {
    expect(formatDigits(calculateLogarithm(new Decimal(value)))).toBe(formatDigits(Decimal.ln(value)));
  });

  it('accepts a fractional period count', () => {
    const growth = calculateGrowthFactor(new Decimal('0.21'), new Decimal('0.5'));
    expect(growth.toSignificantDigits(35).toString()).toBe('1.1');
  });
});

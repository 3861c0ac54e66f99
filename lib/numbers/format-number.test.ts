import { formatMoney, formatNumber, getCurrencySymbol, roundForDisplay } from './format-number';

describe('roundForDisplay', () => {
  it.each([
    ['1.005', { fractionDigits: 2 }, '1.01'],
    ['-2.5', { fractionDigits: 0 }, '-3'],
    ['25', { fractionDigits: 1 }, '25.0'],
    ['-0.001', { fractionDigits: 2 }, '0.00'],
    ['8.8750', { maxFractionDigits: 4 }, '8.875'],
    ['123456.7', { significantDigits: 3 }, '123457'],
    ['0.12345678905', {}, '0.1234567891'],
    ['1e15', {}, '1e15'],
    ['0.000001', {}, '0.000001'],
    ['0.00000016', {}, '1.6e-7'],
  ])('writes %s with %j as %s', (value, precision, expected) => {
    expect(roundForDisplay(value, precision)).toBe(expected);
  });
});

describe('formatNumber', () => {
  it.each([
    ['en-US', '−1,234,567.5'],
    ['de-DE', '−1.234.567,5'],
    ['fr-FR', '−1\u00A0234\u00A0567,5'],
    ['en-IN', '−12,34,567.5'],
  ])('uses the separators of %s', (locale, expected) => {
    expect(formatNumber('-1234567.5', locale)).toBe(expected);
  });

  it('leaves four digits ungrouped in Spanish', () => {
    expect(formatNumber(1234, 'es-ES')).toBe('1234');
  });

  it('keeps digits that a double would lose', () => {
    expect(formatNumber('18446744073709551615', 'en-US', { fractionDigits: 0 })).toBe(
      '18,446,744,073,709,551,615',
    );
  });
});

describe('formatMoney', () => {
  it.each([
    ['1234.5', 'en-US', 'USD', '$1,234.50'],
    ['-1234.5', 'de-DE', 'EUR', '−1.234,50\u00A0€'],
    ['-0.001', 'en-US', 'USD', '$0.00'],
  ])('writes %s in %s and %s as %s', (value, locale, currencyCode, expected) => {
    expect(formatMoney(value, locale, currencyCode)).toBe(expected);
  });
});

describe('getCurrencySymbol', () => {
  it('omits the space beside the symbol', () => {
    expect(getCurrencySymbol('de-DE', 'EUR')).toBe('€');
  });
});

import { isPlainNumber, parseNumber } from './parse-number';

/** Returns the exact value as "numerator/denominator", or the reason for the failure. */
function parseToText(text: string, locale = 'en-US'): string {
  const parsed = parseNumber(text, locale);
  return parsed.isValid ? parsed.value.toFraction() : parsed.failure.reason;
}

describe('parseNumber', () => {
  it.each([
    ['１２３．５', '247/2'],
    ['1。5', '3/2'],
    ['−7', '-7'],
    ['ー7', '-7'],
    ['\u202D1,024\u202C', '1024'],
    ['\t 5\n', '5'],
    ['1\u202F234', '1234'],
  ])('normalizes the characters of %j', (text, expected) => {
    expect(parseToText(text)).toBe(expected);
  });

  it.each([
    ['1,234', 'en-US', '1234'],
    ['1.234', 'en-US', '617/500'],
    ['1.234', 'de-DE', '1234'],
    ['1,234', 'de-DE', '617/500'],
    ['12,500', 'es-MX', '12500'],
    ['12.500', 'es-ES', '12500'],
    ['1.234', 'fr-FR', '617/500'],
    ['1,234', 'de-CH', '617/500'],
  ])('reads the separator of %s by the grouping of %s', (text, locale, expected) => {
    expect(parseToText(text, locale)).toBe(expected);
  });

  it.each([
    ['1,5', '3/2'],
    ['1.5', '3/2'],
    ['0,125', '1/8'],
    ['0.125', '1/8'],
    ['1234,500', '2469/2'],
    ['1.234,5', '2469/2'],
    ['1,234.5', '2469/2'],
    ['1’234.50', '2469/2'],
    ['1,234,567', '1234567'],
    ['1 234 567', '1234567'],
    ['12,34,567', '1234567'],
    ['.5', '1/2'],
    ['12,', '12'],
    ['1,5e-3', '3/2000'],
    ['2E+2', '200'],
  ])('reads %s as %s whatever the locale', (text, expected) => {
    const results = ['en-US', 'de-DE', 'fr-FR'].map((locale) => parseToText(text, locale));
    expect(results).toEqual([expected, expected, expected]);
  });

  it.each([
    ['3/4', '3/4'],
    ['-1 1/2', '-3/2'],
    ['1½', '3/2'],
    ['2 ¾', '11/4'],
    ['⅛', '1/8'],
    ['1 250/500', '5/2'],
    ['3/1 1/2', '2'],
  ])('reads the fraction %s as %s', (text, expected) => {
    expect(parseToText(text)).toBe(expected);
  });

  it.each([
    ['2+3×4', '14'],
    ['(1,5 + 2,5) ÷ 8', '1/2'],
    ['8-2-1', '5'],
    ['8/2/2', '2'],
    ['2*-4', '-8'],
    ['0.1+0.2', '3/10'],
    ['1-(1/2)', '1/2'],
  ])('evaluates %s exactly as %s', (text, expected) => {
    expect(parseToText(text)).toBe(expected);
  });

  it.each([
    ['1.2.3', 'invalidSeparators'],
    ['1,2,3', 'invalidSeparators'],
    ['12 34', 'invalidSeparators'],
    ['1 234,567.8', 'invalidSeparators'],
    ['.', 'invalidSeparators'],
    ['1 5/4', 'invalidMixedNumber'],
    ['1-1/2', 'ambiguousHyphen'],
    ['5/0', 'divisionByZero'],
    ['5+', 'unfinishedExpression'],
    ['(2+3', 'unfinishedExpression'],
  ])('rejects %s as %s', (text, expected) => {
    expect(parseToText(text)).toBe(expected);
  });

  it.each(['12abc', '0x10', '5%', '$5', '2^3', '2²', '--5', '2(3)', '1, 5', '1e1000'])(
    'skips no character of %s',
    (text) => {
      expect(parseToText(text)).toBe('unexpectedCharacter');
    },
  );

  it('accepts 100 characters and rejects 101', () => {
    expect([100, 101].map((length) => parseToText('0'.repeat(length)))).toEqual(['0', 'numberTooLong']);
  });
});

describe('isPlainNumber', () => {
  it.each([
    ['-12.5', 'en-US', true],
    ['12,5', 'de-DE', true],
    ['1.234', 'de-DE', false],
    ['.5', 'en-US', false],
    ['1 1/2', 'en-US', false],
  ])('returns for %s in %s %s', (text, locale, expected) => {
    expect(isPlainNumber(text, locale)).toBe(expected);
  });
});

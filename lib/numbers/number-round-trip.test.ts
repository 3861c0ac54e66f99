import fc from 'fast-check';
import { LANGUAGE_CODES } from '@/constants/languages';
import { resolveLocale } from '@/lib/i18n/resolve-locale';
import { convertFractionToDecimal, Decimal } from './decimal';
import { formatNumber } from './format-number';
import { parseNumber } from './parse-number';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const REGION_CODES = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));
const LOCALES = [
  ...new Set(
    LANGUAGE_CODES.flatMap((language) =>
      REGION_CODES.map(
        (regionCode) => resolveLocale(language, [{ languageCode: language, regionCode }]).locale,
      ),
    ),
  ),
];

/** From 1 to 15 digits, so that short numbers such as 1.234 and 1,234 are as likely as long ones. */
const decimalArbitrary = fc
  .tuple(
    fc.stringMatching(/^-?[1-9]\d{0,14}$/),
    fc.oneof(fc.constantFrom(0, -3), fc.integer({ min: -25, max: 10 })),
  )
  .map(([digits, exponent]) => new Decimal(`${digits}e${exponent}`));

describe('parseNumber', () => {
  it.each(LOCALES)('reads back what formatNumber writes in %s', (locale) => {
    const property = fc.property(decimalArbitrary, (value) => {
      const parsed = parseNumber(formatNumber(value, locale, { significantDigits: 15 }), locale);
      expect(parsed.isValid && convertFractionToDecimal(parsed.value).toString()).toBe(value.toString());
    });
    const examples = ['1234', '1.234', '123456', '123.456'].map((text): [Decimal] => [new Decimal(text)]);
    fc.assert(property, { seed: 1234, numRuns: 100, examples });
  });

  it('returns a value or a failure for any text', () => {
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...`00123456789.,' +-*/()eE½１\u00A0`), maxLength: 12 }),
      fc.string({ unit: fc.constantFrom(...'019/*(.e'), size: 'medium' }),
    );
    const property = fc.property(textArbitrary, fc.constantFrom(...LOCALES), (text, locale) => {
      expect(() => parseNumber(text, locale)).not.toThrow();
    });
    fc.assert(property, { seed: 1234, numRuns: 5000 });
  });
});

import fc from 'fast-check';
import { createNumeral, getNumeralValue, type Ratio } from './convert-numeral';
import { formatNumeral, MAX_BASE, MIN_BASE, splitNumeralText } from './numeral';
import { parseNumeral } from './parse-numeral';
import { createWordNumeral } from './word-numeral';

const PROPERTY_OPTIONS = { seed: 36, numRuns: 500 };
const baseArbitrary = fc.integer({ min: MIN_BASE, max: MAX_BASE });

function parseValue(text: string, base: number): Ratio {
  const parsed = parseNumeral(text, base, 'en-US');
  if (!parsed.isValid) throw new Error(`Expected a valid numeral: text=${text}, base=${base}`);
  return getNumeralValue(parsed.numeral);
}

describe('base conversion', () => {
  it('reads back every integer that it writes', () => {
    const integerArbitrary = fc.bigInt({ min: -(1n << 999n), max: 1n << 999n });
    const property = fc.property(integerArbitrary, baseArbitrary, (numerator, base) => {
      const text = formatNumeral(createNumeral({ numerator, denominator: 1n }, base));
      expect(parseValue(text, base)).toEqual({ numerator, denominator: 1n });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reads back every fraction whose period fits the digit limit', () => {
    const ratioArbitrary = fc.record({
      numerator: fc.bigInt(),
      denominator: fc.bigInt({ min: 1n, max: 100n }),
    });
    const property = fc.property(ratioArbitrary, baseArbitrary, (ratio, base) => {
      const { numerator, denominator } = parseValue(formatNumeral(createNumeral(ratio, base)), base);
      expect(numerator * ratio.denominator).toBe(ratio.numerator * denominator);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reads back the bit pattern of every word that it writes', () => {
    const property = fc.property(
      fc.bigInt(),
      fc.constantFrom(8, 16, 32, 64),
      baseArbitrary,
      (value, bitCount, base) => {
        const { numerator } = parseValue(formatNumeral(createWordNumeral({ value, bitCount }, base)), base);
        expect(BigInt.asUintN(bitCount, numerator)).toBe(BigInt.asUintN(bitCount, value));
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('splits written text into the numeral that it came from', () => {
    const ratioArbitrary = fc.record({
      numerator: fc.bigInt(),
      denominator: fc.bigInt({ min: 1n, max: 500n }),
    });
    const property = fc.property(ratioArbitrary, baseArbitrary, (ratio, base) => {
      const numeral = createNumeral(ratio, base);
      expect(splitNumeralText(formatNumeral(numeral), base)).toEqual(numeral);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('names a whole emoji as the invalid digit', () => {
    expect(parseNumeral('1😀', 2, 'en-US')).toMatchObject({ failure: { character: '😀' } });
  });
});

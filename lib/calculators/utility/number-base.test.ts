import { evaluateErrors, evaluateOutputs, evaluateValid } from '@/dev/testing/calculator-assertions';
import type { FormValues } from '../form-values';
import { toFormValues, toStoredValues } from '../inputs/input-group';
import { numberBase } from './number-base';

function createForm(
  numberText: string,
  fromBase: number,
  toBase: number,
  wordSize = 'unlimited',
): FormValues {
  return { numberText, fromBase: String(fromBase), toBase: String(toBase), wordSize };
}

function convertNumber(formValues: FormValues, locale = 'en-US'): string {
  return evaluateOutputs('number-base', formValues, { locale }).convertedNumber;
}

describe('number-base', () => {
  it.each([
    ['255', 10, 2, '11111111'],
    ['Zz', 36, 10, '1295'],
    ['−255', 10, 16, '-FF'],
    ['+007.50', 10, 10, '7.5'],
    ['-0', 10, 2, '0'],
    ['1e3', 16, 10, '483'],
    ['１０１０ 1010', 2, 16, 'AA'],
    ['ffffffffffffff', 16, 10, '72057594037927935'],
    ['.8', 16, 10, '0.5'],
    ['5,', 16, 10, '5'],
    ['0.1', 10, 2, '0.0(0011)'],
    ['0.(3)', 10, 3, '0.1'],
    ['0.(9)', 10, 10, '1'],
    ['0.16(66)', 10, 10, '0.1(6)'],
  ])('converts %s from base %d to base %d as %s', (text, fromBase, toBase, expected) => {
    expect(convertNumber(createForm(text, fromBase, toBase))).toBe(expected);
  });

  it('cuts off a fraction that needs more than 100 digits', () => {
    const numberText = `0.${'9'.repeat(101)}`;
    expect(convertNumber(createForm(numberText, 10, 10))).toBe(`0.${'9'.repeat(100)}…`);
  });

  it.each([`0.${'1'.repeat(100)}`, `0.(${'0'.repeat(99)}1)`])(
    'writes a fraction of exactly 100 digits in full',
    (text) => {
      expect(convertNumber(createForm(text, 10, 10))).toBe(text);
    },
  );

  it('converts 1000 digits, however they are spaced', () => {
    expect(convertNumber(createForm('F '.repeat(1000), 16, 2))).toBe('1'.repeat(4000));
  });

  it.each([
    ['0xdead_beef', 10, '16', '3735928559'],
    ['-0B11', 10, '2', '-3'],
    ['0o17', 16, '8', '15'],
    ['0b11', 16, '16', '2833'],
    ['0x1', 34, '34', '1123'],
  ])('reads %s with fromBase=%d in base %s', (text, fromBase, sourceBase, convertedNumber) => {
    expect(evaluateOutputs('number-base', createForm(text, fromBase, 10))).toEqual({
      sourceBase,
      convertedNumber,
    });
  });

  it.each([
    ['1,000', 10, 'en-US', '1000'],
    ['1,000', 10, 'de-DE', '1'],
    ["1'000", 10, 'de-CH', '1000'],
    ['1,000', 8, 'en-US', '1'],
    ['0x1,000', 10, 'en-US', '1'],
  ])('reads %s in base %d and %s as %s', (text, fromBase, locale, expected) => {
    expect(convertNumber(createForm(text, fromBase, 10), locale)).toBe(expected);
  });

  it.each([
    ['1,000', 10, '1000'],
    ['1.250', 10, '1.25'],
    ['1,100', 2, '1.5'],
    ['-0x1,800', 10, '-1.5'],
  ])('reopens %s in base %d as %s in every locale', (text, fromBase, expected) => {
    const storedValues = toStoredValues(numberBase.inputs, createForm(text, fromBase, 10), 'en-US');
    const results = ['en-US', 'de-DE', 'fr-FR'].map((locale) =>
      convertNumber(toFormValues(numberBase.inputs, storedValues, locale), locale),
    );
    expect(results).toEqual([expected, expected, expected]);
  });

  it.each([
    ['-5', 10, 2, 'bits8', '11111011'],
    ['5', 10, 3, 'bits8', '000012'],
    ['FF', 16, 10, 'bits8', '-1'],
    ['2.0', 10, 16, 'bits16', '0002'],
    ['-9223372036854775808', 10, 16, 'bits64', '8000000000000000'],
  ])('converts %s from base %d to base %d in %s as %s', (text, fromBase, toBase, wordSize, expected) => {
    expect(convertNumber(createForm(text, fromBase, toBase, wordSize))).toBe(expected);
  });

  it('gives the signed and the unsigned value of a word', () => {
    const outputs = evaluateOutputs('number-base', createForm('FF85', 16, 2, 'bits16'));
    expect(outputs).toMatchObject({ signedValue: '-123', unsignedValue: '65413' });
  });

  it.each([
    ['5F.8', 16, 10, '5×16 + 15 + 8÷16'],
    ['-10', 10, 2, '−(8 + 2)'],
  ])('explains %s from base %d to base %d by its place values', (text, fromBase, toBase, expected) => {
    expect(evaluateValid('number-base', createForm(text, fromBase, toBase)).summary).toMatchObject({
      value: expected,
    });
  });

  it('adds the target base to the table of common bases', () => {
    const [table] = evaluateValid('number-base', createForm('255', 10, 36)).getVisuals?.() ?? [];
    const numerals = ['11111111', '377', '255', 'FF', '73'].map((integerDigits) => ({ integerDigits }));
    expect(table).toMatchObject({ numerals });
  });

  it.each([
    ['128', 8, 'unlimited', 'invalidDigit'],
    ['1e3', 10, 'unlimited', 'invalidDigit'],
    ['--5', 10, 'unlimited', 'invalidDigit'],
    ["1'000", 16, 'unlimited', 'invalidDigit'],
    ['1.0.1', 2, 'unlimited', 'secondRadixPoint'],
    ['1.2.3', 10, 'unlimited', 'invalidSeparators'],
    ['1(3)', 10, 'unlimited', 'misplacedParentheses'],
    ['0.(3)1', 10, 'unlimited', 'misplacedParentheses'],
    ['0x', 10, 'unlimited', 'noDigits'],
    ['-.', 10, 'unlimited', 'noDigits'],
    ['1.5', 10, 'bits8', 'wordFraction'],
    ['-129', 10, 'bits8', 'wordRange'],
    ['256', 10, 'bits8', 'wordRange'],
  ])('rejects %s in base %d and %s as %s', (text, fromBase, wordSize, expected) => {
    expect(evaluateErrors('number-base', createForm(text, fromBase, 2, wordSize))).toEqual({
      numberText: expected,
    });
  });

  it('rejects 1001 digits', () => {
    expect(evaluateErrors('number-base', createForm('1'.repeat(1001), 2, 10))).toEqual({
      numberText: 'tooManyDigits',
    });
  });

  it('rejects bases outside 2 to 36', () => {
    expect(evaluateErrors('number-base', createForm('10', 1, 37))).toEqual({
      fromBase: 'range',
      toBase: 'range',
    });
  });
});

import { evaluateErrors, evaluateOutputs, evaluateValid } from '@/dev/testing/calculator-assertions';
import { toggleInputBit } from './binary-hex';

const EXAMPLE = { inputValue: '-42', inputBase: 'decimal', bitWidth: 'bits8', signedness: 'signed' };

describe('binary-hex', () => {
  it('stores a negative decimal in two’s complement', () => {
    expect(evaluateOutputs('binary-hex', EXAMPLE)).toEqual({
      hexadecimalText: '0xD6',
      binaryText: '0b11010110',
      octalText: '0o326',
      decimalValue: '-42',
      reinterpretedValue: '214',
      byteSwappedText: '0xD6',
    });
  });

  it('keeps all 64 bits exact', () => {
    expect(
      evaluateOutputs('binary-hex', {
        inputValue: '0xffff_ffff ffff_fffe',
        inputBase: 'hexadecimal',
        bitWidth: 'bits64',
        signedness: 'unsigned',
      }),
    ).toMatchObject({ decimalValue: '18446744073709551614', byteSwappedText: '0xFEFFFFFFFFFFFFFF' });
  });

  it('reads 0b11 as hexadecimal digits in that base', () => {
    expect(
      evaluateOutputs('binary-hex', {
        ...EXAMPLE,
        inputValue: '0b11',
        inputBase: 'hexadecimal',
        bitWidth: 'bits16',
      }),
    ).toMatchObject({ hexadecimalText: '0x0B11' });
  });

  it('makes the decimal value primary for a pattern', () => {
    expect(
      evaluateValid('binary-hex', { ...EXAMPLE, inputValue: '326', inputBase: 'octal' }).primaryKey,
    ).toBe('decimalValue');
  });

  it.each([
    ['128', 'decimal', 'outsideWord'],
    ['-129', 'decimal', 'outsideWord'],
    ['100', 'hexadecimal', 'patternTooWide'],
    ['-1', 'binary', 'minusOutsideDecimal'],
    ['8', 'octal', 'foreignDigit.octal'],
    ['1.5', 'decimal', 'separatorInInteger'],
    ['0x', 'hexadecimal', 'missingDigits'],
  ])('rejects %s in %s with %s', (inputValue, inputBase, expectedError) => {
    expect(evaluateErrors('binary-hex', { ...EXAMPLE, inputValue, inputBase })).toEqual({
      inputValue: expectedError,
    });
  });

  it('rejects a negative unsigned value', () => {
    expect(evaluateErrors('binary-hex', { ...EXAMPLE, signedness: 'unsigned' })).toEqual({
      inputValue: 'outsideWord',
    });
  });

  it.each([
    ['-42', 'decimal', '86'],
    ['1', 'decimal', '-127'],
    ['d6', 'hexadecimal', '56'],
    ['1', 'binary', '1000 0001'],
    ['326', 'octal', '126'],
  ])('flips the top bit of %s in %s to %s', (inputValue, inputBase, expectedText) => {
    expect(toggleInputBit({ ...EXAMPLE, inputValue, inputBase }, 7, 'en-US')).toBe(expectedText);
  });
});

import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  firstOperand: '0b11001010',
  operation: 'and',
  secondOperand: '0x0F',
  shiftCount: '3',
  bitWidth: 'bits8',
};

describe('bitwise', () => {
  it.each([
    ['and', '0b00001010'],
    ['or', '0b11001111'],
    ['xor', '0b11000101'],
    ['not', '0b00110101'],
    ['shiftLeft', '0b01010000'],
    ['logicalShiftRight', '0b00011001'],
    ['arithmeticShiftRight', '0b11111001'],
    ['rotateLeft', '0b01010110'],
    ['rotateRight', '0b01011001'],
  ])('applies %s to give %s', (operation, expectedText) => {
    expect(evaluateOutputs('bitwise', { ...EXAMPLE, operation }).binaryText).toBe(expectedText);
  });

  it.each([
    ['shiftLeft', '0x00'],
    ['logicalShiftRight', '0x00'],
    ['arithmeticShiftRight', '0xFF'],
    ['rotateLeft', '0xCA'],
    ['rotateRight', '0xCA'],
  ])('applies %s by the full width to give %s', (operation, expectedText) => {
    expect(evaluateOutputs('bitwise', { ...EXAMPLE, operation, shiftCount: '8' }).hexadecimalText).toBe(
      expectedText,
    );
  });

  it('stores a negative operand in two’s complement', () => {
    expect(evaluateOutputs('bitwise', { ...EXAMPLE, operation: 'or', secondOperand: '-1' })).toMatchObject({
      unsignedValue: '255',
      signedValue: '-1',
      setBitCount: '8',
    });
  });

  it('reads leading zeros as decimal', () => {
    expect(evaluateOutputs('bitwise', { ...EXAMPLE, firstOperand: '010' })).toMatchObject({
      unsignedValue: '10',
    });
  });

  it('reports each operand outside the word', () => {
    expect(evaluateErrors('bitwise', { ...EXAMPLE, firstOperand: '-129', secondOperand: '256' })).toEqual({
      firstOperand: 'outsideWord',
      secondOperand: 'outsideWord',
    });
  });

  it('rejects a minus before a pattern', () => {
    expect(evaluateErrors('bitwise', { ...EXAMPLE, firstOperand: '-0x1' })).toEqual({
      firstOperand: 'minusOutsideDecimal',
    });
  });
});

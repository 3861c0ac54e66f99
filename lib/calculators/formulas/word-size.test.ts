import {
  formatWordBits,
  formatWordHexadecimal,
  getSignedRange,
  getUnsignedRange,
  readAsSigned,
  readAsUnsigned,
} from './word-size';

describe('word size', () => {
  it('has a signed 8-bit range of -128 to 127', () => {
    expect(getSignedRange(8)).toEqual({ min: -128n, max: 127n });
  });

  it('keeps the unsigned 64-bit maximum exact', () => {
    expect(getUnsignedRange(64).max).toBe(18446744073709551615n);
  });

  it('stores a negative value in two’s complement', () => {
    expect(readAsUnsigned(-42n, 8)).toBe(214n);
  });

  it('reads a set top bit as negative', () => {
    expect(readAsSigned(0x8000n, 16)).toBe(-32768n);
  });

  it('pads binary digits to the word size', () => {
    expect(formatWordBits(5n, 8)).toBe('00000101');
  });

  it('pads hexadecimal digits to the word size', () => {
    expect(formatWordHexadecimal(0xabn, 16)).toBe('00AB');
  });
});

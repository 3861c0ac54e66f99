export const WORD_SIZE_IDS = ['bits8', 'bits16', 'bits32', 'bits64'] as const;

export type WordSizeId = (typeof WORD_SIZE_IDS)[number];

export const WORD_BIT_COUNTS: Record<WordSizeId, number> = { bits8: 8, bits16: 16, bits32: 32, bits64: 64 };

/** Both ends are included. */
export type IntegerRange = { min: bigint; max: bigint };

export function getUnsignedRange(bitCount: number): IntegerRange {
  return { min: 0n, max: (1n << BigInt(bitCount)) - 1n };
}

/** Returns the two's complement range. */
export function getSignedRange(bitCount: number): IntegerRange {
  const signBit = 1n << BigInt(bitCount - 1);
  return { min: -signBit, max: signBit - 1n };
}

/** Returns the values that fit as either signed or unsigned: both −1 and 255 fit 8 bits. */
export function getWordRange(bitCount: number): IntegerRange {
  return { min: getSignedRange(bitCount).min, max: getUnsignedRange(bitCount).max };
}

export function isInRange(value: bigint, { min, max }: IntegerRange): boolean {
  return value >= min && value <= max;
}

/** Returns the low `bitCount` bits of `value`; a negative value yields its two's complement pattern. */
export function readAsUnsigned(value: bigint, bitCount: number): bigint {
  return BigInt.asUintN(bitCount, value);
}

/** Reads the low `bitCount` bits of `value` as two's complement. */
export function readAsSigned(value: bigint, bitCount: number): bigint {
  return BigInt.asIntN(bitCount, value);
}

/** Returns `bitCount` binary digits, most significant first. */
export function formatWordBits(value: bigint, bitCount: number): string {
  return readAsUnsigned(value, bitCount).toString(2).padStart(bitCount, '0');
}

/** Returns `bitCount` / 4 uppercase hexadecimal digits. */
export function formatWordHexadecimal(value: bigint, bitCount: number): string {
  const digits = readAsUnsigned(value, bitCount).toString(16).toUpperCase();
  return digits.padStart(bitCount / 4, '0');
}

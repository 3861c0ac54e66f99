import { getUnsignedRange, readAsSigned, readAsUnsigned } from '@/lib/calculators/formulas/word-size';
import { createNumeral } from './convert-numeral';
import type { Numeral } from './numeral';

/** A two's complement bit pattern; only the low `bitCount` bits of `value` count. */
export type Word = { value: bigint; bitCount: number };

/** Writes the signed value in base 10, and in any other base the bit pattern, padded to the word's width. */
export function createWordNumeral({ value, bitCount }: Word, base: number): Numeral {
  if (base === 10) return createNumeral({ numerator: readAsSigned(value, bitCount), denominator: 1n }, base);
  const numeral = createNumeral({ numerator: readAsUnsigned(value, bitCount), denominator: 1n }, base);
  const digitCount = getUnsignedRange(bitCount).max.toString(base).length;
  return { ...numeral, integerDigits: numeral.integerDigits.padStart(digitCount, '0') };
}

/** Index 0 is the least significant bit. */
export function toggleBit(word: Word, bitIndex: number): Word {
  return { ...word, value: word.value ^ (1n << BigInt(bitIndex)) };
}

import type { Numeral } from './numeral';

/** Fraction digits that stay on one line. `repeatingDigits` follow `plainDigits` and are drawn overlined. */
export type FractionChunk = { plainDigits: string; repeatingDigits: string };

const GROUP_SIZES: Partial<Record<number, number>> = { 2: 4, 8: 3, 10: 3, 16: 4 };
const UNGROUPED_CHUNK_SIZE = 4;

export function isGroupedBase(base: number): boolean {
  return base in GROUP_SIZES;
}

/** Separates groups of `groupSize` digits with spaces, counted from the right: "101 1111". */
export function groupDigitsFromRight(digits: string, groupSize: number): string {
  const firstGroupLength = digits.length % groupSize || groupSize;
  const otherGroups = digits.slice(firstGroupLength).replace(new RegExp(`.{${groupSize}}`, 'g'), ' $&');
  return digits.slice(0, firstGroupLength) + otherGroups;
}

export function groupIntegerDigits({ base, integerDigits }: Numeral): string {
  const groupSize = GROUP_SIZES[base];
  return groupSize === undefined ? integerDigits : groupDigitsFromRight(integerDigits, groupSize);
}

/** Splits the digits after the radix point from the left; in a grouped base, each chunk is one group. */
export function splitFractionDigits({ base, fractionDigits, repeatingDigits }: Numeral): FractionChunk[] {
  const chunkSize = GROUP_SIZES[base] ?? UNGROUPED_CHUNK_SIZE;
  const digits = fractionDigits + repeatingDigits;
  return Array.from({ length: Math.ceil(digits.length / chunkSize) }, (_, chunkIndex) => {
    const start = chunkIndex * chunkSize;
    const plainDigits = fractionDigits.slice(start, start + chunkSize);
    return { plainDigits, repeatingDigits: digits.slice(start + plainDigits.length, start + chunkSize) };
  });
}

import type { Numeral } from './numeral';

/** Fraction digits that stay on one line. `repeatingDigits` follow `plainDigits` and are drawn overlined. */
export type FractionChunk = { plainDigits: string; repeatingDigits: string };

const GROUP_SIZES: Partial<Record<number, number>> = { 2: 4, 8: 3, 10: 3, 16: 4 };
const UNGROUPED_CHUNK_SIZE = 4;

export function isGroupedBase(base: number): boolean {
  return base in GROUP_SIZES;
}

/** Returns the integer digits in groups from the right: "101 1111". */
export function groupIntegerDigits({ base, integerDigits }: Numeral): string {
  const groupSize = GROUP_SIZES[base];
  if (groupSize === undefined) return integerDigits;
  const firstGroupLength = integerDigits.length % groupSize || groupSize;
  const otherGroups = integerDigits
    .slice(firstGroupLength)
    .replace(new RegExp(`.{${groupSize}}`, 'g'), ' $&');
  return integerDigits.slice(0, firstGroupLength) + otherGroups;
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

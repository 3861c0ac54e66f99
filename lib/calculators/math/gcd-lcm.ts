import { normalizeCharacters } from '@/lib/numbers/normalize-characters';
import { createMessage } from '@/lib/text/display-text';
import { createTextOutput, createVerdictOutput } from '@/lib/text/outputs';
import type { Table } from '../charts';
import { defineCalculator } from '../define-calculator';
import { getFieldText } from '../form-values';
import { acceptValue, defineTextInput, rejectValue, type ParseResult } from '../inputs';
import { calculateGcd, calculateLcm } from './divisibility';
import { createBigIntegerOutput, createDigitTables } from './math-outputs';
import { quoteChunk } from './quote-chunk';

const MIN_COUNT = 2;
const MAX_COUNT = 20;
const MAX_INTEGER = 1_000_000_000_000_000n;
const MAX_TEXT_LENGTH = 1000;

function splitIntegers(text: string): string[] {
  return normalizeCharacters(text)
    .split(/[\s,;]/)
    .filter(Boolean);
}

function parseIntegers(text: string): ParseResult<bigint[]> {
  const chunks = splitIntegers(text);
  const unreadableChunk = chunks.find((chunk) => !/^\d+$/.test(chunk));
  if (unreadableChunk) return rejectValue('notWholeNumber', quoteChunk(unreadableChunk));
  if (chunks.length < MIN_COUNT || chunks.length > MAX_COUNT)
    return rejectValue('integerCount', { min: MIN_COUNT, max: MAX_COUNT });

  const oversizedChunk = chunks.find((chunk) => BigInt(chunk) > MAX_INTEGER);
  if (oversizedChunk) return rejectValue('integerTooLarge', quoteChunk(oversizedChunk));
  const integers = chunks.map((chunk) => BigInt(chunk));
  return integers.every((integer) => integer === 0n) ? rejectValue('allZero') : acceptValue(integers);
}

function classifyCoprimality(integers: bigint[], gcd: bigint): string {
  if (gcd !== 1n) return 'notCoprime';
  const isPairwiseCoprime = integers.every((first, index) =>
    integers.slice(index + 1).every((second) => calculateGcd(first, second) === 1n),
  );
  return isPairwiseCoprime ? 'pairwiseCoprime' : 'setwiseCoprime';
}

function createQuotientTable(integers: bigint[], gcd: bigint, lcm: bigint): Table {
  return {
    type: 'table',
    headers: ['number', 'dividedByGcd', 'lcmDivided'].map((key) => createMessage(`labels.${key}`)),
    getRows: () =>
      integers.map((integer) => ({
        cells: [
          createBigIntegerOutput(integer),
          createBigIntegerOutput(integer / gcd),
          integer === 0n ? createTextOutput('') : createBigIntegerOutput(lcm / integer),
        ],
      })),
  };
}

export const gcdLcm = defineCalculator({
  inputs: {
    integers: defineTextInput({
      keyboard: 'code',
      example: '12 18 30',
      maxLength: MAX_TEXT_LENGTH,
      parseText: parseIntegers,
      toStoredValue: (formValue) => splitIntegers(getFieldText(formValue)).join(' '),
      getEcho(formValue) {
        const parsed = parseIntegers(getFieldText(formValue));
        return parsed.isValid ? createTextOutput(parsed.value.join('; ')) : undefined;
      },
    }),
  },
  compute({ integers }) {
    const gcd = integers.reduce(calculateGcd);
    const lcm = integers.reduce(calculateLcm);
    const leastCommonMultiple = createBigIntegerOutput(lcm);
    return {
      primaryKey: 'greatestCommonDivisor',
      outputs: {
        greatestCommonDivisor: createBigIntegerOutput(gcd),
        leastCommonMultiple,
        coprimality: createVerdictOutput(classifyCoprimality(integers, gcd)),
      },
      summary: createMessage('labels.multiple', { multiple: leastCommonMultiple }),
      cardDetail: createMessage('labels.shortMultiple', { multiple: leastCommonMultiple }),
      getVisuals: () => [createQuotientTable(integers, gcd, lcm), ...createDigitTables(lcm)],
    };
  },
});

import {
  createNumeral,
  getNumeralValue,
  MAX_FRACTION_DIGIT_COUNT,
  type Ratio,
} from '@/lib/number-base/convert-numeral';
import { COMMON_BASES, countDigits, formatNumeral, type Numeral } from '@/lib/number-base/numeral';
import { formatPlaceValues } from '@/lib/number-base/place-values';
import { createWordNumeral, type Word } from '@/lib/number-base/word-numeral';
import { createMessage, type DisplayText, type NumberOutput, type TextOutput } from '@/lib/text/display-text';
import { createIntegerOutput, createTextOutput } from '@/lib/text/outputs';
import { createFieldError, defineCalculator, type InvalidEvaluation } from '../define-calculator';
import {
  getWordRange,
  isInRange,
  readAsSigned,
  readAsUnsigned,
  WORD_BIT_COUNTS,
  WORD_SIZE_IDS,
} from '../formulas/word-size';
import { defineChoiceInput } from '../inputs';
import type { BaseTable, UtilityDiagram } from './diagrams';
import { FROM_BASE_INPUT, TO_BASE_INPUT } from './numeral-inputs';

export const WORD_SIZE_INPUT = defineChoiceInput({ options: ['unlimited', ...WORD_SIZE_IDS] });

function describeInteger(value: bigint): NumberOutput {
  return createIntegerOutput(value.toString());
}

function createIntegerText(value: bigint): TextOutput {
  return createTextOutput(value.toString(), { display: describeInteger(value) });
}

function createWord({ numerator, denominator }: Ratio, bitCount: number): Word | InvalidEvaluation {
  if (numerator % denominator !== 0n) return createFieldError('numberText', 'wordFraction');
  const value = numerator / denominator;
  const range = getWordRange(bitCount);
  if (isInRange(value, range)) return { value, bitCount };
  const limits = { min: describeInteger(range.min), max: describeInteger(range.max) };
  return createFieldError('numberText', 'wordRange', { bitCount, ...limits });
}

function describeConversion(source: Numeral, result: Numeral): DisplayText {
  if (result.isTruncated) return createMessage('summaryTruncated', { limit: MAX_FRACTION_DIGIT_COUNT });
  if (result.repeatingDigits !== '')
    return createMessage('summaryRepeating', { count: result.repeatingDigits.length });
  const placeValues = formatPlaceValues(source.base === 10 ? result : source);
  return placeValues === undefined
    ? createMessage('summaryDigits', { count: countDigits(result) })
    : createTextOutput(placeValues);
}

export const numberBase = defineCalculator({
  inputs: { fromBase: FROM_BASE_INPUT, toBase: TO_BASE_INPUT, wordSize: WORD_SIZE_INPUT },
  compute({ fromBase, toBase, wordSize }) {
    const source = fromBase.numberText.numeral;
    const value = getNumeralValue(source);
    const word = wordSize === 'unlimited' ? undefined : createWord(value, WORD_BIT_COUNTS[wordSize]);
    if (word && 'status' in word) return word;

    const convertToBase = (base: number): Numeral =>
      word ? createWordNumeral(word, base) : createNumeral(value, base);
    const result = convertToBase(Number(toBase));
    const getVisuals = (): UtilityDiagram[] => {
      const numerals = [...new Set([...COMMON_BASES, result.base])].map(convertToBase);
      const table: BaseTable = { type: 'baseTable', numerals };
      return word ? [{ type: 'wordEditor', word, sourceBase: source.base }, table] : [table];
    };

    return {
      primaryKey: 'convertedNumber',
      outputs: {
        convertedNumber: createTextOutput(formatNumeral(result), { hasDecimalPoints: true }),
        sourceBase: createIntegerOutput(source.base),
        signedValue: word && createIntegerText(readAsSigned(word.value, word.bitCount)),
        unsignedValue: word && createIntegerText(readAsUnsigned(word.value, word.bitCount)),
      },
      summary: word
        ? createMessage('summaryWord', { bitCount: word.bitCount })
        : describeConversion(source, result),
      detailKeys: ['signedValue', 'unsignedValue'],
      cardDetail: createMessage('cardDetail', { fromBase: source.base, toBase: result.base }),
      getVisuals,
    };
  },
});

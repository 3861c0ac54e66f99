import { localizeDecimalSeparator } from '@/lib/numbers/format-number';
import { normalizeCharacters } from '@/lib/numbers/normalize-characters';
import { getNumberSymbols } from '@/lib/numbers/number-symbols';
import { MAX_NUMBER_TEXT_LENGTH } from '@/lib/numbers/parse-number';
import { splitDigits } from '@/lib/numbers/split-digits';
import { STORAGE_LOCALE } from '@/lib/numbers/stored-number';
import type { DisplayText } from '@/lib/text/display-text';
import { createIntegerOutput, createTextOutput } from '@/lib/text/outputs';
import { getFieldText, type FormValue } from '../form-values';
import { acceptValue, defineTextInput, mapParseResult, rejectValue, type ParseResult } from '../inputs';
import { quoteChunk } from './quote-chunk';

/** Each value is an integer × 10^`exponent`. Integers are exact, and far faster than 10,000 decimals. */
type Sample = { integers: bigint[]; exponent: number };

const MAX_VALUE_COUNT = 10_000;
const MAX_VALUE_EXPONENT = 15;
const MAX_TEXT_LENGTH = 400_000;
const MAX_DESCRIBED_VALUE_COUNT = 100;
const STORED_SEPARATOR = '; ';

const NUMBER_PATTERN = /^([+-]?)(\d+\.?\d*|\.\d+)(?:[eE]([+-]?\d{1,3}))?$/;
const COMMA_GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}(?:,\d{3})+(?:\.\d*)?$/;
const DOT_GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}(?:\.\d{3})+(?:,\d*)?$/;

/** Splits a typed list into the texts of its values, and refuses a chunk that may be a grouped number. */
function splitValues(text: string, locale: string): ParseResult<string[]> {
  const listText = text.replace(/([\d０-９])[\u00A0\u202F]+(?=[\d０-９])/g, '$1').replace(/、/g, ';');
  const chunks = normalizeCharacters(listText)
    .split(/[\s;]|,(?=\s|$)/)
    .filter(Boolean);
  const hasDecimalComma = getNumberSymbols(locale).decimalSeparator === ',';

  const groupedPattern = hasDecimalComma ? DOT_GROUPED_PATTERN : COMMA_GROUPED_PATTERN;
  const groupedChunk = chunks.find((chunk) => groupedPattern.test(chunk));
  if (groupedChunk && (hasDecimalComma || chunks.length > 1))
    return rejectValue('groupedValue', quoteChunk(groupedChunk));

  const valueTexts = hasDecimalComma ? chunks : chunks.join(',').split(',').filter(Boolean);
  if (valueTexts.length === 0) return rejectValue('required');
  return valueTexts.length > MAX_VALUE_COUNT
    ? rejectValue('tooManyValues', { max: createIntegerOutput(MAX_VALUE_COUNT) })
    : acceptValue(valueTexts);
}

function appendZeros(digits: string, zeroCount: number): bigint {
  return BigInt(digits + '0'.repeat(zeroCount));
}

function parseSample(valueTexts: string[]): ParseResult<Sample> {
  const values: { digits: string; exponent: number }[] = [];
  let commonExponent = 0;
  for (const text of valueTexts) {
    const match = text.length <= MAX_NUMBER_TEXT_LENGTH && NUMBER_PATTERN.exec(text.replace(',', '.'));
    const parts = match && splitDigits(match[2], STORAGE_LOCALE);
    if (!parts) return rejectValue('unreadableValue', quoteChunk(text));
    const exponent = Number(match[3] ?? 0) - parts.fractionDigits.length;
    values.push({ digits: match[1] + parts.integerDigits + parts.fractionDigits, exponent });
    commonExponent = Math.min(commonExponent, exponent);
  }

  const integers = values.map(({ digits, exponent }) => appendZeros(digits, exponent - commonExponent));
  const max = appendZeros('1', MAX_VALUE_EXPONENT - commonExponent);
  const min = -max;
  const outOfRangeIndex = integers.findIndex((integer) => integer < min || integer > max);
  if (outOfRangeIndex !== -1) return rejectValue('valueOutOfRange', quoteChunk(valueTexts[outOfRangeIndex]));
  return acceptValue({ integers, exponent: commonExponent });
}

function listValueTexts(formValue: FormValue, locale: string): string[] {
  const result = splitValues(getFieldText(formValue), locale);
  return result.isValid ? result.value : [];
}

function describeValueCount(count: number): DisplayText {
  return createIntegerOutput(count, { unitLabel: 'values' });
}

export const sampleValues = defineTextInput({
  keyboard: 'code',
  isMultiline: true,
  example: '2; 4; 4; 4; 5; 5; 7; 9',
  maxLength: MAX_TEXT_LENGTH,
  parseText: (text, locale) => mapParseResult(splitValues(text, locale), parseSample),
  toStoredValue: (formValue, locale) =>
    listValueTexts(formValue, locale).join(STORED_SEPARATOR).replace(/,/g, '.'),
  toFormValue: (storedValue, locale) => localizeDecimalSeparator(getFieldText(storedValue), locale),
  getEcho(formValue, locale) {
    const count = listValueTexts(formValue, locale).length;
    return count > 0 ? describeValueCount(count) : undefined;
  },
  describe(storedValue) {
    const text = getFieldText(storedValue);
    const count = text.split(STORED_SEPARATOR).length;
    return count > MAX_DESCRIBED_VALUE_COUNT
      ? describeValueCount(count)
      : createTextOutput(text, { hasDecimalPoints: true });
  },
});

import { BASES, DIGIT_CHARACTERS, formatNumeral, MAX_BASE, MIN_BASE } from '@/lib/number-base/numeral';
import {
  MAX_DIGIT_COUNT,
  parseNumeral,
  type NumeralFailure,
  type PrefixedNumeral,
} from '@/lib/number-base/parse-numeral';
import { localizeDecimalSeparator } from '@/lib/numbers/format-number';
import { STORAGE_LOCALE } from '@/lib/numbers/stored-number';
import { createMessage, type DisplayText, type Message } from '@/lib/text/display-text';
import { createTextOutput } from '@/lib/text/outputs';
import { getFieldText } from '../form-values';
import {
  acceptValue,
  defineChoiceInput,
  defineIntegerInput,
  defineModeInput,
  defineTextInput,
  mapParseResult,
  rejectValue,
  type ParseResult,
} from '../inputs';
import type { ChoiceInput, TextInput } from '../inputs/input';

const EXAMPLE_VALUE = 255;
const BASE_NUMBER_INPUT = defineIntegerInput({ min: MIN_BASE, max: MAX_BASE });

export function describeBase(base: number | string): Message {
  return createMessage('labels.base', { base });
}

/** Returns "0–7" for base 8 and "0–9, A–F" for base 16. */
export function formatDigitRange(base: number): string {
  const lastDigit = DIGIT_CHARACTERS[base - 1];
  if (base <= 10) return `0–${lastDigit}`;
  return base === 11 ? '0–9, A' : `0–9, A–${lastDigit}`;
}

function rejectNumeral(failure: NumeralFailure): ParseResult<never> {
  if (failure.reason !== 'invalidDigit') return rejectValue(failure.reason, { limit: MAX_DIGIT_COUNT });
  const { reason, character, base } = failure;
  return rejectValue(reason, { character, base, digits: formatDigitRange(base) });
}

/** Names the base that a prefix selected, or the value of a decimal whose separators have two readings. */
function getNumeralEcho(text: string, base: number, locale: string): DisplayText | undefined {
  const parsed = parseNumeral(text, base, locale);
  if (!parsed.isValid) return undefined;
  if (parsed.prefix !== '') return createMessage('labels.readAsBase', { base: parsed.numeral.base });
  if (base !== 10 || !/\d[.,]\d{3}$/.test(text.trim())) return undefined;
  const number = localizeDecimalSeparator(formatNumeral(parsed.numeral), locale);
  return number === text.trim() ? undefined : createMessage('labels.readAsNumber', { number });
}

function defineNumeralInput(base: number): TextInput<PrefixedNumeral> {
  return defineTextInput({
    keyboard: 'code',
    example: EXAMPLE_VALUE.toString(base).toUpperCase(),
    // The limit applies to the digits, however many spaces stand between them.
    maxLength: Infinity,
    parseText(text, locale) {
      const parsed = parseNumeral(text, base, locale);
      return parsed.isValid ? acceptValue(parsed) : rejectNumeral(parsed.failure);
    },
    toStoredValue(formValue, locale) {
      const parsed = parseNumeral(getFieldText(formValue), base, locale);
      return parsed.isValid ? formatNumeral(parsed.numeral, parsed.prefix) : formValue;
    },
    toFormValue: (storedValue, locale) => localizeDecimalSeparator(getFieldText(storedValue), locale),
    getEcho: (formValue, locale) => getNumeralEcho(getFieldText(formValue), base, locale),
    describe: (storedValue) => createTextOutput(getFieldText(storedValue), { hasDecimalPoints: true }),
  });
}

/** Reads the option id as an integer field does, so that a base outside 2–36 reports that range. */
function addIntegerParsing<Value>(input: ChoiceInput<Value>): ChoiceInput<Value> {
  return {
    ...input,
    parse: (formValue, locale) =>
      mapParseResult(BASE_NUMBER_INPUT.parse(formValue, STORAGE_LOCALE), (base) =>
        input.parse(String(base), locale),
      ),
  };
}

/** Each base is a mode with its own `numberText`, because "1,000" is read and stored differently by base. */
export const FROM_BASE_INPUT = addIntegerParsing(
  defineModeInput({
    modes: Object.fromEntries(BASES.map((base) => [String(base), { numberText: defineNumeralInput(base) }])),
    example: '10',
    getOptionLabel: describeBase,
  }),
);

export const TO_BASE_INPUT = addIntegerParsing(
  defineChoiceInput({ options: BASES.map(String), example: '2', getOptionLabel: describeBase }),
);

import type Fraction from 'fraction.js';
import type { Decimal } from '@/lib/numbers/decimal';
import { localizeDecimalSeparator } from '@/lib/numbers/format-number';
import { isPlainNumber, MAX_NUMBER_TEXT_LENGTH, parseNumber } from '@/lib/numbers/parse-number';
import { parseStoredNumber, roundInputValue, serializeNumber } from '@/lib/numbers/stored-number';
import {
  createMessage,
  createUnitSymbol,
  type DisplayText,
  type NumberOutput,
} from '@/lib/text/display-text';
import { createNumberOutput, createUnroundedMoneyOutput } from '@/lib/text/outputs';
import type { UnitId } from '@/lib/units/unit-table';
import { getFieldText, isEmptyField } from '../form-values';
import {
  acceptValue,
  mapParseResult,
  rejectValue,
  type FieldOptions,
  type NumberInput,
  type ParseResult,
  type Shortcut,
} from './input';

export type RangeOptions = {
  min: number;
  max: number;
  /** Keys under `errors` that replace the general range message. */
  belowMinErrorKey?: string;
  aboveMaxErrorKey?: string;
};

type NumberOptions = FieldOptions &
  RangeOptions & {
    example?: number;
    /** The example in the US measurement system, such as a price per gallon. */
    usExample?: number;
    /** A fixed unit, shown at the end of the field. */
    unit?: UnitId;
    /** A key under `unitLabels`, shown at the end of the field. */
    unitLabel?: string;
    shortcuts?: Shortcut[];
  };

/** A count that selects the general plural form of a field's suffix in every language. */
const SUFFIX_PLURAL_COUNT = 10;

/** Reads the text of any numeric field as an exact fraction. */
export function parseNumberField(text: string, locale: string): ParseResult<Fraction> {
  if (isEmptyField(text)) return rejectValue('required');
  const parsed = parseNumber(text, locale);
  if (parsed.isValid) return acceptValue(parsed.value);
  const { reason, ...parameters } = parsed.failure;
  return rejectValue(reason, { ...parameters, maxLength: MAX_NUMBER_TEXT_LENGTH });
}

export function checkRange(
  value: Decimal,
  { min, max, belowMinErrorKey = 'range', aboveMaxErrorKey = 'range' }: RangeOptions,
  describeLimits: () => { min: DisplayText; max: DisplayText },
): ParseResult<Decimal> {
  if (value.gte(min) && value.lte(max)) return acceptValue(value);
  return rejectValue(value.lessThan(min) ? belowMinErrorKey : aboveMaxErrorKey, describeLimits());
}

function serializeNumberText(text: string, locale: string): string {
  const parsed = parseNumber(text, locale);
  return parsed.isValid ? serializeNumber(parsed.value) : text;
}

export function getNumberEcho(text: string, locale: string): NumberOutput | undefined {
  if (isPlainNumber(text, locale)) return undefined;
  const parsed = parseNumber(text, locale);
  if (!parsed.isValid) return undefined;
  return createNumberOutput(roundInputValue(parsed.value), { significantDigits: 15, useGrouping: false });
}

function getSuffix({ unit, unitLabel }: NumberOptions): DisplayText | undefined {
  if (unit) return createUnitSymbol(unit);
  return unitLabel ? createMessage(`unitLabels.${unitLabel}`, { count: SUFFIX_PLURAL_COUNT }) : undefined;
}

export function defineNumberInput(options: NumberOptions): NumberInput<Decimal> {
  const { min, max, example = '', usExample = example, unit, unitLabel } = options;
  const describeLimits = () => ({ min: createNumberOutput(min), max: createNumberOutput(max, { unit }) });
  return {
    ...options,
    type: 'number',
    suffix: getSuffix(options),
    getExample: ({ measurementSystem }) => String(measurementSystem === 'us' ? usExample : example),
    parse: (formValue, locale) =>
      mapParseResult(parseNumberField(getFieldText(formValue), locale), (value) =>
        checkRange(roundInputValue(value), options, describeLimits),
      ),
    toStoredValue: (formValue, locale) => serializeNumberText(getFieldText(formValue), locale),
    toFormValue: (storedValue, locale) => localizeDecimalSeparator(getFieldText(storedValue), locale),
    getEcho: (formValue, locale) => getNumberEcho(getFieldText(formValue), locale),
    describe(storedValue) {
      const value = parseStoredNumber(getFieldText(storedValue));
      return value && createNumberOutput(value, { unit, unitLabel, significantDigits: 15 });
    },
  };
}

/** The parsed value is the percentage as typed: 6 for 6%. */
export function definePercentInput(options: NumberOptions): NumberInput<Decimal> {
  return defineNumberInput({ ...options, unit: 'percent' });
}

/** `min` and `max` must be safe integers. */
export function defineIntegerInput(options: NumberOptions): NumberInput<number> {
  const input = defineNumberInput(options);
  return {
    ...input,
    parse: (formValue, locale) =>
      mapParseResult(input.parse(formValue, locale), (value) =>
        value.isInteger() ? acceptValue(value.toNumber()) : rejectValue('wholeNumber'),
      ),
  };
}

export function defineMoneyInput(options: NumberOptions): NumberInput<Decimal> {
  return {
    ...defineNumberInput(options),
    suffix: 'currency',
    describe(storedValue) {
      const value = parseStoredNumber(getFieldText(storedValue));
      if (!value) return undefined;
      const fractionDigits = value.isInteger() ? 0 : Math.min(Math.max(value.decimalPlaces(), 2), 6);
      return createUnroundedMoneyOutput(value, { fractionDigits });
    },
  };
}

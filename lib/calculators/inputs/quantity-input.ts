import type Fraction from 'fraction.js';
import { convertDecimalToFraction, Decimal } from '@/lib/numbers/decimal';
import { localizeDecimalSeparator } from '@/lib/numbers/format-number';
import { parseStoredNumber, roundInputValue, serializeNumber } from '@/lib/numbers/stored-number';
import { createUnitSymbol, type DisplayText } from '@/lib/text/display-text';
import { createCompoundText, createNumberOutput, isTwoPartUnit } from '@/lib/text/outputs';
import { parseCompoundAmount, splitCompoundAmount } from '@/lib/units/compound-units';
import { convertAmount, convertQuantity } from '@/lib/units/convert';
import type { UnitId } from '@/lib/units/unit-table';
import { getFieldText, isQuantityValue, type FormValue } from '../form-values';
import {
  acceptValue,
  mapParseResult,
  rejectValue,
  type FieldOptions,
  type ParseResult,
  type QuantityInput,
  type Shortcut,
} from './input';
import { checkRange, getNumberEcho, parseNumberField, type RangeOptions } from './number-input';

type QuantityOptions<Unit extends UnitId> = FieldOptions &
  RangeOptions & {
    /** The first unit is that of `min`, `max` and the parsed value. */
    units: readonly [Unit, ...Unit[]];
    /** In `exampleUnit`, which defaults to the first unit. */
    example?: number;
    exampleUnit?: NoInfer<Unit>;
    /** The opening unit in the US measurement system. */
    usUnit?: NoInfer<Unit>;
    /** In `usUnit`; defaults to `example`, converted and rounded. */
    usExample?: number;
    shortcuts?: Shortcut[];
  };

export type Measurement<Unit extends UnitId = UnitId> = { amount: Decimal; unit: Unit };

const EXAMPLE_SIGNIFICANT_DIGITS = 3;
const LIMIT_SIGNIFICANT_DIGITS = 4;
/** Enough to restore typed inches from the 30 digits of a stored number of feet. */
const SECOND_PART_FRACTION_DIGITS = 20;

/** Reads an amount in `unit`: a compound form such as 5:11 or 5'11", or any number text. */
export function parseAmountField(text: string, unit: UnitId, locale: string): ParseResult<Fraction> {
  const compound = parseCompoundAmount(text, unit);
  if (!compound) return parseNumberField(text, locale);
  if (compound.isValid) return acceptValue(compound.value);
  const { failure } = compound;
  return failure.reason === 'compoundPartTooLarge'
    ? rejectValue(failure.reason, { limit: failure.limit, unit: createUnitSymbol(failure.unitId) })
    : rejectValue(failure.reason);
}

function describeAmount(amount: Decimal, unit: UnitId): DisplayText {
  return isTwoPartUnit(unit) && !amount.isInteger()
    ? createCompoundText(convertDecimalToFraction(amount), unit, 2)
    : createNumberOutput(amount, { unit, significantDigits: 15 });
}

function roundExample(amount: Decimal, unit: UnitId): Decimal {
  if (!isTwoPartUnit(unit)) return amount.toSignificantDigits(EXAMPLE_SIGNIFICANT_DIGITS);
  const partsPerUnit = unit === 'foot' ? 12 : 14;
  return Decimal.max(amount.times(partsPerUnit).round(), 1).dividedBy(partsPerUnit).toSignificantDigits(30);
}

function toFormText(storedText: string, unit: UnitId, locale: string): string {
  const amount = isTwoPartUnit(unit) ? parseStoredNumber(storedText) : undefined;
  if (!amount || amount.isInteger()) return localizeDecimalSeparator(storedText, locale);
  const { parts } = splitCompoundAmount(convertDecimalToFraction(amount), unit, SECOND_PART_FRACTION_DIGITS);
  return localizeDecimalSeparator(parts.map((part) => part.value.toFixed()).join(':'), locale);
}

/** Like defineQuantityInput, but nothing is converted: the range applies in the chosen unit. */
export function defineMeasurementInput<Unit extends UnitId>(
  options: QuantityOptions<Unit>,
): QuantityInput<Measurement<Unit>> {
  return createQuantityInput(options, (amount, unit) => {
    const describeLimits = () => ({
      min: createNumberOutput(options.min),
      max: createNumberOutput(options.max, { unit }),
    });
    return mapParseResult(checkRange(roundInputValue(amount), options, describeLimits), (value) =>
      acceptValue({ amount: value, unit }),
    );
  });
}

/** A number with a unit picker. The parsed value is in the first unit. */
export function defineQuantityInput<Unit extends UnitId>(
  options: QuantityOptions<Unit>,
): QuantityInput<Decimal> {
  const [baseUnit] = options.units;
  return createQuantityInput(options, (amount, unit) => {
    // The limits are rounded inward, so that both stated values are accepted. Reciprocal units swap them.
    const describeLimits = () => {
      const limits = [options.min, options.max].map((limit) => convertQuantity(limit, baseUnit, unit));
      const digitCount = unit === baseUnit ? 15 : LIMIT_SIGNIFICANT_DIGITS;
      return {
        min: createNumberOutput(Decimal.min(...limits).toSignificantDigits(digitCount, Decimal.ROUND_CEIL)),
        max: createNumberOutput(Decimal.max(...limits).toSignificantDigits(digitCount, Decimal.ROUND_FLOOR), {
          unit,
        }),
      };
    };
    const converted = convertAmount(amount, unit, baseUnit);
    return converted.isValid
      ? checkRange(roundInputValue(converted.value), options, describeLimits)
      : rejectValue('range', describeLimits());
  });
}

function createQuantityInput<Unit extends UnitId, Value>(
  options: QuantityOptions<Unit>,
  parseAmount: (amount: Fraction, unit: Unit) => ParseResult<Value>,
): QuantityInput<Value> {
  const { units, example, exampleUnit = units[0], usUnit = exampleUnit, usExample } = options;

  function findUnit(value: FormValue | undefined): Unit | undefined {
    return isQuantityValue(value) ? units.find((unit) => unit === value.unit) : units[0];
  }

  function getUnitExample(unit: UnitId): FormValue {
    if (example === undefined) return { value: '', unit };
    if (unit === exampleUnit) return { value: String(example), unit };
    if (unit === usUnit && usExample !== undefined) return { value: String(usExample), unit };
    const converted = convertAmount(convertDecimalToFraction(new Decimal(example)), exampleUnit, unit);
    const amount = converted.isValid ? roundExample(roundInputValue(converted.value), unit) : example;
    return { value: amount.toString(), unit };
  }

  return {
    ...options,
    type: 'quantity',
    getUnitExample,
    getExample({ measurementSystem }) {
      if (measurementSystem === 'metric') return getUnitExample(exampleUnit);
      return usExample === undefined ? getUnitExample(usUnit) : { value: String(usExample), unit: usUnit };
    },
    parse(formValue, locale) {
      const unit = findUnit(formValue);
      if (!unit) return rejectValue('unknownOption');
      const parseField = isTwoPartUnit(unit)
        ? parseAmountField(getFieldText(formValue), unit, locale)
        : parseNumberField(getFieldText(formValue), locale);
      return mapParseResult(parseField, (amount) => parseAmount(amount, unit));
    },
    toStoredValue(formValue, locale) {
      const unit = findUnit(formValue) ?? units[0];
      const parsed = parseAmountField(getFieldText(formValue), unit, locale);
      return { value: parsed.isValid ? serializeNumber(parsed.value) : '', unit };
    },
    toFormValue(storedValue, locale) {
      const unit = findUnit(storedValue);
      return unit ? { value: toFormText(getFieldText(storedValue), unit, locale), unit } : storedValue;
    },
    getEcho(formValue, locale) {
      const unit = findUnit(formValue);
      const text = getFieldText(formValue);
      const compound = unit && isTwoPartUnit(unit) && !text.includes(':') && parseCompoundAmount(text, unit);
      if (compound && compound.isValid) return createCompoundText(compound.value, unit, 2);
      const echo = getNumberEcho(text, locale);
      return echo && { ...echo, unit };
    },
    describe(storedValue) {
      const unit = findUnit(storedValue);
      const amount = parseStoredNumber(getFieldText(storedValue));
      return amount && (unit ? describeAmount(amount, unit) : createNumberOutput(amount));
    },
  };
}

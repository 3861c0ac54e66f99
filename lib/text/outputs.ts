import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { DateStyle } from '@/lib/dates/format-date';
import { convertDecimalToFraction, Decimal, roundToCents, type DecimalValue } from '@/lib/numbers/decimal';
import { splitCompoundAmount } from '@/lib/units/compound-units';
import { convertQuantity } from '@/lib/units/convert';
import type { UnitId } from '@/lib/units/unit-table';
import type Fraction from 'fraction.js';
import {
  createTextList,
  type DateOutput,
  type DurationOutput,
  type MoneyOutput,
  type NumberOutput,
  type TextList,
  type TextOutput,
  type TimeOutput,
  type VerdictOutput,
} from './display-text';

type OutputOptions<Output> = Omit<Output, 'type' | 'value'>;
type NumberOptions = OutputOptions<NumberOutput> & { unit?: UnitId };

/** Body measurements in these units are typed and shown in two parts: 5 ft 11 in, 11 st 4 lb. */
export function isTwoPartUnit(unit: string): boolean {
  return unit === 'foot' || unit === 'stone';
}

function serializeDecimal(value: DecimalValue): string {
  const decimal = new Decimal(value);
  if (!decimal.isFinite()) throw new RangeError(`Output value must be finite, received value=${decimal}`);
  return decimal.toString();
}

export function createNumberOutput(value: DecimalValue, options: NumberOptions = {}): NumberOutput {
  return { type: 'number', value: serializeDecimal(value), ...options };
}

export function createIntegerOutput(value: DecimalValue, options: NumberOptions = {}): NumberOutput {
  return createNumberOutput(value, { fractionDigits: 0, ...options });
}

/** `percent` is 6 for 6%. */
export function createPercentOutput(percent: DecimalValue, maxFractionDigits = 2): NumberOutput {
  return createNumberOutput(percent, { unit: 'percent', maxFractionDigits });
}

/** Returns the parts of an amount in a compound unit, such as 5 ft 10.87 in. */
export function createCompoundText(amount: Fraction, unit: UnitId, fractionDigits: number): TextList {
  const { isNegative, parts } = splitCompoundAmount(amount, unit, fractionDigits);
  const items = parts.map((part) => createNumberOutput(part.value, { unit: part.unitId }));
  const text = createTextList(items, ' ');
  return isNegative ? createTextList([createTextOutput('−'), text], '') : text;
}

/** Stores `value` in `unit` and shows it in `displayUnit`; stones are shown with pounds. */
export function createQuantityOutput(
  value: DecimalValue,
  { displayUnit, ...options }: NumberOptions & { unit: UnitId; displayUnit: UnitId },
): NumberOutput {
  const output = createNumberOutput(value, options);
  if (displayUnit === options.unit) return output;
  const displayValue = convertQuantity(value, options.unit, displayUnit);
  const display =
    displayUnit === 'stone'
      ? createCompoundText(convertDecimalToFraction(displayValue), displayUnit, 1)
      : createNumberOutput(displayValue, { ...options, unit: displayUnit });
  return { ...output, display };
}

/** Rounds `amount` half-up to cents. */
export function createMoneyOutput(
  amount: DecimalValue,
  options: OutputOptions<MoneyOutput> = {},
): MoneyOutput {
  return createUnroundedMoneyOutput(roundToCents(new Decimal(amount)).toFixed(2), options);
}

/** For prices below a cent, such as a price per kilometer; `options` sets the displayed precision. */
export function createUnroundedMoneyOutput(
  amount: DecimalValue,
  options: OutputOptions<MoneyOutput> = {},
): MoneyOutput {
  return { type: 'money', value: typeof amount === 'string' ? amount : serializeDecimal(amount), ...options };
}

export function createDurationOutput(
  seconds: DecimalValue,
  options: OutputOptions<DurationOutput>,
): DurationOutput {
  return { type: 'duration', value: serializeDecimal(seconds), ...options };
}

export function createDateOutput(date: CalendarDate, style?: DateStyle): DateOutput {
  return { type: 'date', value: date, style };
}

/** `minuteOfDay` wraps around midnight in both directions. */
export function createTimeOutput(minuteOfDay: number): TimeOutput {
  const minutes = ((minuteOfDay % 1440) + 1440) % 1440;
  const parts = [Math.floor(minutes / 60), minutes % 60];
  return { type: 'time', value: parts.map((part) => String(part).padStart(2, '0')).join(':') };
}

export function createTextOutput(text: string, options: OutputOptions<TextOutput> = {}): TextOutput {
  return { type: 'text', value: text, ...options };
}

export function createVerdictOutput(verdictId: string): VerdictOutput {
  return { type: 'verdict', value: verdictId };
}

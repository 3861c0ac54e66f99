import type Fraction from 'fraction.js';
import { createScaledFraction } from '@/lib/numbers/decimal';
import { localizeDecimalSeparator } from '@/lib/numbers/format-number';
import { STORAGE_LOCALE } from '@/lib/numbers/stored-number';
import { createTextList, createUnitSymbol, type DisplayText } from '@/lib/text/display-text';
import { createCompoundText, createTextOutput } from '@/lib/text/outputs';
import { getCompoundUnits, normalizeCompoundText } from '@/lib/units/compound-units';
import { createAmountOutput } from '@/lib/units/equations';
import { serializeAmountText } from '@/lib/units/stored-amount';
import { getUnitDimension, type UnitId } from '@/lib/units/unit-table';
import { getFieldText } from '../form-values';
import { acceptValue, defineTextInput, mapParseResult, rejectValue, type ParseResult } from '../inputs';
import type { TextInput } from '../inputs/input';
import { getNumberEcho } from '../inputs/number-input';
import { parseAmountField } from '../inputs/quantity-input';

const MIN_MAGNITUDE = createScaledFraction('1', -30);
const MAX_MAGNITUDE = createScaledFraction('1', 30);
const ECHO_FRACTION_DIGITS = 8;

export function parseAmount(text: string, unitId: UnitId, locale: string): ParseResult<Fraction> {
  return mapParseResult(parseAmountField(text, unitId, locale), (amount) => {
    const magnitude = amount.abs();
    if (magnitude.gt(MAX_MAGNITUDE)) return rejectValue('amountTooLarge');
    return magnitude.gt(0) && magnitude.lt(MIN_MAGNITUDE)
      ? rejectValue('amountTooSmall')
      : acceptValue(amount);
  });
}

/** Whether the parts of `unitId` ("5 min 30 s") leave out its distance. */
export function isCompoundPace(unitId: UnitId): boolean {
  return getUnitDimension(unitId) === 'pace' && getCompoundUnits(unitId) !== undefined;
}

/** Returns the value that was read from `text`, unless it is a plain number. A pace always has one: 5.30 is 5:18. */
export function getAmountEcho(text: string, unitId: UnitId, locale: string): DisplayText | undefined {
  const amount = parseAmount(text, unitId, locale);
  if (!amount.isValid) return undefined;
  if (isCompoundPace(unitId) || normalizeCompoundText(text, unitId)) {
    return createCompoundText(amount.value, unitId, ECHO_FRACTION_DIGITS);
  }
  const echo = getNumberEcho(text, locale);
  return echo && { ...echo, unit: unitId };
}

function describeStoredAmount(storedText: string, unitId: UnitId): DisplayText | undefined {
  const amount = parseAmount(storedText, unitId, STORAGE_LOCALE);
  if (!amount.isValid) return undefined;
  if (!storedText.includes(':')) return createAmountOutput(amount.value, unitId);
  return isCompoundPace(unitId)
    ? createTextList(
        [createTextOutput(storedText, { hasDecimalPoints: true }), createUnitSymbol(unitId)],
        ' ',
      )
    : createCompoundText(amount.value, unitId, ECHO_FRACTION_DIGITS);
}

export function defineAmountInput(unitId: UnitId): TextInput<Fraction> {
  return defineTextInput({
    keyboard: 'number',
    example: '180',
    // parseAmountField limits the length itself, after it has collapsed spaces and invisible marks.
    maxLength: Infinity,
    parseText: (text, locale) => parseAmount(text, unitId, locale),
    toStoredValue: (formValue, locale) =>
      serializeAmountText(getFieldText(formValue), unitId, locale) ?? formValue,
    toFormValue: (storedValue, locale) => localizeDecimalSeparator(getFieldText(storedValue), locale),
    describe: (storedValue) => describeStoredAmount(getFieldText(storedValue), unitId),
  });
}

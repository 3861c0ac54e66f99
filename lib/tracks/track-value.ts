import { acceptValue, mapParseResult, type ParseResult } from '@/lib/calculators/inputs/input';
import { defineNumberInput } from '@/lib/calculators/inputs/number-input';
import { Decimal } from '@/lib/numbers/decimal';
import { formatNumber } from '@/lib/numbers/format-number';
import { isPlainNumber } from '@/lib/numbers/parse-number';
import { createMessage, type MessageParameters } from '@/lib/text/display-text';

// Within these limits a value has at most 12 digits, so it survives storage as a double unchanged.
export const MAX_TRACK_VALUE = 999_999_999;
export const MAX_FRACTION_DIGITS = 3;

const valueInput = defineNumberInput({ min: 0, max: MAX_TRACK_VALUE });

/** `errorKey` is a key under `errors` in tracks.json. */
export function rejectTrackField(errorKey: string, parameters?: MessageParameters): ParseResult<never> {
  const message = createMessage(`tracks:errors.${errorKey}`, parameters);
  return { isValid: false, errors: [{ path: '', message }] };
}

export function isValueInRange(value: number): boolean {
  return value >= 0 && value <= MAX_TRACK_VALUE;
}

/** Reads an entry's value or a goal. Only the result of a calculation, such as 10/3, is rounded. */
export function parseTrackValue(text: string, locale: string): ParseResult<number> {
  return mapParseResult(valueInput.parse(text, locale), (value) =>
    value.decimalPlaces() > MAX_FRACTION_DIGITS && isPlainNumber(text, locale)
      ? rejectTrackField('tooManyDecimals', { count: MAX_FRACTION_DIGITS })
      : acceptValue(value.toDecimalPlaces(MAX_FRACTION_DIGITS).toNumber()),
  );
}

/** Returns field text that parseTrackValue reads back as `value`; '' for no value. */
export function formatValueField(value: number | undefined, locale: string): string {
  if (value === undefined) return '';
  return formatNumber(value, locale, { maxFractionDigits: MAX_FRACTION_DIGITS, useGrouping: false });
}

/** Returns the line that shows how `text` was read, unless it is a plain number or invalid. */
export function getValueEcho(text: string, locale: string): string | undefined {
  const parsed = parseTrackValue(text, locale);
  if (!parsed.isValid || isPlainNumber(text, locale)) return undefined;
  return `= ${formatValueField(parsed.value, locale)}`;
}

/** Adds in decimal arithmetic, so that 0.1 + 0.2 is 0.3. */
export function addValues(value: number, step: number): number {
  return new Decimal(value).plus(step).toNumber();
}

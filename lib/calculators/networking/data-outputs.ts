import type { Decimal } from '@/lib/numbers/decimal';
import type { NumberOutput } from '@/lib/text/display-text';
import { createQuantityOutput } from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { UnitId } from '@/lib/units/unit-table';

export const SIGNIFICANT_DIGITS = 4;

/** Stores `value` in `unit` and shows it in the first of the descending `displayUnits` that makes it at least 1. */
export function createScaledOutput(value: Decimal, unit: UnitId, displayUnits: UnitId[]): NumberOutput {
  const displayUnit =
    displayUnits.find((candidate) => convertQuantity(value, unit, candidate).gte(1)) ??
    displayUnits[displayUnits.length - 1];
  return createQuantityOutput(value, { unit, displayUnit, significantDigits: SIGNIFICANT_DIGITS });
}

export function createBitRateOutput(bitsPerSecond: Decimal): NumberOutput {
  return createScaledOutput(
    convertQuantity(bitsPerSecond, 'bit-per-second', 'megabit-per-second'),
    'megabit-per-second',
    ['gigabit-per-second', 'megabit-per-second', 'kilobit-per-second', 'bit-per-second'],
  );
}

import { Decimal, type DecimalValue } from '@/lib/numbers/decimal';
import type { NumberOutput } from '@/lib/text/display-text';
import { createNumberOutput } from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { UnitId } from '@/lib/units/unit-table';

/** Within a scale, each unit is 1000 times the previous one. */
const UNIT_SCALES: readonly (readonly UnitId[])[] = [
  ['microvolt', 'millivolt', 'volt', 'kilovolt'],
  ['nanoampere', 'microampere', 'milliampere', 'ampere', 'kiloampere'],
  ['milliohm', 'ohm', 'kiloohm', 'megaohm', 'gigaohm'],
  ['picowatt', 'nanowatt', 'microwatt', 'milliwatt', 'watt', 'kilowatt', 'megawatt', 'gigawatt'],
  ['picofarad', 'nanofarad', 'microfarad', 'millifarad', 'farad'],
  ['millihertz', 'hertz', 'kilohertz', 'megahertz', 'gigahertz', 'terahertz'],
  ['picosecond', 'nanosecond', 'microsecond', 'millisecond', 'second'],
  ['milliwatt-hour', 'watt-hour', 'kilowatt-hour', 'megawatt-hour'],
];

/** Fewer than Decimal computes, so that 3 ÷ (32 ÷ 3) is 0.28125, not 0.28124…9, and rounds up as a tie. */
const RELIABLE_DIGIT_COUNT = 34;

/**
 * Stores `value` unrounded in `unit` and displays it with the SI prefix that puts the figure in 1–999.9.
 * A value beyond the ends of the unit's scale takes the nearest prefix.
 */
export function createPrefixedOutput(value: DecimalValue, unit: UnitId, significantDigits = 4): NumberOutput {
  const scale = UNIT_SCALES.find((units) => units.includes(unit)) ?? [unit];
  const exactValue = new Decimal(value).toSignificantDigits(RELIABLE_DIGIT_COUNT);
  // Rounding comes first, so that 999.97 Ω is shown as 1 kΩ.
  const rounded = exactValue.toSignificantDigits(significantDigits);
  const index = scale.indexOf(unit) + Math.floor(rounded.e / 3);
  const displayUnit = scale[Math.min(Math.max(index, 0), scale.length - 1)];
  const displayValue = convertQuantity(rounded, unit, displayUnit);
  return {
    ...createNumberOutput(exactValue, { unit, significantDigits }),
    display: createNumberOutput(displayValue, { unit: displayUnit, significantDigits }),
  };
}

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

/**
 * Stores `value` unrounded in `unit` and displays it with the SI prefix that puts the figure in 1–999.9.
 * A value beyond the ends of the unit's scale takes the nearest prefix.
 */
export function createPrefixedOutput(value: DecimalValue, unit: UnitId, significantDigits = 4): NumberOutput {
  const scale = UNIT_SCALES.find((units) => units.includes(unit)) ?? [unit];
  // Rounding comes first, so that 999.97 Ω is shown as 1 kΩ.
  const rounded = new Decimal(value).toSignificantDigits(significantDigits);
  const index = scale.indexOf(unit) + Math.floor(rounded.e / 3);
  const displayUnit = scale[Math.min(Math.max(index, 0), scale.length - 1)];
  const displayValue = convertQuantity(rounded, unit, displayUnit);
  return {
    ...createNumberOutput(value, { unit, significantDigits }),
    display: createNumberOutput(displayValue, { unit: displayUnit, significantDigits }),
  };
}

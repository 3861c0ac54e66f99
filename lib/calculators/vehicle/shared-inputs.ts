import type { Decimal } from '@/lib/numbers/decimal';
import { defineQuantityInput } from '../inputs';
import type { QuantityInput } from '../inputs/input';

export const SPEED_INPUT = defineQuantityInput({
  units: ['kilometer-per-hour', 'mile-per-hour'],
  min: 1,
  max: 400,
  example: 100,
  usUnit: 'mile-per-hour',
  usExample: 60,
});

/** `example` and the parsed value are in kWh/100 km; `usExample` is in mi/kWh. */
export function defineEnergyConsumptionInput(
  examples: { example?: number; usExample?: number } = {},
): QuantityInput<Decimal> {
  return defineQuantityInput({
    ...examples,
    units: ['kilowatt-hour-per-100-kilometer', 'mile-per-kilowatt-hour', 'kilometer-per-kilowatt-hour'],
    min: 0.5,
    max: 200,
    usUnit: 'mile-per-kilowatt-hour',
  });
}

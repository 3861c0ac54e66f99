import { roundToCents, type Decimal } from '@/lib/numbers/decimal';
import { convertQuantity } from '@/lib/units/convert';
import { defineMoneyInput, defineQuantityInput } from '../inputs';
import type { QuantityInput } from '../inputs/input';

/** The volume that a pump price refers to, by option id. Saved inputs use both ids of the US gallon. */
export const FUEL_PRICE_UNITS = {
  perLiter: 'liter',
  perGallon: 'gallon',
  perUsGallon: 'gallon',
  perImperialGallon: 'gallon-imperial',
} as const;

type FuelPrice = { amount: Decimal; unitId: keyof typeof FUEL_PRICE_UNITS };

/** The price of a kilowatt-hour. */
export const ELECTRICITY_PRICE_INPUT = defineMoneyInput({ min: 0, max: 100_000, example: 0.25 });

/** `example` and the parsed value are in L/100 km; `usExample` is in miles per US gallon. */
export function defineFuelConsumptionInput(examples: {
  example: number;
  usExample: number;
}): QuantityInput<Decimal> {
  return defineQuantityInput({
    ...examples,
    units: ['liter-per-100-kilometer', 'kilometer-per-liter', 'mile-per-gallon', 'mile-per-gallon-imperial'],
    min: 0.5,
    max: 100,
    usUnit: 'mile-per-gallon',
  });
}

/** Returns the liters or kilowatt-hours that a distance takes. */
export function calculateConsumedAmount(kilometers: Decimal, amountPer100Kilometers: Decimal): Decimal {
  return kilometers.times(amountPer100Kilometers).dividedBy(100);
}

/** Rounds to cents. */
export function calculateFuelCost(liters: Decimal, price: FuelPrice): Decimal {
  return roundToCents(convertQuantity(liters, 'liter', FUEL_PRICE_UNITS[price.unitId]).times(price.amount));
}

import { Decimal, removeRoundingError, type DecimalValue } from '@/lib/numbers/decimal';
import type { NumberOutput } from '@/lib/text/display-text';
import { createQuantityOutput } from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { UnitId } from '@/lib/units/unit-table';
import { defineQuantityInput } from '../inputs';
import type { QuantityInput } from '../inputs/input';
import type { LabeledLength } from './drawing-geometry';

export const PI = Decimal.acos(-1);

const US_UNITS: readonly UnitId[] = ['foot', 'inch', 'square-foot'];

type LengthOptions = {
  min: number;
  max: number;
  example?: number;
  usExample?: number;
  isHalfWidth?: boolean;
};

/** A length in meters that opens in feet in the US measurement system. */
export function defineLengthInput(options: LengthOptions): QuantityInput<Decimal> {
  return defineQuantityInput({
    isHalfWidth: true,
    ...options,
    units: ['meter', 'centimeter', 'foot', 'inch'],
    usUnit: 'foot',
  });
}

export function isUsUnit(unit: UnitId): boolean {
  return US_UNITS.includes(unit);
}

export function convertCentimetersToMeters(centimeters: Decimal): Decimal {
  return convertQuantity(centimeters, 'centimeter', 'meter');
}

export function calculateCircleArea(diameter: Decimal): Decimal {
  return PI.times(diameter.pow(2)).dividedBy(4);
}

/** Returns how many whole pieces of `size` cover `amount`; a conversion's rounding error adds none. */
export function countPieces(amount: Decimal, size: DecimalValue): Decimal {
  return removeRoundingError(amount.dividedBy(size)).ceil();
}

export function createLengthOutput(meters: Decimal, enteredUnit: UnitId): NumberOutput {
  const displayUnit = isUsUnit(enteredUnit) ? 'foot' : 'meter';
  return createQuantityOutput(meters, { unit: 'meter', displayUnit, maxFractionDigits: 2 });
}

export function createAreaOutput(squareMeters: DecimalValue, enteredUnit: UnitId): NumberOutput {
  const displayUnit = isUsUnit(enteredUnit) ? 'square-foot' : 'square-meter';
  return createQuantityOutput(squareMeters, { unit: 'square-meter', displayUnit, maxFractionDigits: 2 });
}

export function createLabeledLength(meters: Decimal, enteredUnit: UnitId): LabeledLength {
  return {
    value: meters.toNumber(),
    label: createQuantityOutput(meters, { unit: 'meter', displayUnit: enteredUnit, significantDigits: 4 }),
  };
}

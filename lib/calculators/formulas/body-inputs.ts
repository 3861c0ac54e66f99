import type { Decimal } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { defineChoiceInput, defineIntegerInput, defineOptionalInput, defineQuantityInput } from '../inputs';
import type { ChoiceInput, QuantityInput } from '../inputs/input';

export type Sex = 'female' | 'male';

export const ADULT_AGE = 18;

export function defineSexInput(example: Sex): ChoiceInput<Sex> {
  return defineChoiceInput({
    options: ['female', 'male'],
    example,
    getOptionLabel: (sex) => createMessage(`health:shared.options.${sex}`),
  });
}

/** The parsed value is in kilograms. */
export function defineBodyWeightInput(
  options: { example?: number; min?: number; max?: number } = {},
): QuantityInput<Decimal> {
  const units = ['kilogram', 'pound', 'stone'] as const;
  return defineQuantityInput({ units, usUnit: 'pound', min: 30, max: 300, ...options });
}

/** The parsed value is in centimeters. */
export function defineHeightInput(options: { example: number; min?: number }): QuantityInput<Decimal> {
  const units = ['centimeter', 'meter', 'inch', 'foot'] as const;
  return defineQuantityInput({ units, usUnit: 'foot', min: 120, max: 230, ...options });
}

/** A length taken with a tape measure. The parsed value is in centimeters. */
export function defineTapeInput(options: {
  min: number;
  max: number;
  example?: number;
  usExample?: number;
}): QuantityInput<Decimal> {
  return defineQuantityInput({ units: ['centimeter', 'inch'], usUnit: 'inch', ...options });
}

export const bodyWeightInput = defineBodyWeightInput({ example: 70 });

export const optionalBodyWeightInput = defineOptionalInput(defineBodyWeightInput());

export const adultAgeInput = defineIntegerInput({
  min: ADULT_AGE,
  max: 100,
  example: 30,
  unitLabel: 'yearsOfAge',
  belowMinErrorKey: 'adultsOnly',
});

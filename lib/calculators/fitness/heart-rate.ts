import { Decimal } from '@/lib/numbers/decimal';
import { defineIntegerInput } from '../inputs';
import type { NumberInput } from '../inputs/input';

export const RESTING_HEART_RATE_RANGE = { min: 30, max: 120 };

export function defineHeartRateInput(options: {
  min: number;
  max: number;
  example?: number;
}): NumberInput<number> {
  return defineIntegerInput({ ...options, unit: 'beat-per-minute' });
}

/** Returns unrounded beats per minute. */
export function calculateTanakaMaximum(age: number): Decimal {
  return Decimal.sub(208, Decimal.mul(0.7, age));
}

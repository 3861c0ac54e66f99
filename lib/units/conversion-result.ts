import type Fraction from 'fraction.js';
import type { Decimal } from '@/lib/numbers/decimal';
import type { UnitId } from './unit-table';

export type ConversionFailure =
  | { reason: 'incompatibleUnits' }
  | { reason: 'negativeAmount' }
  /** The amount is 0 and exactly one unit is reciprocal. */
  | { reason: 'zeroReciprocal' }
  /** A power of 0 or less has no level in dBm. */
  | { reason: 'nonPositivePower' }
  /** `min` is absolute zero in `unitId`, the source unit. */
  | { reason: 'belowAbsoluteZero'; unitId: UnitId; min: Decimal }
  /** The source amount or the result is outside the range of the formula unit `unitId`. */
  | { reason: 'outsideFormulaRange'; unitId: UnitId; min: number; max: number };

export type ConversionResult =
  { isValid: true; value: Fraction } | { isValid: false; failure: ConversionFailure };

export function createSuccess(value: Fraction): ConversionResult {
  return { isValid: true, value };
}

export function createFailure(failure: ConversionFailure): ConversionResult {
  return { isValid: false, failure };
}

import type Fraction from 'fraction.js';
import { memoize } from '@/lib/memoize';
import {
  convertDecimalToFraction,
  convertFractionToDecimal,
  Decimal,
  type DecimalValue,
} from '@/lib/numbers/decimal';
import { createFailure, createSuccess, type ConversionResult } from './conversion-result';
import { FORMULAS } from './formula-units';
import { getUnitScale } from './unit-scale';
import { areUnitsCompatible, getUnitEntry, type UnitId } from './unit-table';

export type { ConversionFailure, ConversionResult } from './conversion-result';

/** Returns the constant ratio result ÷ amount, or undefined when the units are not proportional. */
export function getConversionRatio(fromUnit: UnitId, toUnit: UnitId): Fraction | undefined {
  const fromScale = getUnitScale(fromUnit);
  const toScale = getUnitScale(toUnit);
  if (!areUnitsCompatible(fromUnit, toUnit) || fromScale.kind !== toScale.kind) return undefined;
  if (fromScale.kind === 'temperature' || fromScale.kind === 'formula' || toScale.kind === 'formula')
    return undefined;
  return fromScale.factor.div(toScale.factor);
}

function rejectsNegativeAmounts(unitId: UnitId): boolean {
  return unitId === 'beaufort' || getUnitEntry(unitId).rejectsNegativeAmounts === true;
}

function invertAmount(amount: Fraction): ConversionResult {
  return amount.equals(0) ? createFailure({ reason: 'zeroReciprocal' }) : createSuccess(amount.inverse());
}

function convertToBase(amount: Fraction, unitId: UnitId): ConversionResult {
  const scale = getUnitScale(unitId);
  switch (scale.kind) {
    case 'proportional':
      return createSuccess(amount.mul(scale.factor));
    case 'reciprocal':
      return invertAmount(amount.mul(scale.factor));
    case 'temperature': {
      const absoluteZero = scale.offset.neg();
      return amount.lt(absoluteZero)
        ? createFailure({ reason: 'belowAbsoluteZero', unitId, min: convertFractionToDecimal(absoluteZero) })
        : createSuccess(amount.add(scale.offset).mul(scale.factor));
    }
    case 'formula':
      return FORMULAS[scale.formula].convertToBase(amount);
  }
}

function convertFromBase(baseAmount: Fraction, unitId: UnitId): ConversionResult {
  const scale = getUnitScale(unitId);
  switch (scale.kind) {
    case 'proportional':
      return createSuccess(baseAmount.div(scale.factor));
    case 'reciprocal':
      return invertAmount(baseAmount.mul(scale.factor));
    case 'temperature':
      return createSuccess(baseAmount.div(scale.factor).sub(scale.offset));
    case 'formula':
      return FORMULAS[scale.formula].convertFromBase(baseAmount);
  }
}

/** Converts exactly, except that π, Beaufort and dBm have at least 30 significant digits. */
export function convertAmount(amount: Fraction, fromUnit: UnitId, toUnit: UnitId): ConversionResult {
  if (!areUnitsCompatible(fromUnit, toUnit)) return createFailure({ reason: 'incompatibleUnits' });
  if (amount.lt(0) && [fromUnit, toUnit].some(rejectsNegativeAmounts)) {
    return createFailure({ reason: 'negativeAmount' });
  }

  const ratio = getConversionRatio(fromUnit, toUnit);
  if (ratio) return createSuccess(amount.mul(ratio));

  const baseAmount = convertToBase(amount, fromUnit);
  if (!baseAmount.isValid) return baseAmount;
  return fromUnit === toUnit ? createSuccess(amount) : convertFromBase(baseAmount.value, toUnit);
}

/** The ratio stays a numerator and a denominator, so that 12 inches are exactly 1 foot. */
const getDecimalRatio = memoize((fromUnit: UnitId) =>
  memoize((toUnit: UnitId) => {
    const ratio = getConversionRatio(fromUnit, toUnit);
    return (
      ratio && { numerator: new Decimal(ratio.n.toString()), denominator: new Decimal(ratio.d.toString()) }
    );
  }),
);

/** Converts a value that is known to be valid, and throws otherwise. Proportional units accept any sign. */
export function convertQuantity(value: DecimalValue, fromUnit: UnitId, toUnit: UnitId): Decimal {
  const decimal = new Decimal(value);
  if (fromUnit === toUnit) return decimal;

  const ratio = getDecimalRatio(fromUnit)(toUnit);
  if (ratio) return decimal.times(ratio.numerator).dividedBy(ratio.denominator);

  const result = convertAmount(convertDecimalToFraction(decimal), fromUnit, toUnit);
  if (result.isValid) return convertFractionToDecimal(result.value);
  throw new RangeError(
    `Unit conversion failed: value=${decimal}, fromUnit=${fromUnit}, toUnit=${toUnit}, reason=${result.failure.reason}`,
  );
}

import type Fraction from 'fraction.js';
import { convertDecimalToFraction, convertFractionToDecimal, Decimal } from '@/lib/numbers/decimal';
import { createFailure, createSuccess, type ConversionResult } from './conversion-result';
import type { FormulaId } from './unit-definition';
import type { UnitId } from './unit-table';

type Formula = {
  convertToBase: (amount: Fraction) => ConversionResult;
  convertFromBase: (baseAmount: Fraction) => ConversionResult;
};

type FormulaRange = { unitId: UnitId; min: number; max: number };

const GAS_MARK_RANGE: FormulaRange = { unitId: 'gas-mark', min: 0.25, max: 10 };
const BEAUFORT_RANGE: FormulaRange = { unitId: 'beaufort', min: 0, max: 17 };
const LEVEL_RANGE: FormulaRange = { unitId: 'decibel-milliwatt', min: -300, max: 300 };

/** The gas mark scale is linear between these points. */
const GAS_MARKS = [0.25, 0.5, 1, 10];
const GAS_MARK_FAHRENHEITS = [225, 250, 275, 500];
const FAHRENHEIT_OFFSET = '459.67';
const FAHRENHEIT_FACTOR = '5/9';

/** WMO code 1100: speed in m/s = 0.836 × force^1.5. */
const BEAUFORT_COEFFICIENT = '0.836';

/** Fewer digits than Decimal computes, so that an exact result such as force 17 has no rounding error. */
const RESULT_SIGNIFICANT_DIGITS = 34;

function roundResult(value: Decimal): Fraction {
  return convertDecimalToFraction(value.toSignificantDigits(RESULT_SIGNIFICANT_DIGITS));
}

function isInRange(value: Fraction, { min, max }: FormulaRange): boolean {
  return value.gte(min) && value.lte(max);
}

function createRangeFailure(range: FormulaRange): ConversionResult {
  return createFailure({ reason: 'outsideFormulaRange', ...range });
}

/** Interpolates linearly between points; returns undefined when `x` is outside the ascending `xValues`. */
function interpolatePoints(x: Fraction, xValues: number[], yValues: number[]): Fraction | undefined {
  const index = xValues.slice(1).findIndex((upperBound) => x.lte(upperBound));
  if (index === -1 || x.lt(xValues[0])) return undefined;
  const position = x.sub(xValues[index]).div(xValues[index + 1] - xValues[index]);
  return position.mul(yValues[index + 1] - yValues[index]).add(yValues[index]);
}

const gasMark: Formula = {
  convertToBase(mark) {
    const fahrenheit = interpolatePoints(mark, GAS_MARKS, GAS_MARK_FAHRENHEITS);
    if (!fahrenheit) return createRangeFailure(GAS_MARK_RANGE);
    return createSuccess(fahrenheit.add(FAHRENHEIT_OFFSET).mul(FAHRENHEIT_FACTOR));
  },
  convertFromBase(kelvin) {
    const fahrenheit = kelvin.div(FAHRENHEIT_FACTOR).sub(FAHRENHEIT_OFFSET);
    const mark = interpolatePoints(fahrenheit, GAS_MARK_FAHRENHEITS, GAS_MARKS);
    return mark ? createSuccess(mark) : createRangeFailure(GAS_MARK_RANGE);
  },
};

const beaufort: Formula = {
  convertToBase(force) {
    if (!isInRange(force, BEAUFORT_RANGE)) return createRangeFailure(BEAUFORT_RANGE);
    const speed = convertFractionToDecimal(force).pow(3).sqrt().times(BEAUFORT_COEFFICIENT);
    return createSuccess(convertDecimalToFraction(speed));
  },
  convertFromBase(metersPerSecond) {
    const force = roundResult(
      convertFractionToDecimal(metersPerSecond.div(BEAUFORT_COEFFICIENT)).pow(2).cbrt(),
    );
    return isInRange(force, BEAUFORT_RANGE) ? createSuccess(force) : createRangeFailure(BEAUFORT_RANGE);
  },
};

const decibelMilliwatt: Formula = {
  convertToBase(level) {
    if (!isInRange(level, LEVEL_RANGE)) return createRangeFailure(LEVEL_RANGE);
    const milliwatts = Decimal.pow(10, convertFractionToDecimal(level.div(10)));
    return createSuccess(roundResult(milliwatts).div(1000));
  },
  convertFromBase(watts) {
    if (watts.lte(0)) return createFailure({ reason: 'nonPositivePower' });
    return createSuccess(roundResult(Decimal.log10(convertFractionToDecimal(watts.mul(1000))).times(10)));
  },
};

export const FORMULAS: Record<FormulaId, Formula> = { gasMark, beaufort, decibelMilliwatt };

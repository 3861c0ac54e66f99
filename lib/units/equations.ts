import type Fraction from 'fraction.js';
import { convertFractionToDecimal, Decimal } from '@/lib/numbers/decimal';
import { roundForDisplay } from '@/lib/numbers/format-number';
import {
  createTextList,
  type DisplayText,
  type NumberOutput,
  type TextList,
  type TextOutput,
} from '@/lib/text/display-text';
import { createNumberOutput, createTextOutput } from '@/lib/text/outputs';
import type { UnitId } from './unit-table';

export function createAmountOutput(amount: Fraction, unit?: UnitId): NumberOutput {
  return createNumberOutput(convertFractionToDecimal(amount), { unit, significantDigits: 10 });
}

export function createEqualsSign(isRounded: boolean): TextOutput {
  return createTextOutput(isRounded ? '≈' : '=');
}

/** Whether the displayed digits of `output` differ from its value. */
export function isOutputRounded(output: NumberOutput): boolean {
  return !new Decimal(output.value).equals(roundForDisplay(output.value, output));
}

/** Returns "left = right", with "≈" when `right` is displayed rounded. */
export function createEquation(left: DisplayText, right: NumberOutput): TextList {
  return createTextList([left, createEqualsSign(isOutputRounded(right)), right], ' ');
}

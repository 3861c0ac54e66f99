import Fraction from 'fraction.js';
import { convertFractionToDecimal, type DecimalValue } from '@/lib/numbers/decimal';
import { formatNumber } from '@/lib/numbers/format-number';
import { STORAGE_LOCALE } from '@/lib/numbers/stored-number';
import { createMessage, createTextList, type DisplayText, type NumberOutput } from '@/lib/text/display-text';
import { createIntegerOutput, createNumberOutput, createTextOutput } from '@/lib/text/outputs';
import type { Table } from '../charts';

type MathValue = DecimalValue | Fraction;

const RESULT_PRECISION = { significantDigits: 10 };
/** The formatter shows a longer integer in exponent form. */
const MAX_SHOWN_DIGIT_COUNT = 21;
const DIGITS_PER_ROW = 20;

function toDecimalValue(value: MathValue): DecimalValue {
  return value instanceof Fraction ? convertFractionToDecimal(value) : value;
}

export function createResultOutput(
  value: MathValue,
  options: { unit?: 'percent'; isSigned?: boolean } = {},
): NumberOutput {
  return createNumberOutput(toDecimalValue(value), { ...RESULT_PRECISION, ...options });
}

export function createGeometryOutput(value: DecimalValue, unit?: 'degree'): NumberOutput {
  return createNumberOutput(value, { significantDigits: 6, unit });
}

/** Returns a rounded number with a decimal dot, for a text output that has `hasDecimalPoints`. */
export function formatNeutralNumber(value: MathValue): string {
  return formatNumber(toDecimalValue(value), STORAGE_LOCALE, { ...RESULT_PRECISION, useGrouping: false });
}

/** Encloses a negative number in parentheses, for use after an operator. */
export function createOperandText(output: NumberOutput): DisplayText {
  return output.value.startsWith('-')
    ? createTextList([createTextOutput('('), output, createTextOutput(')')], '')
    : output;
}

/** Stores every digit, without an exponent. */
export function createBigIntegerOutput(value: bigint): NumberOutput {
  return { type: 'number', value: value.toString(), fractionDigits: 0 };
}

/** Returns a table of all digits if `value` is shown in exponent form, and no table otherwise. */
export function createDigitTables(value: bigint): Table[] {
  const digits = value.toString();
  if (digits.length <= MAX_SHOWN_DIGIT_COUNT) return [];
  const getRows: Table['getRows'] = () =>
    Array.from({ length: Math.ceil(digits.length / DIGITS_PER_ROW) }, (_, rowIndex) => {
      const startIndex = rowIndex * DIGITS_PER_ROW;
      const groupedDigits = digits
        .slice(startIndex, startIndex + DIGITS_PER_ROW)
        .replace(/\d{5}(?=\d)/g, '$& ');
      return {
        cells: [
          createTextOutput(groupedDigits),
          createIntegerOutput(Math.min(startIndex + DIGITS_PER_ROW, digits.length)),
        ],
      };
    });
  return [
    {
      type: 'table',
      title: createMessage('labels.allDigits', { count: digits.length }),
      headers: [createMessage('labels.digits'), createMessage('labels.digitsSoFar')],
      getRows,
      isCollapsible: true,
      copyText: digits,
    },
  ];
}

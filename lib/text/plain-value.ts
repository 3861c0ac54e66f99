import {
  getMoneyPrecision,
  localizeDecimalSeparator,
  roundForDisplay,
  type Precision,
} from '@/lib/numbers/format-number';
import { createUnitSymbol, type OutputValue } from './display-text';
import type { Formatter } from './formatter';

export type PlainValue = { value: string; unit: string; isNumeric: boolean };

/** Splits an output for the clipboard and CSV: a number has no grouping, unit or typographic minus. */
export function formatPlainValue(output: OutputValue, formatter: Formatter): PlainValue {
  if (output.display?.type === 'number' || output.display?.type === 'money') {
    return formatPlainValue(output.display, formatter);
  }
  if (output.type !== 'number' && output.type !== 'money') {
    return { value: formatter.formatText(output), unit: '', isNumeric: false };
  }

  const formatValue = (precision: Precision): string =>
    localizeDecimalSeparator(roundForDisplay(output.value, precision), formatter.locale);
  if (output.type === 'money') {
    const unit = output.currencyCode ?? formatter.currencyCode;
    return { value: formatValue(getMoneyPrecision(output)), unit, isNumeric: true };
  }
  const suffixSegments = formatter
    .formatSegments({ ...output, unit: undefined, display: undefined })
    .slice(1);
  const symbol = output.unit ? formatter.formatText(createUnitSymbol(output.unit)) : '';
  const unit = (symbol + suffixSegments.map((segment) => segment.text).join('')).trim();
  return { value: formatValue(output), unit, isNumeric: true };
}

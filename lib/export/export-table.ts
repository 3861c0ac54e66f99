import { isCategoryId } from '@/constants/categories';
import { getLocalDate, getLocalTime } from '@/lib/dates/calendar-date';
import { formatLabeledInputs, getCalculatorName } from '@/lib/results/describe-result';
import type { Formatter } from '@/lib/text/formatter';
import { formatPlainValue } from '@/lib/text/plain-value';
import type { ExportedResult } from './export-source';

export const EXPORT_COLUMNS = ['date', 'category', 'calculator', 'inputs', 'result', 'unit'] as const;

export type ExportRow = Record<Exclude<(typeof EXPORT_COLUMNS)[number], 'inputs'>, string> & {
  inputs: string[];
  isNumeric: boolean;
  /** Whether the result is text to keep as written, such as a fraction or binary digits. */
  isVerbatim: boolean;
};

export function createExportRow(result: ExportedResult, formatter: Formatter): ExportRow {
  const { categoryId, createdAt, primaryOutput } = result;
  const { value, unit, isNumeric } = formatPlainValue(primaryOutput, formatter);
  return {
    date: `${getLocalDate(createdAt)} ${getLocalTime(createdAt)}`,
    category: isCategoryId(categoryId) ? formatter.translate(`common:categories.${categoryId}`) : '',
    calculator: getCalculatorName(formatter),
    inputs: formatLabeledInputs(result, formatter),
    result: value,
    unit,
    isNumeric,
    isVerbatim: primaryOutput.type === 'text',
  };
}

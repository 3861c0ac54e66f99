import Papa from 'papaparse';
import { getNumberSymbols } from '@/lib/numbers/number-symbols';
import { EXPORT_COLUMNS, type ExportRow } from './export-table';

const CSV_LINE_END = '\r\n';

/** Text that a spreadsheet would run as a formula; a negative number is not such text. */
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?(e-?\d+)?$)[=+\-@\t\r]/;
/** Text that a spreadsheet would turn into a date, a time or a number: "3/4", "16:9", "0755", "1E5". */
const NUMBER_LIKE_PATTERN = /^\d[\d.,:/ eE-]*$/;
const IPV4_PATTERN = /^\d+(\.\d+){3}(\/\d+)?$/;

function getResultCell({ result, isVerbatim }: ExportRow): string {
  const isAtRisk = isVerbatim && NUMBER_LIKE_PATTERN.test(result) && !IPV4_PATTERN.test(result);
  return isAtRisk ? `'${result}` : result;
}

function joinLines(lines: string[][], locale: string): string {
  // Spreadsheets of decimal-comma locales split on semicolons.
  const delimiter = getNumberSymbols(locale).decimalSeparator === ',' ? ';' : ',';
  const text = Papa.unparse(lines, { delimiter, newline: CSV_LINE_END, escapeFormulae: FORMULA_PATTERN });
  return lines.length > 0 ? text + CSV_LINE_END : '';
}

/** Starts with a byte order mark, by which Excel recognizes UTF-8. */
export function formatCsvHeader(headers: string[], locale: string): string {
  return Papa.BYTE_ORDER_MARK + joinLines([headers], locale);
}

export function formatCsvRows(rows: ExportRow[], locale: string): string {
  const lines = rows.map((row) => {
    const cells = { ...row, inputs: row.inputs.join('; '), result: getResultCell(row) };
    return EXPORT_COLUMNS.map((column) => cells[column]);
  });
  return joinLines(lines, locale);
}

import { clsx } from 'clsx';
import { escape } from 'html-escaper';
import { ACCENTS, BRAND_ACCENT_ID, SCHEME_COLORS } from '@/constants/colors';
import type { PdfRequest } from '@/lib/device/device-services';
import { EXPORT_COLUMNS, type ExportRow } from './export-table';
import { PDF_METRICS, splitIntoPages } from './pdf-pages';

export type PdfHeading = { title: string; subtitle: string; headers: string[]; language: string };

/** The phone lays out the whole document in a web view, whose time and memory grow with the row count. */
export const MAX_PDF_ROW_COUNT = 1000;

const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];
const LETTER_PAGE = { pageWidth: 612, pageHeight: 792 };
const A4_PAGE = { pageWidth: 595, pageHeight: 842 };
const MARGIN = 36;

function createStyleSheet({ pageWidth, pageHeight }: typeof A4_PAGE): string {
  const { text, secondaryText, field, track } = SCHEME_COLORS.light;
  const accent = ACCENTS[BRAND_ACCENT_ID];
  const { fontSize, lineHeight, cellPadding, columnWidths } = PDF_METRICS;
  return `
    @page { size: ${pageWidth}pt ${pageHeight}pt; margin: ${MARGIN}pt; }
    * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { margin: 0; font: ${fontSize}pt/${lineHeight}pt -apple-system, Roboto, "Noto Sans", sans-serif; color: ${text}; }
    h1 { margin: 0; font-size: 20pt; line-height: 28pt; color: ${accent.deep}; }
    p { margin: 2pt 0 14pt; color: ${secondaryText}; }
    table { width: 100%; border-collapse: collapse; table-layout: fixed; }
    table + table { page-break-before: always; }
    tr { page-break-inside: avoid; }
    th, td { padding: ${cellPadding}pt; text-align: left; vertical-align: top; overflow-wrap: anywhere; white-space: pre-wrap; }
    th { background: ${accent.light}; color: #fff; }
    td { border-bottom: 0.5pt solid ${track}; }
    tbody tr:nth-child(even) { background: ${field}; }
    ${EXPORT_COLUMNS.map((column) => `.${column} { width: ${columnWidths[column]}%; }`).join(' ')}
    td.date, td.inputs, td.unit { color: ${secondaryText}; }
    td.calculator, td.result { font-weight: 600; }
    .numeric { font-variant-numeric: tabular-nums; }
    th.result, td.result { text-align: right; }`;
}

function formatRows(rows: ExportRow[]): string {
  const formatRow = (row: ExportRow): string => {
    const cells = { ...row, inputs: row.inputs.join('\n') };
    const formatCell = (column: (typeof EXPORT_COLUMNS)[number]): string =>
      `<td class="${clsx(column, column === 'result' && row.isNumeric && 'numeric')}">${escape(cells[column])}</td>`;
    return `<tr>${EXPORT_COLUMNS.map(formatCell).join('')}</tr>`;
  };
  return rows.map(formatRow).join('');
}

/** The page is Letter or A4 by `regionCode`. */
export function createPdfRequest(
  heading: PdfHeading,
  rows: ExportRow[],
  regionCode: string | null,
): PdfRequest {
  const page = LETTER_REGIONS.includes(regionCode ?? '') ? LETTER_PAGE : A4_PAGE;
  const headerCells = EXPORT_COLUMNS.map(
    (column, index) => `<th class="${column}">${escape(heading.headers[index])}</th>`,
  );
  const tables = splitIntoPages(rows, page.pageWidth - 2 * MARGIN, page.pageHeight - 2 * MARGIN).map(
    (pageRows) =>
      `<table><thead><tr>${headerCells.join('')}</tr></thead><tbody>${formatRows(pageRows)}</tbody></table>`,
  );
  const html = `<!DOCTYPE html>
<html lang="${heading.language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(heading.title)}</title><style>${createStyleSheet(page)}</style></head>
<body><h1>${escape(heading.title)}</h1><p>${escape(heading.subtitle)}</p>
${tables.join('')}</body></html>`;
  return { ...page, margin: MARGIN, html };
}

import { estimateTextWidth } from '@/lib/text/text-width';
import { EXPORT_COLUMNS, type ExportRow } from './export-table';

/** In points, except the column widths, which are percentages. The style sheet is built from them. */
export const PDF_METRICS = {
  fontSize: 9,
  lineHeight: 12,
  cellPadding: 5,
  titleHeight: 56,
  columnWidths: { date: 13, category: 14, calculator: 18, inputs: 29, result: 16, unit: 10 },
};

/** The share of a page that is filled; the rest absorbs the error of the estimate. */
const PAGE_FILL = 0.94;

function estimateRowHeight(row: ExportRow, tableWidth: number): number {
  const { fontSize, lineHeight, cellPadding, columnWidths } = PDF_METRICS;
  const lineCounts = EXPORT_COLUMNS.map((column) => {
    const width = (tableWidth * columnWidths[column]) / 100 - 2 * cellPadding;
    const paragraphs = [row[column]].flat().flatMap((text) => text.split('\n'));
    return paragraphs.reduce(
      (count, text) => count + Math.ceil((estimateTextWidth(text) * fontSize) / width),
      0,
    );
  });
  return Math.max(...lineCounts) * lineHeight + 2 * cellPadding + 1;
}

/** iOS does not repeat a table's header when it prints, so each page gets a table of its own. */
export function splitIntoPages(
  rows: ExportRow[],
  contentWidth: number,
  contentHeight: number,
): ExportRow[][] {
  const { lineHeight, cellPadding, titleHeight } = PDF_METRICS;
  const maxRowsHeight = contentHeight * PAGE_FILL - (lineHeight + 2 * cellPadding);
  const pages: ExportRow[][] = [];
  let freeHeight = 0;
  for (const row of rows) {
    const height = estimateRowHeight(row, contentWidth);
    if (height > freeHeight) {
      freeHeight = maxRowsHeight - (pages.length === 0 ? titleHeight : 0);
      pages.push([]);
    }
    pages[pages.length - 1].push(row);
    freeHeight -= height;
  }
  return pages;
}

export type ColumnLayout = { widths: number[]; fontSize: number };

type Options = {
  rows: string[][];
  /** Returns a width in ems. */
  measureText: (text: string) => number;
  firstColumnExtraWidth: number;
  /** In points. */
  availableWidth: number;
};

const FONT_SIZES = [14, 13, 12, 11];
const CELL_PADDING = 12;
/** A longer word, such as a 100-digit number, breaks across lines. */
const MAX_WORD_WIDTH = 13;

const sumValues = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/**
 * Picks the largest font at which no word breaks, then shares the spare width by what each column needs
 * to stay on one line. When even the smallest font is too wide, the widths exceed `availableWidth`.
 */
export function layOutColumns({
  rows,
  measureText,
  firstColumnExtraWidth,
  availableWidth,
}: Options): ColumnLayout {
  const columnCount = Math.max(0, ...rows.map((row) => row.length));
  const measureColumns = (measure: (text: string) => number): number[] =>
    Array.from(
      { length: columnCount },
      (_, index) =>
        Math.max(...rows.map((row) => measure(row[index] ?? ''))) + (index === 0 ? firstColumnExtraWidth : 0),
    );
  const wordEms = measureColumns((text) =>
    Math.min(MAX_WORD_WIDTH, Math.max(...text.split(/[ \n]|(?<=[\u2E80-\uFFEF]{4})/).map(measureText))),
  );
  const lineEms = measureColumns((text) => Math.max(...text.split('\n').map(measureText)));
  const toPoints = (ems: number[], fontSize: number): number[] =>
    ems.map((em) => em * fontSize + CELL_PADDING);
  const findFontSize = (ems: number[], sizes: number[]): number | undefined =>
    sizes.find((size) => sumValues(toPoints(ems, size)) <= availableWidth);

  const fontSize =
    findFontSize(lineEms, FONT_SIZES.slice(0, 3)) ?? findFontSize(wordEms, FONT_SIZES.slice(1)) ?? 11;
  const minWidths = toPoints(wordEms, fontSize);
  const shortfalls = toPoints(lineEms, fontSize).map((width, index) => width - minWidths[index]);
  const spareWidth = Math.max(0, availableWidth - sumValues(minWidths));
  const filledShare = Math.min(1, spareWidth / (sumValues(shortfalls) || 1));
  const evenExtra = (spareWidth - filledShare * sumValues(shortfalls)) / columnCount;
  return {
    fontSize,
    widths: minWidths.map((width, index) => width + shortfalls[index] * filledShare + evenExtra),
  };
}

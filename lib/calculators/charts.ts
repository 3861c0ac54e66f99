import type { ChartColor } from '@/constants/colors';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { DisplayText } from '@/lib/text/display-text';

// Plain numbers in these types only position shapes; every visible value is a DisplayText.

type Titled = { title?: DisplayText };

export type LegendItem = { label: DisplayText; color: ChartColor };

export type Gauge = Titled & {
  type: 'gauge';
  min: number;
  /** The pointer stops at the ends of the scale. */
  value: number;
  valueText: DisplayText;
  /** Ascending. Each band runs from the previous band's `end`; the last `end` is the scale's maximum. */
  bands: (LegendItem & { end: number })[];
  /** The band that holds the value, by the calculator's own boundary rules. */
  activeBandIndex: number;
};

export type Donut = Titled & {
  type: 'donut';
  slices: (LegendItem & { value: number; valueText: DisplayText })[];
  /** Defaults to the first slice's share. */
  centerText?: DisplayText;
  total?: { label: DisplayText; valueText: DisplayText };
};

export type TableRow = {
  cells: DisplayText[];
  isHighlighted?: boolean;
  /** Draws a dot before the first cell. */
  color?: ChartColor;
  /** Makes the row expandable, such as a year into its months. */
  getChildRows?: () => TableRow[];
};

export type Table = Titled & {
  type: 'table';
  /** Omit for a two-column list of labels and values. The first column is left-aligned. */
  headers?: DisplayText[];
  /** Called only while the table is expanded. */
  getRows: () => TableRow[];
  /** Starts collapsed to its title. */
  isCollapsible?: boolean;
  /** Adds a Copy action that copies this text. */
  copyText?: string;
};

export type ChartPoint = { x: number; y: number };

export type ChartAxis = {
  label?: DisplayText;
  isLogarithmic?: boolean;
  /** Defaults to the extent of the data; lines are clipped to it. */
  domain?: [number, number];
  /** Defaults to the plain number. */
  describeTick?: (value: number) => DisplayText;
};

export type LineChart = Titled & {
  type: 'lineChart';
  xAxis: ChartAxis;
  yAxis: ChartAxis;
  /** Drawn in order. Keep a series to about 120 points. A series without a label has no legend entry. */
  series: {
    label?: DisplayText;
    color: ChartColor;
    points: ChartPoint[];
    style: 'line' | 'dashed' | 'area' | 'dots';
  }[];
  /** Tinted polygons, such as the loss and profit between two lines. */
  regions?: (LegendItem & { points: ChartPoint[] })[];
  markers?: (ChartPoint & { label: DisplayText; color: ChartColor })[];
};

export type Bar = {
  label: DisplayText;
  /** May be negative. */
  value: number;
  valueText: DisplayText;
  /** Defaults to the accent, muted when another bar is highlighted. */
  color?: ChartColor;
  isHighlighted?: boolean;
};

/** Vertical bars, for a few short labels. */
export type BarChart = Titled & { type: 'barChart'; bars: Bar[] };

/** Horizontal bars on one scale, each under its label and value. */
export type ComparisonBars = Titled & {
  type: 'comparisonBars';
  bars: (Bar & { detail?: DisplayText; /** Draws a tick on this bar's track. */ target?: number })[];
  referenceLine?: { value: number; label: DisplayText };
};

/** One bar filled by consecutive segments. When they exceed `max`, the scale grows and `max` is marked. */
export type ProgressBar = Titled & {
  type: 'progressBar';
  max: number;
  /** A segment with a label has a legend entry. */
  segments: { value: number; color: ChartColor; label?: DisplayText; valueText?: DisplayText }[];
  marks?: { value: number; label: DisplayText }[];
  startLabel?: DisplayText;
  endLabel?: DisplayText;
  valueText?: DisplayText;
};

/** Spans and moments on a line from `start` to `end`. Spans with the same label share a legend entry. */
export type Timeline = Titled & {
  type: 'timeline';
  start: number;
  end: number;
  spans: { start: number; end: number; color: ChartColor; label?: DisplayText }[];
  markers: { position: number; label: DisplayText; detail?: DisplayText }[];
};

export type BitRow = {
  label?: DisplayText;
  /** "0" and "1", most significant first, a multiple of 8 long. */
  bits: string;
  /** By index in `bits`; defaults to the accent. */
  getBitColor?: (index: number) => ChartColor;
  /** One caption for each 8 bits, such as an IPv4 octet. Without them, bit indexes are shown. */
  byteCaptions?: string[];
};

export type BitGrid = Titled & { type: 'bitGrid'; rows: BitRow[]; legend?: LegendItem[] };

/** The month of `date`, with that day marked. */
export type MonthChart = Titled & { type: 'month'; date: CalendarDate };

export type Chart =
  | Gauge
  | Donut
  | Table
  | LineChart
  | BarChart
  | ComparisonBars
  | ProgressBar
  | Timeline
  | BitGrid
  | MonthChart;

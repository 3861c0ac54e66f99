import type { ChartColor } from '@/constants/colors';
import type { DisplayText } from '@/lib/text/display-text';
import type { ChartPoint, LegendItem } from '../charts';

export type LineSegment = { start: ChartPoint; end: ChartPoint };

/** `shade` sets how strongly the polygon is filled, which suggests lighting on a solid. */
export type Face = { points: ChartPoint[]; shade: 'light' | 'medium' | 'dark'; color?: ChartColor };

/** A measured edge; its line and label are drawn on `side` of it. */
export type Dimension = LineSegment & { side: 'top' | 'bottom' | 'left' | 'right'; label: DisplayText };

/** Coordinates are in any one unit, with y pointing up. The drawing is scaled uniformly to fit. */
export type ScaleDrawing = {
  type: 'scaleDrawing';
  title: DisplayText;
  /** Drawn in order. */
  faces: Face[];
  /** Thin lines over the faces, such as tile joints. */
  dividers?: LineSegment[];
  dimensions: Dimension[];
  legend?: LegendItem[];
};

export type PaintCans = {
  type: 'paintCans';
  title: DisplayText;
  canCount: number;
  /** The used share of the last can, from 0 to 1. */
  lastCanShare: number;
  caption: DisplayText;
};

export type HomeDiagram = ScaleDrawing | PaintCans;

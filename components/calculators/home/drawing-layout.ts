import type { ChartPoint } from '@/lib/calculators/charts';
import type { Dimension } from '@/lib/calculators/home/diagrams';

type Side = Dimension['side'];

/** In points, around the scaled shape. */
type Margins = Record<Side, number>;

type Bounds = { minX: number; maxY: number; width: number; height: number };

/** The distance from an edge to its dimension line, and from that line to its label, in points. */
export const DIMENSION_OFFSET = 12;
export const LABEL_GAP = 8;
export const LABEL_HEIGHT = 14;

/** Fits the end of a slanted dimension line, which reaches past the shape's bounds. */
const MIN_MARGIN = 14;

export function getBounds(points: ChartPoint[]): Bounds {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const [minX, maxY] = [Math.min(...xValues), Math.max(...yValues)];
  return { minX, maxY, width: Math.max(...xValues) - minX, height: maxY - Math.min(...yValues) };
}

/** Reserves room on each side for the dimension lines and labels there. */
export function calculateMargins(labels: { side: Side; width: number }[]): Margins {
  const margins = { top: MIN_MARGIN, bottom: MIN_MARGIN, left: MIN_MARGIN, right: MIN_MARGIN };
  for (const { side, width } of labels) {
    const labelExtent = side === 'top' || side === 'bottom' ? LABEL_HEIGHT : width;
    margins[side] = Math.max(margins[side], DIMENSION_OFFSET + LABEL_GAP + labelExtent);
  }
  return margins;
}

/** Returns a function that maps drawing coordinates (y up) to the canvas (y down), centered and undistorted. */
export function createProjection(
  bounds: Bounds,
  canvas: { width: number; height: number },
  margins: Margins,
): (point: ChartPoint) => ChartPoint {
  const availableWidth = canvas.width - margins.left - margins.right;
  const availableHeight = canvas.height - margins.top - margins.bottom;
  const scale = Math.min(availableWidth / bounds.width, availableHeight / bounds.height);
  const left = margins.left + (availableWidth - bounds.width * scale) / 2;
  const top = margins.top + (availableHeight - bounds.height * scale) / 2;
  return ({ x, y }) => ({ x: left + (x - bounds.minX) * scale, y: top + (bounds.maxY - y) * scale });
}

export function createPathData(points: ChartPoint[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

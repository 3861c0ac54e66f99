import type { DisplayText } from '@/lib/text/display-text';
import type { ChartPoint } from '../charts';
import type { Dimension } from './diagrams';

const ARC_SEGMENT_COUNT = 72;

export type Coordinates = [x: number, y: number];

/** A length in drawing units with its text in the user's unit. */
export type LabeledLength = { value: number; label: DisplayText };

export function createPoints(...coordinates: Coordinates[]): ChartPoint[] {
  return coordinates.map(([x, y]) => ({ x, y }));
}

export function createRectangle(width: number, height: number): ChartPoint[] {
  return createPoints([0, 0], [width, 0], [width, height], [0, height]);
}

/** Returns points on an ellipse; angles are in turns, counterclockwise from the positive x axis. */
export function createArc(
  [centerX, centerY]: Coordinates,
  [radiusX, radiusY]: Coordinates,
  startAngle = 0,
  endAngle = 1,
): ChartPoint[] {
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const radians = 2 * Math.PI * (startAngle + ((endAngle - startAngle) * index) / ARC_SEGMENT_COUNT);
    return { x: centerX + radiusX * Math.cos(radians), y: centerY + radiusY * Math.sin(radians) };
  });
}

export function createDimension(
  side: Dimension['side'],
  label: DisplayText,
  startCoordinates: Coordinates,
  endCoordinates: Coordinates,
): Dimension {
  const [start, end] = createPoints(startCoordinates, endCoordinates);
  return { side, label, start, end };
}

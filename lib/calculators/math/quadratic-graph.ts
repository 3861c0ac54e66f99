import type Fraction from 'fraction.js';
import { createMessage } from '@/lib/text/display-text';
import type { ChartPoint, LineChart } from '../charts';
import { convertToCoordinate, createDomain } from './graph-domain';

export type Coefficients = { a: Fraction; b: Fraction; c: Fraction };

const STEP_COUNT = 60;
const Y_MARGIN_SHARE = 0.1;

function createGraph(points: ChartPoint[], roots: number[], vertex?: ChartPoint): LineChart {
  const rootMarkers = [...new Set(roots)].map((x) => ({
    x,
    y: 0,
    label: createMessage('labels.root'),
    color: 'accent' as const,
  }));
  const vertexMarkers = vertex
    ? [{ ...vertex, label: createMessage('labels.vertex'), color: 'amber' as const }]
    : [];
  const yValues = points.map((point) => point.y);
  const [minY, maxY] = [Math.min(0, ...yValues), Math.max(0, ...yValues)];
  const margin = (maxY - minY) * Y_MARGIN_SHARE;
  return {
    type: 'lineChart',
    xAxis: {},
    // The x axis stays in view, which shows why a curve has no real root.
    yAxis: { domain: [minY - margin, maxY + margin] },
    series: [{ color: 'accent', style: 'line', points }],
    markers: [...rootMarkers, ...vertexMarkers],
  };
}

/** Graphs y = bx + c. */
export function createLineGraph({ b, c }: Coefficients, roots: number[]): LineChart {
  const [slope, intercept] = [b, c].map(convertToCoordinate);
  return createGraph(
    createDomain([0, ...roots]).map((x) => ({ x, y: slope * x + intercept })),
    roots,
  );
}

export function createParabolaGraph(
  a: Fraction,
  exactVertex: { x: Fraction; y: Fraction },
  roots: number[],
): LineChart {
  const curvature = convertToCoordinate(a);
  const vertex = { x: convertToCoordinate(exactVertex.x), y: convertToCoordinate(exactVertex.y) };
  // The distance from the vertex to the roots, whether they are real or imaginary.
  const halfWidth = Math.sqrt(Math.abs(vertex.y / curvature));
  const [min, max] = createDomain([vertex.x - halfWidth, vertex.x + halfWidth]);
  const points = Array.from({ length: STEP_COUNT + 1 }, (_, step) => {
    const x = min + ((max - min) * step) / STEP_COUNT;
    return { x, y: curvature * (x - vertex.x) ** 2 + vertex.y };
  });
  // A repeated root is the vertex, so it gets one marker.
  return createGraph(points, vertex.y === 0 ? [] : roots, vertex);
}

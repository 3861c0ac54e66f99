import type Fraction from 'fraction.js';
import { createMessage } from '@/lib/text/display-text';
import type { ChartPoint, LineChart } from '../charts';
import { convertToCoordinate, createDomain, type Domain } from './graph-domain';

/** ax + by = c */
export type Equation = { a: Fraction; b: Fraction; c: Fraction };

export function isLine({ a, b }: Equation): boolean {
  return !a.equals(0) || !b.equals(0);
}

function findPointNearestOrigin({ a, b, c }: Equation): ChartPoint {
  const scale = c.div(a.mul(a).add(b.mul(b)));
  return { x: convertToCoordinate(a.mul(scale)), y: convertToCoordinate(b.mul(scale)) };
}

/** Spans a steep line over the y domain and a flat one over the x domain, which keeps both ends near the plot. */
function calculateEndpoints(equation: Equation, xDomain: Domain, yDomain: Domain): ChartPoint[] {
  const [a, b, c] = [equation.a, equation.b, equation.c].map(convertToCoordinate);
  const isSteep = Math.abs(a) * (xDomain[1] - xDomain[0]) > Math.abs(b) * (yDomain[1] - yDomain[0]);
  return isSteep
    ? yDomain.map((y) => ({ x: (c - b * y) / a, y }))
    : xDomain.map((x) => ({ x, y: (c - a * x) / b }));
}

/** At least one of `equations` must be a line. */
export function createSystemGraph(
  equations: [Equation, Equation],
  solution?: { x: Fraction; y: Fraction },
): LineChart {
  const intersections = solution
    ? [{ x: convertToCoordinate(solution.x), y: convertToCoordinate(solution.y) }]
    : [];
  const visiblePoints = [
    { x: 0, y: 0 },
    ...intersections,
    // The origin mirrored through the intersection centers the plot on the intersection.
    ...intersections.map(({ x, y }) => ({ x: 2 * x, y: 2 * y })),
    ...equations.filter(isLine).map(findPointNearestOrigin),
  ];
  const xDomain = createDomain(visiblePoints.map((point) => point.x));
  const yDomain = createDomain(visiblePoints.map((point) => point.y));
  // The second line is dashed, so that it stays visible on top of a coincident first line.
  const styles = [
    { color: 'accent', style: 'line' },
    { color: 'amber', style: 'dashed' },
  ] as const;
  return {
    type: 'lineChart',
    xAxis: { domain: xDomain },
    yAxis: { domain: yDomain },
    series: equations.flatMap((equation, index) =>
      isLine(equation)
        ? [
            {
              ...styles[index],
              label: createMessage('labels.equation', { number: index + 1 }),
              points: calculateEndpoints(equation, xDomain, yDomain),
            },
          ]
        : [],
    ),
    markers: intersections.map((point) => ({
      ...point,
      color: 'teal',
      label: createMessage('labels.intersection'),
    })),
  };
}

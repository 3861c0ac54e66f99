import type Fraction from 'fraction.js';
import { convertFractionToDecimal } from '@/lib/numbers/decimal';
import type { LineChart } from '../charts';

export type Domain = [min: number, max: number];

const MARGIN_SHARE = 0.5;
const DEFAULT_MARGIN = 5;
/** Below this span relative to the values, doubles cannot tell the points of a curve apart. */
const MIN_RELATIVE_SPAN = 1e-9;

export function convertToCoordinate(value: Fraction): number {
  return convertFractionToDecimal(value).toNumber();
}

/** Returns an interval that holds all `coordinates` with a margin on both sides. */
export function createDomain(coordinates: number[]): Domain {
  const [min, max] = [Math.min(...coordinates), Math.max(...coordinates)];
  const magnitude = Math.max(Math.abs(min), Math.abs(max));
  const hasSpan = max - min > magnitude * MIN_RELATIVE_SPAN;
  const margin = hasSpan ? (max - min) * MARGIN_SHARE : Math.max(DEFAULT_MARGIN, magnitude * MARGIN_SHARE);
  return [min - margin, max + margin];
}

/** Whether all coordinates fit in a double, which a coefficient such as 1e-400 can prevent. */
export function isDrawable({ series, markers = [], yAxis }: LineChart): boolean {
  const points = [...series.flatMap((line) => line.points), ...markers];
  return [...points.flatMap(({ x, y }) => [x, y]), ...(yAxis.domain ?? [])].every(Number.isFinite);
}

import type { ChartColor } from '@/constants/colors';
import type { Bar } from '@/lib/calculators/charts';

/** Returns a function from a value to its share of a scale that holds 0 and all `values`. */
export function createShareScale(values: number[]): (value: number) => number {
  const min = Math.min(0, ...values);
  const range = Math.max(0, ...values) - min || 1;
  return (value) => (value - min) / range;
}

export function getBarColor(bar: Bar, bars: Bar[]): ChartColor {
  const isMuted = !bar.isHighlighted && bars.some((other) => other.isHighlighted);
  return bar.color ?? (isMuted ? 'mutedAccent' : 'accent');
}

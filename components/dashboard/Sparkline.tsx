import type { ReactNode } from 'react';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { useTheme } from '@/context/theme-context';

const WIDTH = 62;
const HEIGHT = 26;
const DOT_RADIUS = 3;

/** `values` holds at least two numbers, oldest first. */
export function Sparkline({ values }: { values: number[] }): ReactNode {
  const { colors } = useTheme();
  const min = Math.min(...values);
  const range = Math.max(...values) - min;
  const points = values.map((value, index) => [
    DOT_RADIUS + ((WIDTH - 2 * DOT_RADIUS) * index) / (values.length - 1),
    HEIGHT - DOT_RADIUS - (HEIGHT - 2 * DOT_RADIUS) * (range > 0 ? (value - min) / range : 0.5),
  ]);
  const [lastX, lastY] = points[points.length - 1];
  return (
    <Svg testID="sparkline" width={WIDTH} height={HEIGHT} aria-hidden>
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={lastX} cy={lastY} r={DOT_RADIUS} fill={colors.accent} />
    </Svg>
  );
}

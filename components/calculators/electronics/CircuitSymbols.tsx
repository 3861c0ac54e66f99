import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/context/theme-context';
import type { Point } from '../Drawing';

// Each symbol is centered on its point and covers the wire beneath it, so draw the wires first.

const STROKE = { strokeWidth: 2, strokeLinecap: 'round', strokeLinejoin: 'round', fill: 'none' } as const;

export function Wire({ path }: { path: string }): ReactNode {
  return <Path {...STROKE} d={path} stroke={useTheme().colors.secondaryText} />;
}

export function Junction({ x, y }: Point): ReactNode {
  return <Circle cx={x} cy={y} r={3.5} fill={useTheme().colors.secondaryText} />;
}

export function Terminal({ x, y }: Point): ReactNode {
  const { colors } = useTheme();
  return <Circle {...STROKE} cx={x} cy={y} r={4.5} fill={colors.card} stroke={colors.text} />;
}

export function Ground({ x, y }: Point): ReactNode {
  return <Wire path={`M${x - 12} ${y} h24 m-20 5 h16 m-12 5 h8`} />;
}

/** Points to the right. */
export function CurrentArrow({ x, y }: Point): ReactNode {
  return <Path d={`M${x - 6} ${y - 6} l13 6 l-13 6 z`} fill={useTheme().colors.accent} />;
}

/** Upright, with the positive pole on top. */
export function Battery({ x, y }: Point): ReactNode {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect x={-4} y={-5} width={8} height={10} fill={colors.card} />
      <Path {...STROKE} d="M-14 -5 h28 M8 -15 h7 m-3.5 -3.5 v7" stroke={colors.text} />
      <Path {...STROKE} d="M-7 5 h14" stroke={colors.text} strokeWidth={4} />
    </G>
  );
}

export function Resistor({ x, y, isVertical }: Point & { isVertical?: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y}) rotate(${isVertical ? 90 : 0})`}>
      <Rect x={-21} y={-4} width={42} height={8} fill={colors.card} />
      <Path {...STROKE} d="M-21 0 l3.5 -7 l7 14 l7 -14 l7 14 l7 -14 l7 14 l3.5 -7" stroke={colors.text} />
    </G>
  );
}

/** Upright, conducting downward. */
export function Led({ x, y }: Point): ReactNode {
  const { colors, chartColors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path {...STROKE} d="M-10 -8 h20 l-10 16 z M-10 8 h20" fill={chartColors.amber} stroke={colors.text} />
      <Path
        {...STROKE}
        d="M-15 -3 l-8 4 m0 0 l2 -4 m-2 4 l4 1 M-14 4 l-8 4 m0 0 l2 -4 m-2 4 l4 1"
        stroke={chartColors.amber}
        strokeWidth={1.5}
      />
    </G>
  );
}

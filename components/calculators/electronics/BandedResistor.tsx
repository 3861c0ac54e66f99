import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import type { BandColor } from '@/lib/calculators/electronics/color-code';
import type { Point } from '../Drawing';

type Props = Point & { bandColors: BandColor[]; scale?: number };

/** The paint on a resistor, which is the same in both color schemes. */
export const BAND_FILLS: Record<BandColor, string> = {
  pink: '#F9A8D4',
  silver: '#CBD0D8',
  gold: '#C9A227',
  black: '#111111',
  brown: '#7B4420',
  red: '#DC2626',
  orange: '#F97316',
  yellow: '#FDE021',
  green: '#16A34A',
  blue: '#2563EB',
  violet: '#8B3DDB',
  gray: '#80858F',
  white: '#FFFFFF',
};

const BODY_FILL = '#E8D3A9';
const BODY_OUTLINE = '#B39B6B';
const BODY_PATH =
  'M-96 -32 h26 q8 0 12 5 h116 q4 -5 12 -5 h26 q22 0 22 22 v20 q0 22 -22 22 h-26 q-8 0 -12 -5 h-116 q-4 5 -12 5 h-26 q-22 0 -22 -22 v-20 q0 -22 22 -22 z';
const BAND_WIDTH = 18;
const END_BAND_OFFSET = 84;
const BAND_PITCH = 40;

/** Returns the center of a band relative to the resistor's center. The last band stands apart. */
export function getBandOffset(bandIndex: number, bandCount: number): number {
  if (bandIndex === bandCount - 1) return END_BAND_OFFSET;
  const innerPitch = bandCount === 5 ? 0.85 * BAND_PITCH : BAND_PITCH;
  return bandIndex === 0 ? -END_BAND_OFFSET : -46 + (bandIndex - 1) * innerPitch;
}

/** The body of a through-hole resistor, 236 × 64 at scale 1. */
export function BandedResistor({ x, y, bandColors, scale = 1 }: Props): ReactNode {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d={BODY_PATH} fill={BODY_FILL} />
      {bandColors.map((color, index) => {
        const offset = getBandOffset(index, bandColors.length);
        const height = Math.abs(offset) === END_BAND_OFFSET ? 64 : 54;
        return (
          <Rect
            key={index}
            x={offset - BAND_WIDTH / 2}
            y={-height / 2}
            width={BAND_WIDTH}
            height={height}
            fill={BAND_FILLS[color]}
          />
        );
      })}
      <Rect x={-104} y={-21} width={208} height={7} rx={3.5} fill="white" opacity={0.3} />
      <Path d={BODY_PATH} fill="none" stroke={BODY_OUTLINE} strokeWidth={1.5} />
    </G>
  );
}

import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { ChartText } from '@/components/charts/ChartCard';
import { clampLabelCenter, getLabelWidth } from '@/components/charts/label-layout';
import { useTheme } from '@/context/theme-context';
import type { ChartPoint } from '@/lib/calculators/charts';
import type { Dimension } from '@/lib/calculators/home/diagrams';
import { createPathData, DIMENSION_OFFSET, LABEL_GAP, LABEL_HEIGHT } from './drawing-layout';

const TICK_RADIUS = 4;
const BASELINE_OFFSET = 4;
const OUTWARD_DIRECTIONS = {
  top: { x: 0, y: -1 },
  bottom: { x: 0, y: 1 },
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
};
const TEXT_ANCHORS = { top: 'middle', bottom: 'middle', left: 'end', right: 'start' } as const;

type Props = Omit<Dimension, 'label'> & { text: string; canvasWidth: number };

/** `start` and `end` are canvas coordinates. */
export function DimensionLine({ start, end, side, text, canvasWidth }: Props): ReactNode {
  const { colors } = useTheme();
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const outward = OUTWARD_DIRECTIONS[side];
  const normal = { x: (start.y - end.y) / length, y: (end.x - start.x) / length };
  const sign = Math.sign(normal.x * outward.x + normal.y * outward.y);
  const offsetPoint = ({ x, y }: ChartPoint, distance: number): ChartPoint => ({
    x: x + sign * normal.x * distance,
    y: y + sign * normal.y * distance,
  });
  const segments = [
    [start, end].map((point) => offsetPoint(point, DIMENSION_OFFSET)),
    ...[start, end].map((point) =>
      [-TICK_RADIUS, TICK_RADIUS].map((extent) => offsetPoint(point, DIMENSION_OFFSET + extent)),
    ),
  ];
  const center = offsetPoint(
    { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 },
    DIMENSION_OFFSET + LABEL_GAP,
  );
  const textAnchor = TEXT_ANCHORS[side];
  return (
    <>
      <Path d={segments.map(createPathData).join('')} stroke={colors.secondaryText} fill="none" />
      <ChartText
        text={text}
        x={textAnchor === 'middle' ? clampLabelCenter(center.x, getLabelWidth(text), canvasWidth) : center.x}
        y={center.y + (outward.y * (LABEL_HEIGHT - BASELINE_OFFSET)) / 2 + BASELINE_OFFSET}
        textAnchor={textAnchor}
        color="text"
        weight="medium"
      />
    </>
  );
}

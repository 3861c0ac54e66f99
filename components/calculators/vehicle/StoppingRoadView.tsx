import type { ReactNode } from 'react';
import { G, Line, Rect } from 'react-native-svg';
import { ChartCanvas, ChartCard } from '@/components/charts/ChartCard';
import { ValueLegend } from '@/components/charts/Legend';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import type { StoppingRoad } from '@/lib/calculators/vehicle/diagrams';
import { createMessage, createTextList } from '@/lib/text/display-text';

const HEIGHT = 72;
const LANE_CENTER_Y = HEIGHT * 0.75;
const PATH_WIDTH = 16;
const MARGIN = 10;
const CAR_LENGTH = 38;

/** A car seen from above, with its front at x = CAR_LENGTH. It is not drawn to scale. */
function Car(): ReactNode {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${MARGIN} ${LANE_CENTER_Y})`}>
      <Rect y={-10} width={CAR_LENGTH} height={20} rx={7} fill={colors.accent} />
      <Rect x={22} y={-7.5} width={6} height={15} rx={2.5} fill={colors.card} />
      <Rect x={6} y={-6.5} width={4} height={13} rx={2} fill={colors.card} />
    </G>
  );
}

export function StoppingRoadView({ visual }: { visual: StoppingRoad }): ReactNode {
  const { formatText } = useFormatter();
  const { colors, chartColors } = useTheme();
  const reaction = {
    label: createMessage('outputs.reactionDistance'),
    color: 'amber',
    valueText: visual.reactionText,
  } as const;
  const braking = {
    label: createMessage('outputs.brakingDistance'),
    color: 'red',
    valueText: visual.brakingText,
  } as const;
  const summary = formatText(
    createTextList([reaction.label, reaction.valueText, braking.label, braking.valueText]),
  );

  function drawRoad(width: number): ReactNode {
    const startX = MARGIN + CAR_LENGTH + 3;
    const stopX = width - MARGIN - 4;
    const brakingX = startX + (stopX - startX) * visual.reactionShare;
    return (
      <>
        <Rect width={width} height={HEIGHT} rx={12} fill={colors.track} />
        <Line
          x1={MARGIN}
          x2={width - MARGIN}
          y1={HEIGHT / 2}
          y2={HEIGHT / 2}
          stroke={colors.card}
          strokeWidth={3}
          strokeDasharray="16 12"
        />
        <G transform={`translate(0 ${LANE_CENTER_Y})`} strokeWidth={PATH_WIDTH}>
          <Line x1={startX} x2={brakingX} stroke={chartColors[reaction.color]} />
          <Line x1={brakingX} x2={stopX} stroke={chartColors[braking.color]} />
          <Rect x={stopX} y={-13} width={4} height={26} rx={2} fill={colors.text} />
        </G>
        <Car />
      </>
    );
  }

  return (
    <ChartCard>
      <ChartCanvas height={HEIGHT} summary={summary}>
        {drawRoad}
      </ChartCanvas>
      <ValueLegend items={[reaction, braking]} />
    </ChartCard>
  );
}

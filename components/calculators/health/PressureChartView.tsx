import type { ReactNode } from 'react';
import { Circle, G, Rect } from 'react-native-svg';
import { ChartCanvas, ChartCard, ChartText } from '@/components/charts/ChartCard';
import { estimateTextWidth, fitFontSize } from '@/lib/text/text-width';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import type { Pressure, PressureChart } from '@/lib/calculators/health/diagrams';

const AXIS_START: Pressure = { systolic: 70, diastolic: 40 };
const AXIS_END: Pressure = { systolic: 200, diastolic: 130 };
const SYSTOLIC_TICKS = [90, 120, 140, 160, 180];
const DIASTOLIC_TICKS = [60, 80, 100, 120];

const HEIGHT = 316;
const PLOT = { left: 30, top: 22, bottom: HEIGHT - 36 };
const DOT_RADIUS = 7;
const LABEL_INSET = 7;
const LABEL_BASELINE = 13.5;

/** Returns the position of one number of `pressure` on its axis, from 0 to 1. */
function getAxisShare(key: keyof Pressure, pressure: number): number {
  return (pressure - AXIS_START[key]) / (AXIS_END[key] - AXIS_START[key]);
}

function getY(systolic: number): number {
  return PLOT.bottom - getAxisShare('systolic', systolic) * (PLOT.bottom - PLOT.top);
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function PressureChartView({ visual: { reading, areas } }: { visual: PressureChart }): ReactNode {
  const { formatText, translate } = useFormatter();
  const { colors, chartColors } = useTheme();
  const activeLabels = areas.filter((area) => area.isActive).map((area) => formatText(area.label));

  function renderChart(width: number): ReactNode {
    const getX = (diastolic: number): number =>
      PLOT.left + getAxisShare('diastolic', diastolic) * (width - PLOT.left);
    const dotMargin = DOT_RADIUS + 2;
    return (
      <>
        {areas.map(({ label, color, isActive, start = AXIS_START, end = AXIS_END }, index) => {
          const [x, y] = [getX(start.diastolic), getY(end.systolic)];
          const box = { x, y, width: getX(end.diastolic) - x, height: getY(start.systolic) - y, rx: 6 };
          const text = formatText(label);
          // The innermost area is small, so its label moves to the half that the reading is not in.
          const isLabelAtBottom = index === areas.length - 1 && getY(reading.systolic) < y + box.height / 2;
          return (
            <G key={index}>
              <Rect {...box} fill={colors.card} stroke={colors.card} strokeWidth={3} />
              <Rect {...box} fill={chartColors[color]} fillOpacity={isActive ? 0.48 : 0.2} />
              <ChartText
                text={text}
                x={x + LABEL_INSET}
                y={isLabelAtBottom ? y + box.height - LABEL_INSET : y + LABEL_BASELINE}
                textAnchor="start"
                fontSize={fitFontSize(estimateTextWidth(text), box.width - LABEL_INSET, 9, 12)}
                color="text"
                weight={isActive ? 'bold' : 'regular'}
              />
            </G>
          );
        })}
        <ChartText text={translate('inputs.systolic')} x={0} y={12} textAnchor="start" />
        {SYSTOLIC_TICKS.map((tick) => (
          <ChartText key={tick} text={String(tick)} x={PLOT.left - 6} y={getY(tick) + 4} textAnchor="end" />
        ))}
        {DIASTOLIC_TICKS.map((tick) => (
          <ChartText key={tick} text={String(tick)} x={getX(tick)} y={PLOT.bottom + 15} />
        ))}
        <ChartText text={translate('inputs.diastolic')} x={width} y={HEIGHT - 4} textAnchor="end" />
        <Circle
          cx={clamp(getX(reading.diastolic), PLOT.left + dotMargin, width - dotMargin)}
          cy={clamp(getY(reading.systolic), PLOT.top + dotMargin, PLOT.bottom - dotMargin)}
          r={DOT_RADIUS}
          fill={colors.text}
          stroke={colors.card}
          strokeWidth={2.5}
        />
      </>
    );
  }

  return (
    <ChartCard>
      <ChartCanvas
        height={HEIGHT}
        summary={[`${reading.systolic}/${reading.diastolic}`, ...activeLabels].join(', ')}
      >
        {renderChart}
      </ChartCanvas>
    </ChartCard>
  );
}

import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { ChartCard } from '@/components/charts/ChartCard';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import type { BoxPlot } from '@/lib/calculators/math/diagrams';
import { Drawing, DRAWING_WIDTH, DrawingLabel, DrawingText, type Point } from '../Drawing';

const MARGIN = 8;
const CENTER_Y = 68;
const BOX_HEIGHT = 44;
const AXIS_Y = 104;
const LEGEND_Y = 160;
const MEDIAN_LABEL_WIDTH = 110;

function getX(position: number): number {
  return MARGIN + position * (DRAWING_WIDTH - 2 * MARGIN);
}

function MeanMarker({ x, y }: Point): ReactNode {
  const { colors, chartColors } = useTheme();
  return <Path d={`M${x} ${y - 7} l7 7 l-7 7 l-7 -7 z`} fill={chartColors.amber} stroke={colors.card} />;
}

function OutlierMarker({ x, y }: Point): ReactNode {
  const { colors, chartColors } = useTheme();
  return <Circle cx={x} cy={y} r={4} fill={colors.card} stroke={chartColors.red} strokeWidth={2} />;
}

export function BoxPlotDiagram({ visual }: { visual: BoxPlot }): ReactNode {
  const { colors } = useTheme();
  const { formatText, translate } = useFormatter();
  const [minimum, median, maximum] = (['minimum', 'median', 'maximum'] as const).map((key) => ({
    caption: translate(`outputs.${key}`),
    value: formatText(visual.values[key]),
  }));
  const [boxLeft, boxRight] = visual.quartilePositions.map(getX);
  const [whiskerLeft, whiskerRight] = visual.whiskerPositions.map(getX);
  const medianX = getX(visual.medianPosition);
  const medianLabelX = Math.min(
    Math.max(medianX, MEDIAN_LABEL_WIDTH / 2),
    DRAWING_WIDTH - MEDIAN_LABEL_WIDTH / 2,
  );
  const boxTop = CENTER_Y - BOX_HEIGHT / 2;
  const whiskers = `M${whiskerLeft} ${CENTER_Y - 10} v20 m0 -10 H${boxLeft} M${whiskerRight} ${CENTER_Y - 10} v20 m0 -10 H${boxRight}`;
  return (
    <ChartCard>
      <Drawing
        height={170}
        label={[minimum, median, maximum].map(({ caption, value }) => `${caption} ${value}`).join(', ')}
      >
        <Path
          d={`M${getX(0)} ${AXIS_Y + 5} v-5 H${getX(1)} v5`}
          fill="none"
          stroke={colors.track}
          strokeWidth={2}
        />
        <Path d={whiskers} fill="none" stroke={colors.secondaryText} strokeWidth={2} strokeLinecap="round" />
        <Rect
          x={boxLeft}
          y={boxTop}
          width={boxRight - boxLeft}
          height={BOX_HEIGHT}
          rx={4}
          fill={colors.accentTint}
          stroke={colors.accent}
          strokeWidth={2}
        />
        <Path d={`M${medianX} ${boxTop} v${BOX_HEIGHT}`} stroke={colors.accent} strokeWidth={4} />
        {visual.outlierPositions.map((position) => (
          <OutlierMarker key={position} x={getX(position)} y={CENTER_Y} />
        ))}
        <MeanMarker x={getX(visual.meanPosition)} y={CENTER_Y} />
        <DrawingLabel {...median} x={medianLabelX} y={22} maxWidth={MEDIAN_LABEL_WIDTH} isComputed />
        <DrawingLabel {...minimum} x={getX(0)} y={AXIS_Y + 24} anchor="start" maxWidth={140} />
        <DrawingLabel {...maximum} x={getX(1)} y={AXIS_Y + 24} anchor="end" maxWidth={140} />
        <DrawingText
          x={130}
          y={LEGEND_Y + 4}
          anchor="end"
          variant="caption"
          text={translate('outputs.mean')}
        />
        <MeanMarker x={143} y={LEGEND_Y} />
        <OutlierMarker x={177} y={LEGEND_Y} />
        <DrawingText
          x={188}
          y={LEGEND_Y + 4}
          anchor="start"
          variant="caption"
          text={translate('outputs.outlierCount')}
        />
      </Drawing>
    </ChartCard>
  );
}

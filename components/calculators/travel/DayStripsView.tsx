import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';
import { AxisLabels } from '@/components/charts/AxisLabels';
import { ChartCanvas, ChartCard } from '@/components/charts/ChartCard';
import { Legend } from '@/components/charts/Legend';
import { AppText } from '@/components/ui/AppText';
import type { ChartColor } from '@/constants/colors';
import { SPACING } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import type { DayPeriod, DayStrip, DayStrips } from '@/lib/calculators/travel/diagrams';
import { createTextList } from '@/lib/text/display-text';

const PERIOD_COLORS: Record<DayPeriod, ChartColor> = { night: 'gray', day: 'amber', working: 'accent' };
const HEIGHT = 38;
const CELL_INSET = 6;
const CELL_GAP = 1.5;
const MARKER_WIDTH = 6;
/** A label this close to an end could not be centered on its hour. */
const EDGE_SHARE = 0.1;

function StripView({ strip, position }: { strip: DayStrip; position: number }): ReactNode {
  const { formatText } = useFormatter();
  const { colors, chartColors } = useTheme();
  const labels = strip.cells.flatMap(({ start, label }) =>
    label && start > EDGE_SHARE && start < 1 - EDGE_SHARE ? [{ share: start, text: formatText(label) }] : [],
  );

  function drawCells(width: number): ReactNode {
    const getX = (share: number): number => MARKER_WIDTH / 2 + share * (width - MARKER_WIDTH);
    return (
      <>
        {strip.cells.map(({ start, end, period }) => (
          <Rect
            key={start}
            x={getX(start) + CELL_GAP / 2}
            y={CELL_INSET}
            width={Math.max(0, getX(end) - getX(start) - CELL_GAP)}
            height={HEIGHT - 2 * CELL_INSET}
            rx={3}
            fill={chartColors[PERIOD_COLORS[period]]}
          />
        ))}
        <Rect
          x={getX(position) - MARKER_WIDTH / 2}
          width={MARKER_WIDTH}
          height={HEIGHT}
          rx={MARKER_WIDTH / 2}
          fill={colors.text}
          stroke={colors.card}
          strokeWidth={2}
        />
      </>
    );
  }

  return (
    <View>
      <View style={styles.heading}>
        <AppText variant="strong">{formatText(strip.city)}</AppText>
        <AppText variant="caption" color="secondaryText">
          {formatText(strip.offsetText)}
        </AppText>
        <AppText variant="strong" style={styles.time}>
          {formatText(strip.timeText)}
        </AppText>
      </View>
      <ChartCanvas height={HEIGHT} summary={formatText(createTextList([strip.city, strip.timeText]))}>
        {drawCells}
      </ChartCanvas>
      <AxisLabels labels={labels} />
    </View>
  );
}

export function DayStripsView({ visual: { strips, position, legend } }: { visual: DayStrips }): ReactNode {
  return (
    <ChartCard>
      {strips.map((strip, index) => (
        <StripView key={index} strip={strip} position={position} />
      ))}
      <Legend items={legend.map(({ period, label }) => ({ label, color: PERIOD_COLORS[period] }))} />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  time: { marginLeft: 'auto' },
});

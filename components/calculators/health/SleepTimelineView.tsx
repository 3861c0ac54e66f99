import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Path } from 'react-native-svg';
import { ChartCanvas, ChartCard } from '@/components/charts/ChartCard';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import type { SleepOption, SleepTimeline } from '@/lib/calculators/health/diagrams';

const HEIGHT = 32;
const BASELINE_Y = 26;
const ARC_HEIGHT = 22;
const MARKER_RADIUS = 5;

/** Draws one option on the scale of the longest. */
function CycleArcs({ timeline, option }: { timeline: SleepTimeline; option: SleepOption }): ReactNode {
  const { anchor, latencyMinutes, cycleMinutes, options } = timeline;
  const { formatText } = useFormatter();
  const { colors, chartColors } = useTheme();
  const color = option.isRecommended ? colors.accent : chartColors.gray;
  const getMinutesInBed = ({ cycleCount }: SleepOption): number => latencyMinutes + cycleCount * cycleMinutes;
  const scaleMinutes = Math.max(...options.map(getMinutesInBed));
  const startMinute = anchor === 'start' ? 0 : scaleMinutes - getMinutesInBed(option);
  const endMinute = startMinute + getMinutesInBed(option);

  function renderArcs(width: number): ReactNode {
    const getX = (minute: number): number =>
      MARKER_RADIUS + (minute / scaleMinutes) * (width - 2 * MARKER_RADIUS);
    const cycleWidth = getX(cycleMinutes) - getX(0);
    const arc = `a${cycleWidth / 2} ${ARC_HEIGHT} 0 0 1 ${cycleWidth} 0`;
    const baseline = { y1: BASELINE_Y, y2: BASELINE_Y, strokeWidth: 2 };
    return (
      <>
        <Line {...baseline} x1={getX(0)} x2={getX(scaleMinutes)} stroke={colors.track} />
        <Line {...baseline} x1={getX(startMinute)} x2={getX(endMinute)} stroke={color} />
        <Path
          d={`M${getX(startMinute + latencyMinutes)} ${BASELINE_Y}${arc.repeat(option.cycleCount)}`}
          fill={color}
          fillOpacity={0.2}
          stroke={color}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle
          cx={getX(anchor === 'start' ? endMinute : startMinute)}
          cy={BASELINE_Y}
          r={MARKER_RADIUS}
          fill={color}
        />
      </>
    );
  }

  return (
    <ChartCanvas height={HEIGHT} summary={formatText(option.detail)}>
      {renderArcs}
    </ChartCanvas>
  );
}

export function SleepTimelineView({ visual }: { visual: SleepTimeline }): ReactNode {
  const { formatText } = useFormatter();
  return (
    <ChartCard title={visual.title}>
      {visual.options.map((option) => (
        <View key={option.cycleCount} accessible style={styles.option}>
          <View style={styles.heading}>
            <AppText variant="title" color={option.isRecommended ? 'accent' : 'text'}>
              {formatText(option.time)}
            </AppText>
            <AppText variant="label" color={option.isRecommended ? 'text' : 'secondaryText'}>
              {formatText(option.detail)}
            </AppText>
          </View>
          {option.warning && (
            <AppText variant="caption" color="warning">
              {formatText(option.warning)}
            </AppText>
          )}
          <CycleArcs timeline={visual} option={option} />
        </View>
      ))}
      <AppText variant="label" color="secondaryText" style={visual.anchor === 'end' && styles.endAnchor}>
        {formatText(visual.anchorLabel)}
      </AppText>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  option: { gap: SPACING.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  endAnchor: { textAlign: 'right' },
});

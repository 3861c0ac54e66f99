import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { ChartCanvas, ChartCard, ChartText } from '@/components/charts/ChartCard';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import type { FlightRoute, RouteEnd } from '@/lib/calculators/travel/diagrams';

const HEIGHT = 64;
const PLANE_SIZE = 26;
const END_RADIUS = 6;
const END_INSET = END_RADIUS + 2;
const END_Y = HEIGHT - END_INSET;
const PEAK_Y = PLANE_SIZE / 2;

function RouteEndView({ end, textAlign }: { end: RouteEnd; textAlign: 'left' | 'right' }): ReactNode {
  const { formatText } = useFormatter();
  return (
    <View accessible style={styles.end}>
      <AppText variant="strong" style={{ textAlign }}>
        {formatText(end.city)}
      </AppText>
      <AppText variant="cardValue" style={{ textAlign }}>
        {formatText(end.timeText)}
      </AppText>
      <AppText variant="label" style={{ textAlign }}>
        {formatText(end.dateText)}
      </AppText>
      <AppText variant="caption" color="secondaryText" style={[styles.otherTime, { textAlign }]}>
        {formatText(end.otherTimeText)}
      </AppText>
    </View>
  );
}

export function FlightRouteView({
  visual: { departure, arrival, durationText },
}: {
  visual: FlightRoute;
}): ReactNode {
  const { formatText } = useFormatter();
  const { colors } = useTheme();
  const duration = formatText(durationText);

  function drawRoute(width: number): ReactNode {
    const endX = width - END_INSET;
    // A quadratic curve peaks halfway between its ends and its control point.
    const controlY = 2 * PEAK_Y - END_Y;
    return (
      <>
        <Path
          d={`M${END_INSET} ${END_Y} Q${width / 2} ${controlY} ${endX} ${END_Y}`}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray="1 6"
        />
        <Circle cx={width / 2} cy={PEAK_Y} r={PLANE_SIZE * 0.75} fill={colors.card} />
        <Circle
          cx={END_INSET}
          cy={END_Y}
          r={END_RADIUS - 1}
          fill={colors.card}
          stroke={colors.accent}
          strokeWidth={2.5}
        />
        <Circle cx={endX} cy={END_Y} r={END_RADIUS} fill={colors.accent} />
        <ChartText text={duration} x={width / 2} y={END_Y - SPACING.sm} fontSize={13} weight="medium" />
      </>
    );
  }

  return (
    <ChartCard>
      <View>
        <ChartCanvas height={HEIGHT} summary={duration}>
          {drawRoute}
        </ChartCanvas>
        <View style={styles.plane}>
          <Icon name="airplane" size={PLANE_SIZE} color="accent" />
        </View>
      </View>
      <View style={styles.ends}>
        <RouteEndView end={departure} textAlign="left" />
        <RouteEndView end={arrival} textAlign="right" />
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  plane: { position: 'absolute', top: 0, alignSelf: 'center', height: PLANE_SIZE, justifyContent: 'center' },
  ends: { flexDirection: 'row', gap: SPACING.md },
  end: { flex: 1 },
  otherTime: { marginTop: SPACING.xs },
});

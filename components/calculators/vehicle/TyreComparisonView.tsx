import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Line } from 'react-native-svg';
import { ChartCanvas, ChartCard } from '@/components/charts/ChartCard';
import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import type { TyreComparison, TyreDrawing } from '@/lib/calculators/vehicle/diagrams';
import { createTextList } from '@/lib/text/display-text';

const HEIGHT = 148;
const GROUND_Y = HEIGHT - 2;
const MARGIN = 6;
const SPOKE_ANGLES = [0, 72, 144, 216, 288];

/** `scale` is in points per millimeter. */
type TyreProps = { tyre: TyreDrawing; x: number; scale: number; color: string };

function Tyre({ tyre, x, scale, color }: TyreProps): ReactNode {
  const { colors } = useTheme();
  const radius = (tyre.diameter * scale) / 2;
  const rimRadius = (tyre.rimDiameter * scale) / 2;
  return (
    <G transform={`translate(${x} ${GROUND_Y - radius})`}>
      <Circle r={radius} fill={color} />
      <Circle r={radius - 1} fill="none" stroke={colors.card} strokeWidth={3} strokeDasharray="1.5 7" />
      <Circle r={rimRadius} fill={colors.card} />
      <G stroke={colors.track} strokeWidth={rimRadius / 6} fill="none">
        <Circle r={rimRadius * 0.87} />
        {SPOKE_ANGLES.map((angle) => (
          <Line
            key={angle}
            y2={-rimRadius * 0.87}
            strokeWidth={rimRadius / 4}
            transform={`rotate(${angle})`}
          />
        ))}
      </G>
      <Circle r={rimRadius * 0.3} fill={colors.track} />
      <Circle r={rimRadius * 0.11} fill={color} />
    </G>
  );
}

/** Both tyres on one scale. The dashed line carries the current tyre's height across to the new one. */
export function TyreComparisonView({
  visual: { currentTyre, newTyre },
}: {
  visual: TyreComparison;
}): ReactNode {
  const { formatText, translate } = useFormatter();
  const { colors, chartColors } = useTheme();
  const captions = [
    { title: translate('labels.currentTyre'), tyre: currentTyre },
    { title: translate('labels.newTyre'), tyre: newTyre },
  ];
  const summary = formatText(createTextList(captions.flatMap(({ tyre }) => [tyre.label, tyre.diameterText])));

  function drawTyres(width: number): ReactNode {
    const scale =
      Math.min(GROUND_Y - MARGIN, width / 2 - 2 * MARGIN) / Math.max(currentTyre.diameter, newTyre.diameter);
    const currentTopY = GROUND_Y - currentTyre.diameter * scale;
    return (
      <>
        <Tyre tyre={currentTyre} x={width * 0.25} scale={scale} color={chartColors.gray} />
        <Tyre tyre={newTyre} x={width * 0.75} scale={scale} color={chartColors.accent} />
        <Line
          x2={width}
          y1={currentTopY}
          y2={currentTopY}
          stroke={colors.secondaryText}
          strokeDasharray="4 4"
        />
        <Line x2={width} y1={GROUND_Y + 1} y2={GROUND_Y + 1} stroke={colors.track} strokeWidth={2} />
      </>
    );
  }

  return (
    <ChartCard>
      <ChartCanvas height={HEIGHT} summary={summary}>
        {drawTyres}
      </ChartCanvas>
      <View style={styles.captions}>
        {captions.map(({ title, tyre }) => (
          <View key={title} accessible style={styles.caption}>
            <AppText variant="caption" color="secondaryText">
              {title}
            </AppText>
            <AppText variant="strong">{formatText(tyre.label)}</AppText>
            <AppText variant="label" color="secondaryText">
              {formatText(tyre.diameterText)}
            </AppText>
          </View>
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  captions: { flexDirection: 'row' },
  caption: { flex: 1, alignItems: 'center' },
});

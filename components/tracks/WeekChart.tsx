import { line } from 'd3-shape';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { ChartCanvas, ChartText } from '@/components/charts/ChartCard';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { estimateTextWidth } from '@/lib/text/text-width';
import { SPACING } from '@/constants/tokens';
import { usePreferences } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import { formatDate } from '@/lib/dates/format-date';
import { createBarScale } from '@/lib/tracks/bar-scale';
import { isGoalMet } from '@/lib/tracks/goal';
import type { TrackDay, TrackSummary } from '@/lib/tracks/track';
import { useTrackTexts } from './use-track-texts';

const TOP_MARGIN = 6;
const PLOT_HEIGHT = 124;
const BASELINE_Y = TOP_MARGIN + PLOT_HEIGHT;
const CHART_HEIGHT = BASELINE_Y + 38;
const MAX_BAR_WIDTH = 30;
const MIN_BAR_HEIGHT = 3;
const VALUE_FONT_SIZE = 11;

function WeekDrawing({ summary, width }: { summary: TrackSummary; width: number }): ReactNode {
  const { track, recentDays, today } = summary;
  const { locale } = usePreferences();
  const { colors, chartColors } = useTheme();
  const { formatValue } = useTrackTexts(track);
  const scaleValue = createBarScale(summary);
  const columnWidth = width / recentDays.length;
  const barWidth = Math.min(columnWidth * 0.66, MAX_BAR_WIDTH);
  const getX = (index: number): number => (index + 0.5) * columnWidth;
  const getY = (value: number): number =>
    BASELINE_Y - Math.max(scaleValue(value) * PLOT_HEIGHT, MIN_BAR_HEIGHT);
  const goalY = getY(track.goal);
  const trendPath = line<TrackDay>()
    .defined((day) => day.value !== undefined)
    .x((_day, index) => getX(index))
    .y((day) => getY(day.value ?? 0))(recentDays);
  const valueLabels = recentDays.map(({ value }) => (value === undefined ? '–' : formatValue(value)));
  const doValueLabelsFit = valueLabels.every(
    (text) => estimateTextWidth(text) * VALUE_FONT_SIZE <= columnWidth,
  );

  return (
    <>
      {recentDays.map(({ date, value }, index) => (
        <G key={date}>
          {value !== undefined && (
            <Rect
              testID="day-bar"
              x={getX(index) - barWidth / 2}
              y={getY(value)}
              width={barWidth}
              height={BASELINE_Y - getY(value)}
              rx={8}
              fill={isGoalMet(track, value) ? colors.accent : chartColors.mutedAccent}
            />
          )}
          <ChartText
            x={getX(index)}
            y={BASELINE_Y + 18}
            text={formatDate(date, locale, 'shortWeekday')}
            {...(date === today.date && { color: 'text', weight: 'bold' })}
          />
          {doValueLabelsFit && (
            <ChartText
              x={getX(index)}
              y={BASELINE_Y + 34}
              text={valueLabels[index]}
              fontSize={VALUE_FONT_SIZE}
            />
          )}
        </G>
      ))}
      <Line
        testID="goal-line"
        x1={0}
        x2={width}
        y1={goalY}
        y2={goalY}
        stroke={colors.secondaryText}
        strokeDasharray="4 4"
      />
      {trendPath ? (
        <Path d={trendPath} fill="none" stroke={colors.text} strokeWidth={1.5} strokeLinejoin="round" />
      ) : null}
      {recentDays.map(
        ({ date, value }, index) =>
          value !== undefined && (
            <Circle
              key={date}
              cx={getX(index)}
              cy={getY(value)}
              r={3.5}
              fill={colors.card}
              stroke={colors.text}
              strokeWidth={1.5}
            />
          ),
      )}
    </>
  );
}

/** Bars and a line for the last 7 days against the goal. A day without an entry is a gap in both. */
export function WeekChart({ summary }: { summary: TrackSummary }): ReactNode {
  const { t } = useTranslation('tracks');
  const { goalLine, formatChartSummary } = useTrackTexts(summary.track);
  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="strong">
          {t('chart.title')}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {goalLine}
        </AppText>
      </View>
      <ChartCanvas height={CHART_HEIGHT} summary={formatChartSummary(summary.recentDays)}>
        {(width) => <WeekDrawing summary={summary} width={width} />}
      </ChartCanvas>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});

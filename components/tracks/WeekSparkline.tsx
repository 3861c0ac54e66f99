import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/context/theme-context';
import { createBarScale } from '@/lib/tracks/bar-scale';
import { isGoalMet } from '@/lib/tracks/goal';
import type { TrackSummary } from '@/lib/tracks/track';

const HEIGHT = 32;
const MIN_BAR_HEIGHT = 3;

/** A bar for each of the last 7 days, and a dot for a day without an entry. Its parent speaks the summary. */
export function WeekSparkline({ summary }: { summary: TrackSummary }): ReactNode {
  const styles = useStyles();
  const scaleValue = createBarScale(summary);
  return (
    <View aria-hidden style={styles.sparkline}>
      {summary.recentDays.map(({ date, value }) =>
        value === undefined ? (
          <View key={date} style={styles.gap} />
        ) : (
          <View
            key={date}
            style={[
              styles.bar,
              isGoalMet(summary.track, value) && styles.metBar,
              { height: Math.max(scaleValue(value) * HEIGHT, MIN_BAR_HEIGHT) },
            ]}
          />
        ),
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, chartColors }) => ({
  sparkline: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, height: HEIGHT },
  bar: { width: 9, borderRadius: 3, backgroundColor: chartColors.mutedAccent },
  metBar: { backgroundColor: colors.accent },
  gap: { width: 3, height: 3, marginHorizontal: 3, borderRadius: 2, backgroundColor: chartColors.gray },
}));

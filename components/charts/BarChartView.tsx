import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedText } from '@/components/ui/FittedText';
import { SPACING } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import type { BarChart } from '@/lib/calculators/charts';
import { createShareScale, getBarColor } from './bar-scale';
import { ChartCard } from './ChartCard';
import { ComparisonBarsView } from './ComparisonBarsView';

const PLOT_HEIGHT = 110;
const VALUE_HEIGHT = 22;
const MAX_COLUMN_COUNT = 5;

export function BarChartView({ visual: { title, bars } }: { visual: BarChart }): ReactNode {
  const { formatText } = useFormatter();
  const { chartColors } = useTheme();
  // More columns would leave no room for their labels.
  if (bars.length > MAX_COLUMN_COUNT)
    return <ComparisonBarsView visual={{ type: 'comparisonBars', title, bars }} />;

  const getShare = createShareScale(bars.map((bar) => bar.value));
  return (
    <ChartCard title={title}>
      <View style={styles.columns}>
        {bars.map((bar, index) => {
          const bottom = getShare(Math.min(0, bar.value)) * PLOT_HEIGHT;
          const height = Math.max(2, getShare(Math.max(0, bar.value)) * PLOT_HEIGHT - bottom);
          const backgroundColor = chartColors[getBarColor(bar, bars)];
          return (
            <View key={index} accessible style={styles.column}>
              <View style={styles.plot}>
                <FittedText variant="label" text={formatText(bar.valueText)} style={styles.text} />
                <View style={[styles.bar, { height, marginBottom: bottom, backgroundColor }]} />
              </View>
              <FittedText
                variant="caption"
                color="secondaryText"
                text={formatText(bar.label)}
                style={styles.text}
              />
            </View>
          );
        })}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.xs },
  column: { flex: 1, gap: 6 },
  plot: { height: PLOT_HEIGHT + VALUE_HEIGHT, justifyContent: 'flex-end', gap: SPACING.xs },
  bar: { alignSelf: 'center', width: '66%', maxWidth: 56, borderRadius: 7 },
  text: { textAlign: 'center' },
});

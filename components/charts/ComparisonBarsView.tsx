import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import type { ComparisonBars } from '@/lib/calculators/charts';
import { AxisLabels } from './AxisLabels';
import { createShareScale, getBarColor } from './bar-scale';
import { ChartCard } from './ChartCard';
import { SpanBar } from './SpanBar';

export function ComparisonBarsView({
  visual: { title, bars, referenceLine },
}: {
  visual: ComparisonBars;
}): ReactNode {
  const { formatText } = useFormatter();
  const getShare = createShareScale([
    referenceLine?.value ?? 0,
    ...bars.flatMap((bar) => [bar.value, bar.target ?? 0]),
  ]);
  return (
    <ChartCard title={title}>
      {bars.map((bar, index) => {
        const [start, end] = [Math.min(0, bar.value), Math.max(0, bar.value)].map(getShare);
        const tickValues = [bar.target, referenceLine?.value].filter((value) => value !== undefined);
        return (
          <View key={index} accessible style={styles.bar}>
            <View style={styles.heading}>
              <AppText
                variant={bar.isHighlighted ? 'strong' : 'body'}
                color={bar.isHighlighted ? 'text' : 'secondaryText'}
                style={styles.label}
              >
                {formatText(bar.label)}
              </AppText>
              <AppText variant="strong" style={styles.value}>
                {formatText(bar.valueText)}
              </AppText>
            </View>
            <SpanBar
              height={10}
              spans={[{ start, end, color: getBarColor(bar, bars) }]}
              ticks={tickValues.map(getShare)}
            />
            {bar.detail && (
              <AppText variant="caption" color="secondaryText">
                {formatText(bar.detail)}
              </AppText>
            )}
          </View>
        );
      })}
      {referenceLine && (
        <AxisLabels
          labels={[{ share: getShare(referenceLine.value), text: formatText(referenceLine.label) }]}
        />
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 5 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  label: { flexGrow: 1, flexShrink: 1, fontSize: 14 },
  value: { flexShrink: 1, marginLeft: 'auto', fontSize: 14 },
});

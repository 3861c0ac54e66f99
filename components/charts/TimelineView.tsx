import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import type { Timeline } from '@/lib/calculators/charts';
import { AxisLabels } from './AxisLabels';
import { ChartCard } from './ChartCard';
import { Legend } from './Legend';
import { SpanBar } from './SpanBar';

export function TimelineView({
  visual: { title, start, end, spans, markers },
}: {
  visual: Timeline;
}): ReactNode {
  const { formatText } = useFormatter();
  const getShare = (position: number): number => (position - start) / (end - start || 1);
  const labels = markers.map(({ position, label, detail }) => ({
    share: getShare(position),
    text: formatText(label),
    detail: detail && formatText(detail),
  }));
  return (
    <ChartCard title={title}>
      <View style={styles.scale}>
        <View style={styles.bar}>
          <SpanBar
            spans={spans.map((span) => ({
              start: getShare(span.start),
              end: getShare(span.end),
              color: span.color,
            }))}
            knobs={labels.map((label) => label.share)}
          />
        </View>
        <AxisLabels labels={labels} />
      </View>
      <Legend items={spans} />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  scale: { gap: 10, paddingTop: SPACING.xs },
  bar: { marginHorizontal: 10 },
});

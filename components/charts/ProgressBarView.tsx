import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import type { ProgressBar } from '@/lib/calculators/charts';
import { AxisLabels } from './AxisLabels';
import { ChartCard } from './ChartCard';
import { Legend, ValueLegend } from './Legend';
import { SpanBar } from './SpanBar';

export function ProgressBarView({ visual }: { visual: ProgressBar }): ReactNode {
  const { title, max, segments, marks = [], startLabel, endLabel, valueText } = visual;
  const { formatText } = useFormatter();
  const sumValues = (count: number): number =>
    segments.slice(0, count).reduce((sum, { value }) => sum + value, 0);
  const scaleMax = Math.max(max, sumValues(segments.length)) || 1;
  const spans = segments.map(({ color }, index) => ({
    start: sumValues(index) / scaleMax,
    end: sumValues(index + 1) / scaleMax,
    color,
  }));
  const ticks = [...marks.map((mark) => mark.value), ...(scaleMax > max ? [max] : [])].map(
    (value) => value / scaleMax,
  );
  const labels = [{ value: 0, label: startLabel }, { value: max, label: endLabel }, ...marks].flatMap(
    ({ value, label }) => (label ? [{ share: value / scaleMax, text: formatText(label) }] : []),
  );
  const hasValues = segments.some((segment) => segment.label && segment.valueText);

  return (
    <ChartCard title={title}>
      {valueText && <AppText variant="section">{formatText(valueText)}</AppText>}
      <View style={styles.scale}>
        <SpanBar spans={spans} ticks={ticks} height={14} />
        {labels.length > 0 && <AxisLabels labels={labels} />}
      </View>
      {hasValues ? <ValueLegend items={segments} /> : <Legend items={segments} />}
    </ChartCard>
  );
}

const styles = StyleSheet.create({ scale: { gap: SPACING.sm } });

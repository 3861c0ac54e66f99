import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import type { Gauge } from '@/lib/calculators/charts';
import { formatNumber } from '@/lib/numbers/format-number';
import { AxisLabels } from './AxisLabels';
import { ChartCard } from './ChartCard';
import { Legend } from './Legend';
import { SpanBar } from './SpanBar';

export function GaugeView({ visual }: { visual: Gauge }): ReactNode {
  const { min, value, valueText, bands, activeBandIndex, title } = visual;
  const { formatText, locale } = useFormatter();
  const getShare = (position: number): number => (position - min) / (bands[bands.length - 1].end - min);
  const spans = bands.map(({ end, color }, index) => ({
    start: getShare(bands[index - 1]?.end ?? min),
    end: getShare(end),
    color,
  }));
  const boundaries = bands.slice(0, -1).map(({ end }) => ({
    share: getShare(end),
    text: formatNumber(end, locale, { significantDigits: 4 }),
  }));

  return (
    <ChartCard title={title}>
      <View accessible style={styles.reading}>
        <AppText variant="title">{formatText(valueText)}</AppText>
        <AppText color="secondaryText">{formatText(bands[activeBandIndex].label)}</AppText>
      </View>
      <View style={styles.scale}>
        <SpanBar spans={spans} knobs={[getShare(value)]} />
        <AxisLabels labels={boundaries} />
      </View>
      <Legend items={bands.map((band, index) => ({ ...band, isEmphasized: index === activeBandIndex }))} />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  reading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  scale: { gap: SPACING.sm },
});

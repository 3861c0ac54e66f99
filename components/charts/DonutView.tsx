import { arc, pie } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { estimateTextWidth, fitFontSize } from '@/lib/text/text-width';
import { SPACING } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import type { Donut } from '@/lib/calculators/charts';
import { createPercentOutput } from '@/lib/text/outputs';
import { ChartCard, ChartText } from './ChartCard';
import { ValueLegend } from './Legend';

const OUTER_RADIUS = 46;
const RING_WIDTH = 13;
const SIZE = OUTER_RADIUS * 2;
const INNER_RADIUS = OUTER_RADIUS - RING_WIDTH;

export function DonutView({ visual: { title, slices, centerText, total } }: { visual: Donut }): ReactNode {
  const { formatText } = useFormatter();
  const { chartColors, colors } = useTheme();
  const values = slices.map((slice) => Math.max(0, slice.value));
  const sum = values.reduce((left, right) => left + right, 0);
  const text = formatText(centerText ?? createPercentOutput(sum > 0 ? (values[0] / sum) * 100 : 0, 0));
  const fontSize = fitFontSize(estimateTextWidth(text), INNER_RADIUS * 2 - 8, 8, 17);
  const paths = pie()
    .sortValues(null)(values)
    .map((angles) => arc()({ ...angles, innerRadius: INNER_RADIUS, outerRadius: OUTER_RADIUS }) ?? '');

  return (
    <ChartCard title={title}>
      <View style={styles.row}>
        <Svg
          width={SIZE}
          height={SIZE}
          viewBox={`${-OUTER_RADIUS} ${-OUTER_RADIUS} ${SIZE} ${SIZE}`}
          aria-hidden
        >
          {sum === 0 && (
            <Circle
              r={OUTER_RADIUS - RING_WIDTH / 2}
              stroke={colors.track}
              strokeWidth={RING_WIDTH}
              fill="none"
            />
          )}
          {paths.map((path, index) => (
            <Path key={index} d={path} fill={chartColors[slices[index].color]} />
          ))}
          <ChartText text={text} y={fontSize * 0.36} fontSize={fontSize} weight="bold" color="text" />
        </Svg>
        <View style={styles.legend}>
          <ValueLegend items={total ? [...slices, total] : slices} />
        </View>
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  legend: { flexGrow: 1, flexBasis: 180 },
});

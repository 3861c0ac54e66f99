import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import type { ChartColor } from '@/constants/colors';
import { createStylesHook, useTheme } from '@/context/theme-context';

/** All positions are shares of the bar's width, from 0 to 1. */
type Props = {
  spans: { start: number; end: number; color: ChartColor }[];
  /** Thin lines across the bar. */
  ticks?: number[];
  /** Rings on the bar. */
  knobs?: number[];
  height?: number;
};

function toPercentage(share: number): DimensionValue {
  return `${Math.min(1, Math.max(0, share || 0)) * 100}%`;
}

/** The horizontal bar that gauges, progress bars, comparison bars and timelines are made of. */
export function SpanBar({ spans, ticks, knobs, height = 12 }: Props): ReactNode {
  const { chartColors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.track, { height, borderRadius: height / 2 }]}>
        {spans.map(
          ({ start, end, color }, index) =>
            end > start && (
              <View
                key={index}
                style={[
                  styles.span,
                  index > 0 && spans[index - 1].end === start && spans.length <= 24 && styles.adjacentSpan,
                  {
                    left: toPercentage(start),
                    width: toPercentage(end - start),
                    backgroundColor: chartColors[color],
                  },
                ]}
              />
            ),
        )}
      </View>
      {ticks?.map((share, index) => (
        <View key={index} style={[styles.tick, { left: toPercentage(share) }]} />
      ))}
      {knobs?.map((share, index) => (
        <View key={index} style={[styles.knob, { left: toPercentage(share) }]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { justifyContent: 'center' },
  track: { backgroundColor: colors.track, overflow: 'hidden' },
  span: { position: 'absolute', top: 0, bottom: 0, minWidth: 3 },
  adjacentSpan: { borderLeftWidth: 1.5, borderLeftColor: colors.card },
  tick: { position: 'absolute', top: -3, bottom: -3, width: 2, marginLeft: -1, backgroundColor: colors.text },
  knob: {
    position: 'absolute',
    width: 20,
    height: 20,
    marginLeft: -10,
    borderRadius: 10,
    borderWidth: 4,
    borderColor: colors.text,
    backgroundColor: colors.card,
  },
}));

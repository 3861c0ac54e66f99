import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ChartCard } from '@/components/charts/ChartCard';
import { ValueLegend } from '@/components/charts/Legend';
import { useMeasuredWidth } from '@/components/ui/use-measured-width';
import { SPACING } from '@/constants/tokens';
import { useTheme } from '@/context/theme-context';
import type { GlassRow } from '@/lib/calculators/health/diagrams';

const MAX_COLUMN_COUNT = 12;
const MAX_GLASS_WIDTH = 44;

// A glass is drawn in a box of 30 by 40 units.
const OUTLINE_PATH = 'M2 2 H28 L24.6 36 Q24.4 38.5 22 38.5 H8 Q5.6 38.5 5.4 36 Z';
const GLASS_ASPECT_RATIO = 30 / 40;

/** `startLevel` and `endLevel` run from 0 for an empty glass to 1 for a full one. */
function createLiquidPath(startLevel: number, endLevel: number): string {
  const [lower, upper] = [startLevel, endLevel].map((level) => ({
    y: 36 - 29 * level,
    halfWidth: 7.2 + 2.9 * level,
  }));
  return `M${15 - lower.halfWidth} ${lower.y} H${15 + lower.halfWidth} L${15 + upper.halfWidth} ${upper.y} H${15 - upper.halfWidth} Z`;
}

type GlassProps = { index: number; width: number; shares: GlassRow['shares'] };

function Glass({ index, width, shares }: GlassProps): ReactNode {
  const { colors, chartColors } = useTheme();
  const getLevelAfter = (shareCount: number): number => {
    const cumulativeAmount = shares.slice(0, shareCount).reduce((sum, share) => sum + share.amount, 0);
    return Math.min(Math.max(cumulativeAmount - index, 0), 1);
  };
  return (
    <Svg width={width} height={width / GLASS_ASPECT_RATIO} viewBox="0 0 30 40">
      <Path
        d={OUTLINE_PATH}
        fill={colors.field}
        stroke={chartColors.gray}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {shares.map(({ color }, shareIndex) => (
        <Path
          key={color}
          d={createLiquidPath(getLevelAfter(shareIndex), getLevelAfter(shareIndex + 1))}
          fill={chartColors[color]}
        />
      ))}
    </Svg>
  );
}

export function GlassRowView({ visual: { title, glassCount, shares } }: { visual: GlassRow }): ReactNode {
  const [width, handleLayout] = useMeasuredWidth();
  const columnCount = Math.ceil(glassCount / Math.ceil(glassCount / MAX_COLUMN_COUNT));
  const glassWidth = Math.min(Math.floor(width / columnCount), MAX_GLASS_WIDTH);
  return (
    <ChartCard title={title}>
      <View aria-hidden onLayout={handleLayout}>
        <View style={[styles.glasses, { width: glassWidth * columnCount }]}>
          {Array.from({ length: glassCount }, (_, index) => (
            <Glass key={index} index={index} width={glassWidth} shares={shares} />
          ))}
        </View>
      </View>
      <ValueLegend items={shares} />
    </ChartCard>
  );
}

const styles = StyleSheet.create({ glasses: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm } });

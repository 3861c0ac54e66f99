import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { ChartCard } from '@/components/charts/ChartCard';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import type { PaintCans } from '@/lib/calculators/home/diagrams';
import { createMessage } from '@/lib/text/display-text';
import { createIntegerOutput } from '@/lib/text/outputs';

/** Above this count, the full cans are drawn as one can and a multiplier. */
const MAX_DRAWN_CAN_COUNT = 10;
const PAINT_HEIGHT = 40;
const PAINT_BOTTOM = 67;

function PaintCan({ usedShare }: { usedShare: number }): ReactNode {
  const { colors } = useTheme();
  const paintHeight = PAINT_HEIGHT * usedShare;
  return (
    <Svg width={54} height={72}>
      <Path d="M7 20C7 -2 47 -2 47 20" fill="none" stroke={colors.secondaryText} strokeWidth={1.5} />
      <Rect
        x={4}
        y={21}
        width={46}
        height={50}
        rx={6}
        fill={colors.field}
        stroke={colors.secondaryText}
        strokeWidth={1.5}
      />
      <Rect
        x={8}
        y={PAINT_BOTTOM - paintHeight}
        width={38}
        height={paintHeight}
        rx={3}
        fill={colors.accent}
      />
      <Rect x={1} y={18} width={52} height={6} rx={3} fill={colors.secondaryText} />
    </Svg>
  );
}

export function PaintCansView({ visual }: { visual: PaintCans }): ReactNode {
  const { title, canCount, lastCanShare, caption } = visual;
  const { formatText } = useFormatter();
  const fullCanCount = canCount - 1;
  const summary = formatText(createIntegerOutput(canCount, { unitLabel: 'cans' }));
  return (
    <ChartCard title={title}>
      <View accessible role="img" aria-label={summary} style={styles.cans}>
        {canCount > MAX_DRAWN_CAN_COUNT ? (
          <>
            <PaintCan usedShare={1} />
            <AppText variant="title" style={styles.multiplier}>
              {formatText(
                createMessage('labels.canMultiplier', { total: createIntegerOutput(fullCanCount) }),
              )}
            </AppText>
          </>
        ) : (
          Array.from({ length: fullCanCount }, (_, index) => <PaintCan key={index} usedShare={1} />)
        )}
        <PaintCan usedShare={lastCanShare} />
      </View>
      <AppText color="secondaryText">{formatText(caption)}</AppText>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  cans: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: SPACING.sm },
  multiplier: { marginBottom: SPACING.md, marginRight: SPACING.sm },
});

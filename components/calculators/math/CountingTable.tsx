import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChartCard } from '@/components/charts/ChartCard';
import { AppText } from '@/components/ui/AppText';
import { FittedText } from '@/components/ui/FittedText';
import { TileGrid } from '@/components/ui/TileGrid';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import { createStylesHook } from '@/context/theme-context';
import type { CountingGrid } from '@/lib/calculators/math/diagrams';

export function CountingTable({ visual }: { visual: CountingGrid }): ReactNode {
  const styles = useStyles();
  const { formatText } = useFormatter();
  return (
    <ChartCard>
      <TileGrid>
        {visual.cells.map(({ title, formula, count, example, isSelected }) => (
          <View
            key={formula}
            accessible
            aria-selected={isSelected}
            style={[styles.cell, isSelected && styles.selected]}
          >
            <FittedText variant="label" color={isSelected ? 'accent' : 'text'} text={formatText(title)} />
            <FittedText variant="section" text={formatText(count)} />
            <AppText variant="caption">{formula}</AppText>
            <AppText variant="caption" color="secondaryText">
              {formatText(example)}
            </AppText>
          </View>
        ))}
      </TileGrid>
    </ChartCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cell: {
    flexGrow: 1,
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));

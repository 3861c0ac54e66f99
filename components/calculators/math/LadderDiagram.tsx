import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChartCard } from '@/components/charts/ChartCard';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import { createStylesHook } from '@/context/theme-context';
import type { DivisionLadder } from '@/lib/calculators/math/diagrams';

export function LadderDiagram({ visual }: { visual: DivisionLadder }): ReactNode {
  const styles = useStyles();
  const { formatText, translate } = useFormatter();
  return (
    <ChartCard>
      <View>
        <View style={styles.row}>
          <AppText variant="label" color="secondaryText" style={[styles.cell, styles.factor]}>
            {translate('labels.ladderFactor')}
          </AppText>
          <AppText variant="label" color="secondaryText" style={styles.cell}>
            {translate('labels.ladderDividend')}
          </AppText>
        </View>
        {visual.steps.map(({ factor, dividend }, index) => (
          <View key={index} accessible style={styles.row}>
            <AppText variant="strong" color="accent" style={[styles.cell, styles.factor]}>
              {factor && formatText(factor)}
            </AppText>
            <AppText variant="strong" style={[styles.cell, factor && styles.bracket]}>
              {formatText(dividend)}
            </AppText>
          </View>
        ))}
      </View>
    </ChartCard>
  );
}

const useStyles = createStylesHook(({ chartColors }) => ({
  row: { flexDirection: 'row' },
  cell: { flex: 3, paddingVertical: 6, paddingHorizontal: SPACING.sm },
  factor: { flex: 2, textAlign: 'right' },
  bracket: { borderLeftWidth: 2, borderBottomWidth: 2, borderColor: chartColors.mutedAccent },
}));

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChartCard } from '@/components/charts/ChartCard';
import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/context/preferences';
import type { Formula } from '@/lib/calculators/math/diagrams';

export function FormulaLine({ visual }: { visual: Formula }): ReactNode {
  return (
    <ChartCard>
      <AppText variant="section" style={styles.formula}>
        {useFormatter().formatText(visual.text)}
      </AppText>
    </ChartCard>
  );
}

const styles = StyleSheet.create({ formula: { textAlign: 'center' } });

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColorDot } from '@/components/charts/Legend';
import { AppText } from '@/components/ui/AppText';
import { FittedText } from '@/components/ui/FittedText';
import type { ChartColor } from '@/constants/colors';
import { SPACING } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import type { DisplayText } from '@/lib/text/display-text';

type Props = { color: ChartColor; labelKey: string; value: DisplayText; hintKey?: string };

/** Names the line of the same color in a drawing. */
export function MeasureLabel({ color, labelKey, value, hintKey }: Props): ReactNode {
  const { translate, formatText } = useFormatter();
  return (
    <View accessible>
      <View style={styles.heading}>
        <ColorDot color={color} />
        <FittedText text={translate(labelKey)} variant="label" color="secondaryText" style={styles.label} />
      </View>
      <AppText variant="title">{formatText(value)}</AppText>
      {hintKey && (
        <AppText variant="caption" color="secondaryText">
          {translate(hintKey)}
        </AppText>
      )}
    </View>
  );
}

/** A drawing on the left and its labels on the right. */
export function LabelledFigure({ figure, children }: { figure: ReactNode; children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.column}>{figure}</View>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  column: { flex: 1, gap: SPACING.md },
});

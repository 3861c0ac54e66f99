import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { ChartColor } from '@/constants/colors';
import { SPACING } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import type { DisplayText } from '@/lib/text/display-text';

type Item = { label?: DisplayText; color?: ChartColor; valueText?: DisplayText; isEmphasized?: boolean };

export function ColorDot({ color }: { color?: ChartColor }): ReactNode {
  const { chartColors } = useTheme();
  return <View style={[styles.dot, color && { backgroundColor: chartColors[color] }]} />;
}

/** Labels that wrap in a line. Items without a label, and repeated labels, are left out. */
export function Legend({ items }: { items: Item[] }): ReactNode {
  const { formatText } = useFormatter();
  const itemsByText = new Map(
    items.flatMap((item) => (item.label ? [[formatText(item.label), item] as const] : [])),
  );
  if (itemsByText.size === 0) return null;
  return (
    <View style={styles.legend}>
      {[...itemsByText].map(([text, { color, isEmphasized }]) => (
        <View key={text} style={styles.item}>
          <ColorDot color={color} />
          <AppText
            variant={isEmphasized ? 'strong' : 'caption'}
            color={isEmphasized ? 'text' : 'secondaryText'}
            style={styles.legendText}
          >
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** One line for each labelled item, with its value on the right. */
export function ValueLegend({ items }: { items: Item[] }): ReactNode {
  const { formatText } = useFormatter();
  return (
    <View style={styles.valueLegend}>
      {items.map(
        ({ label, color, valueText }, index) =>
          label && (
            <View key={index} accessible style={[styles.item, styles.valueItem]}>
              <View style={[styles.item, styles.valueLabel]}>
                <ColorDot color={color} />
                <AppText color="secondaryText" style={styles.valueText}>
                  {formatText(label)}
                </AppText>
              </View>
              {valueText && (
                <AppText variant="strong" style={[styles.valueText, styles.value]}>
                  {formatText(valueText)}
                </AppText>
              )}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: 5 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  legendText: { flexShrink: 1, fontSize: 12, lineHeight: 16 },
  valueLegend: { gap: 6 },
  valueItem: { flexWrap: 'wrap', rowGap: 0 },
  valueLabel: { flexGrow: 1, flexShrink: 1 },
  valueText: { flexShrink: 1, fontSize: 14 },
  value: { marginLeft: 'auto', textAlign: 'right' },
});

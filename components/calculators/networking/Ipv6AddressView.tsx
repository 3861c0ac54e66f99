import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChartCard } from '@/components/charts/ChartCard';
import { Legend } from '@/components/charts/Legend';
import { AppText } from '@/components/ui/AppText';
import { StatTile } from '@/components/ui/StatTile';
import { addOpacity } from '@/constants/app-theme';
import { SPACING } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import type { Ipv6AddressDiagram } from '@/lib/calculators/networking/diagrams';

type GroupProps = { digits: string; firstBit: number; fields: Ipv6AddressDiagram['fields'] };

const BITS_PER_GROUP = 16;

/** The tint is split by bits, so a boundary such as /50 falls inside a digit. */
function Group({ digits, firstBit, fields }: GroupProps): ReactNode {
  const { chartColors } = useTheme();
  return (
    <View style={styles.group}>
      <View style={[StyleSheet.absoluteFill, styles.line]}>
        {fields.map(({ color, startBit, endBit }) => {
          const bitCount = Math.min(endBit, firstBit + BITS_PER_GROUP) - Math.max(startBit, firstBit);
          const tint = {
            backgroundColor: addOpacity(chartColors[color], 0.16),
            borderColor: chartColors[color],
          };
          return bitCount > 0 && <View key={color} style={[styles.field, tint, { flex: bitCount }]} />;
        })}
      </View>
      {[...digits].map((digit, index) => (
        <AppText key={index} variant="section" maxFontSizeMultiplier={1.2} style={styles.digit}>
          {digit}
        </AppText>
      ))}
    </View>
  );
}

export function Ipv6AddressView({
  visual: { groups, fields, addressOutputs },
}: {
  visual: Ipv6AddressDiagram;
}): ReactNode {
  const { translate, formatSegments } = useFormatter();
  return (
    <>
      <ChartCard>
        <View accessible role="img" aria-label={groups.join(':')} style={styles.groups}>
          {groups.map((digits, index) => (
            <Group key={index} digits={digits} firstBit={index * BITS_PER_GROUP} fields={fields} />
          ))}
        </View>
        <Legend items={fields} />
      </ChartCard>
      {Object.entries(addressOutputs).map(([key, output]) => (
        <View key={key}>
          <StatTile label={translate(`outputs.${key}`)} segments={formatSegments(output)} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  group: { flexDirection: 'row', flexGrow: 1, flexBasis: '21%', borderRadius: 8, overflow: 'hidden' },
  line: { flexDirection: 'row' },
  field: { borderBottomWidth: 3 },
  digit: { flex: 1, textAlign: 'center', paddingVertical: 10 },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChartCard } from '@/components/charts/ChartCard';
import { ValueLegend } from '@/components/charts/Legend';
import { Icon } from '@/components/ui/Icon';
import { RADIUS, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/context/theme-context';
import type { BatteryCharge } from '@/lib/calculators/vehicle/diagrams';
import { createMessage } from '@/lib/text/display-text';

/** A narrower part of the battery has no room for the charging icon. */
const MIN_ICON_PERCENT = 12;

export function BatteryChargeView({ visual }: { visual: BatteryCharge }): ReactNode {
  const styles = useStyles();
  const addedPercent = visual.targetPercent - visual.startPercent;
  return (
    <ChartCard>
      <View aria-hidden style={styles.battery}>
        <View style={styles.case}>
          <View style={styles.capacity}>
            <View style={[styles.startCharge, { width: `${visual.startPercent}%` }]} />
            <View style={[styles.addedCharge, { width: `${addedPercent}%` }]}>
              {addedPercent >= MIN_ICON_PERCENT && <Icon name="flash" size={24} color="onAccent" />}
            </View>
          </View>
        </View>
        <View style={styles.terminal} />
      </View>
      <ValueLegend
        items={[
          { label: createMessage('inputs.startChargePercent'), color: 'gray', valueText: visual.startText },
          { label: createMessage('labels.added'), color: 'accent', valueText: visual.addedText },
        ]}
      />
    </ChartCard>
  );
}

const useStyles = createStylesHook(({ colors, chartColors }) => ({
  battery: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  case: {
    flex: 1,
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: chartColors.gray,
  },
  capacity: {
    height: 52,
    flexDirection: 'row',
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  startCharge: { backgroundColor: chartColors.gray },
  addedCharge: { alignItems: 'center', justifyContent: 'center', backgroundColor: chartColors.accent },
  terminal: {
    width: 6,
    height: 22,
    borderTopRightRadius: 4,
    borderBottomRightRadius: 4,
    backgroundColor: chartColors.gray,
  },
}));

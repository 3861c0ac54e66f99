import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShownInputs } from '@/components/calculator/CalculatorForm';
import { CalculatorLayout } from '@/components/calculator/CalculatorLayout';
import { FieldList } from '@/components/calculator/fields/FieldList';
import { ResultDetails } from '@/components/calculator/ResultDetails';
import { ResultPanel } from '@/components/calculator/ResultPanel';
import { Card } from '@/components/ui/Card';
import { Deferred } from '@/components/ui/Deferred';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/tokens';
import { useCalculatorSession } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';

export function TimeZoneScreen(): ReactNode {
  const { store, setFormValues } = useCalculatorSession();
  const { translate } = useFormatter();
  const { fromZone, toZone, ...timeInputs } = useShownInputs();

  function swapZones(): void {
    const { formValues } = store.getState();
    setFormValues({ fromZone: formValues.toZone, toZone: formValues.fromZone });
  }

  return (
    <CalculatorLayout>
      <ResultPanel />
      <Card>
        <View style={styles.zones}>
          <View style={styles.zoneFields}>
            <FieldList inputs={{ fromZone, toZone }} />
          </View>
          <IconButton
            icon="swap-vertical"
            variant="primary"
            label={translate('labels.swapZones')}
            onPress={swapZones}
            style={styles.swapButton}
          />
        </View>
        <FieldList inputs={timeInputs} />
      </Card>
      <Deferred>
        <ResultDetails />
      </Deferred>
    </CalculatorLayout>
  );
}

const styles = StyleSheet.create({
  zones: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  zoneFields: { flex: 1 },
  // Centers the button between the two boxes, which start below the first label.
  swapButton: { marginTop: SPACING.xl },
});

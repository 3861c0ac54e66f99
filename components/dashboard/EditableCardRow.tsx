import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { CalculatorIcon } from '@/components/catalog/CalculatorIcon';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useCardStyles } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/tokens';
import { useCalculatorFormatter } from '@/context/preferences';
import type { DashboardCard } from '@/lib/database/dashboard-cards';
import { getCalculatorName } from '@/lib/results/describe-result';

type Props = {
  card: DashboardCard;
  /** `offset` is −1 for up and 1 for down. */
  onMove: (offset: number) => void;
  onSwap: () => void;
  onUnpin: () => void;
};

export function EditableCardRow({
  card: { calculatorId, result },
  onMove,
  onSwap,
  onUnpin,
}: Props): ReactNode {
  const { t } = useTranslation('dashboard');
  const { surface } = useCardStyles();
  const formatter = useCalculatorFormatter(calculatorId, result?.currencyCode);
  const name = getCalculatorName(formatter);
  return (
    <View testID="editable-card" style={[surface, styles.row]}>
      <View style={styles.fill}>
        <Sortable.Handle>
          <View
            accessible
            aria-label={name}
            accessibilityActions={[
              { name: 'moveUp', label: t('editing.moveUp') },
              { name: 'moveDown', label: t('editing.moveDown') },
            ]}
            onAccessibilityAction={({ nativeEvent }) => onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)}
            style={styles.handle}
          >
            <Icon name="reorder-two" color="secondaryText" />
            <CalculatorIcon calculatorId={calculatorId} size={34} />
            <View style={styles.fill}>
              <FittedText variant="strong" text={name} />
              <AppText variant="caption" color="secondaryText" numberOfLines={2}>
                {result ? formatter.formatText(result.primaryOutput) : t('noResult')}
              </AppText>
            </View>
          </View>
        </Sortable.Handle>
      </View>
      <Button
        variant="text"
        label={t('editing.swapCard', { name })}
        text={t('editing.swap')}
        onPress={onSwap}
      />
      <IconButton icon="close" variant="plain" label={t('editing.unpinCard', { name })} onPress={onUnpin} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  handle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 64, padding: SPACING.sm },
});

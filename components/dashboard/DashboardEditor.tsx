import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { CalculatorPicker } from '@/components/catalog/CalculatorPicker';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/tokens';
import { useMutationRunner } from '@/context/database';
import { useServices } from '@/context/services';
import { showSnackbar } from '@/context/snackbar';
import { reorderCards, swapCard, unpinCalculator, type DashboardCard } from '@/lib/database/dashboard-cards';
import { EditableCardRow } from './EditableCardRow';

/** One list of all cards. Each change is stored at once. */
export function DashboardEditor({ cards }: { cards: DashboardCard[] }): ReactNode {
  const { t } = useTranslation(['dashboard', 'calculator']);
  const { playHaptic } = useServices();
  const runMutation = useMutationRunner();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [swappedId, setSwappedId] = useState<string>();
  // The grid keeps a dragged order by itself; a new key returns it to the stored order after a failed write.
  const [failureCount, setFailureCount] = useState(0);

  async function moveCard(fromIndex: number, toIndex: number): Promise<void> {
    if (toIndex < 0 || toIndex === fromIndex) return;
    const calculatorIds = cards.map((card) => card.calculatorId);
    calculatorIds.splice(toIndex, 0, ...calculatorIds.splice(fromIndex, 1));
    const outcome = await runMutation(reorderCards, calculatorIds);
    if (!outcome.isSuccess) setFailureCount((count) => count + 1);
  }

  async function unpinCard(calculatorId: string): Promise<void> {
    const outcome = await runMutation(unpinCalculator, calculatorId);
    if (outcome.isSuccess) showSnackbar(t('editing.unpinned'));
  }

  async function replaceCard(calculatorId: string, replacementId: string): Promise<void> {
    const outcome = await runMutation(swapCard, { calculatorId, replacementId });
    if (outcome.isSuccess && outcome.value === 'alreadyPinned')
      showSnackbar(t('calculator:actions.alreadyPinned'));
  }

  return (
    <GestureHandlerRootView>
      <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <AppText color="secondaryText">{t('editing.hint')}</AppText>
        <Sortable.Grid
          key={failureCount}
          data={cards}
          keyExtractor={(card) => card.calculatorId}
          columns={1}
          rowGap={SPACING.sm}
          customHandle
          overDrag="vertical"
          activeItemScale={1.02}
          scrollableRef={scrollViewRef}
          onDragStart={() => playHaptic('drag')}
          onDragEnd={({ fromIndex, toIndex }) => void moveCard(fromIndex, toIndex)}
          renderItem={({ item, index }) => (
            <EditableCardRow
              card={item}
              onMove={(offset) => void moveCard(index, index + offset)}
              onSwap={() => setSwappedId(item.calculatorId)}
              onUnpin={() => void unpinCard(item.calculatorId)}
            />
          )}
        />
      </Animated.ScrollView>
      {swappedId ? (
        <CalculatorPicker
          title={t('editing.swapTitle')}
          selectedId={swappedId}
          onSelect={(replacementId) => void replaceCard(swappedId, replacementId)}
          onClose={() => setSwappedId(undefined)}
        />
      ) : null}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl, gap: SPACING.md },
});

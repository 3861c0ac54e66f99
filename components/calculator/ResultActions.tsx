import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { AfterFirstFrame } from '@/components/ui/Deferred';
import { IconButton } from '@/components/ui/IconButton';
import { estimateTextWidth } from '@/lib/text/text-width';
import { MIN_TOUCH_SIZE, SPACING, TEXT_VARIANTS } from '@/constants/tokens';
import { useCalculatorSession, useSessionState } from '@/context/calculator-session';
import { useLiveQuery } from '@/context/database';
import { useFormatter } from '@/context/preferences';
import { useCopyText } from '@/context/use-copy-text';
import type { ValidEvaluation } from '@/lib/calculators/define-calculator';
import { listPinnedCalculatorIds } from '@/lib/database/dashboard-cards';
import { formatPlainValue } from '@/lib/text/plain-value';
import { MissingRatePrompt } from './MissingRatePrompt';
import { useSaveResult } from './use-save-result';

type Props = {
  /** Defaults to the primary value without grouping or unit. */
  getCopyText?: (evaluation: ValidEvaluation) => string;
};

/** The margins, paddings, icons and Copy button that share the line. Where both labels do not fit, Pin shows its icon only. */
const WIDTH_AROUND_LABELS = 210;

function ActionButtons({ getCopyText }: Props): ReactNode {
  const { t } = useTranslation('calculator');
  const { calculatorId, store } = useCalculatorSession();
  const formatter = useFormatter();
  const copyText = useCopyText();
  const { width, fontScale } = useWindowDimensions();
  const { saveCurrentResult, pinCurrentResult } = useSaveResult();
  const status = useSessionState((state) => state.evaluation.status);
  const isPinned = useLiveQuery(listPinnedCalculatorIds).data?.includes(calculatorId);

  function copyResult(): void {
    const { evaluation } = store.getState();
    if (evaluation.status !== 'ok') return;
    copyText(
      getCopyText?.(evaluation) ??
        formatPlainValue(evaluation.outputs[evaluation.primaryKey], formatter).value,
    );
  }

  if (status === 'missingRate') return <MissingRatePrompt />;
  const isDisabled = status !== 'ok';
  const pinLabel = t(isPinned ? 'actions.pinned' : 'actions.pin');
  const labelsWidth = estimateTextWidth(t('actions.save') + pinLabel) * TEXT_VARIANTS.strong.size * fontScale;
  const fitsPinLabel = labelsWidth + WIDTH_AROUND_LABELS <= width;
  return (
    <View style={styles.actions}>
      <View style={styles.buttons}>
        <Button
          variant="gradientPrimary"
          icon="bookmark-outline"
          label={t('actions.save')}
          disabled={isDisabled}
          onPress={saveCurrentResult}
        />
        <Button
          variant="gradientSecondary"
          icon={isPinned ? 'checkmark' : 'pin-outline'}
          text={fitsPinLabel ? pinLabel : ''}
          label={pinLabel}
          disabled={isDisabled}
          onPress={pinCurrentResult}
        />
      </View>
      <IconButton
        icon="copy-outline"
        variant="plain"
        color="onGradient"
        label={t('actions.copyResult')}
        disabled={isDisabled}
        onPress={copyResult}
      />
    </View>
  );
}

/** Save, Pin and Copy for a GradientPanel, or the prompt to add a missing exchange rate. */
export function ResultActions(props: Props): ReactNode {
  return (
    <AfterFirstFrame fallback={<View style={styles.actions} />}>
      <ActionButtons {...props} />
    </AfterFirstFrame>
  );
}

export function CompactSaveButton(): ReactNode {
  const { t } = useTranslation('calculator');
  const { saveCurrentResult } = useSaveResult();
  const hasResult = useSessionState((state) => state.evaluation.status === 'ok');
  return (
    <IconButton
      icon="bookmark-outline"
      variant="plain"
      color="onGradient"
      label={t('actions.saveResult')}
      disabled={!hasResult}
      onPress={saveCurrentResult}
    />
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: 10,
    marginRight: -SPACING.md,
  },
  buttons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

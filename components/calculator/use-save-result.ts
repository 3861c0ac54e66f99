import { useTranslation } from 'react-i18next';
import { useKeypad } from '@/components/keypad/keypad-controller';
import { openNoteDialog } from '@/components/results/note-dialog-store';
import { useCalculatorSession } from '@/context/calculator-session';
import { useMutationRunner } from '@/context/database';
import { useServices } from '@/context/services';
import { showSnackbar } from '@/context/snackbar';
import { MAX_CARD_COUNT } from '@/lib/dashboard/sections';
import { pinCalculator } from '@/lib/database/dashboard-cards';
import { saveResult } from '@/lib/database/saved-results';

const PIN_MESSAGE_KEYS = {
  pinned: 'actions.pinnedToDashboard',
  alreadyPinned: 'actions.alreadyPinned',
  dashboardFull: 'actions.dashboardFull',
} as const;

export function useSaveResult(): {
  saveCurrentResult: () => Promise<void>;
  pinCurrentResult: () => Promise<void>;
} {
  const { t } = useTranslation('calculator');
  const { store, getSnapshot } = useCalculatorSession();
  const { closeKeypad } = useKeypad();
  const { playHaptic } = useServices();
  const runMutation = useMutationRunner();

  return {
    async saveCurrentResult() {
      const snapshot = getSnapshot();
      if (!snapshot) return;
      closeKeypad();
      const outcome = await runMutation(saveResult, snapshot);
      if (!outcome.isSuccess) return;
      playHaptic('success');
      store.setState({ lastSavedResult: snapshot });
      showSnackbar(t('actions.saved'), {
        label: t('actions.addNote'),
        onPress: () => openNoteDialog(outcome.value),
      });
    },
    async pinCurrentResult() {
      const snapshot = getSnapshot();
      if (!snapshot) return;
      closeKeypad();
      const outcome = await runMutation(pinCalculator, snapshot);
      if (!outcome.isSuccess) return;
      if (outcome.value === 'pinned') playHaptic('success');
      showSnackbar(t(PIN_MESSAGE_KEYS[outcome.value], { limit: MAX_CARD_COUNT }));
    },
  };
}

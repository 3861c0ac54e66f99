import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeypad } from '@/components/keypad/keypad-controller';
import { ExportDialog } from '@/components/results/ExportDialog';
import { IconButton } from '@/components/ui/IconButton';
import { useCalculatorSession, useSessionState } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { useServices } from '@/context/services';
import { showSnackbar } from '@/context/snackbar';
import { createShareText } from '@/lib/export/share-text';
import { createSingleResultSource, type ExportSource } from '@/lib/export/export-source';

/** The header's Export and Share buttons, for the current result. */
export function ShareActions(): ReactNode {
  const { t } = useTranslation(['calculator', 'history']);
  const { getSnapshot } = useCalculatorSession();
  const { shareText, getCurrentTime } = useServices();
  const { closeKeypad } = useKeypad();
  const formatter = useFormatter();
  const hasResult = useSessionState((state) => state.evaluation.status === 'ok');
  const [exportSource, setExportSource] = useState<ExportSource>();

  function exportResult(): void {
    const snapshot = getSnapshot();
    closeKeypad();
    setExportSource(snapshot && createSingleResultSource(snapshot, getCurrentTime()));
  }

  function shareResult(): void {
    const snapshot = getSnapshot();
    if (!snapshot) return;
    closeKeypad();
    shareText(createShareText(snapshot, formatter)).catch(() =>
      showSnackbar(t('history:export.shareFailed')),
    );
  }

  return (
    <>
      <IconButton
        icon="download-outline"
        label={t('actions.export')}
        disabled={!hasResult}
        onPress={exportResult}
      />
      <IconButton
        icon="share-outline"
        label={t('actions.share')}
        disabled={!hasResult}
        onPress={shareResult}
      />
      {exportSource && <ExportDialog source={exportSource} onClose={() => setExportSource(undefined)} />}
    </>
  );
}

import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { AppDialog } from '@/components/ui/AppDialog';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { usePaperTheme } from '@/components/ui/use-paper-theme';
import { RADIUS } from '@/constants/tokens';
import { usePreferences } from '@/context/preferences';
import { useServices } from '@/context/services';
import { SharingUnavailableError } from '@/lib/device/device-services';
import { exportResults, type ExportFormat } from '@/lib/export/export-results';
import type { ExportSource } from '@/lib/export/export-source';
import { MAX_PDF_ROW_COUNT } from '@/lib/export/pdf';

/** Offers CSV or PDF, shows the export's progress, and closes once the share sheet has closed. */
export function ExportDialog({ source, onClose }: { source: ExportSource; onClose: () => void }): ReactNode {
  const { t } = useTranslation('history');
  const { i18n, locale, regionCode } = usePreferences();
  const theme = usePaperTheme();
  const services = useServices();
  const [abortController] = useState(() => new AbortController());
  const [exportedCount, setExportedCount] = useState<number>();
  const [error, setError] = useState<string>();
  const isTooLongForPdf = source.resultCount > MAX_PDF_ROW_COUNT;
  useEffect(() => () => abortController.abort(), [abortController]);

  function startExport(format: ExportFormat): void {
    setError(undefined);
    setExportedCount(0);
    const { signal } = abortController;
    exportResults({
      source,
      format,
      i18n,
      locale,
      regionCode,
      services,
      signal,
      onProgress: setExportedCount,
    }).then(
      () => signal.aborted || onClose(),
      (failure: unknown) => {
        setExportedCount(undefined);
        setError(
          t(failure instanceof SharingUnavailableError ? 'export.sharingUnavailable' : 'export.failed'),
        );
      },
    );
  }

  return (
    <AppDialog title={t('export.title', { count: source.resultCount })} onCancel={onClose}>
      {error ? <Notice tone="error" text={error} /> : null}
      {exportedCount === undefined ? (
        <View>
          <ListRow
            icon="grid-outline"
            title="CSV"
            subtitle={t('export.csvHint')}
            onPress={() => startExport('csv')}
          />
          <Divider />
          <ListRow
            icon="document-text-outline"
            title="PDF"
            subtitle={
              isTooLongForPdf ? t('export.pdfLimit', { limit: MAX_PDF_ROW_COUNT }) : t('export.pdfHint')
            }
            onPress={isTooLongForPdf ? undefined : () => startExport('pdf')}
          />
        </View>
      ) : (
        <>
          <AppText color="secondaryText">
            {t('export.progress', { done: exportedCount, total: source.resultCount })}
          </AppText>
          <View style={styles.progress}>
            <ProgressBar
              theme={theme}
              animatedValue={Math.min(1, exportedCount / source.resultCount)}
              style={styles.progress}
            />
          </View>
        </>
      )}
    </AppDialog>
  );
}

const styles = StyleSheet.create({ progress: { height: 8, borderRadius: RADIUS.pill } });

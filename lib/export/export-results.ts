import type { i18n as I18n } from 'i18next';
import { getTextKeyPrefixes } from '@/lib/calculators/registry';
import { getLocalDate, getLocalTime } from '@/lib/dates/calendar-date';
import { formatDate } from '@/lib/dates/format-date';
import type { DeviceServices } from '@/lib/device/device-services';
import { createFormatter } from '@/lib/text/formatter';
import { formatCsvHeader, formatCsvRows } from './csv';
import type { ExportedResult, ExportSource } from './export-source';
import { createExportRow, EXPORT_COLUMNS, type ExportRow } from './export-table';
import { createPdfRequest } from './pdf';

export type ExportFormat = 'csv' | 'pdf';

type ExportOptions = {
  source: ExportSource;
  format: ExportFormat;
  i18n: I18n;
  locale: string;
  regionCode: string | null;
  services: Pick<DeviceServices, 'getCurrentTime' | 'shareCsv' | 'sharePdf'>;
  signal?: AbortSignal;
  onProgress?: (exportedCount: number) => void;
};

/** Builds the file in batches, yielding to the event loop between them, and opens the share sheet. */
export async function exportResults(options: ExportOptions): Promise<void> {
  const { source, format, i18n, locale, regionCode, services, signal, onProgress } = options;
  const createRow = (result: ExportedResult): ExportRow => {
    const keyPrefixes = getTextKeyPrefixes(result.calculatorId);
    return createExportRow(
      result,
      createFormatter({ i18n, locale, currencyCode: result.currencyCode, keyPrefixes }),
    );
  };

  const csvChunks: string[] = [];
  const pdfRows: ExportRow[] = [];
  let exportedCount = 0;
  await source.readBatches(async (results) => {
    const rows = results.map(createRow);
    if (format === 'csv') csvChunks.push(formatCsvRows(rows, locale));
    else pdfRows.push(...rows);
    exportedCount += rows.length;
    onProgress?.(exportedCount);
    await new Promise((resolve) => setTimeout(resolve, 0));
    return !signal?.aborted;
  });
  if (signal?.aborted) return;

  const currentTime = services.getCurrentTime();
  const today = getLocalDate(currentTime);
  const fileName = `sumdeck-${source.name}-${today}-${getLocalTime(currentTime).replace(':', '')}.${format}`;
  const headers = EXPORT_COLUMNS.map((column) => i18n.t(`history:export.columns.${column}`));
  if (format === 'csv')
    return services.shareCsv(fileName, formatCsvHeader(headers, locale) + csvChunks.join(''));

  const heading = {
    title: i18n.t('history:export.documentTitle'),
    subtitle: i18n.t('history:export.documentSubtitle', {
      count: exportedCount,
      date: formatDate(today, locale),
    }),
    language: i18n.language,
    headers,
  };
  return services.sharePdf(fileName, createPdfRequest(heading, pdfRows, regionCode));
}

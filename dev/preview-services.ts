import type { SqlConnection } from '@/lib/database/sql-connection';
import type { DeviceServices } from '@/lib/device/device-services';
import { PHONE_SERVICES } from '@/lib/device/phone-services';

const INITIAL_QUERY = location.search;

function downloadFile(fileName: string, content: string, type: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** `?sample=year` in the address replaces the preview's data with sample data. */
async function openPreviewConnection(): Promise<SqlConnection> {
  const connection = await PHONE_SERVICES.openConnection();
  const sizeName = new URLSearchParams(INITIAL_QUERY).get('sample');
  if (sizeName) {
    const { loadSampleData } = await import('./sample-data');
    await loadSampleData({ ...PHONE_SERVICES, openConnection: async () => connection }, sizeName);
  }
  return connection;
}

/** The phone's services, with a stand-in for each one that a browser lacks. */
export const PREVIEW_SERVICES: DeviceServices = {
  ...PHONE_SERVICES,
  openConnection: openPreviewConnection,
  playHaptic: () => undefined,
  setSystemBarsScheme: () => undefined,
  interceptBackPress(listener) {
    const handleKeyDown = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') listener();
    };
    document.addEventListener('keydown', handleKeyDown, true);
    return () => document.removeEventListener('keydown', handleKeyDown, true);
  },
  shareText: async (text) => downloadFile('sumdeck-result.txt', text, 'text/plain'),
  shareCsv: async (fileName, content) => downloadFile(fileName, content, 'text/csv'),
  // A page cannot write a PDF, so the preview downloads the document that the phone would print.
  sharePdf: async (fileName, { html }) => downloadFile(`${fileName}.html`, html, 'text/html'),
  deleteExportedFiles: async () => undefined,
};

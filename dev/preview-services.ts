import type { DeviceServices } from '@/lib/device/device-services';
import { PHONE_SERVICES } from '@/lib/device/phone-services';

function downloadFile(fileName: string, content: string, type: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** The phone's services, with a stand-in for each one that a browser lacks. */
export const PREVIEW_SERVICES: DeviceServices = {
  ...PHONE_SERVICES,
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

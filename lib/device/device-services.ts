import type { ColorScheme } from '@/constants/colors';
import type { DatabaseServices } from '@/lib/database/database';

export type HapticEffect = 'key' | 'success' | 'drag';

export type PdfRequest = { html: string; pageWidth: number; pageHeight: number; margin: number };

export class SharingUnavailableError extends Error {
  constructor() {
    super('Sharing.isAvailableAsync returned false');
  }
}

/** Everything that the app asks of the device. The entry point passes an implementation to createAppRoot. */
export type DeviceServices = DatabaseServices & {
  copyText: (text: string) => Promise<void>;
  playHaptic: (effect: HapticEffect) => void;
  /** Applies the theme setting to what the system draws: its bars, keyboard and share sheet. */
  setSystemBarsScheme: (theme: ColorScheme | 'system') => void;
  /** Consumes Android's back button until the returned function is called. */
  interceptBackPress: (listener: () => void) => () => void;
  /** The three share functions also resolve when the user cancels the share sheet. */
  shareText: (text: string) => Promise<void>;
  shareCsv: (fileName: string, content: string) => Promise<void>;
  /** Page dimensions are in points. */
  sharePdf: (fileName: string, request: PdfRequest) => Promise<void>;
  deleteExportedFiles: () => Promise<void>;
};

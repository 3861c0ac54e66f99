import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { Appearance, BackHandler, Share } from 'react-native';
import type { DeviceServices } from './device-services';
import { deleteExportedFiles, shareCsv, sharePdf } from './file-sharing';
import { playHaptic } from './haptic-feedback';
import { openSqliteConnection } from './sqlite';

// Each function wraps its import, so that a native module is loaded on first use and not at start-up.
export const PHONE_SERVICES: DeviceServices = {
  openConnection: openSqliteConnection,
  createId: () => randomUUID(),
  getCurrentTime: () => new Date(),
  copyText: async (text) => void (await setStringAsync(text)),
  playHaptic: (effect) => playHaptic(effect),
  setSystemBarsScheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  interceptBackPress(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
  shareText: async (message) => void (await Share.share({ message })),
  shareCsv: (fileName, content) => shareCsv(fileName, content),
  sharePdf: (fileName, request) => sharePdf(fileName, request),
  deleteExportedFiles: () => deleteExportedFiles(),
};

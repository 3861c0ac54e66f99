import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'app.sumdeck';
const SUPPORTED_LOCALES = ['en', 'es', 'de', 'it', 'ja', 'pt', 'ru', 'fr'];
const UNUSED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

// A development build loads its bundle from Metro, so only that variant keeps INTERNET.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

const config: ExpoConfig = {
  name: 'Sumdeck',
  slug: 'sumdeck',
  scheme: 'sumdeck',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: isDevelopmentBuild
      ? UNUSED_PERMISSIONS
      : [...UNUSED_PERMISSIONS, 'android.permission.INTERNET'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#4338CA',
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    ['expo-localization', { supportedLocales: SUPPORTED_LOCALES }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F1F4F9',
        dark: { backgroundColor: '#0B1120' },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;

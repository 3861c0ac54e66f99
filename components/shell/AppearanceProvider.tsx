import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { useLocales } from 'expo-localization';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useCallback, useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { getTheme } from '@/constants/app-theme';
import { BRAND_ACCENT_ID, SCHEME_COLORS } from '@/constants/colors';
import { getTypefaceId, TYPEFACES } from '@/constants/fonts';
import type { Language } from '@/constants/languages';
import { FormatterContext, PreferencesContext, type Preferences } from '@/context/preferences';
import { useServices } from '@/context/services';
import { ThemeContext } from '@/context/theme-context';
import { useAsyncValue } from '@/context/use-async-value';
import type { Settings } from '@/lib/database/settings';
import { createI18n } from '@/lib/i18n/create-i18n';
import { resolveLocale } from '@/lib/i18n/resolve-locale';
import { createFormatter } from '@/lib/text/formatter';

const DEVICE_SETTINGS: Settings = {
  language: 'system',
  theme: 'system',
  measurementSystem: null,
  currencyCode: null,
  factSeed: 0,
};

async function loadLanguage(
  language: Language,
  locale: string,
): Promise<Pick<Preferences, 'i18n' | 'language' | 'locale'>> {
  const fontAssets = { ...Ionicons.font, ...TYPEFACES[getTypefaceId(language)].assets };
  // Without its fonts the app is still usable, so their failure does not stop it.
  const [i18n] = await Promise.all([createI18n(language, locale), loadAsync(fontAssets).catch(console.warn)]);
  return { i18n, language, locale };
}

type Props = {
  /** Omitted when the database is unavailable; the device's own settings apply. */
  settings?: Settings;
  children: ReactNode;
};

/** Provides the language, formats and theme. A language change applies at once when its text has loaded. */
export function AppearanceProvider({ settings = DEVICE_SETTINGS, children }: Props): ReactNode {
  const { setSystemBarsScheme } = useServices();
  const deviceLocales = useLocales();
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = settings.theme === 'system' ? deviceScheme : settings.theme;
  const { language, locale } = resolveLocale(settings.language, deviceLocales);
  const { value: loaded } = useAsyncValue(
    useCallback(() => loadLanguage(language, locale), [language, locale]),
  );

  const [{ regionCode, currencyCode: deviceCurrencyCode, measurementSystem: deviceSystem }] = deviceLocales;
  const currencyCode = settings.currencyCode ?? deviceCurrencyCode ?? 'USD';
  const measurementSystem = settings.measurementSystem ?? (deviceSystem === 'us' ? 'us' : 'metric');
  const preferences = useMemo(
    () => loaded && { ...loaded, settings, regionCode, currencyCode, measurementSystem },
    [loaded, settings, regionCode, currencyCode, measurementSystem],
  );
  const formatter = useMemo(
    () => loaded && createFormatter({ ...loaded, currencyCode }),
    [loaded, currencyCode],
  );

  useEffect(() => setSystemBarsScheme(settings.theme), [setSystemBarsScheme, settings.theme]);
  useEffect(() => void setBackgroundColorAsync(SCHEME_COLORS[scheme].background), [scheme]);
  useEffect(() => void (loaded && hideAsync()), [loaded]);

  if (!preferences) return null;
  const typefaceId = getTypefaceId(preferences.language);
  return (
    <PreferencesContext value={preferences}>
      <I18nextProvider i18n={preferences.i18n}>
        <FormatterContext value={formatter}>
          <ThemeContext value={getTheme({ scheme, typefaceId, accentId: BRAND_ACCENT_ID })}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            {children}
          </ThemeContext>
        </FormatterContext>
      </I18nextProvider>
    </PreferencesContext>
  );
}

import { useLocales } from 'expo-localization';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useCallback, useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { getTheme } from '@/constants/app-theme';
import { BRAND_ACCENT_ID, SCHEME_COLORS } from '@/constants/colors';
import { getTypefaceId } from '@/constants/fonts';
import { FormatterContext, PreferencesContext } from '@/context/preferences';
import { useServices } from '@/context/services';
import { ThemeContext } from '@/context/theme-context';
import { useAsyncValue } from '@/context/use-async-value';
import type { Settings } from '@/lib/database/settings';
import { resolveLocale } from '@/lib/i18n/resolve-locale';
import { createFormatter } from '@/lib/text/formatter';
import { loadLanguage } from './load-language';

const DEVICE_SETTINGS: Settings = {
  language: 'system',
  theme: 'system',
  measurementSystem: null,
  currencyCode: null,
  factSeed: 0,
};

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

import { getLocales } from 'expo-localization';
import { listCurrencyRates } from '@/lib/database/currency-rates';
import { getDashboard } from '@/lib/database/dashboard-cards';
import { listLastInputs } from '@/lib/database/last-inputs';
import { getSettings } from '@/lib/database/settings';
import { getSharedDatabase } from '@/lib/database/shared-database';
import type { DeviceServices } from '@/lib/device/device-services';
import { loadTranslations } from '@/lib/i18n/load-translations';
import { resolveLocale } from '@/lib/i18n/resolve-locale';
import { loadFonts } from './load-language';

/** Starts everything that Home waits for, so that it overlaps the router's start and Home renders once. */
export async function preloadStartupData(services: DeviceServices): Promise<void> {
  const databasePromise = getSharedDatabase(services);
  const deviceLocales = getLocales();
  void loadFonts(resolveLocale('system', deviceLocales).language);

  const database = await databasePromise;
  await Promise.all([
    database
      .query(getSettings, undefined)
      .then((settings) => loadTranslations(resolveLocale(settings.language, deviceLocales).language)),
    database.query(getDashboard, undefined),
    database.query(listCurrencyRates, undefined),
    database.query(listLastInputs, undefined),
  ]);
}

import { LANGUAGE_CODES, LANGUAGES, type Language } from '@/constants/languages';

export type DeviceLocale = { languageCode: string | null; regionCode: string | null };

/** The regions whose number and date formats a language keeps, besides that of its default locale. */
const REGIONS_BY_LANGUAGE: Record<Language, string> = {
  en: 'AU CA GB HK IE IN KE MT MY NG NZ PH PK SG ZA',
  es: 'AR BO CL CO CR CU DO EC GT HN MX NI PA PE PR PY SV US UY VE',
  de: 'AT BE CH LI LU',
  it: 'CH SM',
  ja: '',
  pt: 'AO CV MZ PT',
  ru: 'BY KG KZ MD UA',
  fr: 'BE CA CH CI CM LU MA MC SN',
};

/** Unicode CLDR's week data for the regions above; all others start on Monday. */
const SUNDAY_FIRST_REGIONS = 'BR CA CO DO GT HK HN IN JP KE MT MX MZ NI PA PE PH PK PR PT PY SG SV US VE ZA';

function findLanguage(code: string | null): Language | undefined {
  return LANGUAGE_CODES.find((language) => language === code);
}

/** `deviceLocales` is in the user's order of preference. An unsupported language falls back to English. */
export function resolveLocale(
  languageSetting: string,
  deviceLocales: readonly DeviceLocale[],
): { language: Language; locale: string } {
  const candidates = [languageSetting, ...deviceLocales.map((deviceLocale) => deviceLocale.languageCode)];
  const language = candidates.map(findLanguage).find(Boolean) ?? 'en';
  const region = deviceLocales[0]?.regionCode;
  const keepsRegion = region && REGIONS_BY_LANGUAGE[language].split(' ').includes(region);
  return { language, locale: keepsRegion ? `${language}-${region}` : LANGUAGES[language].defaultLocale };
}

/** Returns 0 for Sunday or 1 for Monday. */
export function getFirstWeekdayIndex(locale: string): number {
  return SUNDAY_FIRST_REGIONS.includes(locale.slice(-2)) ? 0 : 1;
}

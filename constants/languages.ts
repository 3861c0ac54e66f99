/** Each language under its own name, with the locale that applies when the device's region does not fit. */
export const LANGUAGES = {
  en: { nativeName: 'English', defaultLocale: 'en-US' },
  es: { nativeName: 'Español', defaultLocale: 'es-ES' },
  de: { nativeName: 'Deutsch', defaultLocale: 'de-DE' },
  it: { nativeName: 'Italiano', defaultLocale: 'it-IT' },
  ja: { nativeName: '日本語', defaultLocale: 'ja-JP' },
  pt: { nativeName: 'Português', defaultLocale: 'pt-BR' },
  ru: { nativeName: 'Русский', defaultLocale: 'ru-RU' },
  fr: { nativeName: 'Français', defaultLocale: 'fr-FR' },
} as const;

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

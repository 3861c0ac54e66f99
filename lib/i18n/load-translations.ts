import type { ResourceLanguage } from 'i18next';
import type { Language } from '@/constants/languages';

const LOADERS: Record<Language, () => Promise<ResourceLanguage>> = {
  en: () => import('@/locales/en'),
  es: () => import('@/locales/es'),
  de: () => import('@/locales/de'),
  it: () => import('@/locales/it'),
  ja: () => import('@/locales/ja'),
  pt: () => import('@/locales/pt'),
  ru: () => import('@/locales/ru'),
  fr: () => import('@/locales/fr'),
};

/** Evaluates the bundled JSON of one language only. */
export function loadTranslations(language: Language): Promise<ResourceLanguage> {
  return LOADERS[language]();
}

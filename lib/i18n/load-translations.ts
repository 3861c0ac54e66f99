import type { ResourceLanguage } from 'i18next';
import type { Language } from '@/constants/languages';

const LOADERS: Partial<Record<Language, () => Promise<ResourceLanguage>>> = {
  en: () => import('@/locales/en'),
};

/** Evaluates the bundled JSON of one language only. */
export function loadTranslations(language: Language): Promise<ResourceLanguage> {
  return LOADERS[language]?.() ?? import('@/locales/en');
}

// Hermes has no Intl.PluralRules, without which i18next picks wrong plural forms and reports nothing.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/it.js';
import '@formatjs/intl-pluralrules/locale-data/ja.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';
import '@formatjs/intl-pluralrules/locale-data/ru.js';
import { createInstance, type FormatterModule, type i18n as I18n } from 'i18next';
import type { Language } from '@/constants/languages';
import { formatNumber } from '@/lib/numbers/format-number';
import { loadTranslations } from './load-translations';

function createNumberFormatter(locale: string): FormatterModule {
  return {
    type: 'formatter',
    init: () => undefined,
    add: () => undefined,
    addCached: () => undefined,
    format: (value) => (typeof value === 'number' ? formatNumber(value, locale) : value),
  };
}

/** Returns an instance for one language, which writes every numeric parameter in the format of `locale`. */
export async function createI18n(language: Language, locale: string): Promise<I18n> {
  const i18n = createInstance().use(createNumberFormatter(locale));
  await i18n.init({
    lng: language,
    fallbackLng: false,
    defaultNS: 'common',
    resources: { [language]: { ...(await loadTranslations(language)) } },
    initAsync: false,
    interpolation: { escapeValue: false, alwaysFormat: true },
    react: { useSuspense: false },
  });
  return i18n;
}

import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { FONT_ASSETS } from '@/constants/font-assets';
import { getTypefaceId } from '@/constants/fonts';
import type { Language } from '@/constants/languages';
import type { Preferences } from '@/context/preferences';
import { createI18n } from '@/lib/i18n/create-i18n';

export function loadFonts(language: Language): Promise<void> {
  // Without its fonts the app is still usable, so their failure does not stop it.
  return loadAsync({ ...Ionicons.font, ...FONT_ASSETS[getTypefaceId(language)] }).catch(console.warn);
}

export async function loadLanguage(
  language: Language,
  locale: string,
): Promise<Pick<Preferences, 'i18n' | 'language' | 'locale'>> {
  const [i18n] = await Promise.all([createI18n(language, locale), loadFonts(language)]);
  return { i18n, language, locale };
}

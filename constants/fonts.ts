import type { Language } from './languages';
import type { FontWeight } from './tokens';

export type FontStyles = Record<FontWeight, { fontFamily?: string; fontWeight?: '400' | '500' | '700' }>;

/** Manrope would join the dashes of "rw-r--r--" into one. */
export const NO_LIGATURES = ['no-common-ligatures', 'no-contextual'] as const;

export const TYPEFACES = {
  spaceGrotesk: {
    regular: { fontFamily: 'SpaceGrotesk_400Regular' },
    medium: { fontFamily: 'SpaceGrotesk_500Medium' },
    bold: { fontFamily: 'SpaceGrotesk_700Bold' },
  },
  manrope: {
    regular: { fontFamily: 'Manrope_400Regular' },
    medium: { fontFamily: 'Manrope_500Medium' },
    bold: { fontFamily: 'Manrope_700Bold' },
  },
  system: { regular: { fontWeight: '400' }, medium: { fontWeight: '500' }, bold: { fontWeight: '700' } },
} satisfies Record<string, FontStyles>;

export type TypefaceId = keyof typeof TYPEFACES;

/** Space Grotesk has no Cyrillic or Japanese glyphs. */
export function getTypefaceId(language: Language): TypefaceId {
  if (language === 'ja') return 'system';
  return language === 'ru' ? 'manrope' : 'spaceGrotesk';
}

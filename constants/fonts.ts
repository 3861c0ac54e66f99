import type { Language } from './languages';
import type { FontWeight } from './tokens';

export type FontStyles = Record<
  FontWeight,
  { fontFamily?: string; fontWeight?: '400' | '500' | '700'; letterSpacing?: number }
>;

export const TYPEFACES = {
  spaceGrotesk: {
    regular: { fontFamily: 'SpaceGrotesk_400Regular' },
    medium: { fontFamily: 'SpaceGrotesk_500Medium' },
    bold: { fontFamily: 'SpaceGrotesk_700Bold' },
  },
  // Any letter spacing turns off ligatures, which would join the dashes of "rw-r--r--".
  manrope: {
    regular: { fontFamily: 'Manrope_400Regular', letterSpacing: 0.05 },
    medium: { fontFamily: 'Manrope_500Medium', letterSpacing: 0.05 },
    bold: { fontFamily: 'Manrope_700Bold', letterSpacing: 0.05 },
  },
  system: { regular: { fontWeight: '400' }, medium: { fontWeight: '500' }, bold: { fontWeight: '700' } },
} satisfies Record<string, FontStyles>;

export type TypefaceId = keyof typeof TYPEFACES;

/** Space Grotesk has no Cyrillic or Japanese glyphs. */
export function getTypefaceId(language: Language): TypefaceId {
  if (language === 'ja') return 'system';
  return language === 'ru' ? 'manrope' : 'spaceGrotesk';
}

import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import type { Language } from './languages';
import type { FontWeight } from './tokens';

export type FontStyles = Record<FontWeight, { fontFamily?: string; fontWeight?: '400' | '500' | '700' }>;

type Typeface = {
  assets: Record<string, number>;
  styles: FontStyles;
};

export const TYPEFACES = {
  spaceGrotesk: {
    assets: { SpaceGrotesk_400Regular, SpaceGrotesk_500Medium, SpaceGrotesk_700Bold },
    styles: {
      regular: { fontFamily: 'SpaceGrotesk_400Regular' },
      medium: { fontFamily: 'SpaceGrotesk_500Medium' },
      bold: { fontFamily: 'SpaceGrotesk_700Bold' },
    },
  },
  manrope: {
    assets: { Manrope_400Regular, Manrope_500Medium, Manrope_700Bold },
    styles: {
      regular: { fontFamily: 'Manrope_400Regular' },
      medium: { fontFamily: 'Manrope_500Medium' },
      bold: { fontFamily: 'Manrope_700Bold' },
    },
  },
  system: {
    assets: {},
    styles: { regular: { fontWeight: '400' }, medium: { fontWeight: '500' }, bold: { fontWeight: '700' } },
  },
} satisfies Record<string, Typeface>;

export type TypefaceId = keyof typeof TYPEFACES;

/** Space Grotesk has no Cyrillic or Japanese glyphs. */
export function getTypefaceId(language: Language): TypefaceId {
  if (language === 'ja') return 'system';
  return language === 'ru' ? 'manrope' : 'spaceGrotesk';
}

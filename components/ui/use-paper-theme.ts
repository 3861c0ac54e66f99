import type { ComponentProps } from 'react';
import type { Dialog } from 'react-native-paper';
import type { Theme } from '@/constants/app-theme';
import { useTheme } from '@/context/theme-context';
import { memoize } from '@/lib/memoize';

type PaperTheme = ComponentProps<typeof Dialog>['theme'];

const getPaperTheme = memoize(({ scheme, colors, fonts }: Theme): PaperTheme => ({
  dark: scheme === 'dark',
  colors: {
    primary: colors.accent,
    surface: colors.card,
    surfaceVariant: colors.track,
    backdrop: colors.backdrop,
    inverseSurface: colors.text,
    inverseOnSurface: colors.background,
    inversePrimary: colors.background,
  },
  fonts: { labelLarge: { fontWeight: 'normal', ...fonts.bold } },
}));

/** Returns the app's tokens for the `theme` prop of a react-native-paper component. */
export function usePaperTheme(): PaperTheme {
  return getPaperTheme(useTheme());
}

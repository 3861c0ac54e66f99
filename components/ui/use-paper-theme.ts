import type { ComponentProps } from 'react';
import type { Modal } from 'react-native-paper';
import type { Theme } from '@/constants/app-theme';
import { useTheme } from '@/context/theme-context';
import { memoize } from '@/lib/memoize';

type PaperTheme = ComponentProps<typeof Modal>['theme'];

const getPaperTheme = memoize(({ scheme, colors }: Theme): PaperTheme => ({
  dark: scheme === 'dark',
  colors: {
    primary: colors.accent,
    surface: colors.card,
    surfaceVariant: colors.track,
    backdrop: colors.backdrop,
  },
}));

/**
 * Returns the app's tokens for the `theme` prop of a react-native-paper component. Use only components
 * without icons: any other adds Paper's 1.3 MB icon font to the app.
 */
export function usePaperTheme(): PaperTheme {
  return getPaperTheme(useTheme());
}

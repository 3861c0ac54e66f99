import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getTheme, type Theme } from '@/constants/app-theme';
import type { CategoryId } from '@/constants/categories';
import { memoize } from '@/lib/memoize';
import { createRequiredContext } from './create-required-context';

export const [ThemeContext, useTheme] = createRequiredContext<Theme>('theme');

/** Gives its children the accent of a category. */
export function AccentProvider({
  accentId,
  children,
}: {
  accentId: CategoryId;
  children: ReactNode;
}): ReactNode {
  const { scheme, typefaceId } = useTheme();
  return <ThemeContext value={getTheme({ scheme, typefaceId, accentId })}>{children}</ThemeContext>;
}

/** Returns a hook for styles that depend on the theme. Each theme's style sheet is built once. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create(createStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}

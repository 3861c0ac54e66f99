import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { FormatterContext, useFormatter } from '@/context/preferences';
import { ThemeContext, useTheme } from '@/context/theme-context';

/** Renders above the navigator. Of the screen's own contexts, only the accent and the formatter follow. */
export function Overlay({ children }: { children: ReactNode }): ReactNode {
  const theme = useTheme();
  const formatter = useFormatter();
  return (
    <Portal>
      <ThemeContext value={theme}>
        <FormatterContext value={formatter}>{children}</FormatterContext>
      </ThemeContext>
    </Portal>
  );
}

import { useId, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { FormatterContext, useFormatter } from '@/context/preferences';
import { ThemeContext, useTheme } from '@/context/theme-context';

// Paper's own Portal needs PaperProvider at the root, which would load the library during start-up.
const useOverlayStore = create<Map<string, ReactNode>>(() => new Map());

function setOverlay(id: string, content: ReactNode): void {
  const overlays = new Map(useOverlayStore.getState());
  if (content) overlays.set(id, content);
  else overlays.delete(id);
  useOverlayStore.setState(overlays, true);
}

/** Renders above the navigator. Of the screen's own contexts, only the accent and the formatter follow. */
export function Overlay({ children }: { children: ReactNode }): ReactNode {
  const id = useId();
  const theme = useTheme();
  const formatter = useFormatter();
  // A layout effect updates the host in the same frame, which a controlled text input needs.
  useLayoutEffect(() => {
    setOverlay(
      id,
      <ThemeContext value={theme}>
        <FormatterContext value={formatter}>{children}</FormatterContext>
      </ThemeContext>,
    );
  }, [id, theme, formatter, children]);
  useLayoutEffect(() => () => setOverlay(id, null), [id]);
  return null;
}

/** Draws the open overlays over `children`. Screen readers reach only the topmost layer. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const overlays = [...useOverlayStore()];
  return (
    <>
      <View aria-hidden={overlays.length > 0} style={styles.content}>
        {children}
      </View>
      {overlays.map(([id, content], index) => (
        <View key={id} aria-hidden={index < overlays.length - 1} style={StyleSheet.absoluteFill}>
          {content}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });

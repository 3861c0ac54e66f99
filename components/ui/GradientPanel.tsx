import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useTheme } from '@/context/theme-context';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

/** A panel in the accent's gradient. Its text uses the `onGradient` color in both schemes. */
export function GradientPanel({ style, children, ...props }: ViewProps): ReactNode {
  const { gradient } = useTheme();
  return (
    <View {...props} style={[styles.panel, style]}>
      <LinearGradient colors={gradient} start={START} end={END} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: RADIUS.panel,
    paddingHorizontal: 20,
    paddingVertical: SPACING.lg,
    overflow: 'hidden',
  },
});

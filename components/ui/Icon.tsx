import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { ColorName } from '@/constants/app-theme';
import type { IconName } from '@/constants/icons';
import { useTheme } from '@/context/theme-context';

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: Props): ReactNode {
  const { colors } = useTheme();
  // The glyph is drawn as plain text, which costs a third of the library's component; the font is preloaded.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: colors[color] }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' } });

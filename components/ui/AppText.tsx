import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorName } from '@/constants/app-theme';
import { TEXT_VARIANTS, type TextVariant } from '@/constants/tokens';
import { createStylesHook, useTheme } from '@/context/theme-context';

type Props = TextProps & { variant?: TextVariant; color?: ColorName };

/** Large styles grow less with the system text size, as the platforms' own titles do. */
export function getMaxFontScale(variant: TextVariant): number {
  return TEXT_VARIANTS[variant].size >= 24 ? 1.3 : 2;
}

export function AppText({ variant = 'body', color = 'text', style, ...props }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[styles[variant], { color: colors[color] }, style]}
    />
  );
}

const useStyles = createStylesHook(({ fonts }) => {
  const entries = Object.entries(TEXT_VARIANTS).map(([variant, { size, weight, ...metrics }]) => [
    variant,
    {
      ...fonts[weight],
      ...metrics,
      fontSize: size,
      textTransform: variant === 'overline' ? 'uppercase' : 'none',
    },
  ]);
  return Object.fromEntries(entries) as Record<TextVariant, TextStyle>;
});

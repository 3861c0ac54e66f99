import type { ReactNode } from 'react';
import type { ColorName } from '@/constants/app-theme';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/context/theme-context';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const TEXT_COLORS = {
  /** A screen's main action. */
  primary: 'onAccent',
  danger: 'onAccent',
  tinted: 'accent',
  outlined: 'text',
  text: 'accent',
  gradientPrimary: 'deepAccent',
  gradientSecondary: 'onGradient',
} satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof TEXT_COLORS;

type Props = Omit<TouchableProps, 'children'> & {
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  /** The visible text, when it is shorter than `label`; '' shows the icon alone. */
  text?: string;
};

export function Button({ variant = 'primary', icon, trailingIcon, text, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  const color = TEXT_COLORS[variant];
  return (
    <Touchable {...props} style={[styles.button, styles[variant], style]}>
      {icon && <Icon name={icon} size={17} color={color} />}
      {text !== '' && (
        <AppText variant="strong" color={color} style={styles.label}>
          {text ?? props.label}
        </AppText>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent, borderRadius: 14, minHeight: 48 },
  danger: { backgroundColor: colors.error, borderRadius: 14, minHeight: 48 },
  tinted: { backgroundColor: colors.accentTint, paddingHorizontal: 14 },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  text: { paddingHorizontal: 0 },
  gradientPrimary: { backgroundColor: colors.onGradient, paddingHorizontal: 14 },
  gradientSecondary: {
    backgroundColor: colors.gradientControl,
    borderWidth: 1,
    borderColor: colors.gradientControlBorder,
    paddingHorizontal: 14,
  },
}));

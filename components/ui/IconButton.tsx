import type { ReactNode } from 'react';
import type { ColorName } from '@/constants/app-theme';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { createStylesHook } from '@/context/theme-context';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_COLORS = { outlined: 'text', primary: 'onAccent', plain: 'secondaryText' } as const;

type Props = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
};

export function IconButton({ icon, variant = 'outlined', color, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.button, variant !== 'plain' && styles[variant], style]}>
      <Icon name={icon} size={21} color={color ?? ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.accent },
}));

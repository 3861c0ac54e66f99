import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/context/theme-context';

type Props = Omit<TouchableProps, 'children'> & { text: string; isOnGradient?: boolean };

/** Shows the current choice and opens its picker. `label` names what is chosen. */
export function PickerPill({ label, text, isOnGradient, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  const color = isOnGradient ? 'onGradient' : 'accent';
  return (
    <Touchable {...props} label={`${label}, ${text}`} style={[styles.target, style]}>
      <View style={[styles.pill, isOnGradient && styles.gradientPill]}>
        <AppText variant="strong" color={color} maxFontSizeMultiplier={1.4} style={styles.text}>
          {text}
        </AppText>
        <Icon name="chevron-down" size={14} color={color} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, flexShrink: 1, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 34,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card + 2,
    backgroundColor: colors.accentTint,
  },
  gradientPill: {
    backgroundColor: colors.gradientControl,
    borderWidth: 1,
    borderColor: colors.gradientControlBorder,
  },
  text: { flexShrink: 1, fontSize: 14 },
}));

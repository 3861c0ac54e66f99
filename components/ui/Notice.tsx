import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/context/theme-context';
import { AppText } from './AppText';
import { useCardStyles } from './Card';
import { Icon } from './Icon';

const TONES = {
  info: { icon: 'information-circle-outline', color: 'accent' },
  warning: { icon: 'warning-outline', color: 'warning' },
  error: { icon: 'alert-circle', color: 'error' },
} as const;

export function Notice({ tone, text }: { tone: keyof typeof TONES; text: string }): ReactNode {
  const styles = useStyles();
  const { surface } = useCardStyles();
  const { icon, color } = TONES[tone];
  const isError = tone === 'error';
  return (
    <View role={isError ? 'alert' : undefined} style={[surface, styles.notice, isError && styles.error]}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant={isError ? 'strong' : 'label'} color={isError ? 'error' : 'text'} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  error: { borderColor: colors.error, borderWidth: 2 },
  text: { flex: 1 },
}));

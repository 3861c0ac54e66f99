import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCardStyles } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/tokens';
import { useMutationRunner } from '@/context/database';
import { usePreferences } from '@/context/preferences';
import { createStylesHook } from '@/context/theme-context';
import { updateSettings } from '@/lib/database/settings';

const THEMES = [
  { theme: 'system', icon: 'phone-portrait-outline' },
  { theme: 'light', icon: 'sunny-outline' },
  { theme: 'dark', icon: 'moon-outline' },
] as const;

export function ThemePicker(): ReactNode {
  const { t } = useTranslation('settings');
  const { settings } = usePreferences();
  const runMutation = useMutationRunner();
  const { surface } = useCardStyles();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('appearance')} style={styles.options}>
      {THEMES.map(({ theme, icon }) => {
        const isSelected = theme === settings.theme;
        const color = isSelected ? 'accent' : 'text';
        return (
          <Touchable
            key={theme}
            role="radio"
            label={t(`themes.${theme}`)}
            aria-checked={isSelected}
            onPress={() => runMutation(updateSettings, { theme })}
            style={[surface, styles.option, isSelected && styles.selected]}
          >
            <Icon name={icon} size={22} color={color} />
            <FittedText variant="strong" color={color} text={t(`themes.${theme}`)} style={styles.label} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  options: { flexDirection: 'row', gap: SPACING.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  selected: { borderWidth: 2, borderColor: colors.accent, paddingVertical: SPACING.md - 1 },
  label: { alignSelf: 'stretch', textAlign: 'center' },
}));

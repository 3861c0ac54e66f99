import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/context/theme-context';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.home', icon: 'grid' },
  { routeName: 'calculators', labelKey: 'tabs.calculators', icon: 'calculator' },
  { routeName: 'tracks', labelKey: 'tabs.tracks', icon: 'flame' },
  { routeName: 'history', labelKey: 'tabs.history', icon: 'time' },
  { routeName: 'settings', labelKey: 'tabs.settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isSelected = state.routes[state.index].name === routeName;
          const color = isSelected ? 'accent' : 'secondaryText';
          return (
            <Touchable
              key={routeName}
              role="tab"
              label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon name={isSelected ? icon : `${icon}-outline`} size={21} color={color} />
              </View>
              <AppText
                variant="label"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
                style={styles.label}
              >
                {t(labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    alignItems: 'center',
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: SPACING.xs },
  tab: { flexGrow: 1, alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: 2, gap: 2 },
  indicator: {
    width: 52,
    height: 30,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedIndicator: { backgroundColor: colors.accentTint },
  label: { fontSize: 11 },
}));

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useCardStyles } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { GradientPanel } from '@/components/ui/GradientPanel';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TileGrid } from '@/components/ui/TileGrid';
import { Touchable } from '@/components/ui/Touchable';
import { CATEGORIES, CATEGORY_IDS, type CategoryId } from '@/constants/categories';
import { RADIUS, SPACING } from '@/constants/tokens';
import { AccentProvider } from '@/context/theme-context';
import { listCategoryCalculators } from '@/lib/calculators/registry';
import { openCalculator } from './open-calculator';
import { usePreloadedCalculators } from './use-preloaded-calculators';

const SHORTCUTS = [
  { calculatorId: 'unit-converter', labelKey: 'shortcuts.units', icon: 'swap-horizontal-outline' },
  { calculatorId: 'date-difference', labelKey: 'shortcuts.dates', icon: 'calendar-outline' },
  { calculatorId: 'number-base', labelKey: 'shortcuts.bases', icon: 'code-working-outline' },
  { calculatorId: 'currency', labelKey: 'shortcuts.currency', icon: 'cash-outline' },
] as const;
const SHORTCUT_IDS = SHORTCUTS.map((shortcut) => shortcut.calculatorId);

/** Below this screen width, a tile's icon goes above its name. */
const MIN_HORIZONTAL_TILE_WIDTH = 360;

function CategoryTile({ categoryId }: { categoryId: CategoryId }): ReactNode {
  const { t } = useTranslation(['catalog', 'common']);
  const { surface } = useCardStyles();
  const isHorizontal = useWindowDimensions().width >= MIN_HORIZONTAL_TILE_WIDTH;
  const name = t(`common:categories.${categoryId}`);
  const countText = t('calculatorCount', { count: listCategoryCalculators(categoryId).length });
  return (
    <Touchable
      label={`${name}, ${countText}`}
      onPress={() => router.push(`/category/${categoryId}`)}
      style={[surface, styles.tile, isHorizontal && styles.horizontalTile]}
    >
      <AccentProvider accentId={categoryId}>
        <IconTile icon={CATEGORIES[categoryId].icon} />
      </AccentProvider>
      <View style={isHorizontal && styles.fill}>
        <FittedText variant="strong" text={name} />
        <AppText variant="caption" color="secondaryText">
          {countText}
        </AppText>
      </View>
    </Touchable>
  );
}

export function CategoryBrowser(): ReactNode {
  const { t } = useTranslation('catalog');
  usePreloadedCalculators(SHORTCUT_IDS);
  return (
    <>
      <SectionLabel text={t('everyday')} />
      <View style={styles.shortcuts}>
        {SHORTCUTS.map(({ calculatorId, labelKey, icon }) => (
          <Touchable
            key={calculatorId}
            label={t(labelKey)}
            onPress={() => openCalculator(calculatorId)}
            style={styles.fill}
          >
            <GradientPanel style={styles.shortcut}>
              <Icon name={icon} size={23} color="onGradient" />
              <FittedText
                variant="label"
                color="onGradient"
                text={t(labelKey)}
                style={styles.shortcutLabel}
              />
            </GradientPanel>
          </Touchable>
        ))}
      </View>
      <SectionLabel text={t('categoryCount', { count: CATEGORY_IDS.length })} />
      <TileGrid>
        {CATEGORY_IDS.map((categoryId) => (
          <CategoryTile key={categoryId} categoryId={categoryId} />
        ))}
      </TileGrid>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shortcuts: { flexDirection: 'row', gap: SPACING.sm },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.card,
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
  },
  shortcutLabel: { alignSelf: 'stretch', textAlign: 'center' },
  tile: { flexGrow: 1, gap: 10, padding: SPACING.md, paddingRight: SPACING.xs },
  horizontalTile: { flexDirection: 'row', alignItems: 'center' },
});

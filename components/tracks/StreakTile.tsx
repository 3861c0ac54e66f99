import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useCardStyles } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/tokens';

type Props = { label: string; icon: IconName; dayCount: number };

export function StreakTile({ label, icon, dayCount }: Props): ReactNode {
  const { t } = useTranslation('tracks');
  const { surface } = useCardStyles();
  const valueText = t('days', { count: dayCount });
  return (
    <View accessible aria-label={`${label}, ${valueText}`} style={[surface, styles.tile]}>
      <View style={styles.value}>
        <Icon name={icon} size={18} color={dayCount > 0 ? 'warning' : 'secondaryText'} />
        <FittedText variant="title" text={valueText} style={styles.text} />
      </View>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingVertical: SPACING.md, paddingHorizontal: 14 },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING } from '@/constants/tokens';
import type { LiveQuery } from '@/context/database';
import { useTheme } from '@/context/theme-context';
import { StatusCard } from './StatusCard';

/** Stands in for content whose query is still loading or has failed. */
export function QueryStatus({ query }: { query: Omit<LiveQuery<unknown>, 'data'> }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!query.hasFailed) {
    return <ActivityIndicator aria-label={t('loading')} color={colors.accent} style={styles.indicator} />;
  }
  return (
    <StatusCard
      icon="alert-circle-outline"
      title={t('errors.readFailedTitle')}
      description={t('errors.readFailedDescription')}
      action={{ label: t('retry'), onPress: query.retry }}
    />
  );
}

const styles = StyleSheet.create({ indicator: { padding: SPACING.xxl } });

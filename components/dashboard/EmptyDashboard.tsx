import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { StatusCard } from '@/components/ui/StatusCard';
import { CATEGORIES } from '@/constants/categories';
import { AccentProvider } from '@/context/theme-context';

function TiltedTile({
  categoryId,
  degrees,
}: {
  categoryId: 'health' | 'finance';
  degrees: number;
}): ReactNode {
  return (
    <AccentProvider accentId={categoryId}>
      <View style={{ transform: [{ rotate: `${degrees}deg` }] }}>
        <IconTile icon={CATEGORIES[categoryId].icon} size={52} />
      </View>
    </AccentProvider>
  );
}

export function EmptyDashboard(): ReactNode {
  const { t } = useTranslation('dashboard');
  return (
    <StatusCard
      illustration={
        <View style={styles.tiles}>
          <TiltedTile categoryId="health" degrees={-10} />
          <IconTile icon="pin" size={68} />
          <TiltedTile categoryId="finance" degrees={10} />
        </View>
      }
      title={t('empty.title')}
      description={t('empty.description')}
      action={{ label: t('empty.action'), onPress: () => router.navigate('/calculators') }}
    />
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 } });

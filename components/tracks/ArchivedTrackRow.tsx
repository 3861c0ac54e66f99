import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/tokens';
import { getTrackStyle, type Track } from '@/lib/tracks/track';
import { useTrackArchiver } from './use-track-archiver';
import { useTrackTexts } from './use-track-texts';

export function ArchivedTrackRow({ track }: { track: Track }): ReactNode {
  const { t } = useTranslation('tracks');
  const { name } = useTrackTexts(track);
  const setArchived = useTrackArchiver(track.id);
  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <ListRow
          icon={getTrackStyle(track).icon}
          title={name}
          trailing={null}
          onPress={() => router.push(`/track/${track.id}`)}
        />
      </View>
      <Button
        variant="text"
        text={t('editor.restore')}
        label={t('editor.restoreTrack', { name })}
        onPress={() => setArchived(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  link: { flex: 1 },
});

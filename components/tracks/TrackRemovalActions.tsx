import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppDialog } from '@/components/ui/AppDialog';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useMutationRunner } from '@/context/database';
import { showSnackbar } from '@/context/snackbar';
import { deleteTrack } from '@/lib/database/tracks';
import type { Track } from '@/lib/tracks/track';
import { useTrackArchiver } from './use-track-archiver';
import { useTrackTexts } from './use-track-texts';

type Props = { track: Track; onRemoved: () => void };

export function TrackRemovalActions({ track, onRemoved }: Props): ReactNode {
  const { t } = useTranslation(['tracks', 'common']);
  const { name } = useTrackTexts(track);
  const setArchived = useTrackArchiver(track.id);
  const runMutation = useMutationRunner();
  const [isConfirming, setIsConfirming] = useState(false);

  async function archiveTrack(): Promise<void> {
    if (await setArchived(true)) onRemoved();
  }

  async function confirmDeletion(): Promise<void> {
    setIsConfirming(false);
    const { isSuccess } = await runMutation(deleteTrack, track.id);
    if (!isSuccess) return;
    showSnackbar(t('editor.trackDeleted'));
    onRemoved();
  }

  return (
    <>
      <ListCard>
        {!track.isArchived && (
          <ListRow
            title={t('editor.archive')}
            subtitle={t('editor.archiveDescription')}
            leading={<Icon name="archive-outline" color="secondaryText" />}
            trailing={null}
            onPress={archiveTrack}
          />
        )}
        <ListRow
          title={t('editor.deleteTrack')}
          titleColor="error"
          leading={<Icon name="trash-outline" color="error" />}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <AppDialog
          title={t('editor.deleteTitle', { name })}
          description={t('editor.deleteDescription')}
          confirm={{ label: t('common:delete'), isDestructive: true, onPress: confirmDeletion }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

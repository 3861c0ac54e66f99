import { useTranslation } from 'react-i18next';
import { useMutationRunner } from '@/context/database';
import { showSnackbar } from '@/context/snackbar';
import { setTrackArchived } from '@/lib/database/tracks';

/** Returns a function that archives or restores a track and resolves to whether the write succeeded. */
export function useTrackArchiver(trackId: string): (isArchived: boolean) => Promise<boolean> {
  const { t } = useTranslation('tracks');
  const runMutation = useMutationRunner();
  return async (isArchived) => {
    const { isSuccess } = await runMutation(setTrackArchived, { trackId, isArchived });
    if (isSuccess) showSnackbar(t(isArchived ? 'editor.archived' : 'editor.restored'));
    return isSuccess;
  };
}

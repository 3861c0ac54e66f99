import { useTranslation } from 'react-i18next';
import { useMutationRunner } from '@/context/database';
import { showSnackbar } from '@/context/snackbar';
import { deleteResults, restoreResults, type ResultSelection } from '@/lib/database/saved-results';

/** Returns a function that deletes results, offers Undo, and resolves to whether the deletion succeeded. */
export function useDeleteResults(): (selection: ResultSelection) => Promise<boolean> {
  const { t } = useTranslation(['history', 'common']);
  const runMutation = useMutationRunner();
  return async (selection) => {
    const outcome = await runMutation(deleteResults, selection);
    if (!outcome.isSuccess) return false;

    // The deleted rows exist only here, so a failed Undo is offered again.
    const undoDeletion = async (): Promise<void> => {
      const restoration = await runMutation(restoreResults, outcome.value);
      if (!restoration.isSuccess)
        showSnackbar(t('common:errors.writeFailed'), { label: t('common:retry'), onPress: undoDeletion });
    };
    showSnackbar(t('deleted', { count: outcome.value.length }), {
      label: t('common:undo'),
      onPress: undoDeletion,
    });
    return true;
  };
}

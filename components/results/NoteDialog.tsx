import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/TextField';
import { AppDialog } from '@/components/ui/AppDialog';
import { useMutationRunner } from '@/context/database';
import { showSnackbar } from '@/context/snackbar';
import { setResultNote } from '@/lib/database/saved-results';
import { MAX_NOTE_LENGTH } from '@/lib/results/saved-result';
import { closeNoteDialog, type NoteTarget } from './note-dialog-store';

export function NoteDialog({ target }: { target: NoteTarget }): ReactNode {
  const { t } = useTranslation(['calculator', 'common']);
  const runMutation = useMutationRunner();
  const [note, setNote] = useState(target.note);
  const isTooLong = note.trim().length > MAX_NOTE_LENGTH;

  async function saveNote(): Promise<void> {
    if (isTooLong) return;
    const outcome = await runMutation(setResultNote, { id: target.resultId, note });
    if (!outcome.isSuccess) return;
    closeNoteDialog();
    showSnackbar(t('actions.noteSaved'));
  }

  return (
    <AppDialog
      title={t(target.note ? 'actions.editNote' : 'actions.addNote')}
      confirm={{ label: t('common:save'), onPress: saveNote, isDisabled: isTooLong }}
      isDismissable={note === target.note}
      onCancel={closeNoteDialog}
    >
      <TextField
        label={t('actions.note')}
        autoFocus
        value={note}
        error={isTooLong ? t('errors.textTooLong', { maxLength: MAX_NOTE_LENGTH }) : undefined}
        onChangeText={setNote}
        onSubmitEditing={saveNote}
      />
    </AppDialog>
  );
}

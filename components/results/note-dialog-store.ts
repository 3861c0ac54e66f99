import { create } from 'zustand';

export type NoteTarget = { resultId: string; note: string };

// The dialog opens from a snackbar, which can outlive the screen that saved the result.
export const useNoteDialogStore = create<{ target?: NoteTarget }>(() => ({}));

export function openNoteDialog(resultId: string, note = ''): void {
  useNoteDialogStore.setState({ target: { resultId, note } });
}

export function closeNoteDialog(): void {
  useNoteDialogStore.setState({ target: undefined });
}

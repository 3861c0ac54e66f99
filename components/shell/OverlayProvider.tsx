import type { ReactNode } from 'react';
import { NoteDialog } from '@/components/results/NoteDialog';
import { useNoteDialogStore } from '@/components/results/note-dialog-store';
import { OverlayHost } from '@/components/ui/Overlay';
import { useSnackbarStore } from '@/context/snackbar';
import { MessageSnackbar } from './MessageSnackbar';

function SnackbarHost(): ReactNode {
  const { message, messageCount } = useSnackbarStore();
  return message ? <MessageSnackbar key={messageCount} message={message} /> : null;
}

function NoteDialogHost(): ReactNode {
  const { target } = useNoteDialogStore();
  return target ? <NoteDialog target={target} /> : null;
}

/** Hosts sheets and dialogs, with the snackbar above them so that a failed write is always visible. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      <OverlayHost>{children}</OverlayHost>
      <NoteDialogHost />
      <SnackbarHost />
    </>
  );
}

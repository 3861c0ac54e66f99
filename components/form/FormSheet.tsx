import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { DiscardDialog } from './DiscardDialog';

type Props = { title: string; hasChanges: () => boolean; onClose: () => void; children: ReactNode };

/**
 * A sheet that asks before it discards changes. The caller owns the form state, because `children` unmount
 * while the dialog is open.
 */
export function FormSheet({ title, hasChanges, onClose, children }: Props): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (hasChanges()) setIsConfirmingDiscard(true);
    else onClose();
  }

  // A swipe has already closed the sheet, so the dialog replaces it and "Keep editing" mounts it again.
  if (isConfirmingDiscard) {
    return <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />;
  }
  return (
    <Sheet title={title} onClose={requestClose}>
      {children}
    </Sheet>
  );
}

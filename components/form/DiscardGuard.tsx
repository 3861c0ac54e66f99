import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { DiscardDialog } from './DiscardDialog';

/** While `isActive`, asks before the screen is left. Turn it off before navigating away after a save. */
export function DiscardGuard({ isActive }: { isActive: boolean }): ReactNode {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(isActive, ({ data }) => setPendingAction(data.action));

  if (!pendingAction) return null;
  return (
    <DiscardDialog
      onDiscard={() => navigation.dispatch(pendingAction)}
      onCancel={() => setPendingAction(undefined)}
    />
  );
}

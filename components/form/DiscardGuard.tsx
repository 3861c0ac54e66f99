import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppDialog } from '@/components/ui/AppDialog';

/** While `isActive`, asks before the screen is left. Turn it off before navigating away after a save. */
export function DiscardGuard({ isActive }: { isActive: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(isActive, ({ data }) => setPendingAction(data.action));

  if (!pendingAction) return null;
  return (
    <AppDialog
      title={t('discard.title')}
      cancelLabel={t('discard.keepEditing')}
      confirm={{
        label: t('discard.confirm'),
        isDestructive: true,
        onPress: () => navigation.dispatch(pendingAction),
      }}
      onCancel={() => setPendingAction(undefined)}
    />
  );
}

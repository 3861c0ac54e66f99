import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppDialog } from '@/components/ui/AppDialog';

type Props = { onDiscard: () => void; onCancel: () => void };

export function DiscardDialog({ onDiscard, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <AppDialog
      title={t('discard.title')}
      cancelLabel={t('discard.keepEditing')}
      confirm={{ label: t('discard.confirm'), isDestructive: true, onPress: onDiscard }}
      onCancel={onCancel}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StatusCard } from '@/components/ui/StatusCard';
import { AppearanceProvider } from './AppearanceProvider';

type Props = { reason: 'storage' | 'newerData' | 'render'; onRetry: () => void };

function FailureMessage({ reason, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenLayout>
      <ScrollContent isCentered>
        <StatusCard
          icon={reason === 'render' ? 'construct-outline' : 'server-outline'}
          title={t(`failures.${reason}.title`)}
          description={t(`failures.${reason}.description`)}
          action={{ label: t('retry'), onPress: onRetry }}
        />
      </ScrollContent>
    </ScreenLayout>
  );
}

/** Replaces the whole app, and needs nothing from the database. */
export function FailureScreen(props: Props): ReactNode {
  return (
    <AppearanceProvider>
      <FailureMessage {...props} />
    </AppearanceProvider>
  );
}

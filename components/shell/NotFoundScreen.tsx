import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { StatusCard } from '@/components/ui/StatusCard';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenLayout>
      <StackHeader title="" />
      <ScrollContent isCentered>
        <StatusCard
          icon="compass-outline"
          title={t('notFound.title')}
          description={t('notFound.description')}
          action={{ label: t('notFound.goHome'), onPress: () => router.dismissTo('/') }}
        />
      </ScrollContent>
    </ScreenLayout>
  );
}

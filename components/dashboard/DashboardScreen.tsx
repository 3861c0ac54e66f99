import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TabHeader } from '@/components/ui/TabHeader';
import { useToday } from '@/context/clock';
import { useLiveQuery } from '@/context/database';
import { usePreferences } from '@/context/preferences';
import { useBackPress } from '@/context/services';
import { getDashboard } from '@/lib/database/dashboard-cards';
import { formatDate } from '@/lib/dates/format-date';
import { DashboardEditor } from './DashboardEditor';
import { DashboardSections } from './DashboardSections';
import { EmptyDashboard } from './EmptyDashboard';
import { FactCard } from './FactCard';

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation(['dashboard', 'common']);
  const { locale } = usePreferences();
  const today = useToday();
  const query = useLiveQuery(getDashboard);
  const dashboard = query.hasFailed ? undefined : query.data;
  const hasCards = dashboard !== undefined && dashboard.cards.length > 0;
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing && !hasCards) setIsEditing(false);
  useBackPress(useIsFocused() && isEditing, () => setIsEditing(false));

  return (
    <ScreenLayout>
      <TabHeader title={t('title')} overline={formatDate(today, locale, 'weekdayMonthDay')}>
        {hasCards && (
          <Button
            variant={isEditing ? 'tinted' : 'outlined'}
            icon={isEditing ? 'checkmark' : 'pencil'}
            label={t(isEditing ? 'common:done' : 'common:edit')}
            onPress={() => setIsEditing(!isEditing)}
          />
        )}
      </TabHeader>
      {isEditing && dashboard ? (
        <DashboardEditor cards={dashboard.cards} />
      ) : (
        <ScrollContent>
          <FactCard />
          {dashboard && !hasCards && <EmptyDashboard />}
          {dashboard ? <DashboardSections dashboard={dashboard} /> : <QueryStatus query={query} />}
        </ScrollContent>
      )}
    </ScreenLayout>
  );
}

import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Sheet } from '@/components/ui/Sheet';
import { TabHeader } from '@/components/ui/TabHeader';
import type { TemplateId } from '@/constants/track-templates';
import { useToday } from '@/context/clock';
import { useLiveQuery } from '@/context/database';
import { listTrackSummaries } from '@/lib/database/tracks';
import { isGoalMet } from '@/lib/tracks/goal';
import { TemplateGrid } from './TemplateGrid';
import { TrackList } from './TrackList';

export function TracksScreen(): ReactNode {
  const { t } = useTranslation(['tracks', 'common']);
  const query = useLiveQuery(listTrackSummaries, useToday());
  const [isChoosingTemplate, setIsChoosingTemplate] = useState(false);
  const activeSummaries = query.data?.filter(({ track }) => !track.isArchived) ?? [];
  const count = activeSummaries.length;
  const metCount = activeSummaries.filter(({ track, today }) => isGoalMet(track, today.value)).length;

  function openEditor(templateId?: TemplateId): void {
    setIsChoosingTemplate(false);
    router.push({ pathname: '/track/new', params: templateId && { templateId } });
  }

  return (
    <ScreenLayout>
      <TabHeader
        title={t('common:tabs.tracks')}
        overline={count > 0 ? t('list.goalsMet', { count, metCount }) : undefined}
      >
        <IconButton
          icon="add"
          variant="primary"
          label={t('editor.newTrack')}
          onPress={() => setIsChoosingTemplate(true)}
        />
      </TabHeader>
      <ScrollContent>
        {query.data && !query.hasFailed ? (
          <TrackList summaries={query.data} onCreate={openEditor} />
        ) : (
          <QueryStatus query={query} />
        )}
      </ScrollContent>
      {isChoosingTemplate && (
        <Sheet title={t('editor.newTrack')} onClose={() => setIsChoosingTemplate(false)}>
          <TemplateGrid onSelect={openEditor} />
        </Sheet>
      )}
    </ScreenLayout>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { useProgressiveList } from '@/components/ui/Deferred';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { StatusCard } from '@/components/ui/StatusCard';
import type { TemplateId } from '@/constants/track-templates';
import { AccentProvider } from '@/context/theme-context';
import { getTrackStyle, type TrackSummary } from '@/lib/tracks/track';
import { ArchivedTrackRow } from './ArchivedTrackRow';
import { TemplateGrid } from './TemplateGrid';
import { TrackCard } from './TrackCard';

const INITIAL_CARD_COUNT = 2;

type Props = { summaries: TrackSummary[]; onCreate: (templateId?: TemplateId) => void };

/** The active tracks, or the templates while there are none, followed by the archived tracks. */
export function TrackList({ summaries, onCreate }: Props): ReactNode {
  const { t } = useTranslation('tracks');
  const activeSummaries = summaries.filter(({ track }) => !track.isArchived);
  const shownSummaries = useProgressiveList(activeSummaries, INITIAL_CARD_COUNT);
  const archivedTracks = summaries.map(({ track }) => track).filter((track) => track.isArchived);
  return (
    <>
      {activeSummaries.length === 0 && (
        <>
          <StatusCard
            icon="flame-outline"
            title={t('list.emptyTitle')}
            description={t('list.emptyDescription')}
          />
          <TemplateGrid onSelect={onCreate} />
        </>
      )}
      {shownSummaries.map((summary) => (
        <AccentProvider key={summary.track.id} accentId={getTrackStyle(summary.track).accentId}>
          <TrackCard summary={summary} />
        </AccentProvider>
      ))}
      {archivedTracks.length > 0 && (
        <>
          <SectionLabel text={t('list.archivedTitle')} />
          <ListCard>
            {archivedTracks.map((track) => (
              <AccentProvider key={track.id} accentId={getTrackStyle(track).accentId}>
                <ArchivedTrackRow track={track} />
              </AccentProvider>
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

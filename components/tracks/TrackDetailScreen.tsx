import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { StackHeader } from '@/components/ui/StackHeader';
import { SPACING } from '@/constants/tokens';
import { useToday } from '@/context/clock';
import { useLiveQuery } from '@/context/database';
import { AccentProvider } from '@/context/theme-context';
import { listEntries } from '@/lib/database/track-entries';
import { findTrackDetail, type TrackDetail } from '@/lib/database/tracks';
import { getTrackStyle } from '@/lib/tracks/track';
import { EntryRow } from './EntryRow';
import { EntrySheet, type EntryTarget } from './EntrySheet';
import { TrackOverview } from './TrackOverview';
import { QueryScreen } from '@/components/shell/QueryScreen';
import { useTrackTexts } from './use-track-texts';

const FIRST_PAGE_SIZE = 50;

/** FlashList would otherwise scroll to keep the old first row in place when today's entry is added. */
const NO_POSITION_ANCHOR = { disabled: true };

function TrackDetailView({ detail }: { detail: TrackDetail }): ReactNode {
  const { track } = detail;
  const { t } = useTranslation('tracks');
  const { name } = useTrackTexts(track);
  const { bottom } = useSafeAreaInsets();
  const [entryTarget, setEntryTarget] = useState<EntryTarget>();
  // The limit doubles, so scrolling to the oldest entry reads each row about twice.
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const entriesQuery = useLiveQuery(listEntries, { trackId: track.id, limit });
  const entries = entriesQuery.data ?? [];

  function renderFooter(): ReactNode {
    if (!entriesQuery.data || entriesQuery.hasFailed) return <QueryStatus query={entriesQuery} />;
    if (entries.length > 0) return null;
    return (
      <Card>
        <AppText color="secondaryText" style={styles.noEntries}>
          {t('detail.noEntries')}
        </AppText>
      </Card>
    );
  }

  return (
    <ScreenLayout>
      <StackHeader title={name}>
        <IconButton
          icon="pencil"
          label={t('editor.editTrack')}
          onPress={() => router.push(`/track/${track.id}/edit`)}
        />
      </StackHeader>
      <FlashList
        testID="entry-list"
        data={entries}
        keyExtractor={(entry) => entry.date}
        renderItem={({ item, index }) => (
          <EntryRow
            track={track}
            entry={item}
            isFirst={index === 0}
            isLast={index === entries.length - 1}
            onPress={() => setEntryTarget({ ...item, isEditing: true })}
          />
        )}
        ListHeaderComponent={<TrackOverview detail={detail} onLog={setEntryTarget} />}
        ListFooterComponent={<>{renderFooter()}</>}
        onEndReached={() => entries.length === limit && setLimit(limit * 2)}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={NO_POSITION_ANCHOR}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: bottom + SPACING.xl }}
      />
      {entryTarget && (
        <EntrySheet track={track} target={entryTarget} onClose={() => setEntryTarget(undefined)} />
      )}
    </ScreenLayout>
  );
}

export function TrackDetailScreen({ trackId }: { trackId: string }): ReactNode {
  const query = useLiveQuery(findTrackDetail, { trackId, today: useToday() });
  if (!query.data || query.hasFailed) return <QueryScreen query={query} />;
  return (
    <AccentProvider accentId={getTrackStyle(query.data.track).accentId}>
      <TrackDetailView detail={query.data} />
    </AccentProvider>
  );
}

const styles = StyleSheet.create({ noEntries: { textAlign: 'center' } });

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TrackEditor } from '@/components/tracks/TrackEditor';
import { QueryScreen } from '@/components/shell/QueryScreen';
import { useLiveQuery } from '@/context/database';
import { findTrack } from '@/lib/database/tracks';

export default function EditTrackRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLiveQuery(findTrack, id);
  return query.data ? <TrackEditor track={query.data} /> : <QueryScreen query={query} />;
}

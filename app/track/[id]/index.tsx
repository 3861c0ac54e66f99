import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TrackDetailScreen } from '@/components/tracks/TrackDetailScreen';

export default function TrackRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TrackDetailScreen trackId={id} />;
}

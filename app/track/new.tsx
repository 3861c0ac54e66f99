import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TrackEditor } from '@/components/tracks/TrackEditor';
import { findTemplateId } from '@/constants/track-templates';
import { usePreferences } from '@/context/preferences';
import { createTemplateSettings } from '@/lib/tracks/track';

export default function NewTrackRoute(): ReactNode {
  const { measurementSystem, currencyCode } = usePreferences();
  const id = findTemplateId(useLocalSearchParams<{ templateId?: string }>().templateId);
  return (
    <TrackEditor templateSettings={id && createTemplateSettings({ id, measurementSystem }, currencyCode)} />
  );
}

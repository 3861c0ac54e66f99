import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useFormState, type Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { FormScrollView } from '@/components/form/FormScrollView';
import { KeypadHost } from '@/components/keypad/KeypadHost';
import { Button } from '@/components/ui/Button';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { navigateBack, StackHeader } from '@/components/ui/StackHeader';
import { useMutationRunner } from '@/context/database';
import { useFormatter } from '@/context/preferences';
import { AccentProvider } from '@/context/theme-context';
import { createTrack, updateTrack } from '@/lib/database/tracks';
import type { Formatter } from '@/lib/text/formatter';
import { getTrackStyle, type Track, type TrackSettings } from '@/lib/tracks/track';
import { createTrackFormValues, parseTrackForm, type TrackFormValues } from '@/lib/tracks/track-form';
import { TrackFields } from './TrackFields';
import { TrackRemovalActions } from './TrackRemovalActions';

/** Without either prop, the editor creates a blank track. */
type Props = { track?: Track; templateSettings?: TrackSettings };

function createResolver(
  template: TrackSettings['template'],
  formatter: Formatter,
): Resolver<TrackFormValues, unknown, TrackSettings> {
  return (values) => {
    const parsed = parseTrackForm(values, template, formatter);
    if (parsed.isValid) return { values: parsed.value, errors: {} };
    const errors = parsed.errors.map(({ path, message }) => [
      path,
      { type: 'validate', message: formatter.formatText(message) },
    ]);
    return { values: {}, errors: Object.fromEntries(errors) };
  };
}

function openTrackList(): void {
  router.dismissTo('/tracks');
}

export function TrackEditor({ track, templateSettings }: Props): ReactNode {
  const { t } = useTranslation(['tracks', 'common']);
  const formatter = useFormatter();
  const runMutation = useMutationRunner();
  const initialSettings = track ?? templateSettings;
  const form = useForm({
    mode: 'onChange',
    defaultValues: createTrackFormValues(initialSettings, formatter),
    resolver: createResolver(initialSettings?.template, formatter),
  });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });

  // Navigation waits one render, in which the discard guard turns off.
  const [exit, setExit] = useState<{ navigate: () => void }>();
  useEffect(() => exit?.navigate(), [exit]);

  async function saveTrack(settings: TrackSettings): Promise<void> {
    if (track) {
      const outcome = await runMutation(updateTrack, { trackId: track.id, settings });
      if (outcome.isSuccess) setExit({ navigate: navigateBack });
    } else {
      const outcome = await runMutation(createTrack, settings);
      if (outcome.isSuccess) setExit({ navigate: () => router.replace(`/track/${outcome.value}`) });
    }
  }

  return (
    <AccentProvider accentId={getTrackStyle(initialSettings ?? {}).accentId}>
      <ScreenLayout>
        <KeypadHost>
          <StackHeader title={t(track ? 'editor.editTrack' : 'editor.newTrack')} />
          <FormScrollView>
            <TrackFields form={form} isExistingTrack={track !== undefined} />
            <Button
              label={t(track ? 'common:save' : 'editor.create')}
              disabled={isSubmitting || exit !== undefined}
              onPress={() => form.handleSubmit(saveTrack)()}
            />
            {track && (
              <TrackRemovalActions track={track} onRemoved={() => setExit({ navigate: openTrackList })} />
            )}
          </FormScrollView>
        </KeypadHost>
        <DiscardGuard isActive={isDirty && !exit} />
      </ScreenLayout>
    </AccentProvider>
  );
}

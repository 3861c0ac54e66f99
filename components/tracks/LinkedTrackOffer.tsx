import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppDialog } from '@/components/ui/AppDialog';
import { AppText } from '@/components/ui/AppText';
import { useLastSavedResult } from '@/context/calculator-session';
import { useToday } from '@/context/clock';
import { useLiveQuery } from '@/context/database';
import { useFormatter } from '@/context/preferences';
import { getEntry } from '@/lib/database/track-entries';
import { findTrack } from '@/lib/database/tracks';
import { formatDate } from '@/lib/dates/format-date';
import type { ResultSnapshot } from '@/lib/results/saved-result';
import { convertResultToTrackValue } from '@/lib/tracks/convert-result';
import type { Track } from '@/lib/tracks/track';
import { useEntryWriter } from './use-entry-writer';
import { useTrackTexts } from './use-track-texts';

function OfferDialog({
  track,
  value,
  onClose,
}: {
  track: Track;
  value: number;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('tracks');
  const { locale } = useFormatter();
  const { name, formatAmount } = useTrackTexts(track);
  const { writeEntry } = useEntryWriter(track);
  // The date is kept from the opening, so that the entry goes to the day that the dialog names.
  const [date] = useState(useToday());
  const storedValue = useLiveQuery(getEntry, { trackId: track.id, date }).data?.value;

  async function logValue(): Promise<void> {
    if (!(await writeEntry(date, value))) return;
    onClose();
    router.dismissTo(`/track/${track.id}`);
  }

  return (
    <AppDialog
      title={t('offer.title', { name })}
      description={t('offer.description', {
        amount: formatAmount(value),
        date: formatDate(date, locale, 'weekdayMonthDay'),
      })}
      cancelLabel={t('offer.notNow')}
      confirm={{ label: t('entry.log'), onPress: logValue }}
      onCancel={onClose}
    >
      {storedValue !== undefined && (
        <AppText variant="label" color="warning">
          {t('entry.replaces', { amount: formatAmount(storedValue) })}
        </AppText>
      )}
    </AppDialog>
  );
}

/** After each save in the surrounding calculator session, offers to log a result that fits the track's unit. */
export function LinkedTrackOffer({ trackId }: { trackId: string }): ReactNode {
  const formatter = useFormatter();
  const track = useLiveQuery(findTrack, trackId).data;
  const result = useLastSavedResult();
  const [answeredResult, setAnsweredResult] = useState<ResultSnapshot>();
  if (!track || !result || result === answeredResult) return null;

  const value = convertResultToTrackValue(result, track, formatter);
  if (value === undefined) return null;
  return <OfferDialog track={track} value={value} onClose={() => setAnsweredResult(result)} />;
}

import { useTranslation } from 'react-i18next';
import { useMutationRunner } from '@/context/database';
import { useFormatter } from '@/context/preferences';
import { useServices } from '@/context/services';
import { showSnackbar } from '@/context/snackbar';
import { addToEntry, setEntry, type EntryState } from '@/lib/database/track-entries';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { Track } from '@/lib/tracks/track';
import { createTrackTexts } from '@/lib/tracks/track-texts';
import { MAX_TRACK_VALUE } from '@/lib/tracks/track-value';

type EntryWriter = {
  /** An undefined `value` deletes the entry. Resolves to whether the write succeeded. */
  writeEntry: (date: CalendarDate, value: number | undefined) => Promise<boolean>;
  addStep: (date: CalendarDate, step: number, baseValue: number) => Promise<void>;
};

/** Writes a track's entries, and confirms each write with a snackbar that offers Undo. */
export function useEntryWriter(track: Track): EntryWriter {
  const { t } = useTranslation(['tracks', 'common']);
  const { playHaptic } = useServices();
  const { name, formatAmount } = createTrackTexts(track, useFormatter());
  const runMutation = useMutationRunner();

  function confirmWrite(value: number | undefined, previous: EntryState): void {
    const text =
      value === undefined ? t('entry.deleted') : t('entry.logged', { name, amount: formatAmount(value) });
    playHaptic('success');
    showSnackbar(text, { label: t('common:undo'), onPress: () => void runMutation(setEntry, previous) });
  }

  return {
    async writeEntry(date, value) {
      const outcome = await runMutation(setEntry, { trackId: track.id, date, value });
      if (outcome.isSuccess) confirmWrite(value, outcome.value);
      return outcome.isSuccess;
    },
    async addStep(date, step, baseValue) {
      const outcome = await runMutation(addToEntry, { trackId: track.id, date, step, baseValue });
      if (!outcome.isSuccess) return;
      if (outcome.value) confirmWrite(outcome.value.total, outcome.value.previous);
      else showSnackbar(t('errors.totalOutOfRange', { max: MAX_TRACK_VALUE }));
    },
  };
}

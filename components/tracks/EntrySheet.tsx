import { useEffect, type ReactNode } from 'react';
import { useController, useForm, useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormSheet } from '@/components/form/FormSheet';
import { NumberField } from '@/components/form/NumberField';
import { KeypadHost } from '@/components/keypad/KeypadHost';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/tokens';
import { useLiveQuery } from '@/context/database';
import { useFormatter } from '@/context/preferences';
import { hideSnackbar } from '@/context/snackbar';
import { getEntry } from '@/lib/database/track-entries';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { formatDate } from '@/lib/dates/format-date';
import type { Track, TrackDay } from '@/lib/tracks/track';
import { formatValueField, getValueEcho, parseTrackValue } from '@/lib/tracks/track-value';
import { DayChips } from './DayChips';
import { useEntryWriter } from './use-entry-writer';
import { useTrackTexts } from './use-track-texts';

/** With `isEditing`, the date is fixed and the entry can be deleted. */
export type EntryTarget = TrackDay & { isEditing?: boolean };

type EntryFormValues = { date: CalendarDate; text: string };

type Props = { track: Track; target: EntryTarget; onClose: () => void };

function EntryForm({
  track,
  target,
  form,
  onClose,
}: Props & { form: UseFormReturn<EntryFormValues> }): ReactNode {
  const { t } = useTranslation(['tracks', 'common']);
  const { locale, formatText } = useFormatter();
  const { unit, goalLine, formatAmount } = useTrackTexts(track);
  const { writeEntry } = useEntryWriter(track);
  const { control } = form;
  const date = useWatch({ control, name: 'date' });
  const { field, fieldState } = useController({ control, name: 'text' });
  const { isSubmitted } = useFormState({ control });
  const storedEntry = useLiveQuery(getEntry, { trackId: track.id, date }).data;
  const storedValue = storedEntry?.date === date ? storedEntry.value : undefined;
  const parsed = parseTrackValue(field.value, locale);
  const isErrorShown = isSubmitted || field.value !== '';

  function changeDate(newDate: CalendarDate): void {
    form.setValue('date', newDate);
    // The opening value belongs to the opening date, so it does not follow to another one.
    if (!fieldState.isDirty && newDate !== date) form.resetField('text', { defaultValue: '' });
  }

  async function submitValue(value: number | undefined): Promise<void> {
    if (await writeEntry(date, value)) onClose();
  }

  const saveEntry = form.handleSubmit(() => (parsed.isValid ? submitValue(parsed.value) : undefined));

  return (
    <>
      {!target.isEditing && <DayChips date={date} onChange={changeDate} />}
      <KeypadHost isInline>
        <NumberField
          autoFocus
          label={t('entry.valueLabel', { date: formatDate(date, locale, 'weekdayMonthDay') })}
          value={field.value}
          suffix={unit}
          error={!parsed.isValid && isErrorShown ? formatText(parsed.errors[0].message) : undefined}
          echo={getValueEcho(field.value, locale)}
          hint={
            storedValue === undefined ? goalLine : t('entry.replaces', { amount: formatAmount(storedValue) })
          }
          onChangeText={field.onChange}
        />
      </KeypadHost>
      <View style={styles.actions}>
        {target.isEditing && (
          <IconButton
            icon="trash-outline"
            color="error"
            label={t('entry.deleteEntry')}
            onPress={() => submitValue(undefined)}
          />
        )}
        <Button label={t('common:save')} onPress={() => saveEntry()} style={styles.save} />
      </View>
    </>
  );
}

/** The entry goes to the date that the sheet shows, even if midnight passes while it is open. */
export function EntrySheet({ track, target, onClose }: Props): ReactNode {
  const { locale } = useFormatter();
  const { name } = useTrackTexts(track);
  const form = useForm<EntryFormValues>({
    defaultValues: { date: target.date, text: formatValueField(target.value, locale) },
  });

  // The previous entry's Undo would lie over the keypad.
  useEffect(hideSnackbar, []);

  return (
    <FormSheet title={name} hasChanges={() => form.getFieldState('text').isDirty} onClose={onClose}>
      <EntryForm track={track} target={target} form={form} onClose={onClose} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.xs },
  save: { flex: 1 },
});

import type { ReactNode } from 'react';
import { useController, useForm, useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateSelectField } from '@/components/form/DateSelectField';
import { FormSheet } from '@/components/form/FormSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/tokens';
import { useMutationRunner } from '@/context/database';
import { useFormatter } from '@/context/preferences';
import { useServices } from '@/context/services';
import { showSnackbar } from '@/context/snackbar';
import { deletePeriodLog, savePeriodLog } from '@/lib/database/period-logs';
import type { PeriodLog } from '@/lib/period/forecast';
import { findLogError, type PeriodHistory, type PeriodLogDraft } from '@/lib/period/period-history';
import { usePeriodContext } from './use-period-context';

type LogFormValues = { startDate: string; endDate: string };

type Props = { history: PeriodHistory; initialLog: PeriodLogDraft; onClose: () => void };

function PeriodLogForm({
  history,
  initialLog,
  form,
  onClose,
}: Props & { form: UseFormReturn<LogFormValues> }): ReactNode {
  const { id } = initialLog;
  const { typicalCycleLength } = history;
  const { t } = useTranslation(['period', 'common']);
  const { translate, formatText } = useFormatter();
  const { playHaptic } = useServices();
  const context = usePeriodContext();
  const runMutation = useMutationRunner();
  const { control, handleSubmit } = form;
  const startDate = useController({ control, name: 'startDate' }).field;
  const endDate = useController({ control, name: 'endDate' }).field;
  const { isSubmitting } = useFormState({ control });
  const log = { id, startDate: startDate.value, endDate: endDate.value || undefined };
  const error = findLogError(history, log, context);
  const formatError = (field: keyof PeriodLog): string | undefined =>
    error?.field === field ? formatText(error.message) : undefined;

  const saveLog = handleSubmit(async () => {
    const outcome = await runMutation(savePeriodLog, { log, typicalCycleLength, context });
    if (!outcome.isSuccess) return;
    playHaptic('success');
    onClose();
  });

  async function deleteLog(logId: string): Promise<void> {
    const outcome = await runMutation(deletePeriodLog, { logId, context });
    if (!outcome.isSuccess) return;
    onClose();
    showSnackbar(t('log.deleted'), {
      label: t('common:undo'),
      onPress: () => void runMutation(savePeriodLog, { log: initialLog, typicalCycleLength, context }),
    });
  }

  return (
    <>
      <DateSelectField
        label={translate('inputs.startDate')}
        value={startDate.value}
        error={formatError('startDate')}
        hint={startDate.value > context.today ? translate('notes.futureStart') : undefined}
        onChange={startDate.onChange}
      />
      <DateSelectField
        isClearable
        label={translate('inputs.endDate')}
        value={endDate.value}
        error={formatError('endDate')}
        hint={t('log.endHint')}
        onChange={endDate.onChange}
      />
      <View style={styles.actions}>
        {id !== undefined && (
          <IconButton
            icon="trash-outline"
            color="error"
            label={t('log.deleteLog')}
            onPress={() => deleteLog(id)}
          />
        )}
        <Button
          label={t('common:save')}
          disabled={error !== undefined || isSubmitting}
          onPress={() => saveLog()}
          style={styles.save}
        />
      </View>
    </>
  );
}

export function PeriodLogSheet(props: Props): ReactNode {
  const { t } = useTranslation('period');
  const { id, startDate, endDate = '' } = props.initialLog;
  const form = useForm<LogFormValues>({ defaultValues: { startDate, endDate } });
  const hasChanges = (): boolean =>
    form.getFieldState('startDate').isDirty || form.getFieldState('endDate').isDirty;
  return (
    <FormSheet title={t(id ? 'log.editTitle' : 'log.add')} hasChanges={hasChanges} onClose={props.onClose}>
      <PeriodLogForm {...props} form={form} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.sm },
  save: { flex: 1 },
});

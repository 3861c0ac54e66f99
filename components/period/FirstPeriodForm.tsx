import type { ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DateSelectField } from '@/components/form/DateSelectField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { GradientPanel } from '@/components/ui/GradientPanel';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/tokens';
import { useMutationRunner } from '@/context/database';
import { useFormatter } from '@/context/preferences';
import { savePeriodLog } from '@/lib/database/period-logs';
import { findLogError, parseCycleLength, type PeriodHistory } from '@/lib/period/period-history';
import { CycleLengthField } from './CycleLengthField';
import { usePeriodContext } from './use-period-context';

/** Asks for the first log while `history` is empty. */
export function FirstPeriodForm({ history }: { history: PeriodHistory }): ReactNode {
  const { t } = useTranslation('period');
  const { formatText, locale } = useFormatter();
  const context = usePeriodContext();
  const runMutation = useMutationRunner();
  const { control, handleSubmit } = useForm({
    defaultValues: { startDate: '', cycleLength: String(history.typicalCycleLength) },
  });
  const startDate = useController({ control, name: 'startDate' }).field;
  const cycleLength = useController({ control, name: 'cycleLength' }).field;
  const { isSubmitted, isSubmitting } = useFormState({ control });
  const log = { startDate: startDate.value };
  const error = findLogError(history, log, context);

  const saveLog = handleSubmit(async () => {
    const parsedLength = parseCycleLength(cycleLength.value, locale);
    if (error || !parsedLength.isValid) return;
    await runMutation(savePeriodLog, { log, typicalCycleLength: parsedLength.value, context });
  });

  return (
    <>
      <GradientPanel style={styles.panel}>
        <Icon name="calendar-outline" size={32} color="onGradient" />
        <AppText role="heading" variant="cardValue" color="onGradient">
          {t('firstUse.title')}
        </AppText>
        <AppText color="onGradient">{t('firstUse.description')}</AppText>
      </GradientPanel>
      <Card>
        <DateSelectField
          label={t('firstUse.lastStart')}
          value={startDate.value}
          error={error && isSubmitted ? formatText(error.message) : undefined}
          onChange={startDate.onChange}
        />
        <CycleLengthField value={cycleLength.value} onChangeText={cycleLength.onChange} />
      </Card>
      <Button label={t('firstUse.submit')} disabled={isSubmitting} onPress={() => saveLog()} />
    </>
  );
}

const styles = StyleSheet.create({ panel: { paddingVertical: SPACING.xl, gap: SPACING.sm } });

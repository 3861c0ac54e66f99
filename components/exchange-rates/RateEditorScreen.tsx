import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { FormScrollView } from '@/components/form/FormScrollView';
import { NumberField } from '@/components/form/NumberField';
import { KeypadHost } from '@/components/keypad/KeypadHost';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { GradientPanel } from '@/components/ui/GradientPanel';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { navigateBack, StackHeader } from '@/components/ui/StackHeader';
import { ValueText } from '@/components/ui/ValueText';
import { useMutationRunner } from '@/context/database';
import { useCurrencyRates, useFormatter } from '@/context/preferences';
import { showSnackbar } from '@/context/snackbar';
import { getNumberEcho } from '@/lib/calculators/inputs/number-input';
import { describeInverseRate, describeRate } from '@/lib/currency/describe-rate';
import { findRateRow, type CurrencyPair } from '@/lib/currency/find-rate';
import { getInitialRateForm, MAX_RATE, parseRateForm, type RateFormValues } from '@/lib/currency/rate-form';
import { restoreCurrencyRate, saveCurrencyRate } from '@/lib/database/currency-rates';
import type { Decimal } from '@/lib/numbers/decimal';
import { CurrencyField } from './CurrencyField';
import { RateNotices } from './RateNotices';

/** The rate in both directions, which shows at once when it was typed the wrong way around. */
function RatePreview({ from, to, rate }: CurrencyPair & { rate?: Decimal }): ReactNode {
  const { formatText, formatSegments } = useFormatter();
  const describeUnknownRate = (source: string, target: string): string => `1 ${source} = … ${target}`;
  const segments = rate
    ? formatSegments(describeRate({ from, to, rate }))
    : [{ text: describeUnknownRate(from, to), isUnit: false }];
  return (
    <GradientPanel>
      <ValueText variant="cardValue" color="onGradient" segments={segments} />
      <AppText testID="inverse-rate" color="onGradient">
        {rate ? formatText(describeInverseRate({ from, to, rate })) : describeUnknownRate(to, from)}
      </AppText>
    </GradientPanel>
  );
}

/** Edits the row of the pair `from`→`to`, or adds one. `rate` is a locale-neutral suggestion. */
export function RateEditorScreen(parameters: Partial<RateFormValues>): ReactNode {
  const { t } = useTranslation(['converters', 'common']);
  const { formatText, locale, currencyCode } = useFormatter();
  const runMutation = useMutationRunner();
  // A snapshot, so that the row just saved does not change the title and notices while the screen closes.
  const [rates] = useState(useCurrencyRates());
  const [initialValues] = useState(() => getInitialRateForm(parameters, { rates, locale, currencyCode }));
  const { control, setValue, handleSubmit, formState } = useForm<RateFormValues>({
    defaultValues: initialValues,
  });
  const [from, to, rateText] = useWatch({ control, name: ['from', 'to', 'rate'] });
  const [isSaved, setIsSaved] = useState(false);

  const { rate, errors } = parseRateForm({ from, to, rate: rateText }, locale);
  const hasPair = !errors.from && !errors.to;
  const editedRow = findRateRow(rates, initialValues.from, initialValues.to);
  const pairRow = findRateRow(rates, from, to);
  const isEditedPair = pairRow === editedRow;
  const replacedRow = isEditedPair ? undefined : pairRow;
  const echo = getNumberEcho(rateText, locale);

  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  function getErrorText(name: keyof RateFormValues, value: string): string | undefined {
    const error = errors[name];
    // "0." is on the way to a valid rate, so a rate's message waits for Save.
    const isShown = formState.isSubmitted || (name !== 'rate' && value !== '');
    return error && isShown ? formatText(error) : undefined;
  }

  async function saveRate(): Promise<void> {
    if (!rate || !hasPair) return;
    const outcome = await runMutation(saveCurrencyRate, { from, to, rate: rate.toFixed() });
    if (!outcome.isSuccess) return;
    const previousRow = outcome.value;
    showSnackbar(
      t('editor.saved', { from, to }),
      previousRow && {
        label: t('common:undo'),
        onPress: () => void runMutation(restoreCurrencyRate, previousRow),
      },
    );
    setIsSaved(true);
  }

  const changeField = (name: keyof RateFormValues) => (value: string) =>
    setValue(name, value, { shouldDirty: true });
  return (
    <ScreenLayout>
      <KeypadHost>
        <StackHeader title={t(editedRow ? 'editor.editTitle' : 'editor.addTitle')}>
          <Button
            label={t(replacedRow ? 'editor.replace' : 'common:save')}
            disabled={formState.isSubmitting || isSaved}
            style={styles.saveButton}
            onPress={handleSubmit(saveRate)}
          />
        </StackHeader>
        <FormScrollView>
          <Card>
            <CurrencyField
              label={t('editor.from')}
              code={from}
              error={getErrorText('from', from)}
              onChange={changeField('from')}
            />
            <CurrencyField
              label={t('editor.to')}
              code={to}
              error={getErrorText('to', to)}
              onChange={changeField('to')}
            />
          </Card>
          <RateNotices
            replacedRow={replacedRow}
            keptRow={isEditedPair ? undefined : editedRow}
            inverseRow={findRateRow(rates, to, from)}
          />
          {hasPair && <RatePreview from={from} to={to} rate={rate} />}
          <Card>
            <NumberField
              label={t('editor.rate')}
              value={rateText}
              autoFocus={initialValues.from !== ''}
              suffix={hasPair ? t('editor.rateUnit', { from, to }) : undefined}
              echo={echo && `= ${formatText(echo)}`}
              hint={t('editor.rateHint', { max: formatText(MAX_RATE) })}
              error={getErrorText('rate', rateText)}
              onChangeText={changeField('rate')}
            />
          </Card>
        </FormScrollView>
      </KeypadHost>
      <DiscardGuard isActive={formState.isDirty && !isSaved} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ saveButton: { minHeight: 44, maxWidth: '45%' } });

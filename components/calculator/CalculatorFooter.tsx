import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Disclosure } from '@/components/ui/Disclosure';
import { SPACING } from '@/constants/tokens';
import { useCalculatorSession } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { showSnackbar } from '@/context/snackbar';
import { getExampleValues, toFormValues } from '@/lib/calculators/inputs/input-group';

/** The calculator's standing note, "How it's calculated" and Reset. */
export function CalculatorFooter({ hasReset }: { hasReset: boolean }): ReactNode {
  const { t } = useTranslation(['calculator', 'common']);
  const { translate, hasTranslation, locale } = useFormatter();
  const { inputs, form, store, exampleContext } = useCalculatorSession();

  function resetToExample(): void {
    const previousValues = store.getState().formValues;
    form.reset(toFormValues(inputs, getExampleValues(inputs, exampleContext), locale));
    showSnackbar(t('form.resetDone'), { label: t('common:undo'), onPress: () => form.reset(previousValues) });
  }

  return (
    <>
      {hasTranslation('disclaimer') && (
        <AppText variant="caption" color="secondaryText" style={styles.disclaimer}>
          {translate('disclaimer')}
        </AppText>
      )}
      <Disclosure title={t('result.method')} icon="information-circle-outline">
        <AppText color="secondaryText">{translate('method')}</AppText>
      </Disclosure>
      {hasReset && <Button variant="text" icon="refresh" label={t('form.reset')} onPress={resetToExample} />}
    </>
  );
}

const styles = StyleSheet.create({ disclaimer: { textAlign: 'center', paddingHorizontal: SPACING.md } });

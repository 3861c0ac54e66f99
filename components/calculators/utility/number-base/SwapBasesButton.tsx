import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useCalculatorSession } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { showSnackbar } from '@/context/snackbar';
import { getFieldText } from '@/lib/calculators/form-values';
import { MAX_FRACTION_DIGIT_COUNT } from '@/lib/number-base/convert-numeral';
import { countDigits, formatNumeral, splitNumeralText } from '@/lib/number-base/numeral';
import { MAX_DIGIT_COUNT } from '@/lib/number-base/parse-numeral';
import { localizeDecimalSeparator } from '@/lib/numbers/format-number';
import { createMessage } from '@/lib/text/display-text';

/** Makes the result the typed number. Without a result, only the bases change places. */
export function SwapBasesButton(): ReactNode {
  const { t } = useTranslation();
  const { translate, formatText, locale } = useFormatter();
  const { store, setFormValues } = useCalculatorSession();

  function swapBases(): void {
    const { formValues, evaluation } = store.getState();
    const { fromBase, toBase } = formValues;
    if (evaluation.status !== 'ok') return setFormValues({ fromBase: toBase, toBase: fromBase });

    const { convertedNumber, sourceBase } = evaluation.outputs;
    const result = splitNumeralText(convertedNumber.value, Number(getFieldText(toBase)));
    if (countDigits(result) > MAX_DIGIT_COUNT) {
      return showSnackbar(formatText(createMessage('labels.swapTooLong', { limit: MAX_DIGIT_COUNT })));
    }
    const numberText = localizeDecimalSeparator(formatNumeral({ ...result, isTruncated: false }), locale);
    setFormValues({ numberText, fromBase: toBase, toBase: sourceBase.value });
    if (result.isTruncated) {
      showSnackbar(formatText(createMessage('labels.swapTruncated', { limit: MAX_FRACTION_DIGIT_COUNT })), {
        label: t('undo'),
        onPress: () => setFormValues(formValues),
      });
    }
  }

  return (
    <IconButton icon="swap-vertical" color="accent" label={translate('labels.swap')} onPress={swapBases} />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/components/form/NumberField';
import { DIGIT_LAYOUT } from '@/components/keypad/keypad-layouts';
import { useFormatter } from '@/context/preferences';
import { parseCycleLength } from '@/lib/period/period-history';

type Props = { value: string; onChangeText: (text: string) => void; autoFocus?: boolean };

export function CycleLengthField(props: Props): ReactNode {
  const { t } = useTranslation('calculator');
  const { translate, formatText, locale } = useFormatter();
  const parsed = parseCycleLength(props.value, locale);
  return (
    <NumberField
      {...props}
      layout={DIGIT_LAYOUT}
      label={translate('inputs.typicalCycleLength')}
      hint={translate('hints.typicalCycleLength')}
      suffix={t('unitLabels.days', { count: parsed.isValid ? parsed.value : 0 })}
      error={parsed.isValid ? undefined : formatText(parsed.errors[0].message)}
    />
  );
}

import type { ReactNode } from 'react';
import { NumberField } from '@/components/form/NumberField';
import { useFormatter } from '@/context/preferences';
import { getFieldText } from '@/lib/calculators/form-values';
import type { NumberInput } from '@/lib/calculators/inputs/input';
import { getCurrencySymbol } from '@/lib/numbers/format-number';
import { useInputField, type FieldProps } from './field-props';
import { ShortcutChips } from './ShortcutChips';

export function NumberInputField(props: FieldProps<NumberInput<unknown>>): ReactNode {
  const { input, autoFocus } = props;
  const { formatText, locale, currencyCode } = useFormatter();
  const suffix =
    input.suffix === 'currency'
      ? getCurrencySymbol(locale, currencyCode)
      : input.suffix && formatText(input.suffix);
  const { value, setValue, texts } = useInputField(props);
  return (
    <NumberField
      {...texts}
      value={getFieldText(value)}
      onChangeText={setValue}
      suffix={suffix}
      autoFocus={autoFocus}
    >
      {input.shortcuts && <ShortcutChips input={input} value={value} onSelect={setValue} />}
    </NumberField>
  );
}

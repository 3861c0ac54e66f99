import type { ReactNode } from 'react';
import { DateSelectField } from '@/components/form/DateSelectField';
import { FieldError } from '@/components/form/FieldFrame';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { DIGIT_LAYOUT, IPV4_LAYOUT } from '@/components/keypad/keypad-layouts';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { getFieldText } from '@/lib/calculators/form-values';
import type { TextInput } from '@/lib/calculators/inputs/input';
import { useInputField, type FieldProps } from './field-props';
import { PartsField } from './PartsField';

const DURATION_UNIT_IDS = ['hour', 'minute', 'second'];

export function ToggleField(props: FieldProps): ReactNode {
  const { value, setValue, texts } = useInputField(props);
  return (
    <>
      <SwitchRow label={texts.label} hint={texts.hint} isOn={value === true} onChange={setValue} />
      {texts.error ? <FieldError text={texts.error} /> : null}
    </>
  );
}

export function DateInputField(props: FieldProps): ReactNode {
  const { value, setValue, texts } = useInputField(props);
  return (
    <DateSelectField
      {...texts}
      value={getFieldText(value)}
      onChange={setValue}
      isClearable={props.input.isOptional}
    />
  );
}

export function DurationField(props: FieldProps): ReactNode {
  const { value, setValue, texts } = useInputField(props);
  const [hours, minutes, ...rest] = getFieldText(value).split(':');
  return (
    <PartsField
      {...texts}
      unitIds={DURATION_UNIT_IDS}
      parts={[hours, minutes, rest.join(':')]}
      layout={DIGIT_LAYOUT}
      autoFocus={props.autoFocus}
      onChangeParts={(parts) => setValue(parts.join('') === '' ? '' : parts.join(':'))}
    />
  );
}

export function TextInputField(props: FieldProps<TextInput<unknown>>): ReactNode {
  const { keyboard, isMultiline } = props.input;
  const { value, setValue, texts } = useInputField(props);
  const fieldProps = {
    ...texts,
    value: getFieldText(value),
    onChangeText: setValue,
    autoFocus: props.autoFocus,
  };
  if (keyboard === 'number' || keyboard === 'ipv4') {
    return <NumberField {...fieldProps} layout={keyboard === 'ipv4' ? IPV4_LAYOUT : undefined} />;
  }
  return <TextField {...fieldProps} isCode={keyboard === 'code'} multiline={isMultiline} />;
}

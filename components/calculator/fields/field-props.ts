import type { FieldTexts } from '@/components/form/FieldFrame';
import { useFormField, type FormField } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import type { Input } from '@/lib/calculators/inputs/input';

export type FieldProps<Definition extends Input = Input> = {
  /** The form path: 'weight' or 'sets.0.weight'. */
  path: string;
  input: Definition;
  autoFocus?: boolean;
};

export function getLabelKey({ path, input }: FieldProps): string {
  return input.labelKey ?? path.slice(path.lastIndexOf('.') + 1);
}

/** Returns a field's value and setter with its translated label, hint, echo and error. */
export function useInputField(props: FieldProps): Omit<FormField, 'error'> & { texts: FieldTexts } {
  const { value, setValue, error } = useFormField(props.path);
  const { translate, hasTranslation, formatText, locale } = useFormatter();
  const key = getLabelKey(props);
  const echo = value === undefined ? undefined : props.input.getEcho?.(value, locale);
  const label = translate(`inputs.${key}`);
  const hint = hasTranslation(`hints.${key}`) ? translate(`hints.${key}`) : undefined;
  return { value, setValue, texts: { label, hint, error, echo: echo && `= ${formatText(echo)}` } };
}

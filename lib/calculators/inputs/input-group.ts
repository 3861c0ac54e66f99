import type { DisplayText } from '@/lib/text/display-text';
import { getFieldText, type FormValue, type FormValues } from '../form-values';
import {
  acceptValue,
  type ExampleContext,
  type FieldError,
  type Input,
  type Inputs,
  type ParsedValues,
  type ParseResult,
} from './input';

export type KeyedInput = { key: string; input: Input };

export type InputDescription = { labelKey: string; value: DisplayText };

/** Returns the inputs of the selected mode, or none when `input` is not a mode input. */
export function getModeInputs(input: Input, value: FormValue | undefined): Inputs {
  if (input.type !== 'choice' || !input.modes) return {};
  const parsed = input.parse(value, '');
  return parsed.isValid ? input.modes[String(parsed.value)] : {};
}

/** Lists the shown inputs in form order, each mode input followed by the inputs of its selected mode. */
export function getShownInputs(inputs: Inputs, values: FormValues): KeyedInput[] {
  return Object.entries(inputs)
    .filter(([, input]) => input.isShown?.(values) ?? true)
    .flatMap(([key, input]) => [
      { key, input },
      ...getShownInputs(getModeInputs(input, values[key]), values),
    ]);
}

export function prefixErrors(prefix: string | number, errors: FieldError[]): FieldError[] {
  return errors.map(({ path, message }) => ({ path: path ? `${prefix}.${path}` : `${prefix}`, message }));
}

export function parseInputs<Definitions extends Inputs>(
  inputs: Definitions,
  formValues: FormValues,
  locale: string,
): ParseResult<ParsedValues<Definitions>> {
  const values: Record<string, unknown> = {};
  const errors: FieldError[] = [];
  for (const [key, input] of Object.entries(inputs)) {
    const formValue = (input.isShown?.(formValues) ?? true) ? formValues[key] : undefined;
    const result = input.parse(formValue, locale);
    if (!result.isValid) {
      errors.push(...prefixErrors(key, result.errors));
    } else if (input.type === 'choice' && input.modes) {
      const modeResult = parseInputs(getModeInputs(input, formValue), formValues, locale);
      if (modeResult.isValid) values[key] = { ...modeResult.value, id: result.value };
      else errors.push(...modeResult.errors);
    } else {
      values[key] = result.value;
    }
  }
  return errors.length > 0 ? { isValid: false, errors } : acceptValue(values as ParsedValues<Definitions>);
}

/** Returns the stored example of every input, following each mode input's selection in `overrides`. */
export function getExampleValues(
  inputs: Inputs,
  context: ExampleContext,
  overrides: FormValues = {},
): FormValues {
  const values: FormValues = {};
  for (const [key, input] of Object.entries(inputs)) {
    values[key] = overrides[key] ?? input.getExample(context);
    Object.assign(values, getExampleValues(getModeInputs(input, values[key]), context, overrides));
  }
  return values;
}

function mapShownValues(
  inputs: Inputs,
  values: FormValues,
  transform: (input: Input, value: FormValue) => FormValue | undefined,
): FormValues {
  const result: FormValues = {};
  for (const { key, input } of getShownInputs(inputs, values)) {
    const value = values[key];
    if (value !== undefined) result[key] = transform(input, value) ?? value;
  }
  return result;
}

/** Converts valid form values to their locale-neutral form and drops those of hidden fields. */
export function toStoredValues(inputs: Inputs, formValues: FormValues, locale: string): FormValues {
  return mapShownValues(inputs, formValues, (input, value) => input.toStoredValue?.(value, locale));
}

export function toFormValues(inputs: Inputs, storedValues: FormValues, locale: string): FormValues {
  // A hidden choice keeps its value for when it is shown.
  return {
    ...storedValues,
    ...mapShownValues(inputs, storedValues, (input, value) => input.toFormValue?.(value, locale)),
  };
}

/** Describes each filled-in input; `labelKey` is the translation key of its label. */
export function describeInputs(inputs: Inputs, storedValues: FormValues): InputDescription[] {
  return getShownInputs(inputs, storedValues).flatMap(({ key, input }) => {
    const storedValue = storedValues[key];
    const value = storedValue === undefined ? undefined : input.describe(storedValue);
    return value ? [{ labelKey: `inputs.${input.labelKey ?? key}`, value }] : [];
  });
}

/**
 * Returns the form values after the mode input `key` changes to `modeId`. A field of the new mode takes
 * that mode's example unless it holds something that the user entered and that the field can show.
 */
export function selectMode(
  inputs: Inputs,
  formValues: FormValues,
  { key, modeId }: { key: string; modeId: string },
  context: ExampleContext & { locale: string },
): FormValues {
  const getFormExample = (input: Input): FormValue => {
    const example = input.getExample(context);
    return input.toFormValue?.(example, context.locale) ?? example;
  };
  const values: FormValues = { ...formValues, [key]: modeId };
  for (const previous of getShownInputs(inputs, formValues)) {
    const isExample =
      JSON.stringify(formValues[previous.key]) === JSON.stringify(getFormExample(previous.input));
    if (isExample && previous.key !== key) values[previous.key] = undefined;
  }

  const fillExamples = (group: Inputs): void => {
    for (const [inputKey, input] of Object.entries(group)) {
      const isUnknownOption =
        input.type === 'choice' && !input.options.includes(getFieldText(values[inputKey]));
      if (values[inputKey] === undefined || isUnknownOption) values[inputKey] = getFormExample(input);
      fillExamples(getModeInputs(input, values[inputKey]));
    }
  };
  fillExamples(inputs);
  return values;
}

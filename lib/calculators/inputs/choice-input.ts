import { createMessage } from '@/lib/text/display-text';
import { getFieldText, isEmptyField } from '../form-values';
import {
  acceptValue,
  rejectValue,
  type ChoiceInput,
  type FieldOptions,
  type Inputs,
  type ParsedValues,
  type SimpleInput,
} from './input';

type ChoiceOptions<OptionId extends string> = FieldOptions & {
  /** Also the value of an omitted key. Defaults to the first option. */
  example?: NoInfer<OptionId>;
  usExample?: NoInfer<OptionId>;
} & Partial<Pick<ChoiceInput<OptionId>, 'getOptionLabel' | 'getOptionDetail' | 'getOptionColor'>>;

/** A discriminated union: `id` is the selected mode, and the other members are that mode's values. */
export type ModeValue<Modes extends Record<string, Inputs>> = {
  [ModeId in keyof Modes]: { id: ModeId } & ParsedValues<Modes[ModeId]>;
}[keyof Modes];

/** Option labels default to `options.<optionId>`. */
export function defineChoiceInput<const OptionId extends string>(
  settings: ChoiceOptions<OptionId> & { options: readonly OptionId[] },
): ChoiceInput<OptionId> {
  const { options, example = options[0], usExample = example } = settings;
  const { getOptionLabel = (optionId: string) => createMessage(`options.${optionId}`) } = settings;
  const findOption = (text: string): OptionId | undefined => options.find((optionId) => optionId === text);
  return {
    ...settings,
    type: 'choice',
    getOptionLabel,
    getExample: ({ measurementSystem }) => (measurementSystem === 'us' ? usExample : example),
    parse(formValue) {
      const optionId = isEmptyField(formValue) ? example : findOption(getFieldText(formValue));
      return optionId === undefined ? rejectValue('unknownOption') : acceptValue(optionId);
    },
    describe(storedValue) {
      const optionId = findOption(getFieldText(storedValue));
      return optionId === undefined ? undefined : getOptionLabel(optionId);
    },
  };
}

/** A choice whose option selects the inputs after it. Modes may share an input and may be nested. */
export function defineModeInput<Modes extends Record<string, Inputs>>(
  settings: ChoiceOptions<keyof Modes & string> & { modes: Modes },
): ChoiceInput<ModeValue<Modes>> {
  const options = Object.keys(settings.modes) as (keyof Modes & string)[];
  // `parse` yields the mode's id; parseInputs adds the mode's values to make the ModeValue.
  const choice: ChoiceInput<unknown> = defineChoiceInput({ ...settings, options });
  return { ...choice, modes: settings.modes } as ChoiceInput<ModeValue<Modes>>;
}

export function defineToggleInput(options: FieldOptions & { example?: boolean } = {}): SimpleInput<boolean> {
  return {
    ...options,
    type: 'toggle',
    getExample: () => options.example ?? false,
    parse: (formValue) => acceptValue(formValue === true),
    describe: (storedValue) => (storedValue === true ? createMessage('form.yes') : undefined),
  };
}

import { createTextOutput } from '@/lib/text/outputs';
import { getFieldText, isEmptyField } from '../form-values';
import { acceptValue, rejectValue, type FieldOptions, type ParseResult, type TextInput } from './input';
import { defineOptionalInput } from './optional-input';

type TextOptions<Value> = FieldOptions &
  Pick<TextInput<Value>, 'keyboard' | 'isMultiline' | 'toStoredValue' | 'toFormValue' | 'getEcho'> &
  Partial<Pick<TextInput<Value>, 'describe'>> & {
    example?: string;
    maxLength?: number;
    /** Receives trimmed, non-empty text of at most `maxLength` characters. */
    parseText: (text: string, locale: string) => ParseResult<Value>;
  };

const DEFAULT_MAX_LENGTH = 100;
const MAX_LABEL_LENGTH = 60;

/** Text with its own syntax. If that syntax depends on the locale, pass toStoredValue and toFormValue. */
export function defineTextInput<Value>(options: TextOptions<Value>): TextInput<Value> {
  const { example = '', maxLength = DEFAULT_MAX_LENGTH, parseText } = options;
  return {
    describe: (storedValue) =>
      isEmptyField(storedValue) ? undefined : createTextOutput(getFieldText(storedValue).trim()),
    ...options,
    type: 'text',
    getExample: () => example,
    parse(formValue, locale) {
      const text = getFieldText(formValue).trim();
      if (text === '') return rejectValue('required');
      return text.length > maxLength ? rejectValue('textTooLong', { maxLength }) : parseText(text, locale);
    },
  };
}

/** Optional free text that names a row. */
export function defineLabelInput(options: FieldOptions = {}): TextInput<string | undefined> {
  return defineOptionalInput(
    defineTextInput({
      ...options,
      keyboard: 'prose',
      maxLength: MAX_LABEL_LENGTH,
      parseText: (text) => acceptValue(text),
    }),
  );
}

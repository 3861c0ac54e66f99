import { CURRENCY_CODES, normalizeCurrencyCode } from '@/lib/currency/currency-codes';
import { createMessage } from '@/lib/text/display-text';
import { createTextOutput } from '@/lib/text/outputs';
import { getFieldText, isEmptyField, type FormValue } from '../form-values';
import { acceptValue, rejectValue, type ChoiceInput, type FieldOptions, type ParseResult } from './input';

function parseCurrencyCode(formValue: FormValue | undefined): ParseResult<string> {
  if (isEmptyField(formValue)) return rejectValue('required');
  const code = normalizeCurrencyCode(getFieldText(formValue));
  return code ? acceptValue(code) : rejectValue('unknownOption');
}

/** Offers the ISO 4217 currencies and accepts any three letters, since a saved rate may use its own code. */
export function defineCurrencyInput(options: FieldOptions & { example: string }): ChoiceInput<string> {
  return {
    ...options,
    type: 'choice',
    isCurrency: true,
    options: CURRENCY_CODES,
    getOptionLabel: (code) => createTextOutput(code),
    getOptionDetail: (code) =>
      CURRENCY_CODES.includes(code) ? createMessage(`currencies:${code}`) : createTextOutput(''),
    getExample: () => options.example,
    parse: parseCurrencyCode,
    describe(storedValue) {
      const parsed = parseCurrencyCode(storedValue);
      return parsed.isValid ? createTextOutput(parsed.value) : undefined;
    },
  };
}

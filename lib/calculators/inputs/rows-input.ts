import { createTextList } from '@/lib/text/display-text';
import { getFieldRows, isQuantityValue, type FormValues } from '../form-values';
import {
  acceptValue,
  rejectValue,
  type ExampleContext,
  type FieldOptions,
  type Inputs,
  type ParsedValues,
  type RowsInput,
} from './input';
import {
  describeInputs,
  getExampleValues,
  parseInputs,
  prefixErrors,
  toFormValues,
  toStoredValues,
} from './input-group';

type RowsOptions<Fields extends Inputs> = FieldOptions & {
  fields: Fields;
  minRowCount: number;
  maxRowCount: number;
  /** Returns stored values; an omitted field takes its own example. */
  getExampleRows?: (context: ExampleContext) => FormValues[];
};

/** A list of rows. Its texts are `inputs.<key>`, `rows.<key>.title` ("Offer {{number}}") and `rows.<key>.add`. */
export function defineRowsInput<Fields extends Inputs>(
  options: RowsOptions<Fields>,
): RowsInput<ParsedValues<Fields>[]> {
  const { fields, minRowCount, maxRowCount, getExampleRows } = options;
  return {
    ...options,
    type: 'rows',
    getExample: (context) =>
      (getExampleRows?.(context) ?? []).map((row) => getExampleValues(fields, context, row)),
    parse(formValue, locale) {
      const rows = getFieldRows(formValue);
      if (rows.length < minRowCount) return rejectValue('tooFewRows', { count: minRowCount });
      if (rows.length > maxRowCount) return rejectValue('tooManyRows', { count: maxRowCount });
      const results = rows.map((row) => parseInputs(fields, row, locale));
      const errors = results.flatMap((result, index) =>
        result.isValid ? [] : prefixErrors(index, result.errors),
      );
      if (errors.length > 0) return { isValid: false, errors };
      return acceptValue(results.flatMap((result) => (result.isValid ? [result.value] : [])));
    },
    toStoredValue: (formValue, locale) =>
      getFieldRows(formValue).map((row) => toStoredValues(fields, row, locale)),
    toFormValue: (storedValue, locale) =>
      getFieldRows(storedValue).map((row) => toFormValues(fields, row, locale)),
    describe(storedValue) {
      const rowTexts = getFieldRows(storedValue).map((row) =>
        createTextList(describeInputs(fields, row).map((description) => description.value)),
      );
      return rowTexts.length > 0 ? createTextList(rowTexts, ' | ') : undefined;
    },
  };
}

/** Returns the form values of an added row: empty fields, with the units and choices of `previousRow`. */
export function createEmptyRow(
  fields: Inputs,
  context: ExampleContext,
  previousRow?: FormValues,
): FormValues {
  const row = getExampleValues(fields, context, previousRow);
  for (const [key, input] of Object.entries(fields)) {
    const value = row[key];
    if (isQuantityValue(value)) row[key] = { value: '', unit: value.unit };
    else if (input.type !== 'choice' && input.type !== 'toggle') row[key] = '';
  }
  return row;
}

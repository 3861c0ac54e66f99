export type QuantityValue = { value: string; unit: string };

/** Text as typed, a toggle, a quantity, or rows. */
export type FormValue = string | boolean | QuantityValue | FormValues[];

/** Flat: the inputs of a mode stand beside the mode's own key. An omitted key is an empty field. */
export type FormValues = { [key: string]: FormValue | undefined };

export function isQuantityValue(value: FormValue | undefined): value is QuantityValue {
  return typeof value === 'object' && !Array.isArray(value);
}

/** Returns the text of a text-like or quantity field, and '' for any other value. */
export function getFieldText(value: FormValue | undefined): string {
  if (isQuantityValue(value)) return value.value;
  return typeof value === 'string' ? value : '';
}

export function getFieldRows(value: FormValue | undefined): FormValues[] {
  return Array.isArray(value) ? value : [];
}

export function isEmptyField(value: FormValue | undefined): boolean {
  return getFieldText(value).trim() === '';
}

/** `path` is a key, or the key, row index and field key of a row's field: 'sets.0.weight'. */
export function getValueAtPath(values: FormValues, path: string): FormValue | undefined {
  const [key, rowIndex, fieldKey] = path.split('.');
  return fieldKey === undefined ? values[key] : getFieldRows(values[key])[Number(rowIndex)]?.[fieldKey];
}

import { isEmptyField } from '../form-values';
import { acceptValue, type InputBase } from './input';

type OptionalInput<Definition> = Omit<Definition, 'parse'> &
  InputBase<Definition extends InputBase<infer Value> ? Value | undefined : never>;

/** An empty field parses to undefined. Without an example, the field waits behind a "+" row. */
export function defineOptionalInput<Definition extends InputBase<unknown>>(
  input: Definition,
): OptionalInput<Definition> {
  const parse: InputBase<unknown>['parse'] = (formValue, locale) =>
    isEmptyField(formValue) ? acceptValue(undefined) : input.parse(formValue, locale);
  return { ...input, isOptional: true, parse } as OptionalInput<Definition>;
}

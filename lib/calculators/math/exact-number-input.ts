import type Fraction from 'fraction.js';
import { getFieldText } from '../form-values';
import { defineNumberInput, mapParseResult } from '../inputs';
import type { NumberInput } from '../inputs/input';
import { parseNumberField } from '../inputs/number-input';

/** A number field that is not rounded, for methods that depend on exact zeros: 1/3 stays one third. */
export function defineExactNumberInput(
  options: Parameters<typeof defineNumberInput>[0],
): NumberInput<Fraction> {
  const input = defineNumberInput(options);
  return {
    ...input,
    parse: (formValue, locale) =>
      mapParseResult(input.parse(formValue, locale), () => parseNumberField(getFieldText(formValue), locale)),
  };
}

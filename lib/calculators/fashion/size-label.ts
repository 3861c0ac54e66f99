import type { TextOutput } from '@/lib/text/display-text';
import { createTextOutput } from '@/lib/text/outputs';
import { isEmptyField } from '../form-values';
import { defineChoiceInput, rejectValue } from '../inputs';
import type { ChoiceInput } from '../inputs/input';

export function createLabelOutput(label: string): TextOutput {
  return createTextOutput(label, { hasDecimalPoints: true });
}

/** A size picked from a chart's labels. Unlike other choices, an empty one does not fall back to `example`. */
export function defineSizeLabelInput(labels: string[], example: string): ChoiceInput<string> {
  const input = defineChoiceInput({
    labelKey: 'size',
    options: [...new Set(labels)],
    example,
    getOptionLabel: createLabelOutput,
  });
  return {
    ...input,
    parse: (formValue, locale) =>
      isEmptyField(formValue) ? rejectValue('required') : input.parse(formValue, locale),
  };
}

import { formatLabeledInputs, getCalculatorName } from '@/lib/results/describe-result';
import type { ResultSnapshot } from '@/lib/results/saved-result';
import { createMessage } from '@/lib/text/display-text';
import type { Formatter } from '@/lib/text/formatter';

/** Returns the calculator's name, its inputs and its result, with any urgent warning. */
export function createShareText(result: ResultSnapshot, formatter: Formatter): string {
  const { primaryKey, primaryOutput, captions } = result;
  const resultLine = createMessage('common:labeledValue', {
    label: createMessage(`outputs.${primaryKey}`),
    value: primaryOutput,
  });
  const resultLines = [resultLine, ...(captions.alert ? [captions.alert] : [])].map(formatter.formatText);
  return [getCalculatorName(formatter), ...formatLabeledInputs(result, formatter), '', ...resultLines].join(
    '\n',
  );
}

import { describeInputs, type InputDescription } from '@/lib/calculators/inputs/input-group';
import { findRegisteredCalculator } from '@/lib/calculators/registry';
import type { Formatter } from '@/lib/text/formatter';
import type { ResultSnapshot } from './saved-result';

// Each function takes the formatter of the result's own calculator and currency.

type StoredInputs = Pick<ResultSnapshot, 'calculatorId' | 'inputs'>;

const MAX_BRIEF_LENGTH = 80;

function listInputDescriptions({ calculatorId, inputs }: StoredInputs): InputDescription[] {
  const calculator = findRegisteredCalculator(calculatorId)?.getCalculator();
  return calculator ? describeInputs(calculator.inputs, inputs) : [];
}

export function getCalculatorName(formatter: Formatter): string {
  return formatter.translate(formatter.hasTranslation('name') ? 'name' : 'common:unknownCalculator');
}

/** Returns one "Weight: 70 kg" for each filled-in input. */
export function formatLabeledInputs(result: StoredInputs, formatter: Formatter): string[] {
  return listInputDescriptions(result).map(({ labelKey, value }) =>
    formatter.formatText({
      type: 'message',
      key: 'common:labeledValue',
      parameters: { label: formatter.translate(labelKey), value },
    }),
  );
}

/** Returns "70 kg · 1.75 m", shortened for a list row. */
export function formatBriefInputs(result: StoredInputs, formatter: Formatter): string {
  const text = listInputDescriptions(result)
    .map(({ labelKey, value }) =>
      value.type === 'message' && value.key === 'form.yes'
        ? formatter.translate(labelKey)
        : formatter.formatText(value),
    )
    .join(' · ');
  return text.length > MAX_BRIEF_LENGTH ? `${text.slice(0, MAX_BRIEF_LENGTH)}…` : text;
}

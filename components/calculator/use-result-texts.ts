import { useTranslation } from 'react-i18next';
import { NO_VALUE_SEGMENTS } from '@/components/ui/ValueText';
import { useCalculatorSession, useEvaluation, useSessionState } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { getShownInputs } from '@/lib/calculators/inputs/input-group';
import type { TextSegment } from '@/lib/text/formatter';
import { useState } from 'react';

export type ResultTexts = { label: string; segments: TextSegment[]; summary?: string };

/** Returns the primary output's label and value, or "—" with the reason why there is none. */
export function useResultTexts(): ResultTexts {
  const { t } = useTranslation('calculator');
  const { inputs } = useCalculatorSession();
  const { translate, formatText, formatSegments } = useFormatter();
  const evaluation = useEvaluation();
  const invalidLabelKey = useSessionState((state) => {
    if (state.evaluation.status !== 'invalid') return undefined;
    const [errorKey] = state.evaluation.errors[0].path.split('.');
    const shown = getShownInputs(inputs, state.formValues).find(({ key }) => key === errorKey);
    return shown && `inputs.${shown.input.labelKey ?? shown.key}`;
  });
  // The label of the last result stays while the form is invalid.
  const currentKey = evaluation.status === 'ok' ? evaluation.primaryKey : undefined;
  const [primaryKey, setPrimaryKey] = useState(currentKey);
  if (currentKey && currentKey !== primaryKey) setPrimaryKey(currentKey);
  const label = primaryKey ? translate(`outputs.${primaryKey}`) : t('result.label');

  if (evaluation.status === 'ok') {
    const segments = formatSegments(evaluation.outputs[evaluation.primaryKey]);
    return { label, segments, summary: evaluation.summary && formatText(evaluation.summary) };
  }
  const invalidSummary = invalidLabelKey
    ? t('result.checkField', { label: translate(invalidLabelKey) })
    : t('result.checkInputs');
  const summary = evaluation.status === 'missingRate' ? t('result.noRate') : invalidSummary;
  return { label, segments: NO_VALUE_SEGMENTS, summary };
}

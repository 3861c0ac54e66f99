import type { ReactNode } from 'react';
import { NO_VALUE_SEGMENTS } from '@/components/ui/ValueText';
import { useEvaluation, useFieldError } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { isCompoundRounded } from '@/lib/calculators/utility/unit-converter';
import { describeConversionRule } from '@/lib/calculators/utility/unit-converter-rule';
import { createTextList } from '@/lib/text/display-text';
import { createEqualsSign, isOutputRounded } from '@/lib/units/equations';
import { ConverterResult } from './ConverterPanels';
import { useUnitPair } from './use-unit-pair';

export function UnitResult(): ReactNode {
  const { formatText, formatSegments } = useFormatter();
  const { fromUnit, toUnit } = useUnitPair();
  const evaluation = useEvaluation();
  const toUnitError = useFieldError('toUnit');

  if (evaluation.status !== 'ok' || evaluation.outputs.convertedAmount.type !== 'number') {
    const rule = describeConversionRule(fromUnit, toUnit);
    return (
      <ConverterResult segments={NO_VALUE_SEGMENTS} lines={[toUnitError ?? (rule ? formatText(rule) : '')]} />
    );
  }

  const { outputs, primaryKey, summary, notes = [] } = evaluation;
  const { convertedAmount } = evaluation.outputs;
  const isCompound = primaryKey === 'compoundAmount';
  const decimalSign = createEqualsSign(isOutputRounded(convertedAmount));
  const sign = isCompound ? createEqualsSign(isCompoundRounded(convertedAmount.value, toUnit)) : decimalSign;
  const lines = [
    isCompound ? createTextList([decimalSign, convertedAmount], ' ') : undefined,
    ...notes.map((note) => note.text),
    summary,
  ];
  return (
    <ConverterResult
      segments={[{ text: `${sign.value} `, isUnit: true }, ...formatSegments(outputs[primaryKey])]}
      lines={lines.flatMap((line) => (line ? [formatText(line)] : []))}
    />
  );
}

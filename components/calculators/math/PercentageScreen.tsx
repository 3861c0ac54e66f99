import type { ReactNode } from 'react';
import { useShownInputs } from '@/components/calculator/CalculatorForm';
import { FieldList, InputField } from '@/components/calculator/fields/FieldList';
import { Card } from '@/components/ui/Card';
import { useCalculatorSession, useSessionState } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { getFieldText } from '@/lib/calculators/form-values';
import { createResultOutput } from '@/lib/calculators/math/math-outputs';
import { parseNumber } from '@/lib/numbers/parse-number';
import { createMessage } from '@/lib/text/display-text';
import { FormScreen } from '@/components/calculator/FormScreen';
import { ProblemStatement } from './ProblemStatement';

function Question({ inputKeys }: { inputKeys: string[] }): ReactNode {
  const { formatText, locale } = useFormatter();
  const formValues = useSessionState((state) => state.formValues);
  const parameters = inputKeys.map((key) => {
    const parsed = parseNumber(getFieldText(formValues[key]), locale);
    return [
      key,
      parsed.isValid ? createResultOutput(parsed.value, { unit: key === 'percent' ? key : undefined }) : '…',
    ];
  });
  const question = createMessage(
    `questions.${getFieldText(formValues.mode)}`,
    Object.fromEntries(parameters),
  );
  return <ProblemStatement text={formatText(question)} />;
}

export function PercentageScreen(): ReactNode {
  const { inputs } = useCalculatorSession();
  const numberInputs = useShownInputs(['mode']);
  return (
    <FormScreen>
      <Card>
        <InputField path="mode" input={inputs.mode} />
        <Question inputKeys={Object.keys(numberInputs)} />
        <FieldList inputs={numberInputs} />
      </Card>
    </FormScreen>
  );
}

import type { ReactNode } from 'react';
import { useShownInputs } from '@/components/calculator/CalculatorForm';
import { InputField } from '@/components/calculator/fields/FieldList';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Card } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { useCalculatorSession, useSessionState } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { getFieldText } from '@/lib/calculators/form-values';
import { selectMode } from '@/lib/calculators/inputs/input-group';
import { FormScreen } from '@/components/calculator/FormScreen';

/** Chips keep all five operations one tap away, where the general form would open a sheet. */
function OperationControl(): ReactNode {
  const { inputs, store, exampleContext, setFormValues } = useCalculatorSession();
  const { translate } = useFormatter();
  const selectedId = useSessionState(({ formValues }) => getFieldText(formValues.operation));
  const operationIds = inputs.operation.type === 'choice' ? inputs.operation.options : [];
  function selectOperation(modeId: string): void {
    setFormValues(
      selectMode(inputs, store.getState().formValues, { key: 'operation', modeId }, exampleContext),
    );
  }
  return (
    <FieldFrame label={translate('inputs.operation')}>
      <ChipGroup>
        {operationIds.map((id) => (
          <Chip
            key={id}
            label={translate(`options.${id}`)}
            isSelected={id === selectedId}
            onPress={() => selectOperation(id)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

export function FractionScreen(): ReactNode {
  const { firstFraction, secondFraction } = useShownInputs();
  return (
    <FormScreen>
      <Card>
        <InputField path="firstFraction" input={firstFraction} />
        <OperationControl />
        {secondFraction && <InputField path="secondFraction" input={secondFraction} />}
      </Card>
    </FormScreen>
  );
}

import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Card } from '@/components/ui/Card';
import { useCalculatorSession, useSessionState } from '@/context/calculator-session';
import type { Inputs } from '@/lib/calculators/inputs/input';
import { getShownInputs } from '@/lib/calculators/inputs/input-group';
import { FieldList } from './fields/FieldList';

/** Returns the inputs of the selected modes by key. The object changes only when that set does. */
export function useShownInputs(omittedKeys: readonly string[] = []): Inputs {
  const { inputs } = useCalculatorSession();
  return useSessionState(
    useShallow(({ formValues }) =>
      Object.fromEntries(
        getShownInputs(inputs, formValues)
          .filter(({ key }) => !omittedKeys.includes(key))
          .map(({ key, input }) => [key, input]),
      ),
    ),
  );
}

type Props = {
  /** Inputs that the screen draws with its own controls. */
  omittedKeys?: readonly string[];
  /** Further controls at the end of the card. */
  children?: ReactNode;
};

export function CalculatorForm({ omittedKeys, children }: Props): ReactNode {
  return (
    <Card>
      <FieldList inputs={useShownInputs(omittedKeys)} />
      {children}
    </Card>
  );
}

import { useEffect, useEffectEvent } from 'react';
import { toStoredValues } from '@/lib/calculators/inputs/input-group';
import { saveLastInputs } from '@/lib/database/last-inputs';
import type { FormValues } from '@/lib/calculators/form-values';
import { useCalculatorSession } from './calculator-session';
import { useMutationRunner } from './database';
import { useLastInputs } from './preferences';

const WRITE_DELAY_MS = 1000;

/** Stores the last valid inputs after a pause in typing, and when the screen closes. */
export function useLastInputsWriter(): void {
  const { calculatorId, inputs, store, exampleContext } = useCalculatorSession();
  const { locale } = exampleContext;
  const runMutation = useMutationRunner();
  const lastInputs = useLastInputs();
  // The calculator can be reopened before the write has been read back.
  const rememberInputs = useEffectEvent((json: string) => lastInputs.set(calculatorId, json));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let pendingValues: FormValues | undefined;
    const writePendingValues = (): void => {
      clearTimeout(timer);
      if (!pendingValues) return;
      const storedValues = toStoredValues(inputs, pendingValues, locale);
      rememberInputs(JSON.stringify(storedValues));
      void runMutation(saveLastInputs, { calculatorId, inputs: storedValues });
      pendingValues = undefined;
    };
    const unsubscribe = store.subscribe(({ formValues, evaluation }, previous) => {
      const isChanged = JSON.stringify(formValues) !== JSON.stringify(previous.formValues);
      if (!isChanged || evaluation.status === 'invalid') return;
      pendingValues = formValues;
      clearTimeout(timer);
      timer = setTimeout(writePendingValues, WRITE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      writePendingValues();
    };
  }, [calculatorId, inputs, store, locale, runMutation]);
}

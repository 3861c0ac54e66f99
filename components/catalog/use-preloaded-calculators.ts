import { useEffect } from 'react';
import { createFormControl, type FieldValues } from 'react-hook-form';
import { getCategoryComponents } from '@/components/calculator/category-components';
import { useToday } from '@/context/clock';
import { useFormatter, usePreferences } from '@/context/preferences';
import { getExampleValues, toFormValues } from '@/lib/calculators/inputs/input-group';
import { getRegisteredCalculator } from '@/lib/calculators/registry';

const FIRST_DELAY_MS = 350;
const STEP_DELAY_MS = 16;

/**
 * Once a list has opened, runs the examples of its calculators one by one, so that a tap finds the modules,
 * the form library, unit factors and Intl formats loaded. `calculatorIds` must keep its identity.
 */
export function usePreloadedCalculators(calculatorIds: readonly string[]): void {
  const { formatText } = useFormatter();
  const { locale, currencyCode, measurementSystem } = usePreferences();
  const today = useToday();

  useEffect(() => {
    const context = { today, locale, currencyCode, measurementSystem, currencyRates: [], translate: String };
    const preloadCalculator = (index: number): void => {
      const { id, categoryId, getCalculator } = getRegisteredCalculator(calculatorIds[index]);
      const { inputs, evaluate } = getCalculator();
      const form = createFormControl<FieldValues>({
        defaultValues: toFormValues(inputs, getExampleValues(inputs, context), locale),
      });
      const evaluation = evaluate(form.getValues(), context);
      if (evaluation.status === 'ok') formatText(evaluation.outputs[evaluation.primaryKey]);
      getCategoryComponents(categoryId).screens[id]?.();
      if (index + 1 < calculatorIds.length) timer = setTimeout(preloadCalculator, STEP_DELAY_MS, index + 1);
    };
    let timer = setTimeout(preloadCalculator, FIRST_DELAY_MS, 0);
    return () => clearTimeout(timer);
  }, [calculatorIds, today, locale, currencyCode, measurementSystem, formatText]);
}

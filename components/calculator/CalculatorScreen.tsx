import { createElement, type ReactNode } from 'react';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { QueryScreen } from '@/components/shell/QueryScreen';
import { CalculatorSessionProvider } from '@/context/calculator-session';
import { useLiveQuery } from '@/context/database';
import { useLastInputs, usePreferences } from '@/context/preferences';
import { AccentProvider } from '@/context/theme-context';
import { formValuesSchema } from '@/lib/calculators/form-values-schema';
import type { FormValues } from '@/lib/calculators/form-values';
import { findRegisteredCalculator, type RegisteredCalculator } from '@/lib/calculators/registry';
import { parseJson } from '@/lib/database/parse-json';
import { findResult } from '@/lib/database/saved-results';
import { getCategoryComponents } from './category-components';
import { FormScreen } from './FormScreen';

type SessionProps = {
  calculator: RegisteredCalculator;
  initialInputs?: FormValues;
  currencyCode?: string;
  children?: ReactNode;
};

function Session({ calculator: { id, categoryId }, children, ...props }: SessionProps): ReactNode {
  const { locale } = usePreferences();
  const screen = getCategoryComponents(categoryId).screens[id]?.() ?? FormScreen;
  // Typed text belongs to the locale that it was typed in, so a new locale starts a new session.
  return (
    <AccentProvider accentId={categoryId}>
      <CalculatorSessionProvider key={`${id} ${locale}`} calculatorId={id} {...props}>
        {createElement(screen)}
        {children}
      </CalculatorSessionProvider>
    </AccentProvider>
  );
}

function SavedResultSession({ resultId, ...props }: SessionProps & { resultId: string }): ReactNode {
  const query = useLiveQuery(findResult, resultId);
  if (!query.data) return <QueryScreen query={query} />;
  if (query.data.calculatorId !== props.calculator.id) return <NotFoundScreen />;
  return <Session {...props} initialInputs={query.data.inputs} currencyCode={query.data.currencyCode} />;
}

type Props = {
  calculatorId: string;
  /** Opens with the inputs and currency of this saved result. */
  resultId?: string;
  /** Opens with these stored values. Without either, the last used inputs or the example apply. */
  inputsJson?: string;
  /** Rendered inside the calculator's session. */
  children?: ReactNode;
};

export function CalculatorScreen({ calculatorId, resultId, inputsJson, children }: Props): ReactNode {
  const lastInputsJson = useLastInputs().get(calculatorId);
  const calculator = findRegisteredCalculator(calculatorId);
  if (!calculator) return <NotFoundScreen />;
  if (resultId) {
    return (
      <SavedResultSession calculator={calculator} resultId={resultId}>
        {children}
      </SavedResultSession>
    );
  }
  const json = inputsJson ?? lastInputsJson;
  return (
    <Session calculator={calculator} initialInputs={json ? parseJson(formValuesSchema, json) : undefined}>
      {children}
    </Session>
  );
}

import type { ReactNode } from 'react';
import { AfterFirstFrame, Deferred } from '@/components/ui/Deferred';
import { CalculatorForm } from './CalculatorForm';
import { CalculatorLayout } from './CalculatorLayout';
import { ResultDetails } from './ResultDetails';
import { ResultPanel } from './ResultPanel';

/** The general calculator screen. `children` replace its form. */
export function FormScreen({ children }: { children?: ReactNode }): ReactNode {
  return (
    <CalculatorLayout>
      <ResultPanel />
      <AfterFirstFrame>{children ?? <CalculatorForm />}</AfterFirstFrame>
      <Deferred>
        <ResultDetails />
      </Deferred>
    </CalculatorLayout>
  );
}

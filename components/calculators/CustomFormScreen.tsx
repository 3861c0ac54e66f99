import type { ReactNode } from 'react';
import { CalculatorLayout } from '@/components/calculator/CalculatorLayout';
import { ResultDetails } from '@/components/calculator/ResultDetails';
import { ResultPanel } from '@/components/calculator/ResultPanel';
import { Deferred } from '@/components/ui/Deferred';

/** The general calculator screen, with `children` in place of the general form. */
export function CustomFormScreen({ children }: { children: ReactNode }): ReactNode {
  return (
    <CalculatorLayout>
      <ResultPanel />
      {children}
      <Deferred>
        <ResultDetails />
      </Deferred>
    </CalculatorLayout>
  );
}

import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/calculator/FormScreen';
import { EquationFields } from './EquationFields';

export function QuadraticScreen(): ReactNode {
  return (
    <FormScreen>
      <Card>
        <EquationFields left={{ quadraticCoefficient: 'x²', linearCoefficient: 'x', constantTerm: '' }} />
      </Card>
    </FormScreen>
  );
}

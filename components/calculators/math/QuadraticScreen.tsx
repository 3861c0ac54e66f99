import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { CustomFormScreen } from '../CustomFormScreen';
import { EquationFields } from './EquationFields';

export function QuadraticScreen(): ReactNode {
  return (
    <CustomFormScreen>
      <Card>
        <EquationFields left={{ quadraticCoefficient: 'x²', linearCoefficient: 'x', constantTerm: '' }} />
      </Card>
    </CustomFormScreen>
  );
}

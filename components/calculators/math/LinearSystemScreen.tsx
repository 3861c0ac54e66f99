import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/calculator/FormScreen';
import { EquationFields } from './EquationFields';

export function LinearSystemScreen(): ReactNode {
  return (
    <FormScreen>
      <Card>
        <EquationFields
          left={{ firstXCoefficient: 'x', firstYCoefficient: 'y' }}
          right={{ firstConstant: '' }}
        />
      </Card>
      <Card>
        <EquationFields
          left={{ secondXCoefficient: 'x', secondYCoefficient: 'y' }}
          right={{ secondConstant: '' }}
        />
      </Card>
    </FormScreen>
  );
}

import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { CustomFormScreen } from '../CustomFormScreen';
import { EquationFields } from './EquationFields';

export function LinearSystemScreen(): ReactNode {
  return (
    <CustomFormScreen>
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
    </CustomFormScreen>
  );
}

import type { ReactNode } from 'react';
import { CalculatorForm } from '@/components/calculator/CalculatorForm';
import { Card } from '@/components/ui/Card';
import { FormScreen } from '@/components/calculator/FormScreen';
import { BAND_KEYS, ResistorBandPicker } from './ResistorBandPicker';

export function ResistorColorScreen(): ReactNode {
  return (
    <FormScreen>
      <CalculatorForm omittedKeys={BAND_KEYS} />
      <Card>
        <ResistorBandPicker />
      </Card>
    </FormScreen>
  );
}

import type { ReactNode } from 'react';
import { CalculatorForm } from '@/components/calculator/CalculatorForm';
import { Card } from '@/components/ui/Card';
import { CustomFormScreen } from '../CustomFormScreen';
import { BAND_KEYS, ResistorBandPicker } from './ResistorBandPicker';

export function ResistorColorScreen(): ReactNode {
  return (
    <CustomFormScreen>
      <CalculatorForm omittedKeys={BAND_KEYS} />
      <Card>
        <ResistorBandPicker />
      </Card>
    </CustomFormScreen>
  );
}

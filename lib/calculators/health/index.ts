import type { CalculatorEntry } from '../define-calculator';
import { bodyMassIndex } from './body-mass-index';

export const HEALTH_CALCULATORS: Record<string, CalculatorEntry> = {
  'body-mass-index': { icon: 'body-outline', getCalculator: () => bodyMassIndex },
};

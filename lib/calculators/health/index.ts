import type { CalculatorEntry } from '../define-calculator';
import { bodyMassIndex } from './body-mass-index';
import { period } from './period';

export const HEALTH_CALCULATORS: Record<string, CalculatorEntry> = {
  'body-mass-index': { icon: 'body-outline', getCalculator: () => bodyMassIndex },
  period: { icon: 'flower-outline', getCalculator: () => period },
};

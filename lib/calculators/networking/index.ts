import type { CalculatorEntry } from '../define-calculator';
import { subnet } from './subnet';

export const NETWORKING_CALCULATORS: Record<string, CalculatorEntry> = {
  subnet: { icon: 'git-network-outline', getCalculator: () => subnet },
};

import type { CalculatorEntry } from '../define-calculator';

export const FITNESS_CALCULATORS: Record<string, CalculatorEntry> = {};

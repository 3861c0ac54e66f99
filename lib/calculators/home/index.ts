import type { CalculatorEntry } from '../define-calculator';

export const HOME_CALCULATORS: Record<string, CalculatorEntry> = {};

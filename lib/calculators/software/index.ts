import type { CalculatorEntry } from '../define-calculator';

export const SOFTWARE_CALCULATORS: Record<string, CalculatorEntry> = {};

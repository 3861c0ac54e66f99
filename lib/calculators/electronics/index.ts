import type { CalculatorEntry } from '../define-calculator';

export const ELECTRONICS_CALCULATORS: Record<string, CalculatorEntry> = {};

import type { CalculatorEntry } from '../define-calculator';

export const FASHION_CALCULATORS: Record<string, CalculatorEntry> = {};

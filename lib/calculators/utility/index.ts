import type { CalculatorEntry } from '../define-calculator';

export const UTILITY_CALCULATORS: Record<string, CalculatorEntry> = {};

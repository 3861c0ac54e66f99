import type { CalculatorEntry } from '../define-calculator';

export const MATH_CALCULATORS: Record<string, CalculatorEntry> = {};

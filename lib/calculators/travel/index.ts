import type { CalculatorEntry } from '../define-calculator';

export const TRAVEL_CALCULATORS: Record<string, CalculatorEntry> = {};

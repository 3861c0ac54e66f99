import type { CalculatorEntry } from '../define-calculator';

export const VEHICLE_CALCULATORS: Record<string, CalculatorEntry> = {};

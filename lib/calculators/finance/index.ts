import type { CalculatorEntry } from '../define-calculator';
import { loanPayment } from './loan-payment';

export const FINANCE_CALCULATORS: Record<string, CalculatorEntry> = {
  'loan-payment': { icon: 'cash-outline', getCalculator: () => loanPayment },
};

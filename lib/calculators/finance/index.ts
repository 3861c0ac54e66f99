import type { CalculatorEntry } from '../define-calculator';
import { breakEven } from './break-even';
import { budget } from './budget';
import { compoundInterest } from './compound-interest';
import { creditCardPayoff } from './credit-card-payoff';
import { discount } from './discount';
import { inflation } from './inflation';
import { loanPayment } from './loan-payment';
import { profitMargin } from './profit-margin';
import { returnOnInvestment } from './return-on-investment';
import { salaryConverter } from './salary-converter';
import { salesTax } from './sales-tax';
import { savingsGoal } from './savings-goal';
import { simpleInterest } from './simple-interest';
import { tipSplit } from './tip-split';

export const FINANCE_CALCULATORS: Record<string, CalculatorEntry> = {
  'compound-interest': { icon: 'trending-up-outline', getCalculator: () => compoundInterest },
  'loan-payment': { icon: 'cash-outline', getCalculator: () => loanPayment },
  'break-even': { icon: 'git-compare-outline', getCalculator: () => breakEven },
  budget: { icon: 'wallet-outline', getCalculator: () => budget },
  'return-on-investment': { icon: 'stats-chart-outline', getCalculator: () => returnOnInvestment },
  'simple-interest': { icon: 'time-outline', getCalculator: () => simpleInterest },
  'savings-goal': { icon: 'flag-outline', getCalculator: () => savingsGoal },
  'credit-card-payoff': { icon: 'card-outline', getCalculator: () => creditCardPayoff },
  inflation: { icon: 'balloon-outline', getCalculator: () => inflation },
  discount: { icon: 'pricetag-outline', getCalculator: () => discount },
  'sales-tax': { icon: 'receipt-outline', getCalculator: () => salesTax },
  'tip-split': { icon: 'restaurant-outline', getCalculator: () => tipSplit },
  'profit-margin': { icon: 'storefront-outline', getCalculator: () => profitMargin },
  'salary-converter': { icon: 'briefcase-outline', getCalculator: () => salaryConverter },
};

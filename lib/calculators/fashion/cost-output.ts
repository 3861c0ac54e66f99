import { roundToCents, type Decimal } from '@/lib/numbers/decimal';
import { createMessage, type MoneyOutput } from '@/lib/text/display-text';
import { createMoneyOutput, createUnroundedMoneyOutput } from '@/lib/text/outputs';

/** Stores `cost` unrounded. A positive cost that would display as 0.00 reads "less than 0.01". */
export function createCostOutput(cost: Decimal): MoneyOutput {
  const isBelowOneCent = cost.greaterThan(0) && roundToCents(cost).isZero();
  const display = isBelowOneCent
    ? createMessage('labels.lessThan', { amount: createMoneyOutput(0.01) })
    : undefined;
  return createUnroundedMoneyOutput(cost, { fractionDigits: 2, display });
}

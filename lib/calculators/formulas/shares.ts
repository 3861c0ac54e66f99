import { removeRoundingError, type Decimal, type DecimalValue } from '@/lib/numbers/decimal';
import type { NumberOutput } from '@/lib/text/display-text';
import { createPercentOutput } from '@/lib/text/outputs';

/** `percent` is 6 for 6%. */
export function calculateShare(amount: Decimal, percent: DecimalValue): Decimal {
  return amount.times(percent).dividedBy(100);
}

export function increaseByPercent(amount: Decimal, percent: DecimalValue): Decimal {
  return amount.plus(calculateShare(amount, percent));
}

/** The inverse of increaseByPercent. */
export function removePercentIncrease(total: Decimal, percent: Decimal): Decimal {
  return total.times(100).dividedBy(percent.plus(100));
}

/** Returns `part` as a percentage of `whole`, which must not be 0. */
export function calculateSharePercent(part: Decimal, whole: DecimalValue): Decimal {
  return removeRoundingError(part.times(100).dividedBy(whole));
}

/** Returns how many percent `value` is above `base`, which must not be 0. */
export function calculateChangePercent(value: Decimal, base: Decimal): Decimal {
  return calculateSharePercent(value.minus(base), base);
}

/** Without `whole`, `part` is a ratio: 0.06 gives 6%. */
export function createShareOutput(part: Decimal, whole: DecimalValue = 1): NumberOutput {
  return createPercentOutput(calculateSharePercent(part, whole));
}

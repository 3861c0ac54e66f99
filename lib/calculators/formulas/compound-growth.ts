import { Decimal } from '@/lib/numbers/decimal';

// These functions agree with Decimal's exp, ln and pow to 35 digits. Those take 5–30 ms without a JIT compiler.

const FIXED_POINT_DIGIT_COUNT = 50;
const FIXED_POINT_ONE = BigInt(`1${'0'.repeat(FIXED_POINT_DIGIT_COUNT)}`);
const HALVING_COUNT = 12;
/** Below this rate, (1 + rate)^n − 1 loses its digits, and the interest is far below a cent. */
export const NEGLIGIBLE_RATE = new Decimal('1e-20');

/** Returns e^`exponent`, for an `exponent` of magnitude up to 1000. */
export function calculateExponential(exponent: Decimal): Decimal {
  const fixedPointExponent = BigInt(exponent.abs().toFixed(FIXED_POINT_DIGIT_COUNT).replace('.', ''));
  // e^x = (e^(x / 2^k))^(2^k), and the Taylor series of the reduced exponent converges in a few terms.
  const reducedExponent = fixedPointExponent >> BigInt(HALVING_COUNT);
  let power = 0n;
  let term = FIXED_POINT_ONE;
  for (let termIndex = 1n; term > 0n; termIndex++) {
    power += term;
    term = (term * reducedExponent) / (FIXED_POINT_ONE * termIndex);
  }
  for (let index = 0; index < HALVING_COUNT; index++) power = (power * power) / FIXED_POINT_ONE;

  const result = new Decimal(`${power}e-${FIXED_POINT_DIGIT_COUNT}`).toSignificantDigits();
  return exponent.isNegative() ? new Decimal(1).dividedBy(result) : result;
}

/** Returns the natural logarithm of a positive `value`. */
export function calculateLogarithm(value: Decimal): Decimal {
  const estimate = new Decimal(Math.log(value.toNumber()));
  // The estimate leaves a relative error d of about 1e-16, and ln(1 + d) = d − d²/2 + O(d³).
  const relativeError = value.dividedBy(calculateExponential(estimate)).minus(1);
  return estimate.plus(relativeError).minus(relativeError.times(relativeError).dividedBy(2));
}

/** Returns (1 + `rate`)^`periodCount`; `periodCount` may be fractional. */
export function calculateGrowthFactor(rate: Decimal, periodCount: Decimal): Decimal {
  return calculateExponential(calculateLogarithm(rate.plus(1)).times(periodCount));
}

/** Returns what `depositCount` deposits of 1 are worth on the date of the last; `growth` is (1 + rate)^count. */
export function calculateAccumulationFactor(rate: Decimal, growth: Decimal, depositCount: number): Decimal {
  return rate.lessThan(NEGLIGIBLE_RATE) ? new Decimal(depositCount) : growth.minus(1).dividedBy(rate);
}

/** Returns the balance after `periodCount` end-of-period deposits in floating point, for chart points. */
export function estimateBalance(
  { principal, deposit, rate }: { principal: number; deposit: number; rate: number },
  periodCount: number,
): number {
  const totalRate = Math.expm1(Math.log1p(rate) * periodCount);
  return principal * (1 + totalRate) + deposit * (rate === 0 ? periodCount : totalRate / rate);
}

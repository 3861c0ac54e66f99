import { calculatePower, getMagnitude } from '@/lib/numbers/big-integer';
import { DIGIT_CHARACTERS, type Numeral } from './numeral';

export const MAX_FRACTION_DIGIT_COUNT = 100;

/** An exact value with a positive denominator. It is not reduced: a GCD of 1000 digits takes quadratic time. */
export type Ratio = { numerator: bigint; denominator: bigint };

type FractionExpansion = Pick<Numeral, 'fractionDigits' | 'repeatingDigits' | 'isTruncated'>;

/** 36^10 is below 2^53, so parseInt reads this many digits exactly in every base. */
const MAX_EXACT_DIGIT_COUNT = 10;

/** Splits the digits in halves, which avoids one BigInt multiplication per digit. */
function parseInteger(digits: string, base: number): bigint {
  if (digits.length <= MAX_EXACT_DIGIT_COUNT) return BigInt(parseInt(digits || '0', base));
  const lowLength = Math.floor(digits.length / 2);
  const highValue = parseInteger(digits.slice(0, -lowLength), base);
  return highValue * calculatePower(base, lowLength) + parseInteger(digits.slice(-lowLength), base);
}

export function getNumeralValue(numeral: Numeral): Ratio {
  const { base, isNegative, integerDigits, fractionDigits, repeatingDigits } = numeral;
  // A block of n repeating digits is worth block ÷ (base^n − 1) of the last place before it.
  const blockDivisor = repeatingDigits === '' ? 1n : calculatePower(base, repeatingDigits.length) - 1n;
  const magnitude =
    parseInteger(integerDigits + fractionDigits, base) * blockDivisor + parseInteger(repeatingDigits, base);
  return {
    numerator: isNegative ? -magnitude : magnitude,
    denominator: calculatePower(base, fractionDigits.length) * blockDivisor,
  };
}

/** Long division of a value from 0 to below 1. The digits repeat from the first remainder that recurs. */
function expandFraction({ numerator, denominator }: Ratio, base: number): FractionExpansion {
  const radix = BigInt(base);
  const remainders: bigint[] = [];
  let digits = '';
  let remainder = numerator;
  while (remainder !== 0n) {
    const repeatIndex = remainders.indexOf(remainder);
    if (repeatIndex !== -1) {
      const repeatingDigits = digits.slice(repeatIndex);
      return { fractionDigits: digits.slice(0, repeatIndex), repeatingDigits, isTruncated: false };
    }
    if (digits.length === MAX_FRACTION_DIGIT_COUNT) break;
    remainders.push(remainder);
    const dividend = remainder * radix;
    digits += DIGIT_CHARACTERS[Number(dividend / denominator)];
    remainder = dividend % denominator;
  }
  return { fractionDigits: digits, repeatingDigits: '', isTruncated: remainder !== 0n };
}

export function createNumeral({ numerator, denominator }: Ratio, base: number): Numeral {
  const magnitude = getMagnitude(numerator);
  return {
    base,
    isNegative: numerator < 0n,
    integerDigits: (magnitude / denominator).toString(base).toUpperCase(),
    ...expandFraction({ numerator: magnitude % denominator, denominator }, base),
  };
}

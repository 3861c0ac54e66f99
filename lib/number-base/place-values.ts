import { countDigits, type Numeral } from './numeral';

/** Keeps every place value a safe integer. */
const MAX_DIGIT_COUNT = 10;
const MAX_TEXT_LENGTH = 60;

function formatTerm(digitValue: number, base: number, exponent: number): string {
  if (exponent === 0) return String(digitValue);
  const placeValue = base ** Math.abs(exponent);
  if (exponent < 0) return `${digitValue}÷${placeValue}`;
  return digitValue === 1 ? String(placeValue) : `${digitValue}×${placeValue}`;
}

/** Returns "5×16 + 15 + 8÷16" for 5F.8, or undefined when the sum is trivial, endless or too long for a line. */
export function formatPlaceValues(numeral: Numeral): string | undefined {
  const { base, isNegative, integerDigits, fractionDigits, repeatingDigits } = numeral;
  if (repeatingDigits !== '' || countDigits(numeral) > MAX_DIGIT_COUNT) return undefined;
  const terms = [...(integerDigits + fractionDigits)].flatMap((digit, index) =>
    digit === '0' ? [] : [formatTerm(parseInt(digit, base), base, integerDigits.length - 1 - index)],
  );
  const sum = terms.join(' + ');
  if (/^\d*$/.test(sum) || sum.length > MAX_TEXT_LENGTH) return undefined;
  return isNegative ? `−(${sum})` : sum;
}

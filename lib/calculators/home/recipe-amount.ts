import Fraction from 'fraction.js';
import { Decimal, removeRoundingError } from '@/lib/numbers/decimal';
import { localizeDecimalSeparator } from '@/lib/numbers/format-number';
import { normalizeCharacters } from '@/lib/numbers/normalize-characters';
import { roundInputValue } from '@/lib/numbers/stored-number';
import type { NumberOutput, TextOutput } from '@/lib/text/display-text';
import { createNumberOutput, createTextOutput } from '@/lib/text/outputs';
import { getFieldText } from '../form-values';
import { acceptValue, defineTextInput, mapParseResult, rejectValue, type ParseResult } from '../inputs';
import { getNumberEcho, parseNumberField } from '../inputs/number-input';

const MAX_AMOUNT = 1_000_000;
const MIN_SCALED_AMOUNT = '0.01';
const FRACTION_DENOMINATORS = [8, 3];
const FRACTION_TOLERANCE = 0.02;
/** Arithmetic is refused, because "2-3" in a recipe is a range and not a subtraction. */
const ARITHMETIC_PATTERN = /[-+*()]|\/.*\//;

function parseAmount(text: string, locale: string): ParseResult<Decimal> {
  if (ARITHMETIC_PATTERN.test(normalizeCharacters(text))) return rejectValue('unreadableAmount');
  return mapParseResult(parseNumberField(text, locale), (fraction) => {
    const amount = roundInputValue(fraction);
    return amount.greaterThan(0) && amount.lte(MAX_AMOUNT)
      ? acceptValue(amount)
      : rejectValue('amountOutOfRange', { max: createNumberOutput(MAX_AMOUNT) });
  });
}

/** Text without a dot or comma reads the same in every locale, so a fraction is stored as typed. */
function serializeAmount(text: string, locale: string): string {
  const normalizedText = normalizeCharacters(text);
  const parsed = parseAmount(text, locale);
  return parsed.isValid && /[.,]/.test(normalizedText) ? parsed.value.toFixed() : normalizedText;
}

export const RECIPE_AMOUNT_INPUT = defineTextInput({
  keyboard: 'number',
  isHalfWidth: true,
  parseText: parseAmount,
  toStoredValue: (formValue, locale) => serializeAmount(getFieldText(formValue), locale),
  toFormValue: (storedValue, locale) => localizeDecimalSeparator(getFieldText(storedValue), locale),
  getEcho: (formValue, locale) => {
    const text = getFieldText(formValue);
    return parseAmount(text, locale).isValid ? getNumberEcho(text, locale) : undefined;
  },
  describe: (storedValue) => createTextOutput(getFieldText(storedValue), { hasDecimalPoints: true }),
});

/** Returns the mixed number in eighths or thirds, such as 2 1/4, that is within the tolerance of `amount`. */
export function findKitchenFraction(amount: Decimal): TextOutput | undefined {
  for (const denominator of FRACTION_DENOMINATORS) {
    const numerator = Math.round(amount.toNumber() * denominator);
    const distance = removeRoundingError(amount.minus(new Decimal(numerator).dividedBy(denominator)).abs());
    if (numerator > 0 && distance.lte(FRACTION_TOLERANCE)) {
      return createTextOutput(new Fraction(numerator, denominator).toFraction(true));
    }
  }
  return undefined;
}

function countFractionDigits(amount: Decimal): number {
  if (amount.gte(100)) return 0;
  return amount.gte(10) ? 1 : 2;
}

export function roundRecipeAmount(exactAmount: Decimal): NumberOutput {
  const amount = removeRoundingError(exactAmount);
  const roundedAmount = Decimal.max(MIN_SCALED_AMOUNT, amount.toDecimalPlaces(countFractionDigits(amount)));
  return createNumberOutput(roundedAmount, { maxFractionDigits: 2 });
}

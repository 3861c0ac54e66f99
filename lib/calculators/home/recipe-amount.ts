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
/** "1½" is displayed, because "1 1/2" is easily misread as 11/2. */
const FRACTION_GLYPHS: Record<string, string> = {
  '1/8': '⅛',
  '1/4': '¼',
  '1/3': '⅓',
  '3/8': '⅜',
  '1/2': '½',
  '5/8': '⅝',
  '2/3': '⅔',
  '3/4': '¾',
  '7/8': '⅞',
};
const FRACTION_TOLERANCE = 0.02;
/** Arithmetic is refused, because "2-3" in a recipe is a range and not a subtraction. */
const ARITHMETIC_PATTERN = /[-+*()]|\/.*\//;
/** The keypad has no space key, so a mixed number is typed there as 1+1/2. */
const KEYPAD_MIXED_NUMBER_PATTERN = /^\d+\+\d+\/\d+$/;

function parseAmount(text: string, locale: string): ParseResult<Decimal> {
  const normalizedText = normalizeCharacters(text);
  if (ARITHMETIC_PATTERN.test(normalizedText) && !KEYPAD_MIXED_NUMBER_PATTERN.test(normalizedText))
    return rejectValue('unreadableAmount');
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
      const text = new Fraction(numerator, denominator).toFraction(true);
      const compactText = text.replace(/ ?(\d\/\d)$/, (_, fraction: string) => FRACTION_GLYPHS[fraction]);
      return createTextOutput(text, { display: createTextOutput(compactText) });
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

import { calculatePower } from '@/lib/numbers/big-integer';
import { localizeDecimalSeparator } from '@/lib/numbers/format-number';
import { normalizeCharacters } from '@/lib/numbers/normalize-characters';
import { getNumberSymbols } from '@/lib/numbers/number-symbols';
import { createNumberOutput, createTextOutput } from '@/lib/text/outputs';
import { getFieldText } from '../form-values';
import { acceptValue, defineTextInput, mapParseResult, rejectValue, type ParseResult } from '../inputs';
import type { TextInput } from '../inputs/input';

/** A fraction as typed, not reduced. The denominator is positive. */
export type RawFraction = { numerator: bigint; denominator: bigint };

const MAX_DIGIT_COUNT = 15;
const FRACTION_PATTERN = /^(?:(\d+) )?(\d+) ?\/ ?(\d+)$/;
const DECIMAL_PATTERN = /^(?=\D?\d)(\d*)(?:([.,])(\d*))?$/;

function parseUnsignedFraction(text: string, locale: string): ParseResult<RawFraction> {
  const fractionMatch = FRACTION_PATTERN.exec(text);
  if (fractionMatch) {
    const [whole, numerator, denominator] = fractionMatch.slice(1).map((digits = '0') => BigInt(digits));
    const isMixedNumber = fractionMatch[1] !== undefined;
    if (denominator === 0n) return rejectValue('zeroDenominator');
    if (isMixedNumber && numerator >= denominator) return rejectValue('invalidMixedNumber');
    return acceptValue({ numerator: whole * denominator + numerator, denominator });
  }

  const { decimalSeparator } = getNumberSymbols(locale);
  const [match, integerDigits, separator = decimalSeparator, fractionDigits = ''] =
    DECIMAL_PATTERN.exec(text) ?? [];
  if (match === undefined || separator !== decimalSeparator)
    return rejectValue('unreadableFraction', { decimal: createNumberOutput(0.75) });
  return acceptValue({
    numerator: BigInt(integerDigits + fractionDigits),
    denominator: calculatePower(10, fractionDigits.length),
  });
}

function parseFraction(typedText: string, locale: string): ParseResult<RawFraction> {
  const text = normalizeCharacters(typedText);
  if (text.split(/\D/).some((digits) => digits.length > MAX_DIGIT_COUNT))
    return rejectValue('tooManyDigits', { max: MAX_DIGIT_COUNT });
  if (!text.startsWith('-')) return parseUnsignedFraction(text, locale);
  return mapParseResult(
    parseUnsignedFraction(text.slice(1).trimStart(), locale),
    ({ numerator, denominator }) => acceptValue({ numerator: -numerator, denominator }),
  );
}

export function defineFractionInput(example: string): TextInput<RawFraction> {
  return defineTextInput({
    keyboard: 'code',
    example,
    parseText: parseFraction,
    toStoredValue: (formValue) => normalizeCharacters(getFieldText(formValue)).replace(',', '.'),
    toFormValue: (storedValue, locale) => localizeDecimalSeparator(getFieldText(storedValue), locale),
    describe: (storedValue) => createTextOutput(getFieldText(storedValue), { hasDecimalPoints: true }),
  });
}

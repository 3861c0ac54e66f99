import { normalizeCharacters } from '@/lib/numbers/normalize-characters';
import { splitDigits } from '@/lib/numbers/split-digits';
import { countDigits, DIGIT_CHARACTERS, type Numeral } from './numeral';

export const MAX_DIGIT_COUNT = 1000;

export type NumeralFailure =
  | { reason: 'invalidDigit'; character: string; base: number }
  | {
      reason:
        'secondRadixPoint' | 'invalidSeparators' | 'misplacedParentheses' | 'noDigits' | 'tooManyDigits';
    };

/** `prefix` is "0x", "0b", "0o" or "". */
export type PrefixedNumeral = { numeral: Numeral; prefix: string };

type Failure = { isValid: false; failure: NumeralFailure };
type Digits = Pick<Numeral, 'integerDigits' | 'fractionDigits' | 'repeatingDigits'>;

const PREFIX_BASES: Partial<Record<string, number>> = { '0x': 16, '0b': 2, '0o': 8 };
const DIGITS_PATTERN = /^(\w*)(?:[.,](\w*)(?:\((\w+)\))?)?$/;

function isDigit(character: string, base: number): boolean {
  return parseInt(character, 36) < base;
}

/** Spaces and underscores may stand anywhere in a typed literal, such as 1101_0110. */
export function removeDigitSeparators(typedText: string): string {
  return normalizeCharacters(typedText).replace(/[ _]/g, '');
}

function splitPrefix(typedText: string, fromBase: number) {
  const text = removeDigitSeparators(typedText);
  const unsignedText = text.replace(/^[+-]/, '');
  const candidate = unsignedText.slice(0, 2).toLowerCase();
  const prefixBase = isDigit(candidate.charAt(1), fromBase) ? undefined : PREFIX_BASES[candidate];
  const prefix = prefixBase === undefined ? '' : candidate;
  return {
    isNegative: text.startsWith('-'),
    prefix,
    base: prefixBase ?? fromBase,
    digitText: unsignedText.slice(prefix.length),
  };
}

/** Returns the base that a prefix selects, or else `fromBase`, whether or not the digits are valid. */
export function getSourceBase(typedText: string, fromBase: number): number {
  return splitPrefix(typedText, fromBase).base;
}

function readDigits(digitText: string, base: number, locale: string): Digits | NumeralFailure {
  const allowsGrouping = base === 10 && !/[()]/.test(digitText);
  const validCharacters = `${DIGIT_CHARACTERS.slice(0, base)}.,()${allowsGrouping ? "'" : ''}`;
  const invalidIndex = digitText.search(new RegExp(`[^${validCharacters}]`, 'i'));
  if (invalidIndex !== -1) {
    const [character] = digitText.slice(invalidIndex, invalidIndex + 2);
    return { reason: 'invalidDigit', character, base };
  }
  if (!/\w/.test(digitText)) return { reason: 'noDigits' };

  if (allowsGrouping) {
    const parts = splitDigits(digitText, locale);
    return parts ? { ...parts, repeatingDigits: '' } : { reason: 'invalidSeparators' };
  }
  if (digitText.split(/[.,]/).length > 2) return { reason: 'secondRadixPoint' };
  const match = DIGITS_PATTERN.exec(digitText.toUpperCase());
  if (!match) return { reason: 'misplacedParentheses' };
  const [, integerDigits, fractionDigits = '', repeatingDigits = ''] = match;
  return { integerDigits, fractionDigits, repeatingDigits };
}

/** `locale` matters only in base 10, where "1,000" can be a grouped number. */
export function parseNumeral(
  typedText: string,
  fromBase: number,
  locale: string,
): ({ isValid: true } & PrefixedNumeral) | Failure {
  const { isNegative, prefix, base, digitText } = splitPrefix(typedText, fromBase);
  const digits = readDigits(digitText, base, locale);
  if ('reason' in digits) return { isValid: false, failure: digits };

  const numeral = { ...digits, base, isNegative, isTruncated: false };
  if (countDigits(numeral) > MAX_DIGIT_COUNT) return { isValid: false, failure: { reason: 'tooManyDigits' } };
  return { isValid: true, numeral, prefix };
}

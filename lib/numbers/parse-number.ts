import Fraction from 'fraction.js';
import { createScaledFraction } from './decimal';
import { normalizeCharacters } from './normalize-characters';
import { getNumberSymbols } from './number-symbols';
import { splitDigits } from './split-digits';

export const MAX_NUMBER_TEXT_LENGTH = 100;

export type NumberFailure =
  | { reason: 'numberTooLong' | 'invalidSeparators' | 'unfinishedExpression' | 'invalidMixedNumber' }
  | { reason: 'divisionByZero' }
  | { reason: 'unexpectedCharacter'; character: string }
  | { reason: 'ambiguousHyphen'; whole: string; fraction: string };

export type ParsedNumber = { isValid: true; value: Fraction } | { isValid: false; failure: NumberFailure };

const FRACTION_CHARACTERS: Record<string, string> = {
  '½': '1/2',
  '⅓': '1/3',
  '⅔': '2/3',
  '¼': '1/4',
  '¾': '3/4',
  '⅕': '1/5',
  '⅖': '2/5',
  '⅗': '3/5',
  '⅘': '4/5',
  '⅙': '1/6',
  '⅚': '5/6',
  '⅛': '1/8',
  '⅜': '3/8',
  '⅝': '5/8',
  '⅞': '7/8',
};

const FRACTION_CHARACTER_PATTERN = /^(?:(\d+) ?)?([½⅓⅔¼¾⅕⅖⅗⅘⅙⅚⅛⅜⅝⅞])/;
const MIXED_NUMBER_PATTERN = /^(\d+) (\d{1,2})\/(\d+)/;
const DECIMAL_PATTERN = /^((?:\d[ '](?=\d)|[\d.,])+)(?:[eE]([+-]?\d{1,3}))?/;
const HYPHENATED_FRACTION_PATTERN = /^(\d+)-((\d+)\/(\d+)|[½⅓⅔¼¾⅕⅖⅗⅘⅙⅚⅛⅜⅝⅞])$/;

class NumberSyntaxError extends Error {
  constructor(readonly failure: NumberFailure) {
    super(`Invalid number text: reason=${failure.reason}`);
  }
}

/** A recursive-descent parser over normalized text; each method consumes a prefix of `remainingText`. */
class ExpressionParser {
  constructor(
    private remainingText: string,
    private readonly locale: string,
  ) {}

  parseExpression(): Fraction {
    const value = this.parseSum();
    if (this.remainingText !== '') throw this.createUnexpectedTokenError();
    return value;
  }

  private parseSum(): Fraction {
    let sum = this.parseProduct();
    for (let match = this.consume(/^[+-]/); match; match = this.consume(/^[+-]/)) {
      const term = this.parseProduct();
      sum = match[0] === '+' ? sum.add(term) : sum.sub(term);
    }
    return sum;
  }

  private parseProduct(): Fraction {
    let product = this.parseSignedOperand();
    for (let match = this.consume(/^[*/]/); match; match = this.consume(/^[*/]/)) {
      const factor = this.parseSignedOperand();
      if (match[0] === '/' && factor.n === 0n) throw new NumberSyntaxError({ reason: 'divisionByZero' });
      product = match[0] === '*' ? product.mul(factor) : product.div(factor);
    }
    return product;
  }

  private parseSignedOperand(): Fraction {
    const isNegative = this.consume(/^[+-]/)?.[0] === '-';
    const operand = this.parseOperand();
    return isNegative ? operand.neg() : operand;
  }

  private parseOperand(): Fraction {
    if (!this.consume(/^\(/)) return this.parseMixedNumber() ?? this.parseDecimal();
    const value = this.parseSum();
    if (!this.consume(/^\)/)) throw this.createUnexpectedTokenError();
    return value;
  }

  private parseMixedNumber(): Fraction | undefined {
    const characterMatch = this.consume(FRACTION_CHARACTER_PATTERN);
    if (characterMatch) {
      return new Fraction(FRACTION_CHARACTERS[characterMatch[2]]).add(BigInt(characterMatch[1] ?? 0));
    }
    const match = this.consume(MIXED_NUMBER_PATTERN);
    if (!match) return undefined;
    const [whole, numerator, denominator] = match.slice(1).map((digits) => BigInt(digits));
    if (numerator >= denominator) throw new NumberSyntaxError({ reason: 'invalidMixedNumber' });
    return new Fraction(numerator, denominator).add(whole);
  }

  private parseDecimal(): Fraction {
    const match = this.consume(DECIMAL_PATTERN);
    if (!match) throw this.createUnexpectedTokenError();
    const digitParts = splitDigits(match[1], this.locale);
    if (!digitParts) throw new NumberSyntaxError({ reason: 'invalidSeparators' });
    const { integerDigits, fractionDigits } = digitParts;
    return createScaledFraction(
      integerDigits + fractionDigits,
      Number(match[2] ?? 0) - fractionDigits.length,
    );
  }

  private consume(pattern: RegExp): RegExpExecArray | null {
    const match = pattern.exec(this.remainingText);
    if (match) this.remainingText = this.remainingText.slice(match[0].length).trimStart();
    return match;
  }

  private createUnexpectedTokenError(): NumberSyntaxError {
    const [character] = this.remainingText;
    return new NumberSyntaxError(
      character ? { reason: 'unexpectedCharacter', character } : { reason: 'unfinishedExpression' },
    );
  }
}

/** "1-1/2" means 1½ in a recipe and ½ in arithmetic. */
function findAmbiguousHyphen(text: string): NumberFailure | undefined {
  const match = HYPHENATED_FRACTION_PATTERN.exec(text);
  if (!match) return undefined;
  const [, whole, fraction, numerator, denominator] = match;
  const isProperFraction = numerator === undefined || BigInt(numerator) < BigInt(denominator);
  return isProperFraction ? { reason: 'ambiguousHyphen', whole, fraction } : undefined;
}

/** Reads a number or an arithmetic expression exactly. No character is skipped, and it never throws. */
export function parseNumber(typedText: string, locale: string): ParsedNumber {
  const text = normalizeCharacters(typedText);
  if (text.length > MAX_NUMBER_TEXT_LENGTH) return { isValid: false, failure: { reason: 'numberTooLong' } };
  const ambiguity = findAmbiguousHyphen(text);
  if (ambiguity) return { isValid: false, failure: ambiguity };

  try {
    return { isValid: true, value: new ExpressionParser(text, locale).parseExpression() };
  } catch (error) {
    if (error instanceof NumberSyntaxError) return { isValid: false, failure: error.failure };
    throw error;
  }
}

/** Whether `text` has only one reading, so that its field needs no echo of the parsed value. */
export function isPlainNumber(text: string, locale: string): boolean {
  const match = /^-?\d+(?:([.,])\d+)?$/.exec(text);
  if (!match) return false;
  return match[1] === undefined || match[1] === getNumberSymbols(locale).decimalSeparator;
}

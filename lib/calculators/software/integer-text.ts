import { groupDigitsFromRight } from '@/lib/number-base/digit-groups';
import { removeDigitSeparators } from '@/lib/number-base/parse-numeral';
import { createMessage, type TextOutput } from '@/lib/text/display-text';
import { createIntegerOutput, createTextOutput } from '@/lib/text/outputs';
import { createFieldError, type InvalidEvaluation } from '../define-calculator';
import {
  formatWordBits,
  formatWordHexadecimal,
  WORD_BIT_COUNTS,
  WORD_SIZE_IDS,
  type IntegerRange,
  type WordSizeId,
} from '../formulas/word-size';
import { acceptValue, defineChoiceInput, rejectValue, type ParseResult } from '../inputs';

const BASES = {
  decimal: { prefix: '', digits: '0123456789' },
  hexadecimal: { prefix: '0x', digits: '0123456789abcdef' },
  binary: { prefix: '0b', digits: '01' },
  octal: { prefix: '0o', digits: '01234567' },
};

export type BaseId = keyof typeof BASES;

/** Leaves room for a separator after each of 64 binary digits. */
export const MAX_INTEGER_TEXT_LENGTH = 160;

export const DIGIT_GROUP_SIZE = 4;

export const bitWidthInput = defineChoiceInput({
  options: WORD_SIZE_IDS,
  getOptionLabel: (id) => createMessage('labels.bitWidth', { bitCount: WORD_BIT_COUNTS[id as WordSizeId] }),
});

/** Reads digits of `baseId`, with or without that base's prefix. Only decimal takes a minus. */
export function parseInteger(typedText: string, baseId: BaseId): ParseResult<bigint> {
  const { prefix, digits: allowedDigits } = BASES[baseId];
  const text = removeDigitSeparators(typedText).toLowerCase();
  const isNegative = text.startsWith('-');
  if (isNegative && baseId !== 'decimal') return rejectValue('minusOutsideDecimal');
  if (/[.,]/.test(text)) return rejectValue('separatorInInteger');

  const unsignedText = isNegative ? text.slice(1) : text;
  const digits = unsignedText.startsWith(prefix) ? unsignedText.slice(prefix.length) : unsignedText;
  if (digits === '') return rejectValue('missingDigits');
  const character = [...digits].find((digit) => !allowedDigits.includes(digit));
  if (character !== undefined) return rejectValue(`foreignDigit.${baseId}`, { character });

  const magnitude = BigInt(prefix + digits);
  return acceptValue(isNegative ? -magnitude : magnitude);
}

/** Takes the base from a 0x, 0b or 0o prefix; text without one is decimal. */
export function parsePrefixedInteger(typedText: string): ParseResult<bigint> {
  const unsignedText = removeDigitSeparators(typedText).toLowerCase().replace(/^-/, '');
  const prefixedBaseIds = ['hexadecimal', 'binary', 'octal'] as const;
  const baseId = prefixedBaseIds.find((id) => unsignedText.startsWith(BASES[id].prefix));
  return parseInteger(typedText, baseId ?? 'decimal');
}

export function createRangeError(
  path: string,
  { min, max }: IntegerRange,
  bitCount: number,
): InvalidEvaluation {
  return createFieldError(path, 'outsideWord', {
    min: createIntegerOutput(min.toString()),
    max: createIntegerOutput(max.toString()),
    bitCount,
  });
}

export function createDigitsOutput(baseId: BaseId, digits: string): TextOutput {
  const { prefix } = BASES[baseId];
  return createTextOutput(prefix + digits, {
    display: createTextOutput(prefix + groupDigitsFromRight(digits, DIGIT_GROUP_SIZE)),
  });
}

export function createWordOutputs(
  pattern: bigint,
  bitCount: number,
): { hexadecimalText: TextOutput; binaryText: TextOutput } {
  return {
    hexadecimalText: createDigitsOutput('hexadecimal', formatWordHexadecimal(pattern, bitCount)),
    binaryText: createDigitsOutput('binary', formatWordBits(pattern, bitCount)),
  };
}

import { groupDigitsFromRight } from '@/lib/number-base/digit-groups';
import { toggleBit } from '@/lib/number-base/word-numeral';
import { createMessage } from '@/lib/text/display-text';
import { createIntegerOutput } from '@/lib/text/outputs';
import type { BitGrid } from '../charts';
import { createFieldError, defineCalculator } from '../define-calculator';
import type { FormValues } from '../form-values';
import {
  formatWordBits,
  formatWordHexadecimal,
  getSignedRange,
  getUnsignedRange,
  isInRange,
  readAsSigned,
  readAsUnsigned,
  WORD_BIT_COUNTS,
} from '../formulas/word-size';
import { defineChoiceInput, defineModeInput, defineTextInput } from '../inputs';
import type { TextInput } from '../inputs/input';
import { parseInputs } from '../inputs/input-group';
import {
  bitWidthInput,
  createDigitsOutput,
  createRangeError,
  createWordOutputs,
  DIGIT_GROUP_SIZE,
  MAX_INTEGER_TEXT_LENGTH,
  parseInteger,
  type BaseId,
} from './integer-text';

function defineValueInput(baseId: BaseId, example: string): TextInput<bigint> {
  return defineTextInput({
    keyboard: baseId === 'hexadecimal' ? 'code' : 'number',
    example,
    maxLength: MAX_INTEGER_TEXT_LENGTH,
    parseText: (text) => parseInteger(text, baseId),
  });
}

const inputs = {
  inputBase: defineModeInput({
    modes: {
      decimal: { inputValue: defineValueInput('decimal', '-42') },
      hexadecimal: { inputValue: defineValueInput('hexadecimal', 'D6') },
      binary: { inputValue: defineValueInput('binary', '1101 0110') },
      octal: { inputValue: defineValueInput('octal', '326') },
    },
  }),
  bitWidth: bitWidthInput,
  signedness: defineChoiceInput({ options: ['signed', 'unsigned'] }),
};

/** Returns the text of `inputValue` with one bit flipped; `bitIndex` 0 is the least significant bit. */
export function toggleInputBit(formValues: FormValues, bitIndex: number, locale: string): string | undefined {
  const parsed = parseInputs(inputs, formValues, locale);
  if (!parsed.isValid) return undefined;
  const { inputBase, bitWidth, signedness } = parsed.value;
  const bitCount = WORD_BIT_COUNTS[bitWidth];
  const word = toggleBit({ value: inputBase.inputValue, bitCount }, bitIndex);
  const pattern = readAsUnsigned(word.value, bitCount);
  switch (inputBase.id) {
    case 'decimal':
      return (signedness === 'signed' ? readAsSigned(pattern, bitCount) : pattern).toString();
    case 'hexadecimal':
      return groupDigitsFromRight(formatWordHexadecimal(pattern, bitCount), DIGIT_GROUP_SIZE);
    case 'binary':
      return groupDigitsFromRight(formatWordBits(pattern, bitCount), DIGIT_GROUP_SIZE);
    case 'octal':
      return pattern.toString(8);
  }
}

function swapBytes(hexadecimalDigits: string): string {
  return (hexadecimalDigits.match(/../g) ?? []).reverse().join('');
}

function createBitGrid(bits: string, isSigned: boolean): BitGrid {
  return {
    type: 'bitGrid',
    title: createMessage('labels.tapBit'),
    rows: [{ bits, getBitColor: (index) => (isSigned && index === 0 ? 'amber' : 'accent') }],
    legend: isSigned
      ? [{ color: 'amber', label: createMessage('labels.signBit', { index: bits.length - 1 }) }]
      : undefined,
  };
}

export const binaryHex = defineCalculator({
  inputs,
  compute({ inputBase: { id: baseId, inputValue }, bitWidth, signedness }) {
    const bitCount = WORD_BIT_COUNTS[bitWidth];
    const isSigned = signedness === 'signed';
    const isDecimal = baseId === 'decimal';
    const range = isDecimal && isSigned ? getSignedRange(bitCount) : getUnsignedRange(bitCount);
    if (!isInRange(inputValue, range)) {
      return isDecimal
        ? createRangeError('inputValue', range, bitCount)
        : createFieldError('inputValue', 'patternTooWide', { bitCount });
    }

    const pattern = readAsUnsigned(inputValue, bitCount);
    const signedValue = createIntegerOutput(readAsSigned(pattern, bitCount).toString());
    const unsignedValue = createIntegerOutput(pattern.toString());
    const summary = createMessage(`summaries.${signedness}`, { bitCount });
    return {
      primaryKey: isDecimal ? 'hexadecimalText' : 'decimalValue',
      outputs: {
        ...createWordOutputs(pattern, bitCount),
        octalText: createDigitsOutput('octal', pattern.toString(8)),
        decimalValue: isSigned ? signedValue : unsignedValue,
        reinterpretedValue: isSigned ? unsignedValue : signedValue,
        byteSwappedText: createDigitsOutput(
          'hexadecimal',
          swapBytes(formatWordHexadecimal(pattern, bitCount)),
        ),
      },
      summary,
      cardDetail: summary,
      detailKeys: [
        ...(isDecimal ? [] : ['hexadecimalText']),
        'binaryText',
        'octalText',
        'reinterpretedValue',
        'byteSwappedText',
      ],
      getVisuals: () => [
        { type: 'bitEditor', grid: createBitGrid(formatWordBits(pattern, bitCount), isSigned) },
      ],
    };
  },
});

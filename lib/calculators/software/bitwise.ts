import { createMessage, createTextList } from '@/lib/text/display-text';
import { createIntegerOutput } from '@/lib/text/outputs';
import type { BitGrid } from '../charts';
import { defineCalculator } from '../define-calculator';
import {
  formatWordBits,
  getWordRange,
  isInRange,
  readAsSigned,
  readAsUnsigned,
  WORD_BIT_COUNTS,
} from '../formulas/word-size';
import { defineIntegerInput, defineModeInput, defineTextInput } from '../inputs';
import type { ParsedValues } from '../inputs/input';
import {
  bitWidthInput,
  createRangeError,
  createWordOutputs,
  MAX_INTEGER_TEXT_LENGTH,
  parsePrefixedInteger,
} from './integer-text';

const operandOptions = {
  keyboard: 'code',
  maxLength: MAX_INTEGER_TEXT_LENGTH,
  parseText: parsePrefixedInteger,
} as const;
const secondOperand = defineTextInput({ ...operandOptions, example: '0x0F' });
const shiftCount = defineIntegerInput({ min: 0, max: 64, example: 1 });

const inputs = {
  firstOperand: defineTextInput({ ...operandOptions, example: '0b11001010' }),
  operation: defineModeInput({
    modes: {
      and: { secondOperand },
      or: { secondOperand },
      xor: { secondOperand },
      not: {},
      shiftLeft: { shiftCount },
      logicalShiftRight: { shiftCount },
      arithmeticShiftRight: { shiftCount },
      rotateLeft: { shiftCount },
      rotateRight: { shiftCount },
    },
  }),
  bitWidth: bitWidthInput,
};

type Operation = ParsedValues<typeof inputs>['operation'];

function rotateLeft(pattern: bigint, count: number, bitCount: number): bigint {
  return (pattern << BigInt(count)) | (pattern >> BigInt(bitCount - count));
}

/** `pattern` is unsigned. The result is not yet cut to `bitCount` bits. */
function applyOperation(pattern: bigint, operation: Operation, bitCount: number): bigint {
  switch (operation.id) {
    case 'and':
      return pattern & operation.secondOperand;
    case 'or':
      return pattern | operation.secondOperand;
    case 'xor':
      return pattern ^ operation.secondOperand;
    case 'not':
      return ~pattern;
    case 'shiftLeft':
      return pattern << BigInt(operation.shiftCount);
    case 'logicalShiftRight':
      return pattern >> BigInt(operation.shiftCount);
    case 'arithmeticShiftRight':
      return readAsSigned(pattern, bitCount) >> BigInt(operation.shiftCount);
    case 'rotateLeft':
      return rotateLeft(pattern, operation.shiftCount % bitCount, bitCount);
    case 'rotateRight':
      return rotateLeft(pattern, bitCount - (operation.shiftCount % bitCount), bitCount);
  }
}

function createOperationGrid(firstBits: string, secondBits: string | undefined, resultBits: string): BitGrid {
  return {
    type: 'bitGrid',
    rows: [
      { label: createMessage('inputs.firstOperand'), bits: firstBits },
      ...(secondBits === undefined
        ? []
        : [{ label: createMessage('inputs.secondOperand'), bits: secondBits }]),
      {
        label: createMessage('result.label'),
        bits: resultBits,
        getBitColor: (index) => (resultBits[index] === firstBits[index] ? 'accent' : 'amber'),
      },
    ],
    legend: [{ color: 'amber', label: createMessage('labels.changedBits') }],
  };
}

export const bitwise = defineCalculator({
  inputs,
  compute({ firstOperand, operation, bitWidth }) {
    const bitCount = WORD_BIT_COUNTS[bitWidth];
    const range = getWordRange(bitCount);
    const otherOperand = 'secondOperand' in operation ? operation.secondOperand : undefined;
    const errors = Object.entries({ firstOperand, secondOperand: otherOperand })
      .filter(([, operand]) => operand !== undefined && !isInRange(operand, range))
      .flatMap(([path]) => createRangeError(path, range, bitCount).errors);
    if (errors.length > 0) return { status: 'invalid', errors };

    const result = readAsUnsigned(
      applyOperation(readAsUnsigned(firstOperand, bitCount), operation, bitCount),
      bitCount,
    );
    const resultBits = formatWordBits(result, bitCount);
    const wordOutputs = createWordOutputs(result, bitCount);
    const summary = createTextList([createMessage(`options.${operation.id}`), wordOutputs.hexadecimalText]);
    return {
      primaryKey: 'unsignedValue',
      outputs: {
        unsignedValue: createIntegerOutput(result.toString()),
        signedValue: createIntegerOutput(readAsSigned(result, bitCount).toString()),
        ...wordOutputs,
        setBitCount: createIntegerOutput(resultBits.replace(/0/g, '').length),
      },
      summary,
      cardDetail: summary,
      getVisuals: () => [
        createOperationGrid(
          formatWordBits(firstOperand, bitCount),
          otherOperand === undefined ? undefined : formatWordBits(otherOperand, bitCount),
          resultBits,
        ),
      ],
    };
  },
});

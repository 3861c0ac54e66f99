import Fraction from 'fraction.js';
import { createMessage, createTextList } from '@/lib/text/display-text';
import { createTextOutput } from '@/lib/text/outputs';
import { createFieldError, defineCalculator } from '../define-calculator';
import { defineModeInput } from '../inputs';
import { defineFractionInput } from './fraction-input';
import {
  createOperationWorking,
  createSimplificationWorking,
  createWorkingDiagram,
} from './fraction-working';
import { createResultOutput } from './math-outputs';

const secondOperand = { secondFraction: defineFractionInput('5/6') };

export const fraction = defineCalculator({
  inputs: {
    firstFraction: defineFractionInput('3/4'),
    operation: defineModeInput({
      modes: {
        add: secondOperand,
        subtract: secondOperand,
        multiply: secondOperand,
        divide: secondOperand,
        simplify: {},
      },
    }),
  },
  compute({ firstFraction, operation }) {
    if (operation.id === 'divide' && operation.secondFraction.numerator === 0n)
      return createFieldError('secondFraction', 'divisionByZero');

    const working =
      operation.id === 'simplify'
        ? createSimplificationWorking(firstFraction)
        : createOperationWorking(firstFraction, operation.id, operation.secondFraction);
    const result = new Fraction(working.rawResult.numerator, working.rawResult.denominator);
    const outputs = {
      resultFraction: createTextOutput(result.toFraction()),
      mixedNumber: createTextOutput(result.toFraction(true)),
      decimalValue: createResultOutput(result),
    };
    const decimalText = createMessage('labels.asDecimal', { decimal: outputs.decimalValue });
    const isMixed = outputs.mixedNumber.value !== outputs.resultFraction.value;
    return {
      primaryKey: 'resultFraction',
      outputs,
      summary: createTextList(isMixed ? [outputs.mixedNumber, decimalText] : [decimalText]),
      detailKeys: [],
      getVisuals: () => [createWorkingDiagram(working)],
    };
  },
});

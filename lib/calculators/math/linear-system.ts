import { createMessage } from '@/lib/text/display-text';
import { createTextOutput, createVerdictOutput } from '@/lib/text/outputs';
import { defineCalculator } from '../define-calculator';
import { defineExactNumberInput } from './exact-number-input';
import { isDrawable } from './graph-domain';
import { createSystemGraph, isLine, type Equation } from './linear-system-graph';
import { createResultOutput, formatNeutralNumber } from './math-outputs';

const RANGE = { min: -1e12, max: 1e12 };

/** Whether the equation reads 0 = a non-zero constant. */
function isContradiction(equation: Equation): boolean {
  return !isLine(equation) && !equation.c.equals(0);
}

export const linearSystem = defineCalculator({
  inputs: {
    firstXCoefficient: defineExactNumberInput({ ...RANGE, example: 2 }),
    firstYCoefficient: defineExactNumberInput({ ...RANGE, example: 3 }),
    firstConstant: defineExactNumberInput({ ...RANGE, example: 8 }),
    secondXCoefficient: defineExactNumberInput({ ...RANGE, example: 1 }),
    secondYCoefficient: defineExactNumberInput({ ...RANGE, example: -1 }),
    secondConstant: defineExactNumberInput({ ...RANGE, example: -1 }),
  },
  compute(values) {
    const first = { a: values.firstXCoefficient, b: values.firstYCoefficient, c: values.firstConstant };
    const second = { a: values.secondXCoefficient, b: values.secondYCoefficient, c: values.secondConstant };
    const determinant = first.a.mul(second.b).sub(second.a.mul(first.b));
    const xDeterminant = first.c.mul(second.b).sub(second.c.mul(first.b));
    const yDeterminant = first.a.mul(second.c).sub(second.a.mul(first.c));

    if (determinant.equals(0)) {
      const isConsistent =
        xDeterminant.equals(0) && yDeterminant.equals(0) && ![first, second].some(isContradiction);
      const solutionType = createVerdictOutput(isConsistent ? 'infinitelyManySolutions' : 'noSolution');
      return {
        primaryKey: 'solutionText',
        outputs: {
          solutionText: createTextOutput(isConsistent ? '∞' : '∅', { display: solutionType }),
          solutionType,
          determinant: createResultOutput(determinant),
        },
        summary: createMessage(isConsistent ? 'labels.dependent' : 'labels.inconsistent'),
        detailKeys: ['determinant'],
        getVisuals: () =>
          [first, second].some(isLine) ? [createSystemGraph([first, second])].filter(isDrawable) : [],
      };
    }

    const [x, y] = [xDeterminant.div(determinant), yDeterminant.div(determinant)];
    const solutionType = createVerdictOutput('uniqueSolution');
    return {
      primaryKey: 'solutionText',
      outputs: {
        solutionText: createTextOutput(`x = ${formatNeutralNumber(x)}, y = ${formatNeutralNumber(y)}`, {
          hasDecimalPoints: true,
        }),
        solutionType,
        determinant: createResultOutput(determinant),
        xValue: createResultOutput(x),
        yValue: createResultOutput(y),
        xFraction: createTextOutput(x.toFraction()),
        yFraction: createTextOutput(y.toFraction()),
      },
      summary: solutionType,
      detailKeys: [...(x.d === 1n && y.d === 1n ? [] : ['xFraction', 'yFraction']), 'determinant'],
      getVisuals: () => [createSystemGraph([first, second], { x, y })].filter(isDrawable),
    };
  },
});

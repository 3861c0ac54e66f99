import type Fraction from 'fraction.js';
import { convertFractionToDecimal, type Decimal } from '@/lib/numbers/decimal';
import type { TextOutput } from '@/lib/text/display-text';
import { createTextOutput, createVerdictOutput } from '@/lib/text/outputs';
import { defineCalculator, type Calculation } from '../define-calculator';
import { defineExactNumberInput } from './exact-number-input';
import { isDrawable } from './graph-domain';
import { createResultOutput, formatNeutralNumber } from './math-outputs';
import { createLineGraph, createParabolaGraph, type Coefficients } from './quadratic-graph';

const RANGE = { min: -1e15, max: 1e15 };

function describeRealRoots(roots: Decimal[]): TextOutput {
  const equations = roots.map((root) => `x = ${formatNeutralNumber(root)}`);
  return createTextOutput(equations.join(', '), { hasDecimalPoints: true });
}

function describeComplexRoots(realPart: Fraction, imaginaryPart: Decimal): TextOutput {
  const imaginaryText = imaginaryPart.equals(1) ? 'i' : `${formatNeutralNumber(imaginaryPart)}i`;
  const text = realPart.equals(0)
    ? `±${imaginaryText}`
    : `${formatNeutralNumber(realPart)} ± ${imaginaryText}`;
  return createTextOutput(`x = ${text}`, { hasDecimalPoints: true });
}

/** Returns q/a and c/q in ascending order; the textbook formula cancels digits when b² ≫ |4ac|. */
function calculateDistinctRoots(coefficients: Coefficients, discriminant: Fraction): Decimal[] {
  const [a, b, c] = [coefficients.a, coefficients.b, coefficients.c].map(convertFractionToDecimal);
  const squareRoot = convertFractionToDecimal(discriminant).sqrt();
  const q = (b.isNegative() ? b.minus(squareRoot) : b.plus(squareRoot)).dividedBy(-2);
  return [q.dividedBy(a), c.dividedBy(q)].sort((first, second) => first.comparedTo(second));
}

function solveLinear(coefficients: Coefficients): Calculation {
  const { b, c } = coefficients;
  if (b.equals(0)) {
    const rootType = createVerdictOutput(c.equals(0) ? 'allNumbers' : 'noSolution');
    return {
      primaryKey: 'solutionText',
      outputs: {
        solutionText: createTextOutput(c.equals(0) ? 'x ∈ ℝ' : '∅', { display: rootType }),
        rootType,
      },
      summary: createTextOutput(`${formatNeutralNumber(c)} ${c.equals(0) ? '=' : '≠'} 0`, {
        hasDecimalPoints: true,
      }),
      detailKeys: [],
      getVisuals: () => [createLineGraph(coefficients, [])],
    };
  }

  const root = convertFractionToDecimal(c.neg().div(b));
  const rootType = createVerdictOutput('linear');
  return {
    primaryKey: 'solutionText',
    outputs: { solutionText: describeRealRoots([root]), rootType, firstRoot: createResultOutput(root) },
    summary: rootType,
    detailKeys: [],
    getVisuals: () => [createLineGraph(coefficients, [root.toNumber()])].filter(isDrawable),
  };
}

function solveQuadratic(coefficients: Coefficients): Calculation {
  const { a, b, c } = coefficients;
  const discriminant = b.mul(b).sub(a.mul(c).mul(4));
  const vertex = { x: b.div(a.mul(-2)), y: discriminant.div(a.mul(-4)) };
  const describeSolution = (
    rootTypeId: string,
    rootOutputs: Calculation['outputs'],
    roots: Decimal[],
  ): Calculation => ({
    primaryKey: 'solutionText',
    outputs: {
      ...rootOutputs,
      rootType: createVerdictOutput(rootTypeId),
      discriminant: createResultOutput(discriminant),
      vertexX: createResultOutput(vertex.x),
      vertexY: createResultOutput(vertex.y),
    },
    summary: createVerdictOutput(rootTypeId),
    detailKeys: ['vertexX', 'vertexY', 'discriminant'],
    getVisuals: () =>
      [
        createParabolaGraph(
          a,
          vertex,
          roots.map((root) => root.toNumber()),
        ),
      ].filter(isDrawable),
  });

  if (discriminant.lt(0)) {
    const imaginaryPart = convertFractionToDecimal(vertex.y.div(a)).sqrt();
    const complexOutputs = {
      solutionText: describeComplexRoots(vertex.x, imaginaryPart),
      realPart: createResultOutput(vertex.x),
      imaginaryPart: createResultOutput(imaginaryPart),
    };
    return describeSolution('complexRoots', complexOutputs, []);
  }

  const isRepeated = discriminant.equals(0);
  const roots = isRepeated
    ? [convertFractionToDecimal(vertex.x)]
    : calculateDistinctRoots(coefficients, discriminant);
  const realOutputs = {
    solutionText: describeRealRoots(roots),
    firstRoot: createResultOutput(roots[0]),
    secondRoot: createResultOutput(roots[roots.length - 1]),
  };
  return describeSolution(isRepeated ? 'repeatedRoot' : 'twoRealRoots', realOutputs, roots);
}

export const quadratic = defineCalculator({
  inputs: {
    quadraticCoefficient: defineExactNumberInput({ ...RANGE, example: 1 }),
    linearCoefficient: defineExactNumberInput({ ...RANGE, example: -3 }),
    constantTerm: defineExactNumberInput({ ...RANGE, example: 2 }),
  },
  compute({ quadraticCoefficient: a, linearCoefficient: b, constantTerm: c }) {
    return a.equals(0) ? solveLinear({ a, b, c }) : solveQuadratic({ a, b, c });
  },
});

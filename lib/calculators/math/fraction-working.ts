import { getMagnitude } from '@/lib/numbers/big-integer';
import { createMessage, type MessageParameters } from '@/lib/text/display-text';
import type { FractionToken, FractionWorking } from './diagrams';
import { calculateGcd, calculateLcm } from './divisibility';
import type { RawFraction } from './fraction-input';
import { createBigIntegerOutput } from './math-outputs';

type Operation = 'add' | 'subtract' | 'multiply' | 'divide';
type Step = FractionWorking['steps'][number];

/** The steps of an operation, up to its unreduced result. */
type Working = { steps: Step[]; rawResult: RawFraction };

const OPERATORS: Record<Operation, string> = { add: '+', subtract: '−', multiply: '×', divide: '÷' };

function listTokens({ numerator, denominator }: RawFraction): FractionToken[] {
  const digits = getMagnitude(numerator).toString();
  const magnitude = denominator === 1n ? digits : { numerator: digits, denominator: denominator.toString() };
  return numerator < 0n ? ['−', magnitude] : [magnitude];
}

function listOperationTokens(first: RawFraction, operation: Operation, second: RawFraction): FractionToken[] {
  const secondTokens = second.numerator < 0n ? ['(', ...listTokens(second), ')'] : listTokens(second);
  return [...listTokens(first), OPERATORS[operation], ...secondTokens];
}

function createStep(stepKey: string, tokens: FractionToken[], parameters?: MessageParameters): Step {
  return { label: createMessage(`steps.${stepKey}`, parameters), tokens };
}

function addFractions(first: RawFraction, operation: 'add' | 'subtract', second: RawFraction): Working {
  const denominator = calculateLcm(first.denominator, second.denominator);
  const [left, right] = [first, second].map((operand) => ({
    numerator: operand.numerator * (denominator / operand.denominator),
    denominator,
  }));
  const numerator = operation === 'add' ? left.numerator + right.numerator : left.numerator - right.numerator;
  const rawResult = { numerator, denominator };
  const expansionSteps =
    first.denominator === second.denominator
      ? []
      : [createStep('commonDenominator', listOperationTokens(left, operation, right))];
  return { rawResult, steps: [...expansionSteps, createStep(operation, listTokens(rawResult))] };
}

function multiplyFractions(first: RawFraction, second: RawFraction): Working {
  const rawResult = {
    numerator: first.numerator * second.numerator,
    denominator: first.denominator * second.denominator,
  };
  return { rawResult, steps: [createStep('multiply', listTokens(rawResult))] };
}

function divideFractions(dividend: RawFraction, divisor: RawFraction): Working {
  const reciprocal = {
    numerator: divisor.numerator < 0n ? -divisor.denominator : divisor.denominator,
    denominator: getMagnitude(divisor.numerator),
  };
  const { rawResult, steps } = multiplyFractions(dividend, reciprocal);
  return {
    rawResult,
    steps: [createStep('reciprocal', listOperationTokens(dividend, 'multiply', reciprocal)), ...steps],
  };
}

function applyOperation(first: RawFraction, operation: Operation, second: RawFraction): Working {
  if (operation === 'multiply') return multiplyFractions(first, second);
  return operation === 'divide' ? divideFractions(first, second) : addFractions(first, operation, second);
}

/** For a division, `second` must not be zero. */
export function createOperationWorking(
  first: RawFraction,
  operation: Operation,
  second: RawFraction,
): Working {
  const { rawResult, steps } = applyOperation(first, operation, second);
  return { rawResult, steps: [createStep('start', listOperationTokens(first, operation, second)), ...steps] };
}

export function createSimplificationWorking(fraction: RawFraction): Working {
  return { rawResult: fraction, steps: [createStep('start', listTokens(fraction))] };
}

/** Adds the reduction and the mixed number, where they apply. */
export function createWorkingDiagram({ steps, rawResult }: Working): FractionWorking {
  const divisor = calculateGcd(getMagnitude(rawResult.numerator), rawResult.denominator);
  const [numerator, denominator] = [rawResult.numerator / divisor, rawResult.denominator / divisor];
  const allSteps = [...steps];
  if (divisor > 1n)
    allSteps.push(
      createStep('reduce', listTokens({ numerator, denominator }), {
        divisor: createBigIntegerOutput(divisor),
      }),
    );
  if (denominator > 1n && getMagnitude(numerator) > denominator) {
    const whole = { numerator: numerator / denominator, denominator: 1n };
    const remainder = { numerator: getMagnitude(numerator) % denominator, denominator };
    allSteps.push(createStep('mixedNumber', [...listTokens(whole), ...listTokens(remainder)]));
  }
  return { type: 'fractionWorking', steps: allSteps };
}

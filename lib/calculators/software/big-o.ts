import { calculateFallingFactorial } from '@/lib/numbers/big-integer';
import { Decimal } from '@/lib/numbers/decimal';
import {
  createMessage,
  createTextList,
  type DurationOutput,
  type NumberOutput,
} from '@/lib/text/display-text';
import {
  createDurationOutput,
  createIntegerOutput,
  createNumberOutput,
  createTextOutput,
} from '@/lib/text/outputs';
import type { Table } from '../charts';
import { defineCalculator } from '../define-calculator';
import { defineChoiceInput, defineIntegerInput, defineNumberInput } from '../inputs';
import {
  COMPLEXITY_CLASS_IDS,
  COMPLEXITY_NOTATIONS,
  POLYNOMIAL_GROWTH_FUNCTIONS,
  type ComplexityClassId,
} from './complexity-classes';

const SIGNIFICANT_DIGITS = 4;
const MAX_EXACT_FACTORIAL_SIZE = 1000;
const AGE_OF_UNIVERSE_SECONDS = 4.35e17;
/** Raising to the power 1e9 costs nine digits, so Math.E is too short. */
const EULER_NUMBER = new Decimal('2.718281828459045235360287471352662497757');

function calculateFactorial(size: number): Decimal {
  if (size > MAX_EXACT_FACTORIAL_SIZE) {
    const stirlingFactor = Math.sqrt(2 * Math.PI * size) * Math.exp(1 / (12 * size));
    return new Decimal(size).dividedBy(EULER_NUMBER).pow(size).times(stirlingFactor);
  }
  return new Decimal(calculateFallingFactorial(size, size).toString()).toSignificantDigits();
}

function countOperations(classId: ComplexityClassId, size: number): Decimal {
  if (classId === 'exponential') return new Decimal(2).pow(size);
  if (classId === 'factorial') return calculateFactorial(size);
  return new Decimal(Math.max(1, POLYNOMIAL_GROWTH_FUNCTIONS[classId](size)));
}

/** Returns the largest size whose operation count is at most `operationLimit`. */
function findLargestSize(classId: ComplexityClassId, operationLimit: Decimal): Decimal | undefined {
  if (classId === 'constant' || classId === 'logarithmic') return undefined;
  // This size can exceed the safe integers that the bisection works in.
  if (classId === 'squareRoot') return operationLimit.pow(2).floor();

  const isWithinLimit = (size: number): boolean => countOperations(classId, size).lte(operationLimit);
  let lowerBound = 0;
  let upperBound = 1;
  while (isWithinLimit(upperBound)) [lowerBound, upperBound] = [upperBound, upperBound * 2];
  while (upperBound - lowerBound > 1) {
    const midpoint = Math.floor((lowerBound + upperBound) / 2);
    if (isWithinLimit(midpoint)) lowerBound = midpoint;
    else upperBound = midpoint;
  }
  return new Decimal(lowerBound);
}

/** The display also rounds the integer digits, which the formatter would keep. */
function createRoundedOutput(value: Decimal): NumberOutput {
  const options = { significantDigits: SIGNIFICANT_DIGITS };
  const display = createNumberOutput(value.toSignificantDigits(SIGNIFICANT_DIGITS), options);
  return createNumberOutput(value, { ...options, display });
}

function createRunTimeOutput(seconds: Decimal): DurationOutput {
  const display = seconds.greaterThan(AGE_OF_UNIVERSE_SECONDS)
    ? createMessage('labels.longerThanUniverse')
    : undefined;
  return createDurationOutput(seconds, { format: 'largestUnits', display });
}

function createClassTable(size: number, operationsPerSecond: Decimal, chosenIds: ComplexityClassId[]): Table {
  return {
    type: 'table',
    title: createMessage('labels.allClasses', { size: createIntegerOutput(size) }),
    headers: ['labels.complexity', 'labels.operationsAndTime'].map((key) => createMessage(key)),
    getRows: () =>
      COMPLEXITY_CLASS_IDS.map((classId) => {
        const count = countOperations(classId, size);
        return {
          cells: [
            createTextList(
              [createTextOutput(COMPLEXITY_NOTATIONS[classId]), createMessage(`algorithms.${classId}`)],
              '\n',
            ),
            createTextList(
              [createRoundedOutput(count), createRunTimeOutput(count.dividedBy(operationsPerSecond))],
              '\n',
            ),
          ],
          isHighlighted: chosenIds.includes(classId),
        };
      }),
  };
}

const classOptions = {
  options: COMPLEXITY_CLASS_IDS,
  getOptionLabel: (classId: string) => createTextOutput(COMPLEXITY_NOTATIONS[classId as ComplexityClassId]),
  getOptionDetail: (classId: string) => createMessage(`algorithms.${classId}`),
  isHalfWidth: true,
};

export const bigO = defineCalculator({
  inputs: {
    inputSize: defineIntegerInput({ min: 1, max: 1e9, example: 1_000_000 }),
    complexityClass: defineChoiceInput({ ...classOptions, example: 'linearithmic' }),
    comparisonClass: defineChoiceInput({ ...classOptions, example: 'quadratic' }),
    operationsPerSecond: defineNumberInput({ min: 1, max: 1e15, example: 100_000_000 }),
  },
  compute({ inputSize, complexityClass, comparisonClass, operationsPerSecond }) {
    const count = countOperations(complexityClass, inputSize);
    const comparisonCount = countOperations(comparisonClass, inputSize);
    const estimatedTime = createRunTimeOutput(count.dividedBy(operationsPerSecond));
    const largestSize = findLargestSize(complexityClass, operationsPerSecond);
    const complexity = createTextOutput(COMPLEXITY_NOTATIONS[complexityClass]);

    return {
      primaryKey: 'operationCount',
      outputs: {
        operationCount: createRoundedOutput(count),
        estimatedTime,
        comparisonOperationCount: createRoundedOutput(comparisonCount),
        comparisonTime: createRunTimeOutput(comparisonCount.dividedBy(operationsPerSecond)),
        comparisonRatio: createRoundedOutput(comparisonCount.dividedBy(count)),
        largestSizePerSecond: largestSize && createIntegerOutput(largestSize),
      },
      summary: createTextList([complexity, estimatedTime]),
      cardDetail: createMessage('labels.classAtSize', { complexity, size: createIntegerOutput(inputSize) }),
      detailKeys: ['comparisonRatio', 'largestSizePerSecond'],
      getVisuals: () => [
        createClassTable(inputSize, operationsPerSecond, [complexityClass, comparisonClass]),
      ],
    };
  },
});

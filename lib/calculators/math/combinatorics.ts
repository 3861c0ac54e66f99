import { calculateFallingFactorial, calculatePower } from '@/lib/numbers/big-integer';
import { createMessage } from '@/lib/text/display-text';
import { createIntegerOutput, createVerdictOutput } from '@/lib/text/outputs';
import { createNote, defineCalculator } from '../define-calculator';
import { defineIntegerInput, defineToggleInput } from '../inputs';
import type { CountingGrid } from './diagrams';
import { createBigIntegerOutput, createDigitTables } from './math-outputs';

type CountingRule = { formula: string; countOutcomes: (n: number, r: number) => bigint };

function countCombinations(n: number, r: number): bigint {
  return calculateFallingFactorial(n, r) / calculateFallingFactorial(r, r);
}

const RULES = {
  combinations: { formula: 'n! / (r! (n − r)!)', countOutcomes: countCombinations },
  permutations: { formula: 'n! / (n − r)!', countOutcomes: calculateFallingFactorial },
  combinationsWithRepetition: {
    formula: '(n + r − 1)! / (r! (n − 1)!)',
    countOutcomes: (n, r) => countCombinations(n + r - 1, r),
  },
  permutationsWithRepetition: { formula: 'nʳ', countOutcomes: calculatePower },
} satisfies Record<string, CountingRule>;

function selectRuleId(isOrdered: boolean, allowsRepetition: boolean): keyof typeof RULES {
  if (allowsRepetition) return isOrdered ? 'permutationsWithRepetition' : 'combinationsWithRepetition';
  return isOrdered ? 'permutations' : 'combinations';
}

function createCountingGrid(n: number, r: number, selectedRuleId: string): CountingGrid {
  return {
    type: 'countingGrid',
    cells: Object.entries(RULES).map(([ruleId, { formula, countOutcomes }]) => ({
      title: createVerdictOutput(ruleId),
      formula,
      count: createBigIntegerOutput(countOutcomes(n, r)),
      example: createMessage(`examples.${ruleId}`),
      isSelected: ruleId === selectedRuleId,
    })),
  };
}

export const combinatorics = defineCalculator({
  inputs: {
    itemCount: defineIntegerInput({ min: 1, max: 1000, example: 49, isHalfWidth: true }),
    selectionCount: defineIntegerInput({ min: 0, max: 1000, example: 6, isHalfWidth: true }),
    isOrdered: defineToggleInput(),
    allowsRepetition: defineToggleInput(),
  },
  compute({ itemCount, selectionCount, isOrdered, allowsRepetition }) {
    const ruleId = selectRuleId(isOrdered, allowsRepetition);
    const outcomeCount = RULES[ruleId].countOutcomes(itemCount, selectionCount);
    const selection = createMessage('labels.selection', {
      selectionCount: createIntegerOutput(selectionCount),
      itemCount: createIntegerOutput(itemCount),
    });
    return {
      primaryKey: 'outcomeCount',
      outputs: {
        outcomeCount: createBigIntegerOutput(outcomeCount),
        digitCount: createIntegerOutput(outcomeCount.toString().length),
        countingRule: createVerdictOutput(ruleId),
      },
      summary: selection,
      cardDetail: selection,
      detailKeys: [],
      notes: outcomeCount === 0n ? [createNote('info', 'tooFewItems')] : [],
      getVisuals: () => [
        createCountingGrid(itemCount, selectionCount, ruleId),
        ...createDigitTables(outcomeCount),
      ],
    };
  },
});

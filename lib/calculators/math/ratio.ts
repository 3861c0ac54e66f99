import type Fraction from 'fraction.js';
import { convertFractionToDecimal } from '@/lib/numbers/decimal';
import { createMessage, createTextList } from '@/lib/text/display-text';
import { createIntegerOutput, createPercentOutput, createTextOutput } from '@/lib/text/outputs';
import type { ProgressBar } from '../charts';
import { createFieldError, defineCalculator } from '../define-calculator';
import { defineModeInput, defineOptionalInput } from '../inputs';
import { defineExactNumberInput } from './exact-number-input';
import { createResultOutput } from './math-outputs';

const TERM_RANGE = { min: 0, max: 1e12 };
const PARTS = [
  { key: 'firstTerm', color: 'accent' },
  { key: 'secondTerm', color: 'amber' },
  { key: 'thirdTerm', color: 'teal' },
] as const;

function simplifyRatio(terms: Fraction[]): string {
  const divisor = terms.reduce((gcd, term) => gcd.gcd(term));
  return terms.map((term) => term.div(divisor).toFraction()).join(':');
}

function createRatioBar(shares: Fraction[]): ProgressBar {
  return {
    type: 'progressBar',
    max: 100,
    segments: shares.map((share, index) => {
      const percent = convertFractionToDecimal(share.mul(100));
      return {
        value: percent.toNumber(),
        color: PARTS[index].color,
        label: createMessage(`inputs.${PARTS[index].key}`),
        valueText: createPercentOutput(percent),
      };
    }),
  };
}

const leadingTerms = {
  firstTerm: defineExactNumberInput({ ...TERM_RANGE, example: 18, isHalfWidth: true }),
  secondTerm: defineExactNumberInput({ ...TERM_RANGE, example: 24, isHalfWidth: true }),
};
const thirdTerm = defineOptionalInput(defineExactNumberInput(TERM_RANGE));

export const ratio = defineCalculator({
  inputs: {
    mode: defineModeInput({
      modes: {
        simplify: { ...leadingTerms, thirdTerm },
        solveProportion: {
          ...leadingTerms,
          knownTerm: defineExactNumberInput({ ...TERM_RANGE, example: 30 }),
        },
        splitTotal: {
          totalAmount: defineExactNumberInput({ min: 0, max: 1e15, example: 700 }),
          ...leadingTerms,
          thirdTerm,
        },
      },
    }),
  },
  compute({ mode }) {
    const { firstTerm, secondTerm } = mode;
    const terms =
      'thirdTerm' in mode && mode.thirdTerm
        ? [firstTerm, secondTerm, mode.thirdTerm]
        : [firstTerm, secondTerm];
    const sum = terms.reduce((total, term) => total.add(term));
    if (sum.equals(0)) return createFieldError('firstTerm', 'allZero');

    const shares = terms.map((term) => term.div(sum));
    const termsText = createTextList(
      terms.map((term) => createResultOutput(term)),
      ':',
    );
    const unitRatio = firstTerm.equals(0) ? undefined : createResultOutput(secondTerm.div(firstTerm));
    const outputs = {
      simplifiedRatio: createTextOutput(simplifyRatio(terms)),
      firstSharePercent: createResultOutput(shares[0].mul(100), { unit: 'percent' }),
      unitRatio: unitRatio && {
        ...unitRatio,
        display: createTextList([createIntegerOutput(1), unitRatio], ':'),
      },
    };
    const getVisuals = () => [createRatioBar(shares)];

    switch (mode.id) {
      case 'simplify': {
        const summary = createMessage('labels.lowestTerms', { ratio: termsText });
        return { primaryKey: 'simplifiedRatio', outputs, summary, detailKeys: ['unitRatio'], getVisuals };
      }
      case 'solveProportion': {
        if (firstTerm.equals(0)) return createFieldError('firstTerm', 'zeroFirstTerm');
        const missingTerm = createResultOutput(secondTerm.mul(mode.knownTerm).div(firstTerm));
        const scaledText = createTextList([createResultOutput(mode.knownTerm), missingTerm], ':');
        return {
          primaryKey: 'missingTerm',
          outputs: { missingTerm, ...outputs },
          summary: createTextList([termsText, scaledText], ' = '),
          detailKeys: ['simplifiedRatio', 'unitRatio'],
          getVisuals,
        };
      }
      case 'splitTotal': {
        const amounts = shares.map((share) => createResultOutput(share.mul(mode.totalAmount)));
        const [firstShare, secondShare, thirdShare] = amounts;
        return {
          primaryKey: 'firstShare',
          outputs: { firstShare, secondShare, thirdShare, ...outputs },
          summary: createTextList(
            [createTextList(amounts, ' + '), createResultOutput(mode.totalAmount)],
            ' = ',
          ),
          detailKeys: ['secondShare', 'thirdShare', 'simplifiedRatio', 'unitRatio'],
          getVisuals,
        };
      }
    }
  },
});

import type { Decimal } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import type { ComparisonBars } from '../charts';
import { createFieldError, createNote, defineCalculator, type InvalidEvaluation } from '../define-calculator';
import { defineModeInput, defineNumberInput, definePercentInput } from '../inputs';
import type { ModeValue } from '../inputs/choice-input';
import { createOperandText, createResultOutput } from './math-outputs';

const FIELD_OPTIONS = { min: -1e15, max: 1e15, isHalfWidth: true };
const percent = definePercentInput({ ...FIELD_OPTIONS, example: 15 });
const baseValue = defineNumberInput({ ...FIELD_OPTIONS, example: 200 });
const partValue = defineNumberInput({ ...FIELD_OPTIONS, example: 30 });
const oldValue = defineNumberInput({ ...FIELD_OPTIONS, example: 80 });
const newValue = defineNumberInput({ ...FIELD_OPTIONS, example: 100 });

const MODES = {
  percentOf: { percent, baseValue },
  partOfWhole: { partValue, baseValue },
  findWhole: { partValue, percent },
  increaseBy: { baseValue, percent },
  decreaseBy: { baseValue, percent },
  percentChange: { oldValue, newValue },
  valueBeforeChange: { newValue, percent },
  percentDifference: { oldValue, newValue },
};

type Solution = {
  result: Decimal;
  isPercent?: boolean;
  compared: { part: Decimal; whole: Decimal } | { before: Decimal; after: Decimal };
};

function solvePercentage(mode: ModeValue<typeof MODES>): Solution | InvalidEvaluation {
  switch (mode.id) {
    case 'percentOf': {
      const part = mode.baseValue.times(mode.percent).dividedBy(100);
      return { result: part, compared: { part, whole: mode.baseValue } };
    }
    case 'partOfWhole': {
      const { partValue: part, baseValue: whole } = mode;
      if (whole.isZero()) return createFieldError('baseValue', 'zeroWhole');
      return { result: part.times(100).dividedBy(whole), isPercent: true, compared: { part, whole } };
    }
    case 'findWhole': {
      if (mode.percent.isZero()) return createFieldError('percent', 'zeroPercent');
      const whole = mode.partValue.times(100).dividedBy(mode.percent);
      return { result: whole, compared: { part: mode.partValue, whole } };
    }
    case 'increaseBy':
    case 'decreaseBy': {
      const signedPercent = mode.id === 'increaseBy' ? mode.percent : mode.percent.negated();
      const after = mode.baseValue.times(signedPercent.plus(100)).dividedBy(100);
      return { result: after, compared: { before: mode.baseValue, after } };
    }
    case 'percentChange': {
      const { oldValue: before, newValue: after } = mode;
      if (before.isZero()) return createFieldError('oldValue', 'zeroStart');
      return {
        result: after.minus(before).times(100).dividedBy(before.abs()),
        isPercent: true,
        compared: { before, after },
      };
    }
    case 'valueBeforeChange': {
      if (mode.percent.equals(-100)) return createFieldError('percent', 'totalDecrease');
      const before = mode.newValue.times(100).dividedBy(mode.percent.plus(100));
      return { result: before, compared: { before, after: mode.newValue } };
    }
    case 'percentDifference': {
      const { oldValue: before, newValue: after } = mode;
      const meanMagnitude = before.abs().plus(after.abs()).dividedBy(2);
      if (meanMagnitude.isZero()) return createFieldError('newValue', 'bothZero');
      return {
        result: after.minus(before).abs().times(100).dividedBy(meanMagnitude),
        isPercent: true,
        compared: { before, after },
      };
    }
  }
}

/** The bars are scaled to the larger magnitude, because a quotient can exceed the range of a double. */
function createBars(compared: Solution['compared']): ComparisonBars {
  const entries = Object.entries(compared);
  const [first, second] = entries.map(([, value]) => value.abs());
  const scale = first.greaterThan(second) ? first : second;
  return {
    type: 'comparisonBars',
    bars: entries.map(([key, value]) => ({
      label: createMessage(`labels.${key}`),
      value: scale.isZero() ? 0 : value.dividedBy(scale).toNumber(),
      valueText: createResultOutput(value),
      isHighlighted: key === 'part' || key === 'after',
    })),
  };
}

export const percentage = defineCalculator({
  inputs: { mode: defineModeInput({ modes: MODES }) },
  compute({ mode }) {
    const solution = solvePercentage(mode);
    if ('status' in solution) return solution;

    const { id, ...enteredValues } = mode;
    const { result, isPercent, compared } = solution;
    const resultValue = createResultOutput(result, {
      unit: isPercent ? 'percent' : undefined,
      isSigned: id === 'percentChange',
    });
    const entries = Object.entries<Decimal>(enteredValues);
    const sentenceValues = entries.map(([key, value]) => [
      key,
      createResultOutput(value, { unit: key === 'percent' ? key : undefined }),
    ]);
    const operands = entries.map(([key, value]) => [key, createOperandText(createResultOutput(value))]);
    const summary = createMessage(`summaries.${id}`, Object.fromEntries(sentenceValues));
    return {
      primaryKey: 'resultValue',
      outputs: {
        resultValue,
        changeAmount:
          'before' in compared
            ? createResultOutput(compared.after.minus(compared.before), { isSigned: true })
            : undefined,
      },
      summary,
      cardDetail: summary,
      notes: id === 'valueBeforeChange' ? [createNote('info', 'negativeDiscount')] : [],
      getVisuals: () => [
        createBars(compared),
        {
          type: 'formula',
          text: createMessage(`formulas.${id}`, { ...Object.fromEntries(operands), result: resultValue }),
        },
      ],
    };
  },
});

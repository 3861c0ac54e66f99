import { addMonths, countDays } from '@/lib/dates/calendar-date';
import { Decimal, removeRoundingError, roundToCents } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import {
  createIntegerOutput,
  createMoneyOutput,
  createNumberOutput,
  createPercentOutput,
} from '@/lib/text/outputs';
import { createFieldError, defineCalculator } from '../define-calculator';
import { createInterestDonut } from '../formulas/money-charts';
import { calculateShare } from '../formulas/shares';
import { DAYS_PER_YEAR } from '../formulas/time-units';
import {
  defineChoiceInput,
  defineDateInput,
  defineModeInput,
  defineMoneyInput,
  defineNumberInput,
  definePercentInput,
} from '../inputs';
import { MAX_TERM_YEARS, TERM_UNITS_PER_YEAR } from './periods';

const BASIS_DAY_COUNTS = { actual365: DAYS_PER_YEAR, actual360: 360 };

const dayCountBasis = defineChoiceInput({ options: ['actual365', 'actual360'] });
const defineTermInput = (unitLabel: string, example: number) =>
  defineNumberInput({ min: 0.01, max: 36500, example, unitLabel });

export const simpleInterest = defineCalculator({
  inputs: {
    principal: defineMoneyInput({ min: 0.01, max: 1e12, example: 5000, isHalfWidth: true }),
    annualRatePercent: definePercentInput({ min: 0, max: 1000, example: 4, isHalfWidth: true }),
    termMode: defineModeInput({
      modes: {
        years: { termLength: defineTermInput('years', 3) },
        months: { termLength: defineTermInput('months', 18) },
        days: { termLength: defineTermInput('days', 90), dayCountBasis },
        dateRange: {
          startDate: defineDateInput({ getExampleDate: (today) => today }),
          endDate: defineDateInput({ getExampleDate: (today) => addMonths(today, 6) }),
          dayCountBasis,
        },
      },
    }),
  },
  compute({ principal, annualRatePercent, termMode }) {
    const isDateRange = termMode.id === 'dateRange';
    const termLength = isDateRange
      ? new Decimal(countDays(termMode.startDate, termMode.endDate))
      : termMode.termLength;
    if (termLength.lessThan(0)) return createFieldError('endDate', 'endBeforeStart');

    const unitsPerYear =
      'dayCountBasis' in termMode
        ? BASIS_DAY_COUNTS[termMode.dayCountBasis]
        : TERM_UNITS_PER_YEAR[termMode.id];
    const years = termLength.dividedBy(unitsPerYear);
    if (removeRoundingError(years).greaterThan(MAX_TERM_YEARS)) {
      return createFieldError(isDateRange ? 'endDate' : 'termLength', 'termTooLong', {
        maxYears: MAX_TERM_YEARS,
      });
    }

    const annualInterest = calculateShare(principal, annualRatePercent);
    const totalInterest = roundToCents(annualInterest.times(years));
    const finalAmount = principal.plus(totalInterest);
    const outputs = {
      totalInterest: createMoneyOutput(totalInterest),
      finalAmount: createMoneyOutput(finalAmount),
      annualInterest: createMoneyOutput(annualInterest),
      dayCount: isDateRange ? createIntegerOutput(termLength) : undefined,
    };
    return {
      primaryKey: 'totalInterest',
      outputs,
      summary: createMessage('summary', {
        term: createNumberOutput(termLength, {
          maxFractionDigits: 2,
          unitLabel: isDateRange ? 'days' : termMode.id,
        }),
        rate: createPercentOutput(annualRatePercent, 4),
      }),
      detailKeys: ['annualInterest', 'dayCount'],
      insight: createMessage('insight', { interest: outputs.totalInterest, total: outputs.finalAmount }),
      getVisuals: () => [createInterestDonut({ totalPaid: finalAmount, totalInterest })],
    };
  },
});

import { Decimal, removeRoundingError, ZERO } from '@/lib/numbers/decimal';
import { createMessage, type NumberOutput } from '@/lib/text/display-text';
import { createMoneyOutput, createNumberOutput, createPercentOutput } from '@/lib/text/outputs';
import type { ComparisonBars } from '../charts';
import { createFieldError, createNote, defineCalculator } from '../define-calculator';
import { isEmptyField } from '../form-values';
import { createMoneyItem } from '../formulas/money-charts';
import { calculateSharePercent, createShareOutput } from '../formulas/shares';
import { defineChoiceInput, defineMoneyInput, defineNumberInput, defineOptionalInput } from '../inputs';
import { MAX_TERM_YEARS, TERM_UNITS_PER_YEAR } from './periods';

const MAX_ANNUALIZED_PERCENT = 1_000_000;

function createAnnualizedReturn(multiple: Decimal, years: Decimal): NumberOutput | undefined {
  const annualGrowth = new Decimal(Math.pow(multiple.toNumber(), 1 / years.toNumber()));
  const percent = calculateSharePercent(annualGrowth.minus(1), 1);
  return percent.greaterThan(MAX_ANNUALIZED_PERCENT) ? undefined : createPercentOutput(percent);
}

function createReturnBars(cost: Decimal, proceeds: Decimal): ComparisonBars {
  const difference = proceeds.gte(cost)
    ? createMoneyItem('labels.profit', proceeds.minus(cost), 'accent')
    : createMoneyItem('labels.loss', cost.minus(proceeds), 'red');
  return {
    type: 'comparisonBars',
    bars: [
      createMoneyItem('labels.totalCost', cost, 'gray'),
      createMoneyItem('labels.proceeds', proceeds, 'mutedAccent'),
      { ...difference, isHighlighted: true },
    ],
  };
}

export const returnOnInvestment = defineCalculator({
  inputs: {
    amountInvested: defineMoneyInput({ min: 0.01, max: 1e12, example: 10000, isHalfWidth: true }),
    finalValue: defineMoneyInput({ min: 0, max: 1e12, example: 15000, isHalfWidth: true }),
    holdingPeriod: defineOptionalInput(
      defineNumberInput({ min: 0.01, max: 36500, example: 3, isHalfWidth: true }),
    ),
    holdingPeriodUnit: defineChoiceInput({
      options: ['years', 'months', 'days'],
      isHalfWidth: true,
      isShown: (formValues) => !isEmptyField(formValues.holdingPeriod),
    }),
    incomeReceived: defineOptionalInput(defineMoneyInput({ min: 0, max: 1e12 })),
    additionalCosts: defineOptionalInput(defineMoneyInput({ min: 0, max: 1e12 })),
  },
  compute({ amountInvested, finalValue, incomeReceived = ZERO, additionalCosts = ZERO, ...values }) {
    const years = values.holdingPeriod?.dividedBy(TERM_UNITS_PER_YEAR[values.holdingPeriodUnit]);
    if (years && removeRoundingError(years).greaterThan(MAX_TERM_YEARS)) {
      return createFieldError('holdingPeriod', 'termTooLong', { maxYears: MAX_TERM_YEARS });
    }

    const cost = amountInvested.plus(additionalCosts);
    const proceeds = finalValue.plus(incomeReceived);
    const netProfit = proceeds.minus(cost);
    const multiple = proceeds.dividedBy(cost);
    const multipleOutput = createNumberOutput(multiple, { maxFractionDigits: 3 });
    const totalReturn = createShareOutput(netProfit, cost);
    const annualReturn = years && createAnnualizedReturn(multiple, years);
    const summary = createMessage(netProfit.lessThan(0) ? 'summaries.loss' : 'summaries.profit', {
      amount: createMoneyOutput(netProfit.abs()),
    });
    return {
      primaryKey: 'returnPercent',
      outputs: {
        returnPercent: totalReturn,
        netProfit: createMoneyOutput(netProfit),
        annualizedReturnPercent: annualReturn,
        investmentMultiple: {
          ...multipleOutput,
          display: createMessage('labels.multiple', { multiple: multipleOutput }),
        },
      },
      summary,
      cardDetail: summary,
      detailKeys: ['annualizedReturnPercent', 'investmentMultiple'],
      notes:
        annualReturn && removeRoundingError(years).lessThan(1) ? [createNote('info', 'extrapolated')] : [],
      insight: annualReturn
        ? createMessage('insights.annualized', { totalReturn, annualReturn })
        : createMessage('insights.total', { totalReturn }),
      getVisuals: () => [createReturnBars(cost, proceeds)],
    };
  },
});

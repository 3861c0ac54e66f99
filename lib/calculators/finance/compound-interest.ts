import { Decimal, removeRoundingError, roundToCents, ZERO } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createMoneyOutput, createNumberOutput } from '@/lib/text/outputs';
import type { LineChart } from '../charts';
import { createFieldError, defineCalculator } from '../define-calculator';
import { isEmptyField, type FormValues } from '../form-values';
import {
  calculateAccumulationFactor,
  calculateExponential,
  calculateLogarithm,
  estimateBalance,
} from '../formulas/compound-growth';
import { MONEY_AXIS, samplePoints, YEAR_AXIS } from '../formulas/money-charts';
import { createShareOutput } from '../formulas/shares';
import {
  defineChoiceInput,
  defineMoneyInput,
  defineOptionalInput,
  definePercentInput,
  defineToggleInput,
} from '../inputs';
import { PERIODS_PER_YEAR, RESULT_LIMIT, TERM_YEARS_INPUT } from './periods';

type Plan = {
  principal: Decimal;
  /** An amount grows by e^(continuousRate × years). */
  continuousRate: Decimal;
  termYears: Decimal;
  contribution: Decimal;
  contributionsPerYear: number;
  isAtPeriodStart: boolean;
};

type Projection = { futureValue: Decimal; totalDeposits: Decimal };

function calculateContinuousRate(
  annualRate: Decimal,
  frequency: keyof typeof PERIODS_PER_YEAR | 'continuously',
): Decimal {
  if (frequency === 'continuously') return annualRate;
  const periodCount = PERIODS_PER_YEAR[frequency];
  return calculateLogarithm(annualRate.dividedBy(periodCount).plus(1)).times(periodCount);
}

function projectPlan(plan: Plan): Projection {
  const { principal, contribution, contributionsPerYear, isAtPeriodStart } = plan;
  const periodicLogGrowth = plan.continuousRate.dividedBy(contributionsPerYear);
  const calculateGrowth = (periods: Decimal | number): Decimal =>
    calculateExponential(periodicLogGrowth.times(periods));

  const periodCount = plan.termYears.times(contributionsPerYear);
  const roundedPeriodCount = removeRoundingError(periodCount);
  const contributionCount = (
    isAtPeriodStart ? roundedPeriodCount.ceil() : roundedPeriodCount.floor()
  ).toNumber();
  const lastContributionPeriod = isAtPeriodStart ? contributionCount - 1 : contributionCount;
  const accumulationFactor = calculateAccumulationFactor(
    calculateGrowth(1).minus(1),
    calculateGrowth(contributionCount),
    contributionCount,
  );
  const contributionValue = contribution
    .times(accumulationFactor)
    .times(calculateGrowth(periodCount.minus(lastContributionPeriod)));
  return {
    futureValue: roundToCents(principal.times(calculateGrowth(periodCount)).plus(contributionValue)),
    totalDeposits: principal.plus(contribution.times(contributionCount)),
  };
}

function createGrowthChart(plan: Plan, { futureValue, totalDeposits }: Projection): LineChart {
  const termYears = plan.termYears.toNumber();
  const principal = plan.principal.toNumber();
  const contribution = plan.contribution.toNumber();
  const sampleYears = (rate: number, finalAmount: Decimal) => {
    const deposit = plan.isAtPeriodStart ? contribution * (1 + rate) : contribution;
    return samplePoints(termYears, (year) =>
      year === termYears
        ? finalAmount.toNumber()
        : estimateBalance({ principal, deposit, rate }, year * plan.contributionsPerYear),
    );
  };
  const balances = sampleYears(
    Math.expm1(plan.continuousRate.toNumber() / plan.contributionsPerYear),
    futureValue,
  );
  const deposits = sampleYears(0, totalDeposits);
  return {
    type: 'lineChart',
    title: createMessage('labels.balanceOverTime'),
    xAxis: YEAR_AXIS,
    yAxis: MONEY_AXIS,
    series: [
      { label: createMessage('labels.deposits'), color: 'accent', style: 'area', points: deposits },
      { color: 'amber', style: 'line', points: balances },
    ],
    regions: [
      {
        label: createMessage('schedule.interest'),
        color: 'amber',
        points: [...balances, ...[...deposits].reverse()],
      },
    ],
  };
}

const hasContribution = (formValues: FormValues): boolean => !isEmptyField(formValues.contributionAmount);

export const compoundInterest = defineCalculator({
  inputs: {
    principal: defineMoneyInput({ min: 0, max: 1e12, example: 10000 }),
    annualRatePercent: definePercentInput({ min: 0, max: 100, example: 5, isHalfWidth: true }),
    termYears: TERM_YEARS_INPUT,
    compoundingFrequency: defineChoiceInput({
      options: ['annually', 'semiannually', 'quarterly', 'monthly', 'daily', 'continuously'],
      example: 'monthly',
    }),
    contributionAmount: defineOptionalInput(defineMoneyInput({ min: 0, max: 1e9 })),
    contributionFrequency: defineChoiceInput({
      options: ['weekly', 'biweekly', 'monthly', 'quarterly', 'annually'],
      example: 'monthly',
      isShown: hasContribution,
    }),
    contributeAtPeriodStart: defineToggleInput({ isShown: hasContribution }),
  },
  compute({ principal, annualRatePercent, termYears, contributionAmount = ZERO, ...values }) {
    if (principal.isZero() && contributionAmount.isZero())
      return createFieldError('principal', 'nothingInvested');

    const continuousRate = calculateContinuousRate(
      annualRatePercent.dividedBy(100),
      values.compoundingFrequency,
    );
    const plan: Plan = {
      principal,
      continuousRate,
      termYears,
      contribution: contributionAmount,
      contributionsPerYear: PERIODS_PER_YEAR[values.contributionFrequency],
      isAtPeriodStart: values.contributeAtPeriodStart,
    };
    const projection = projectPlan(plan);
    if (projection.futureValue.gte(RESULT_LIMIT)) return createFieldError('termYears', 'resultTooLarge');

    const futureValue = createMoneyOutput(projection.futureValue);
    const totalInterest = createMoneyOutput(projection.futureValue.minus(projection.totalDeposits));
    const term = createNumberOutput(termYears, { maxFractionDigits: 2, unitLabel: 'years' });
    return {
      primaryKey: 'futureValue',
      outputs: {
        futureValue,
        totalDeposits: createMoneyOutput(projection.totalDeposits),
        totalInterest,
        effectiveAnnualRatePercent: createShareOutput(calculateExponential(continuousRate).minus(1)),
        doublingYears: continuousRate.isZero()
          ? undefined
          : createNumberOutput(new Decimal(Math.LN2).dividedBy(continuousRate), {
              maxFractionDigits: 2,
              unitLabel: 'years',
            }),
      },
      summary: createMessage('summary', { term, interest: totalInterest }),
      cardDetail: createMessage('cardDetail', { term }),
      insight: createMessage('insight', { futureValue, term, interest: totalInterest }),
      getVisuals: () => [createGrowthChart(plan, projection)],
    };
  },
});

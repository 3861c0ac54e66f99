import { Decimal, removeRoundingError, roundUpToCents, ZERO } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createIntegerOutput, createMoneyOutput, createVerdictOutput } from '@/lib/text/outputs';
import type { LineChart, ProgressBar } from '../charts';
import { createFieldError, defineCalculator } from '../define-calculator';
import {
  calculateAccumulationFactor,
  calculateExponential,
  calculateLogarithm,
  estimateBalance,
} from '../formulas/compound-growth';
import { MONEY_AXIS, MONTH_AXIS, samplePoints } from '../formulas/money-charts';
import { createShareOutput } from '../formulas/shares';
import { defineIntegerInput, defineMoneyInput, defineOptionalInput, definePercentInput } from '../inputs';
import { MAX_TERM_MONTHS, MAX_TERM_YEARS, PERIODS_PER_YEAR } from './periods';

/** `logGrowth` is ln(1 + `monthlyRate`). */
type Goal = { target: Decimal; savings: Decimal; monthlyRate: Decimal; logGrowth: Decimal };

/** The balance after `monthCount` months is compoundedSavings + deposit × depositFactor. */
function projectGoal(goal: Goal, monthCount: number): { compoundedSavings: Decimal; depositFactor: Decimal } {
  const growth = calculateExponential(goal.logGrowth.times(monthCount));
  return {
    compoundedSavings: goal.savings.times(growth),
    depositFactor: calculateAccumulationFactor(goal.monthlyRate, growth, monthCount),
  };
}

/** Finds the first month at the target by binary search; undefined when it is after MAX_TERM_MONTHS. */
function countMonthsToGoal(goal: Goal, deposit: Decimal): number | undefined {
  let lowerBound = 0;
  let upperBound = MAX_TERM_MONTHS + 1;
  while (lowerBound < upperBound) {
    const monthCount = Math.floor((lowerBound + upperBound) / 2);
    const { compoundedSavings, depositFactor } = projectGoal(goal, monthCount);
    const balance = removeRoundingError(compoundedSavings.plus(deposit.times(depositFactor)));
    if (balance.gte(goal.target)) upperBound = monthCount;
    else lowerBound = monthCount + 1;
  }
  return lowerBound > MAX_TERM_MONTHS ? undefined : lowerBound;
}

function classifyGoal({ savings, target }: Goal, requiredDeposit: Decimal): string {
  if (savings.gte(target)) return 'reached';
  return requiredDeposit.isZero() ? 'reachedByInterest' : 'depositsRequired';
}

function createProgressBar({ savings, target }: Goal): ProgressBar {
  const savedAmount = Decimal.min(savings, target);
  return {
    type: 'progressBar',
    title: createMessage('outputs.progressPercent'),
    max: target.toNumber(),
    segments: [{ value: savedAmount.toNumber(), color: 'accent' }],
    valueText: createShareOutput(savedAmount, target),
    startLabel: createMoneyOutput(savings),
    endLabel: createMoneyOutput(target),
  };
}

function createBalanceChart(goal: Goal, deposit: Decimal, termMonths: number): LineChart {
  const plan = {
    principal: goal.savings.toNumber(),
    deposit: deposit.toNumber(),
    rate: goal.monthlyRate.toNumber(),
  };
  const balances = samplePoints(termMonths, (monthCount) => estimateBalance(plan, monthCount));
  const goalLine = [0, termMonths].map((x) => ({ x, y: goal.target.toNumber() }));
  return {
    type: 'lineChart',
    title: createMessage('labels.balanceOverTime'),
    xAxis: MONTH_AXIS,
    yAxis: MONEY_AXIS,
    series: [
      { label: createMessage('schedule.balance'), color: 'accent', style: 'area', points: balances },
      { label: createMessage('inputs.targetAmount'), color: 'amber', style: 'dashed', points: goalLine },
    ],
  };
}

export const savingsGoal = defineCalculator({
  inputs: {
    targetAmount: defineMoneyInput({ min: 0.01, max: 1e12, example: 20000 }),
    termMonths: defineIntegerInput({
      min: 1,
      max: MAX_TERM_MONTHS,
      example: 36,
      unitLabel: 'months',
      isHalfWidth: true,
    }),
    annualYieldPercent: definePercentInput({ min: 0, max: 50, example: 4, isHalfWidth: true }),
    currentSavings: defineOptionalInput(defineMoneyInput({ min: 0, max: 1e12, example: 2000 })),
    plannedMonthlyDeposit: defineOptionalInput(defineMoneyInput({ min: 0, max: 1e12 })),
  },
  compute({ targetAmount, termMonths, annualYieldPercent, currentSavings = ZERO, plannedMonthlyDeposit }) {
    const logGrowth = calculateLogarithm(annualYieldPercent.dividedBy(100).plus(1)).dividedBy(
      PERIODS_PER_YEAR.monthly,
    );
    const monthlyRate = calculateExponential(logGrowth).minus(1);
    const goal: Goal = { target: targetAmount, savings: currentSavings, monthlyRate, logGrowth };
    const monthsToGoal = plannedMonthlyDeposit && countMonthsToGoal(goal, plannedMonthlyDeposit);
    if (plannedMonthlyDeposit && monthsToGoal === undefined) {
      return createFieldError('plannedMonthlyDeposit', 'goalNotReached', { maxYears: MAX_TERM_YEARS });
    }

    const { compoundedSavings, depositFactor } = projectGoal(goal, termMonths);
    const deposit = Decimal.max(
      0,
      roundUpToCents(targetAmount.minus(compoundedSavings).dividedBy(depositFactor)),
    );
    const totalDeposits = deposit.times(termMonths);
    const finalBalance = compoundedSavings.plus(deposit.times(depositFactor));
    const statusId = classifyGoal(goal, deposit);
    const goalStatus = createVerdictOutput(statusId);
    const parameters = { count: termMonths, target: createMoneyOutput(targetAmount) };
    return {
      primaryKey: 'requiredMonthlyDeposit',
      outputs: {
        requiredMonthlyDeposit: createMoneyOutput(deposit, { unitLabel: 'perMonth' }),
        totalDeposits: createMoneyOutput(totalDeposits),
        totalInterest: createMoneyOutput(finalBalance.minus(currentSavings).minus(totalDeposits)),
        progressPercent: createShareOutput(Decimal.min(currentSavings, targetAmount), targetAmount),
        monthsToGoal:
          monthsToGoal === undefined ? undefined : createIntegerOutput(monthsToGoal, { unitLabel: 'months' }),
        goalStatus,
      },
      summary: deposit.isZero() ? goalStatus : createMessage('summary', parameters),
      detailKeys: ['totalDeposits', 'totalInterest', 'monthsToGoal'],
      insight: createMessage(`insights.${statusId}`, { ...parameters, deposit: createMoneyOutput(deposit) }),
      getVisuals: () => [createProgressBar(goal), createBalanceChart(goal, deposit, termMonths)],
    };
  },
});

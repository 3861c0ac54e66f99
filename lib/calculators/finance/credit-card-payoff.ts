import { Decimal, roundToCents } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createIntegerOutput, createMoneyOutput } from '@/lib/text/outputs';
import type { LineChart } from '../charts';
import { createFieldError, defineCalculator } from '../define-calculator';
import {
  buildSchedule,
  calculateAnnuityPayment,
  convertFromCents,
  convertToCents,
  createCentsMultiplier,
  createFixedPaymentRule,
  createScheduleTable,
  getNominalMonthlyRate,
  type PaymentRule,
  type Schedule,
} from '../formulas/amortization';
import { MONEY_AXIS, MONTH_AXIS, sampleBalances } from '../formulas/money-charts';
import {
  defineIntegerInput,
  defineModeInput,
  defineMoneyInput,
  defineOptionalInput,
  definePercentInput,
} from '../inputs';
import { MAX_TERM_MONTHS, MAX_TERM_YEARS } from './periods';

type Debt = { principal: Decimal; monthlyRate: Decimal };

function createMinimumPaymentRule(principalPercent: Decimal, floor: Decimal): PaymentRule {
  const calculatePrincipalCents = createCentsMultiplier(principalPercent.dividedBy(100));
  const floorCents = convertToCents(floor);
  return (interestCents, balanceCents) => {
    const paymentCents = interestCents + calculatePrincipalCents(balanceCents);
    return paymentCents > floorCents ? paymentCents : floorCents;
  };
}

/** Finds the smallest whole-cent payment that clears `debt` within `monthCount` months. */
function findTargetPlan(debt: Debt, monthCount: number): { payment: Decimal; schedule: Schedule } {
  // Rounding moves each month's interest by at most half a cent, so the answer is within a cent of the annuity.
  const annuityPayment = calculateAnnuityPayment(debt.principal, debt.monthlyRate, monthCount);
  let payment = Decimal.max('0.01', roundToCents(annuityPayment).minus('0.01'));
  for (;;) {
    const getPaymentCents = createFixedPaymentRule(payment);
    const schedule = buildSchedule({ ...debt, maxMonthCount: monthCount, getPaymentCents });
    if (schedule.finalPayment.lte(payment)) return { payment, schedule };
    payment = payment.plus('0.01');
  }
}

function createBalanceChart(schedule: Schedule, targetSchedule: Schedule | undefined): LineChart {
  const series: LineChart['series'] = [
    {
      label: createMessage('labels.currentPlan'),
      color: 'accent',
      style: 'area',
      points: sampleBalances(schedule),
    },
  ];
  if (targetSchedule) {
    const points = sampleBalances(targetSchedule);
    series.push({ label: createMessage('labels.targetPlan'), color: 'amber', style: 'dashed', points });
  }
  return {
    type: 'lineChart',
    title: createMessage('labels.balanceOverTime'),
    xAxis: MONTH_AXIS,
    yAxis: MONEY_AXIS,
    series,
  };
}

export const creditCardPayoff = defineCalculator({
  inputs: {
    balance: defineMoneyInput({ min: 0.01, max: 1e10, example: 5000, isHalfWidth: true }),
    annualRatePercent: definePercentInput({ min: 0, max: 1000, example: 22, isHalfWidth: true }),
    paymentMode: defineModeInput({
      modes: {
        fixedPayment: { monthlyPayment: defineMoneyInput({ min: 0.01, max: 1e10, example: 200 }) },
        minimumPayment: {
          minimumPrincipalPercent: definePercentInput({ min: 0.1, max: 100, example: 1 }),
          minimumPaymentFloor: defineMoneyInput({ min: 0.01, max: 1e9, example: 25 }),
        },
      },
    }),
    targetMonths: defineOptionalInput(defineIntegerInput({ min: 1, max: 600, unitLabel: 'months' })),
  },
  compute({ balance, annualRatePercent, paymentMode, targetMonths }) {
    const debt = { principal: roundToCents(balance), monthlyRate: getNominalMonthlyRate(annualRatePercent) };
    const isFixed = paymentMode.id === 'fixedPayment';
    const firstInterest = roundToCents(debt.principal.times(debt.monthlyRate));
    if (isFixed && roundToCents(paymentMode.monthlyPayment).lte(firstInterest)) {
      return createFieldError('monthlyPayment', 'paymentNotAboveInterest', {
        interest: createMoneyOutput(firstInterest),
      });
    }

    const schedule = buildSchedule({
      ...debt,
      maxMonthCount: MAX_TERM_MONTHS + 1,
      getPaymentCents: isFixed
        ? createFixedPaymentRule(paymentMode.monthlyPayment)
        : createMinimumPaymentRule(paymentMode.minimumPrincipalPercent, paymentMode.minimumPaymentFloor),
    });
    const monthCount = schedule.installments.length;
    if (monthCount > MAX_TERM_MONTHS) {
      const path = isFixed ? 'monthlyPayment' : 'minimumPrincipalPercent';
      return createFieldError(path, 'payoffTooSlow', { maxYears: MAX_TERM_YEARS });
    }

    const targetPlan = targetMonths === undefined ? undefined : findTargetPlan(debt, targetMonths);
    const interest = createMoneyOutput(schedule.totalInterest);
    return {
      primaryKey: 'payoffMonths',
      outputs: {
        payoffMonths: createIntegerOutput(monthCount, { unitLabel: 'months' }),
        totalInterest: interest,
        totalPaid: createMoneyOutput(schedule.totalPaid),
        firstPayment: createMoneyOutput(convertFromCents(schedule.installments[0].paymentCents)),
        finalPayment: createMoneyOutput(schedule.finalPayment),
        paymentForTargetMonths:
          targetPlan && createMoneyOutput(targetPlan.payment, { unitLabel: 'perMonth' }),
      },
      summary: createMessage('summary', { interest }),
      detailKeys: ['paymentForTargetMonths', 'totalPaid', 'firstPayment', 'finalPayment'],
      insight: createMessage('insight', { count: monthCount, interest }),
      getVisuals: () => [createBalanceChart(schedule, targetPlan?.schedule), createScheduleTable(schedule)],
    };
  },
});

import { roundToCents, ZERO, type Decimal } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createIntegerOutput, createMoneyOutput, createPercentOutput } from '@/lib/text/outputs';
import { createFieldError, createNote, defineCalculator } from '../define-calculator';
import {
  buildSchedule,
  calculateAnnuityPayment,
  createFixedPaymentRule,
  createScheduleTable,
  getNominalMonthlyRate,
  type Schedule,
} from '../formulas/amortization';
import { createInterestDonut } from '../formulas/money-charts';
import { defineIntegerInput, defineMoneyInput, defineOptionalInput, definePercentInput } from '../inputs';

export const loanPayment = defineCalculator({
  inputs: {
    principal: defineMoneyInput({ min: 0.01, max: 1e12, example: 10000 }),
    annualRatePercent: definePercentInput({ min: 0, max: 1000, example: 6, isHalfWidth: true }),
    termMonths: defineIntegerInput({ min: 1, max: 600, example: 36, unitLabel: 'months', isHalfWidth: true }),
    extraMonthlyPayment: defineOptionalInput(defineMoneyInput({ min: 0, max: 1e12 })),
  },
  compute({ principal, annualRatePercent, termMonths, extraMonthlyPayment = ZERO }) {
    const monthlyRate = getNominalMonthlyRate(annualRatePercent);
    const monthlyPayment = roundToCents(calculateAnnuityPayment(principal, monthlyRate, termMonths));
    if (monthlyPayment.isZero()) return createFieldError('principal', 'paymentBelowOneCent');

    const buildFixedSchedule = (payment: Decimal): Schedule =>
      buildSchedule({
        principal,
        monthlyRate,
        maxMonthCount: termMonths,
        getPaymentCents: createFixedPaymentRule(payment),
      });
    const plannedPayment = monthlyPayment.plus(extraMonthlyPayment);
    const schedule = buildFixedSchedule(plannedPayment);
    const paymentCount = schedule.installments.length;
    const totalInterest = createMoneyOutput(schedule.totalInterest);
    const finalPayment = createMoneyOutput(schedule.finalPayment);
    const interestSaved = extraMonthlyPayment.isZero()
      ? undefined
      : createMoneyOutput(buildFixedSchedule(monthlyPayment).totalInterest.minus(schedule.totalInterest));

    return {
      primaryKey: 'monthlyPayment',
      outputs: {
        monthlyPayment: createMoneyOutput(monthlyPayment, { unitLabel: 'perMonth' }),
        totalInterest,
        totalPaid: createMoneyOutput(schedule.totalPaid),
        paymentCount: createIntegerOutput(paymentCount),
        finalPayment,
        interestSaved,
      },
      summary: createMessage('summary', {
        count: paymentCount,
        rate: createPercentOutput(annualRatePercent, 4),
      }),
      detailKeys: ['paymentCount', 'finalPayment', 'interestSaved'],
      notes: schedule.finalPayment.greaterThan(plannedPayment.times(2))
        ? [createNote('warning', 'largeFinalPayment', { finalPayment })]
        : [],
      insight: createMessage('insight', {
        count: paymentCount,
        payment: createMoneyOutput(plannedPayment),
        interest: totalInterest,
      }),
      getVisuals: () => [createInterestDonut(schedule), createScheduleTable(schedule)],
    };
  },
});

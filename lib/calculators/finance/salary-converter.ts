import { Decimal, ZERO } from '@/lib/numbers/decimal';
import { createMessage, type MoneyOutput } from '@/lib/text/display-text';
import { createMoneyOutput, createNumberOutput } from '@/lib/text/outputs';
import { createFieldError, defineCalculator } from '../define-calculator';
import { HOURS_PER_DAY } from '../formulas/time-units';
import {
  defineChoiceInput,
  defineIntegerInput,
  defineMoneyInput,
  defineNumberInput,
  defineOptionalInput,
} from '../inputs';
import { PERIODS_PER_YEAR } from './periods';

const PAY_PERIODS = ['hourly', 'daily', 'weekly', 'biweekly', 'semimonthly', 'monthly', 'annually'] as const;

type PayPeriod = (typeof PAY_PERIODS)[number];

export const salaryConverter = defineCalculator({
  inputs: {
    payAmount: defineMoneyInput({ min: 0.01, max: 1e10, example: 25 }),
    payPeriod: defineChoiceInput({ options: PAY_PERIODS }),
    hoursPerWeek: defineNumberInput({ min: 1, max: 168, example: 40, isHalfWidth: true }),
    daysPerWeek: defineNumberInput({ min: 1, max: 7, example: 5, isHalfWidth: true }),
    unpaidWeeksPerYear: defineOptionalInput(defineNumberInput({ min: 0, max: 51, unitLabel: 'weeks' })),
    monthlyPaymentsPerYear: defineOptionalInput(defineIntegerInput({ min: 12, max: 16 })),
  },
  compute({
    payAmount,
    payPeriod,
    hoursPerWeek,
    daysPerWeek,
    unpaidWeeksPerYear = ZERO,
    monthlyPaymentsPerYear,
  }) {
    const maxHours = daysPerWeek.times(HOURS_PER_DAY);
    if (hoursPerWeek.greaterThan(maxHours)) {
      return createFieldError('hoursPerWeek', 'tooManyHours', {
        maxHours: createNumberOutput(maxHours, { maxFractionDigits: 2 }),
      });
    }

    const paidWeeks = new Decimal(PERIODS_PER_YEAR.weekly).minus(unpaidWeeksPerYear);
    const periodCounts: Record<PayPeriod, Decimal | number> = {
      hourly: paidWeeks.times(hoursPerWeek),
      daily: paidWeeks.times(daysPerWeek),
      weekly: paidWeeks,
      biweekly: paidWeeks.dividedBy(2),
      semimonthly: PERIODS_PER_YEAR.semimonthly,
      monthly: monthlyPaymentsPerYear ?? PERIODS_PER_YEAR.monthly,
      annually: PERIODS_PER_YEAR.annually,
    };
    const annualPay = payAmount.times(periodCounts[payPeriod]);
    const createPayOutput = (period: PayPeriod): MoneyOutput =>
      createMoneyOutput(annualPay.dividedBy(periodCounts[period]));
    const tablePeriods = PAY_PERIODS.filter((period) => period !== 'semimonthly' || period === payPeriod);
    const parameters = {
      pay: createPayOutput(payPeriod),
      annualPay: createPayOutput('annually'),
      hourlyPay: createPayOutput('hourly'),
    };
    return {
      primaryKey: 'annualPay',
      outputs: {
        annualPay: createMoneyOutput(annualPay, { unitLabel: 'perYear' }),
        monthlyPay: createPayOutput('monthly'),
        biweeklyPay: createPayOutput('biweekly'),
        weeklyPay: createPayOutput('weekly'),
        dailyPay: createPayOutput('daily'),
        hourlyPay: parameters.hourlyPay,
      },
      summary: createMessage('summary', { monthlyPay: createPayOutput('monthly') }),
      detailKeys: [],
      insight: createMessage(`insights.${payPeriod}`, parameters),
      getVisuals: () => [
        {
          type: 'table',
          title: createMessage('labels.payByPeriod'),
          getRows: () =>
            tablePeriods.map((period) => ({
              cells: [createMessage(`options.${period}`), createPayOutput(period)],
              isHighlighted: period === payPeriod,
            })),
        },
      ],
    };
  },
});

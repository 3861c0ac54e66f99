import { Decimal, removeRoundingError, roundToCents, ZERO } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createMoneyOutput, createPercentOutput, createVerdictOutput } from '@/lib/text/outputs';
import type { Donut } from '../charts';
import { createFieldError, createNote, defineCalculator } from '../define-calculator';
import { calculateAnnuityPayment, getNominalMonthlyRate } from '../formulas/amortization';
import { createMoneyItem } from '../formulas/money-charts';
import { calculateShare, calculateSharePercent } from '../formulas/shares';
import { MONTHS_PER_YEAR } from '../formulas/time-units';
import { defineModeInput, defineMoneyInput, defineOptionalInput, definePercentInput } from '../inputs';
import { HOME_LOAN_INPUTS } from './home-loan-inputs';

/** Percentages of gross income. */
type LendingLimits = { housing?: number; totalDebt: Decimal | number };

const LENDING_LIMITS = {
  conventional: { housing: 28, totalDebt: 36 },
  flexible: { housing: 31, totalDebt: 43 },
};
const STRESS_PERCENTAGE_POINTS = 2;
const USUAL_DOWN_PAYMENT_PERCENT = 20;
const WHOLE_UNITS = { fractionDigits: 0 };

type Purchase = {
  monthlyBudget: Decimal;
  downPayment: Decimal;
  monthlyCostRate: Decimal;
  monthCount: number;
};

function calculateHousingBudget(
  income: Decimal,
  debts: Decimal,
  limits: LendingLimits,
): { budget: Decimal; limitingRatioId: string } {
  const totalDebtBudget = removeRoundingError(calculateShare(income, limits.totalDebt).minus(debts));
  const housingBudget =
    limits.housing === undefined ? undefined : removeRoundingError(calculateShare(income, limits.housing));
  return housingBudget?.lte(totalDebtBudget)
    ? { budget: roundToCents(housingBudget), limitingRatioId: 'housingRatio' }
    : { budget: roundToCents(totalDebtBudget), limitingRatioId: 'totalDebtRatio' };
}

function calculateMaxPrice(purchase: Purchase, annualRatePercent: Decimal): Decimal {
  const { monthlyBudget, downPayment, monthlyCostRate, monthCount } = purchase;
  const paymentRate = calculateAnnuityPayment(
    new Decimal(1),
    getNominalMonthlyRate(annualRatePercent),
    monthCount,
  );
  // When the budget cannot carry the tax and insurance of a home worth the down payment, there is no loan.
  const price = monthlyBudget.lessThan(downPayment.times(monthlyCostRate))
    ? monthlyBudget.dividedBy(monthlyCostRate)
    : monthlyBudget.plus(downPayment.times(paymentRate)).dividedBy(paymentRate.plus(monthlyCostRate));
  return removeRoundingError(price).floor();
}

function createIncomeDonut(income: Decimal, budget: Decimal, debts: Decimal): Donut {
  return {
    type: 'donut',
    title: createMessage('labels.monthlyIncome'),
    slices: [
      createMoneyItem('labels.housing', budget, 'accent'),
      createMoneyItem('labels.otherDebts', debts, 'blue'),
      createMoneyItem('labels.remainder', income.minus(budget).minus(debts), 'gray'),
    ],
    total: { label: createMessage('labels.total'), valueText: createMoneyOutput(income) },
  };
}

export const homeAffordability = defineCalculator({
  inputs: {
    annualGrossIncome: defineMoneyInput({ min: 1, max: 1e11, example: 90000 }),
    monthlyDebtPayments: defineMoneyInput({ min: 0, max: 1e10, example: 400, isHalfWidth: true }),
    downPayment: defineMoneyInput({ min: 0, max: 1e12, example: 60000, isHalfWidth: true }),
    ...HOME_LOAN_INPUTS,
    lendingRule: defineModeInput({
      modes: {
        conventional: {},
        flexible: {},
        custom: { maxDebtToIncomePercent: definePercentInput({ min: 5, max: 70, example: 35 }) },
      },
    }),
    annualPropertyCostPercent: defineOptionalInput(definePercentInput({ min: 0, max: 10, example: 1.5 })),
    monthlyFees: defineOptionalInput(defineMoneyInput({ min: 0, max: 1e9 })),
  },
  compute({
    monthlyDebtPayments,
    downPayment,
    annualRatePercent,
    lendingRule,
    monthlyFees = ZERO,
    ...values
  }) {
    const income = values.annualGrossIncome.dividedBy(MONTHS_PER_YEAR);
    const limits =
      lendingRule.id === 'custom'
        ? { totalDebt: lendingRule.maxDebtToIncomePercent }
        : LENDING_LIMITS[lendingRule.id];
    const { budget, limitingRatioId } = calculateHousingBudget(income, monthlyDebtPayments, limits);
    const monthlyHousingBudget = createMoneyOutput(budget);
    if (budget.lte(0)) return createFieldError('monthlyDebtPayments', 'debtsTooHigh');
    if (monthlyFees.gte(budget))
      return createFieldError('monthlyFees', 'feesTooHigh', { budget: monthlyHousingBudget });

    const purchase: Purchase = {
      monthlyBudget: budget.minus(monthlyFees),
      downPayment,
      monthlyCostRate: getNominalMonthlyRate(values.annualPropertyCostPercent ?? ZERO),
      monthCount: values.termYears * MONTHS_PER_YEAR,
    };
    const price = calculateMaxPrice(purchase, annualRatePercent);
    if (price.isZero()) return createFieldError('annualGrossIncome', 'incomeTooLow');

    const downPaymentPercent = calculateSharePercent(Decimal.min(downPayment, price), price);
    const stressedPrice = calculateMaxPrice(purchase, annualRatePercent.plus(STRESS_PERCENTAGE_POINTS));
    const maxHomePrice = createMoneyOutput(price, WHOLE_UNITS);
    return {
      primaryKey: 'maxHomePrice',
      outputs: {
        maxHomePrice,
        loanAmount: createMoneyOutput(
          Decimal.max(0, price.minus(downPayment)),
          downPayment.isInteger() ? WHOLE_UNITS : {},
        ),
        monthlyHousingBudget,
        downPaymentPercent: createPercentOutput(downPaymentPercent),
        stressedHomePrice: createMoneyOutput(stressedPrice, WHOLE_UNITS),
        limitingRatio: createVerdictOutput(limitingRatioId),
      },
      summary: createMessage('summary', { budget: monthlyHousingBudget }),
      detailKeys: ['loanAmount', 'downPaymentPercent', 'stressedHomePrice', 'limitingRatio'],
      notes: downPaymentPercent.lessThan(USUAL_DOWN_PAYMENT_PERCENT)
        ? [createNote('info', 'smallDownPayment')]
        : [],
      insight: createMessage('insight', { price: maxHomePrice, budget: monthlyHousingBudget }),
      getVisuals: () => [createIncomeDonut(income, budget, monthlyDebtPayments)],
    };
  },
});

import { Decimal, roundToCents, sumDecimals } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createMoneyOutput, createPercentOutput, createVerdictOutput } from '@/lib/text/outputs';
import type { ComparisonBars } from '../charts';
import { createFieldError, defineCalculator } from '../define-calculator';
import { calculateShare, calculateSharePercent, createShareOutput } from '../formulas/shares';
import { defineChoiceInput, defineLabelInput, defineMoneyInput, defineRowsInput } from '../inputs';
import { PERIODS_PER_YEAR } from './periods';

const CATEGORY_IDS = ['essential', 'discretionary', 'savings'] as const;
const TARGET_PERCENTS = { essential: 50, discretionary: 30, savings: 20 };
const CATEGORY_COLORS = { essential: 'blue', discretionary: 'amber', savings: 'accent' } as const;

type CategoryAmounts = Record<(typeof CATEGORY_IDS)[number], Decimal>;

const CASH_FLOW_FIELDS = {
  label: defineLabelInput(),
  amount: defineMoneyInput({ min: 0, max: 1e10, isHalfWidth: true }),
  frequency: defineChoiceInput({
    options: ['weekly', 'biweekly', 'semimonthly', 'monthly', 'quarterly', 'annually'],
    example: 'monthly',
    isHalfWidth: true,
  }),
};

function sumMonthlyAmounts(rows: { amount: Decimal; frequency: keyof typeof PERIODS_PER_YEAR }[]): Decimal {
  return sumDecimals(
    rows.map(({ amount, frequency }) =>
      roundToCents(amount.times(PERIODS_PER_YEAR[frequency]).dividedBy(PERIODS_PER_YEAR.monthly)),
    ),
  );
}

function classifyBudget(income: Decimal, balance: Decimal, amounts: CategoryAmounts): string {
  const exceedsTarget = (categoryId: keyof CategoryAmounts): boolean =>
    calculateSharePercent(amounts[categoryId], income).greaterThan(TARGET_PERCENTS[categoryId]);
  if (balance.lessThan(0)) return 'deficit';
  if (exceedsTarget('essential')) return 'essentialAboveTarget';
  return exceedsTarget('discretionary') ? 'discretionaryAboveTarget' : 'onTarget';
}

function createShareBars(income: Decimal, amounts: CategoryAmounts): ComparisonBars {
  return {
    type: 'comparisonBars',
    title: createMessage('labels.shareOfIncome'),
    bars: CATEGORY_IDS.map((categoryId) => {
      const percent = calculateSharePercent(amounts[categoryId], income);
      const target = TARGET_PERCENTS[categoryId];
      return {
        label: createMessage(`options.${categoryId}`),
        color: CATEGORY_COLORS[categoryId],
        value: percent.toNumber(),
        valueText: createPercentOutput(percent),
        target,
        detail: createMessage('labels.amountAndTarget', {
          amount: createMoneyOutput(amounts[categoryId]),
          target: createMoneyOutput(calculateShare(income, target)),
          targetPercent: createPercentOutput(target),
        }),
      };
    }),
  };
}

export const budget = defineCalculator({
  inputs: {
    incomes: defineRowsInput({
      fields: CASH_FLOW_FIELDS,
      minRowCount: 1,
      maxRowCount: 20,
      getExampleRows: ({ translate }) => [{ label: translate('labels.salary'), amount: '3500' }],
    }),
    expenses: defineRowsInput({
      fields: { ...CASH_FLOW_FIELDS, category: defineChoiceInput({ options: CATEGORY_IDS }) },
      minRowCount: 1,
      maxRowCount: 50,
      getExampleRows: ({ translate }) => [
        { label: translate('labels.rent'), amount: '1200' },
        { label: translate('labels.groceries'), amount: '100', frequency: 'weekly' },
        { label: translate('labels.leisure'), amount: '600', category: 'discretionary' },
        { label: translate('labels.savings'), amount: '500', category: 'savings' },
      ],
    }),
  },
  compute({ incomes, expenses }) {
    const income = sumMonthlyAmounts(incomes);
    if (income.isZero()) return createFieldError('incomes.0.amount', 'noIncome');

    const sumCategory = (categoryId: keyof CategoryAmounts): Decimal =>
      sumMonthlyAmounts(expenses.filter((expense) => expense.category === categoryId));
    const essential = sumCategory('essential');
    const discretionary = sumCategory('discretionary');
    const spending = essential.plus(discretionary);
    const monthlyExpenses = spending.plus(sumCategory('savings'));
    const balance = income.minus(monthlyExpenses);
    // Unspent income counts as saved; savings funded by a deficit do not.
    const amounts = { essential, discretionary, savings: Decimal.max(0, income.minus(spending)) };
    const savingsPercent = calculateSharePercent(amounts.savings, income);
    const budgetStatus = createVerdictOutput(classifyBudget(income, balance, amounts));

    return {
      primaryKey: 'monthlyBalance',
      outputs: {
        monthlyBalance: createMoneyOutput(balance),
        monthlyIncome: createMoneyOutput(income),
        monthlyExpenses: createMoneyOutput(monthlyExpenses),
        essentialPercent: createShareOutput(essential, income),
        discretionaryPercent: createShareOutput(discretionary, income),
        savingsPercent: createPercentOutput(savingsPercent),
        budgetStatus,
      },
      summary: budgetStatus,
      cardDetail: budgetStatus,
      detailKeys: ['monthlyIncome', 'monthlyExpenses'],
      insight: createMessage(balance.lessThan(0) ? 'insights.deficit' : 'insights.surplus', {
        amount: createMoneyOutput(balance.abs()),
        savingsPercent: createPercentOutput(savingsPercent, 0),
      }),
      getVisuals: () => [createShareBars(income, amounts)],
    };
  },
});

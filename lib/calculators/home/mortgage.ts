import { Decimal, removeRoundingError, roundToCents, sumDecimals, ZERO } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createIntegerOutput, createMoneyOutput } from '@/lib/text/outputs';
import type { Donut, LineChart } from '../charts';
import { createFieldError, defineCalculator } from '../define-calculator';
import {
  buildSchedule,
  calculateAnnuityPayment,
  convertFromCents,
  convertToCents,
  createScheduleTable,
  getNominalMonthlyRate,
  type Schedule,
} from '../formulas/amortization';
import { calculateGrowthFactor } from '../formulas/compound-growth';
import { createCostDonuts } from '../formulas/cost-donut';
import { MONEY_AXIS, sampleBalances, YEAR_AXIS } from '../formulas/money-charts';
import { calculateShare, createShareOutput } from '../formulas/shares';
import { MONTHS_PER_YEAR } from '../formulas/time-units';
import { defineChoiceInput, defineMoneyInput, defineOptionalInput, definePercentInput } from '../inputs';
import { HOME_LOAN_INPUTS } from './home-loan-inputs';

const COMPOUNDINGS_PER_YEAR = { nominalSemiannual: 2, effectiveAnnual: 1 };
const INSURANCE_START_PERCENT = 80;
const INSURANCE_END_PERCENT = 78;

const PAYMENT_PARTS = [
  { id: 'loanPayment', color: 'accent' },
  { id: 'propertyTax', color: 'blue' },
  { id: 'homeInsurance', color: 'teal' },
  { id: 'fees', color: 'violet' },
  { id: 'mortgageInsurance', color: 'red' },
] as const;

type PaymentParts = Record<(typeof PAYMENT_PARTS)[number]['id'], Decimal>;

function calculateMonthlyRate(
  annualRatePercent: Decimal,
  convention: 'nominalMonthly' | keyof typeof COMPOUNDINGS_PER_YEAR,
): Decimal {
  if (convention === 'nominalMonthly') return getNominalMonthlyRate(annualRatePercent);
  const periodCount = new Decimal(COMPOUNDINGS_PER_YEAR[convention]);
  const periodicRate = annualRatePercent.dividedBy(periodCount.times(100));
  return calculateGrowthFactor(periodicRate, periodCount.dividedBy(MONTHS_PER_YEAR)).minus(1);
}

function buildMortgageSchedule(
  principal: Decimal,
  monthlyRate: Decimal,
  monthCount: number,
  isAnnuity: boolean,
): Schedule {
  const fixedCents = convertToCents(
    isAnnuity ? calculateAnnuityPayment(principal, monthlyRate, monthCount) : principal.dividedBy(monthCount),
  );
  return buildSchedule({
    principal,
    monthlyRate,
    maxMonthCount: monthCount,
    getPaymentCents: (interestCents) => (isAnnuity ? fixedCents : fixedCents + interestCents),
  });
}

/** Counts the months of the term's first half that open above INSURANCE_END_PERCENT of the price. */
function countInsuredMonths(
  { installments }: Schedule,
  loan: Decimal,
  price: Decimal,
  monthCount: number,
): number {
  const getThreshold = (percent: number): Decimal => removeRoundingError(calculateShare(price, percent));
  if (loan.lte(getThreshold(INSURANCE_START_PERCENT))) return 0;
  const endCents = BigInt(getThreshold(INSURANCE_END_PERCENT).times(100).floor().toFixed());
  return installments
    .slice(0, monthCount / 2)
    .filter(
      ({ balanceCents, paymentCents, interestCents }) =>
        balanceCents + paymentCents - interestCents > endCents,
    ).length;
}

/** Splits the payment into its costs or, when the loan is the only cost, into principal and interest. */
function createPaymentDonuts(parts: PaymentParts, total: Decimal, { installments }: Schedule): Donut[] {
  const title = createMessage('labels.firstMonth');
  const interest = convertFromCents(installments[0].interestCents);
  const costs = total.equals(parts.loanPayment)
    ? ([
        { labelKey: 'schedule.principal', color: 'accent', amount: total.minus(interest) },
        { labelKey: 'schedule.interest', color: 'blue', amount: interest },
      ] as const)
    : PAYMENT_PARTS.map(({ id, color }) => ({ labelKey: `labels.${id}`, color, amount: parts[id] }));
  return createCostDonuts(costs, { title });
}

function createBalanceChart(schedule: Schedule): LineChart {
  const points = sampleBalances(schedule).map(({ x, y }) => ({ x: x / MONTHS_PER_YEAR, y }));
  return {
    type: 'lineChart',
    title: createMessage('labels.remainingBalance'),
    xAxis: YEAR_AXIS,
    yAxis: MONEY_AXIS,
    series: [{ color: 'accent', style: 'area', points }],
  };
}

export const mortgage = defineCalculator({
  inputs: {
    homePrice: defineMoneyInput({ min: 1, max: 1e12, example: 400000, isHalfWidth: true }),
    downPayment: defineMoneyInput({ min: 0, max: 1e12, example: 80000, isHalfWidth: true }),
    ...HOME_LOAN_INPUTS,
    repaymentType: defineChoiceInput({ options: ['annuity', 'equalPrincipal'] }),
    rateConvention: defineChoiceInput({
      options: ['nominalMonthly', 'nominalSemiannual', 'effectiveAnnual'],
    }),
    annualPropertyTax: defineOptionalInput(defineMoneyInput({ min: 0, max: 1e10 })),
    annualHomeInsurance: defineOptionalInput(defineMoneyInput({ min: 0, max: 1e10 })),
    monthlyFees: defineOptionalInput(defineMoneyInput({ min: 0, max: 1e9 })),
    mortgageInsurancePercent: defineOptionalInput(definePercentInput({ min: 0, max: 5 })),
  },
  compute({ homePrice, downPayment, termYears, mortgageInsurancePercent = ZERO, ...values }) {
    const loan = homePrice.minus(downPayment);
    if (loan.lte(0)) return createFieldError('downPayment', 'downPaymentNotBelowPrice');

    const monthCount = termYears * MONTHS_PER_YEAR;
    const isAnnuity = values.repaymentType === 'annuity';
    const monthlyRate = calculateMonthlyRate(values.annualRatePercent, values.rateConvention);
    const schedule = buildMortgageSchedule(loan, monthlyRate, monthCount, isAnnuity);
    const loanPayment = convertFromCents(schedule.installments.at(0)?.paymentCents ?? 0n);
    if (loanPayment.isZero()) return createFieldError('downPayment', 'paymentBelowOneCent');

    const hasInsuranceRate = !mortgageInsurancePercent.isZero();
    const insuredMonthCount = hasInsuranceRate
      ? countInsuredMonths(schedule, loan, homePrice, monthCount)
      : 0;
    const convertToMonthly = (annualAmount = ZERO): Decimal =>
      roundToCents(annualAmount.dividedBy(MONTHS_PER_YEAR));
    const parts: PaymentParts = {
      loanPayment,
      propertyTax: convertToMonthly(values.annualPropertyTax),
      homeInsurance: convertToMonthly(values.annualHomeInsurance),
      fees: values.monthlyFees ?? ZERO,
      mortgageInsurance:
        insuredMonthCount > 0 ? convertToMonthly(calculateShare(loan, mortgageInsurancePercent)) : ZERO,
    };
    const total = sumDecimals(Object.values(parts));
    const loanToValue = createShareOutput(loan, homePrice);
    const loanAmount = createMoneyOutput(loan);

    return {
      primaryKey: isAnnuity ? 'totalMonthlyPayment' : 'firstPayment',
      outputs: {
        totalMonthlyPayment: createMoneyOutput(total, { unitLabel: isAnnuity ? 'perMonth' : undefined }),
        firstPayment: isAnnuity ? undefined : createMoneyOutput(total),
        principalAndInterest: createMoneyOutput(loanPayment),
        loanAmount,
        loanToValuePercent: loanToValue,
        totalInterest: createMoneyOutput(schedule.totalInterest),
        mortgageInsuranceMonths: hasInsuranceRate
          ? createIntegerOutput(insuredMonthCount, { unitLabel: 'months' })
          : undefined,
      },
      summary: createMessage(`summaries.${values.repaymentType}`, { count: termYears, loan: loanAmount }),
      cardDetail: isAnnuity ? undefined : createMessage('outputs.firstPayment'),
      detailKeys: ['loanAmount', 'loanToValuePercent', 'totalInterest', 'mortgageInsuranceMonths'],
      insight: createMessage(`insights.${values.repaymentType}`, {
        payment: createMoneyOutput(total),
        loanToValue,
      }),
      getVisuals: () => [
        ...createPaymentDonuts(parts, total, schedule),
        createBalanceChart(schedule),
        createScheduleTable(schedule),
      ],
    };
  },
});

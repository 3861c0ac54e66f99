import { Decimal, removeRoundingError, roundToCents, ZERO } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createMoneyOutput, createPercentOutput } from '@/lib/text/outputs';
import { createFieldError, createNote, defineCalculator } from '../define-calculator';
import { isEmptyField } from '../form-values';
import {
  buildSchedule,
  calculateAnnuityPayment,
  createFixedPaymentRule,
  createScheduleTable,
  getNominalMonthlyRate,
} from '../formulas/amortization';
import { createCostDonuts } from '../formulas/cost-donut';
import { calculateShare } from '../formulas/shares';
import {
  defineIntegerInput,
  defineMoneyInput,
  defineOptionalInput,
  definePercentInput,
  defineToggleInput,
} from '../inputs';

const OPTIONAL_AMOUNT_INPUT = defineOptionalInput(defineMoneyInput({ min: 0, max: 1e10 }));

export const vehicleLoan = defineCalculator({
  inputs: {
    vehiclePrice: defineMoneyInput({ min: 1, max: 1e10, example: 30000, isHalfWidth: true }),
    downPayment: defineMoneyInput({ min: 0, max: 1e10, example: 5000, isHalfWidth: true }),
    annualRatePercent: definePercentInput({ min: 0, max: 100, example: 7, isHalfWidth: true }),
    termMonths: defineIntegerInput({ min: 1, max: 120, example: 60, unitLabel: 'months', isHalfWidth: true }),
    tradeInValue: OPTIONAL_AMOUNT_INPUT,
    tradeInDebt: OPTIONAL_AMOUNT_INPUT,
    salesTaxPercent: defineOptionalInput(definePercentInput({ min: 0, max: 100 })),
    taxFullPrice: defineToggleInput({
      isShown: (values) => !isEmptyField(values.salesTaxPercent) && !isEmptyField(values.tradeInValue),
    }),
    financedFees: defineOptionalInput(defineMoneyInput({ min: 0, max: 1e9 })),
    balloonPayment: OPTIONAL_AMOUNT_INPUT,
  },
  compute({
    vehiclePrice,
    downPayment,
    annualRatePercent,
    termMonths,
    tradeInValue = ZERO,
    tradeInDebt = ZERO,
    salesTaxPercent = ZERO,
    taxFullPrice,
    financedFees = ZERO,
    balloonPayment = ZERO,
  }) {
    const taxedAmount = taxFullPrice ? vehiclePrice : Decimal.max(0, vehiclePrice.minus(tradeInValue));
    const salesTax = roundToCents(calculateShare(taxedAmount, salesTaxPercent));
    const taxAndFees = salesTax.plus(financedFees);
    const tradeInShortfall = tradeInDebt.minus(tradeInValue);
    const principal = removeRoundingError(
      vehiclePrice.plus(taxAndFees).plus(tradeInShortfall).minus(downPayment),
    );
    if (principal.lte(0)) return createFieldError('downPayment', 'nothingToFinance');
    const amountFinanced = createMoneyOutput(principal);
    if (balloonPayment.gte(principal))
      return createFieldError('balloonPayment', 'balloonTooLarge', { amountFinanced });

    const monthlyRate = getNominalMonthlyRate(annualRatePercent);
    const discountedBalloon = balloonPayment.dividedBy(monthlyRate.plus(1).pow(termMonths));
    const payment = roundToCents(
      calculateAnnuityPayment(principal.minus(discountedBalloon), monthlyRate, termMonths),
    );
    if (payment.isZero()) return createFieldError('termMonths', 'paymentBelowOneCent');

    const schedule = buildSchedule({
      principal,
      monthlyRate,
      maxMonthCount: termMonths,
      getPaymentCents: createFixedPaymentRule(payment),
    });
    const count = schedule.installments.length;
    const totalInterest = createMoneyOutput(schedule.totalInterest);
    const finalPayment = createMoneyOutput(schedule.finalPayment);
    const notes = [
      tradeInShortfall.greaterThan(0) &&
        createNote('warning', 'negativeEquity', { amount: createMoneyOutput(tradeInShortfall) }),
      balloonPayment.greaterThan(0) && createNote('info', 'balloon', { finalPayment }),
    ];

    return {
      primaryKey: 'monthlyPayment',
      outputs: {
        monthlyPayment: createMoneyOutput(payment, { unitLabel: 'perMonth' }),
        amountFinanced,
        salesTax: createMoneyOutput(salesTax),
        totalInterest,
        finalPayment,
        totalCost: createMoneyOutput(vehiclePrice.plus(taxAndFees).plus(schedule.totalInterest)),
      },
      summary: createMessage('summary', { count, rate: createPercentOutput(annualRatePercent, 4) }),
      detailKeys: ['amountFinanced', 'finalPayment', ...(salesTax.isZero() ? [] : ['salesTax'])],
      notes: notes.filter((note) => note !== false),
      insight: createMessage('insight', {
        count,
        payment: createMoneyOutput(payment),
        interest: totalInterest,
      }),
      getVisuals: () => [
        ...createCostDonuts([
          { labelKey: 'labels.price', color: 'accent', amount: vehiclePrice },
          { labelKey: 'labels.taxAndFees', color: 'teal', amount: taxAndFees },
          { labelKey: 'schedule.interest', color: 'amber', amount: schedule.totalInterest },
        ]),
        createScheduleTable(schedule),
      ],
    };
  },
});

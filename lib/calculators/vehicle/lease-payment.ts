import { removeRoundingError, roundToCents, sumDecimals, ZERO } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createMoneyOutput, createPercentOutput } from '@/lib/text/outputs';
import { createFieldError, defineCalculator } from '../define-calculator';
import { createCostDonuts } from '../formulas/cost-donut';
import { calculateShare } from '../formulas/shares';
import {
  defineIntegerInput,
  defineModeInput,
  defineMoneyInput,
  defineNumberInput,
  defineOptionalInput,
  definePercentInput,
} from '../inputs';

const RATE_PERCENT_PER_MONEY_FACTOR = 2400;

export const leasePayment = defineCalculator({
  inputs: {
    vehiclePrice: defineMoneyInput({ min: 1, max: 1e10, example: 35000, labelKey: 'negotiatedPrice' }),
    residualPercent: definePercentInput({ min: 0, max: 100, example: 55, isHalfWidth: true }),
    termMonths: defineIntegerInput({ min: 1, max: 120, example: 36, unitLabel: 'months', isHalfWidth: true }),
    rateType: defineModeInput({
      modes: {
        annualRate: { annualRatePercent: definePercentInput({ min: 0, max: 60, example: 6 }) },
        moneyFactor: { moneyFactor: defineNumberInput({ min: 0, max: 0.025, example: 0.0025 }) },
      },
    }),
    listPrice: defineOptionalInput(defineMoneyInput({ min: 1, max: 1e10 })),
    downPayment: defineOptionalInput(defineMoneyInput({ min: 0, max: 1e10 })),
    capitalizedFees: defineOptionalInput(defineMoneyInput({ min: 0, max: 1e9 })),
    salesTaxPercent: defineOptionalInput(definePercentInput({ min: 0, max: 100 })),
  },
  compute({
    vehiclePrice,
    residualPercent,
    termMonths,
    rateType,
    listPrice = vehiclePrice,
    downPayment = ZERO,
    capitalizedFees = ZERO,
    salesTaxPercent = ZERO,
  }) {
    const residual = roundToCents(calculateShare(listPrice, residualPercent));
    const residualValue = createMoneyOutput(residual);
    const capitalizedCost = removeRoundingError(vehiclePrice.plus(capitalizedFees).minus(downPayment));
    if (capitalizedCost.lessThan(residual)) {
      return downPayment.greaterThan(0)
        ? createFieldError('downPayment', 'downPaymentTooLarge', { residualValue })
        : createFieldError('residualPercent', 'residualTooLarge', { residualValue });
    }

    const ratePercent =
      rateType.id === 'annualRate'
        ? rateType.annualRatePercent
        : rateType.moneyFactor.times(RATE_PERCENT_PER_MONEY_FACTOR);
    const depreciation = roundToCents(capitalizedCost.minus(residual).dividedBy(termMonths));
    const financeCharge = roundToCents(
      capitalizedCost.plus(residual).times(ratePercent).dividedBy(RATE_PERCENT_PER_MONEY_FACTOR),
    );
    const tax = roundToCents(calculateShare(depreciation.plus(financeCharge), salesTaxPercent));
    const payment = sumDecimals([depreciation, financeCharge, tax]);
    const totalLeaseCost = createMoneyOutput(payment.times(termMonths).plus(downPayment));

    return {
      primaryKey: 'monthlyPayment',
      outputs: {
        monthlyPayment: createMoneyOutput(payment, { unitLabel: 'perMonth' }),
        monthlyDepreciation: createMoneyOutput(depreciation),
        monthlyFinanceCharge: createMoneyOutput(financeCharge),
        residualValue,
        totalLeaseCost,
        equivalentAnnualRatePercent: createPercentOutput(ratePercent),
      },
      summary: createMessage('summary', { count: termMonths, rate: createPercentOutput(ratePercent) }),
      detailKeys: [
        'totalLeaseCost',
        'residualValue',
        ...(rateType.id === 'moneyFactor' ? ['equivalentAnnualRatePercent'] : []),
      ],
      insight: createMessage('insight', { payment: createMoneyOutput(payment), total: totalLeaseCost }),
      getVisuals: () =>
        createCostDonuts(
          [
            { labelKey: 'labels.depreciation', color: 'accent', amount: depreciation },
            { labelKey: 'labels.financeCharge', color: 'amber', amount: financeCharge },
            { labelKey: 'labels.tax', color: 'teal', amount: tax },
          ],
          { title: createMessage('labels.onePayment') },
        ),
    };
  },
});

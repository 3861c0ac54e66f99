import { Decimal, roundToCents, ZERO } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createMoneyOutput } from '@/lib/text/outputs';
import type { ComparisonBars } from '../charts';
import { createFieldError, defineCalculator } from '../define-calculator';
import { createMoneyItem } from '../formulas/money-charts';
import { calculateShare, createShareOutput } from '../formulas/shares';
import { defineModeInput, defineMoneyInput, defineOptionalInput, definePercentInput } from '../inputs';
import { createPercentShortcuts } from './percent-shortcuts';

/** The cap applies to a price with a fraction of a cent, whose rounded reduction could exceed it. */
function calculateReduction(price: Decimal, percent: Decimal): Decimal {
  return Decimal.min(price, roundToCents(calculateShare(price, percent)));
}

function createPriceBars(originalPrice: Decimal, finalPrice: Decimal, amountSaved: Decimal): ComparisonBars {
  return {
    type: 'comparisonBars',
    bars: [
      createMoneyItem('inputs.originalPrice', originalPrice, 'gray'),
      createMoneyItem('outputs.finalPrice', finalPrice, 'mutedAccent'),
      { ...createMoneyItem('outputs.amountSaved', amountSaved, 'accent'), isHighlighted: true },
    ],
  };
}

export const discount = defineCalculator({
  inputs: {
    originalPrice: defineMoneyInput({ min: 0.01, max: 1e12, example: 80 }),
    discountType: defineModeInput({
      modes: {
        percentage: {
          discountPercent: definePercentInput({
            min: 0,
            max: 100,
            example: 25,
            shortcuts: createPercentShortcuts([10, 20, 25, 50]),
          }),
        },
        fixedAmount: { discountAmount: defineMoneyInput({ min: 0, max: 1e12, example: 10 }) },
      },
    }),
    additionalDiscountPercent: defineOptionalInput(definePercentInput({ min: 0, max: 100 })),
    taxRatePercent: defineOptionalInput(definePercentInput({ min: 0, max: 100 })),
  },
  compute({ originalPrice, discountType, additionalDiscountPercent = ZERO, taxRatePercent }) {
    const firstReduction =
      discountType.id === 'percentage'
        ? calculateReduction(originalPrice, discountType.discountPercent)
        : discountType.discountAmount;
    if (firstReduction.greaterThan(originalPrice))
      return createFieldError('discountAmount', 'discountAbovePrice');

    const secondReduction = calculateReduction(
      originalPrice.minus(firstReduction),
      additionalDiscountPercent,
    );
    const amountSaved = firstReduction.plus(secondReduction);
    const reducedPrice = originalPrice.minus(amountSaved);
    const tax = roundToCents(calculateShare(reducedPrice, taxRatePercent ?? ZERO));
    const finalPrice = reducedPrice.plus(tax);
    const price = createMoneyOutput(finalPrice);
    const saving = createMoneyOutput(amountSaved);
    const percent = createShareOutput(amountSaved, originalPrice);
    const summary = createMessage('summary', { saving, percent });
    return {
      primaryKey: 'finalPrice',
      outputs: {
        finalPrice: price,
        amountSaved: saving,
        effectiveDiscountPercent: percent,
        taxAmount: taxRatePercent && createMoneyOutput(tax),
      },
      summary,
      cardDetail: summary,
      detailKeys: ['taxAmount'],
      insight: createMessage('insight', { price, saving, percent }),
      getVisuals: () => [createPriceBars(originalPrice, finalPrice, amountSaved)],
    };
  },
});

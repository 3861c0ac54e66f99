import { Decimal, roundUpToCents } from '@/lib/numbers/decimal';
import { createMessage, type MoneyOutput } from '@/lib/text/display-text';
import { createMoneyOutput, createPercentOutput } from '@/lib/text/outputs';
import type { ComparisonBars } from '../charts';
import { defineCalculator } from '../define-calculator';
import { calculateSharePercent, createShareOutput, increaseByPercent } from '../formulas/shares';
import { defineMoneyInput, defineOptionalInput, definePercentInput } from '../inputs';

function createProfitBars(profit: Decimal, price: Decimal, cost: Decimal): ComparisonBars {
  const isLoss = profit.lessThan(0);
  const bases = [
    { outputKey: 'marginPercent', base: price, detailKey: isLoss ? 'lossOnPrice' : 'profitOnPrice' },
    { outputKey: 'markupPercent', base: cost, detailKey: isLoss ? 'lossOnCost' : 'profitOnCost' },
  ];
  return {
    type: 'comparisonBars',
    referenceLine: isLoss ? undefined : { value: 100, label: createPercentOutput(100) },
    bars: bases
      .filter(({ base }) => !base.isZero())
      .map(({ outputKey, base, detailKey }) => {
        const percent = calculateSharePercent(profit, base);
        return {
          label: createMessage(`outputs.${outputKey}`),
          color: isLoss ? 'red' : 'accent',
          value: percent.toNumber(),
          valueText: createPercentOutput(percent),
          detail: createMessage(`labels.${detailKey}`, {
            amount: createMoneyOutput(profit.abs()),
            base: createMoneyOutput(base),
          }),
        };
      }),
  };
}

export const profitMargin = defineCalculator({
  inputs: {
    unitCost: defineMoneyInput({ min: 0, max: 1e12, example: 60, isHalfWidth: true }),
    sellingPrice: defineMoneyInput({ min: 0.01, max: 1e12, example: 100, isHalfWidth: true }),
    targetMarginPercent: defineOptionalInput(definePercentInput({ min: 0, max: 99.99 })),
    targetMarkupPercent: defineOptionalInput(definePercentInput({ min: 0, max: 10000 })),
  },
  compute({ unitCost, sellingPrice, targetMarginPercent, targetMarkupPercent }) {
    const profit = sellingPrice.minus(unitCost);
    const isLoss = profit.lessThan(0);
    const margin = createShareOutput(profit, sellingPrice);
    const markup = unitCost.isZero() ? undefined : createShareOutput(profit, unitCost);
    const createTargetPrice = (price: Decimal): MoneyOutput | undefined =>
      unitCost.isZero() ? undefined : createMoneyOutput(roundUpToCents(price));
    const summary = createMessage(isLoss ? 'summaries.loss' : 'summaries.profit', {
      amount: createMoneyOutput(profit.abs()),
    });
    return {
      primaryKey: 'marginPercent',
      outputs: {
        marginPercent: margin,
        markupPercent: markup,
        grossProfit: createMoneyOutput(profit),
        priceForTargetMargin:
          targetMarginPercent &&
          createTargetPrice(unitCost.times(100).dividedBy(new Decimal(100).minus(targetMarginPercent))),
        priceForTargetMarkup:
          targetMarkupPercent && createTargetPrice(increaseByPercent(unitCost, targetMarkupPercent)),
      },
      summary,
      cardDetail: summary,
      detailKeys: ['priceForTargetMargin', 'priceForTargetMarkup'],
      insight: markup
        ? createMessage(isLoss ? 'insights.loss' : 'insights.profit', { margin, markup })
        : createMessage('insights.marginOnly', { margin }),
      getVisuals: () => [createProfitBars(profit, sellingPrice, unitCost)],
    };
  },
});

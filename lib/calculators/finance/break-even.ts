import { removeRoundingError, type Decimal } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createIntegerOutput, createMoneyOutput } from '@/lib/text/outputs';
import type { LineChart } from '../charts';
import { createFieldError, defineCalculator } from '../define-calculator';
import { MONEY_AXIS } from '../formulas/money-charts';
import { createShareOutput } from '../formulas/shares';
import { defineIntegerInput, defineMoneyInput, defineOptionalInput } from '../inputs';

const MIN_CHART_UNIT_COUNT = 10;

function createBreakEvenChart(fixedCosts: Decimal, unitPrice: Decimal, margin: Decimal): LineChart {
  const crossingUnits = fixedCosts.dividedBy(margin).toNumber();
  const maxUnits = Math.max(2 * crossingUnits, MIN_CHART_UNIT_COUNT);
  const crossing = { x: crossingUnits, y: crossingUnits * unitPrice.toNumber() };
  const revenue = [0, maxUnits].map((x) => ({ x, y: unitPrice.times(x).toNumber() }));
  const cost = [0, maxUnits].map((x) => ({
    x,
    y: unitPrice.minus(margin).times(x).plus(fixedCosts).toNumber(),
  }));
  return {
    type: 'lineChart',
    xAxis: { label: createMessage('labels.unitsSold') },
    yAxis: MONEY_AXIS,
    series: [
      { label: createMessage('labels.revenue'), color: 'accent', style: 'line', points: revenue },
      { label: createMessage('labels.totalCost'), color: 'gray', style: 'dashed', points: cost },
    ],
    regions: [
      { label: createMessage('labels.loss'), color: 'red', points: [revenue[0], cost[0], crossing] },
      { label: createMessage('labels.profit'), color: 'green', points: [crossing, revenue[1], cost[1]] },
    ],
    markers: [{ ...crossing, label: createMessage('name'), color: 'accent' }],
  };
}

export const breakEven = defineCalculator({
  inputs: {
    fixedCosts: defineMoneyInput({ min: 0, max: 1e12, example: 10000 }),
    unitPrice: defineMoneyInput({ min: 0.0001, max: 1e9, example: 50, isHalfWidth: true }),
    variableCostPerUnit: defineMoneyInput({ min: 0, max: 1e9, example: 20, isHalfWidth: true }),
    targetProfit: defineOptionalInput(defineMoneyInput({ min: 0, max: 1e12 })),
    expectedUnitSales: defineOptionalInput(defineIntegerInput({ min: 0, max: 1e9, unitLabel: 'units' })),
  },
  compute({ fixedCosts, unitPrice, variableCostPerUnit, targetProfit, expectedUnitSales }) {
    const margin = unitPrice.minus(variableCostPerUnit);
    if (removeRoundingError(margin).lte(0)) return createFieldError('unitPrice', 'priceNotAboveCost');

    const countUnitsToCover = (amount: Decimal): Decimal =>
      removeRoundingError(amount.dividedBy(margin)).ceil();
    const unitCount = countUnitsToCover(fixedCosts);
    const units = createIntegerOutput(unitCount, { unitLabel: 'units' });
    const revenue = createMoneyOutput(unitCount.times(unitPrice));
    return {
      primaryKey: 'breakEvenUnits',
      outputs: {
        breakEvenUnits: units,
        breakEvenRevenue: revenue,
        contributionMarginPerUnit: createMoneyOutput(margin),
        contributionMarginPercent: createShareOutput(margin, unitPrice),
        targetProfitUnits:
          targetProfit &&
          createIntegerOutput(countUnitsToCover(fixedCosts.plus(targetProfit)), { unitLabel: 'units' }),
        expectedProfit:
          expectedUnitSales === undefined
            ? undefined
            : createMoneyOutput(margin.times(expectedUnitSales).minus(fixedCosts)),
      },
      summary: createMessage('summary', { revenue }),
      detailKeys: [
        'contributionMarginPerUnit',
        'contributionMarginPercent',
        'targetProfitUnits',
        'expectedProfit',
      ],
      insight: createMessage('insight', { units, revenue }),
      getVisuals: () => [createBreakEvenChart(fixedCosts, unitPrice, margin)],
    };
  },
});

import { ZERO, type Decimal } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createIntegerOutput, createUnroundedMoneyOutput } from '@/lib/text/outputs';
import type { LineChart } from '../charts';
import { createFieldError, defineCalculator } from '../define-calculator';
import { defineIntegerInput, defineMoneyInput, defineNumberInput, defineOptionalInput } from '../inputs';
import { createCostOutput } from './cost-output';

const CURVE_SEGMENT_COUNT = 48;
/** The chart's first and last wear count, as multiples of the expected wears. The curve is too steep before. */
const CHART_START_FACTOR = 0.2;
const CHART_END_FACTOR = 1.5;
const MAX_CHART_END_FACTOR = 5;

function createCostChart(netCost: Decimal, totalWears: number, target: Decimal | undefined): LineChart {
  const cost = netCost.toNumber();
  const wearsAtTarget = target ? cost / target.toNumber() : 0;
  const startWears = Math.max(1, totalWears * CHART_START_FACTOR);
  const endWears = Math.min(
    Math.max(totalWears, wearsAtTarget) * CHART_END_FACTOR,
    totalWears * MAX_CHART_END_FACTOR,
  );
  const points = Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) => {
    const wears = startWears * (endWears / startWears) ** (index / CURVE_SEGMENT_COUNT);
    return { x: wears, y: cost / wears };
  });
  const series: LineChart['series'] = [{ color: 'accent', style: 'area', points }];
  if (target) {
    series.push({
      label: createMessage('labels.target', { cost: createCostOutput(target) }),
      color: 'amber',
      style: 'dashed',
      points: [startWears, endWears].map((wears) => ({ x: wears, y: target.toNumber() })),
    });
  }
  return {
    type: 'lineChart',
    title: createMessage('outputs.costPerWear'),
    xAxis: { label: createMessage('labels.wears') },
    yAxis: {
      domain: [0, Math.max(points[0].y, target?.toNumber() ?? 0) * 1.05],
      describeTick: (value) =>
        createUnroundedMoneyOutput(value, { fractionDigits: Number.isInteger(value) ? 0 : 2 }),
    },
    series,
    markers: [
      {
        x: totalWears,
        y: cost / totalWears,
        label: createCostOutput(netCost.dividedBy(totalWears)),
        color: 'accent',
      },
    ],
  };
}

export const costPerWear = defineCalculator({
  inputs: {
    price: defineMoneyInput({ min: 0.01, max: 1e9, example: 180, isHalfWidth: true }),
    yearsOwned: defineNumberInput({ min: 0.1, max: 50, example: 3, unitLabel: 'years', isHalfWidth: true }),
    wearsPerMonth: defineNumberInput({ min: 0.1, max: 31, example: 8, isHalfWidth: true }),
    monthsPerYear: defineIntegerInput({ min: 1, max: 12, example: 6, isHalfWidth: true }),
    careCostPerYear: defineOptionalInput(defineMoneyInput({ min: 0, max: 1e9 })),
    resaleValue: defineOptionalInput(defineMoneyInput({ min: 0, max: 1e9 })),
    targetCostPerWear: defineOptionalInput(defineMoneyInput({ min: 0.01, max: 1e9 })),
  },
  compute({
    price,
    yearsOwned,
    wearsPerMonth,
    monthsPerYear,
    careCostPerYear = ZERO,
    resaleValue = ZERO,
    targetCostPerWear,
  }) {
    const totalWears = wearsPerMonth.times(monthsPerYear).times(yearsOwned).round().toNumber();
    if (totalWears === 0) return createFieldError('wearsPerMonth', 'noWears');
    if (resaleValue.greaterThan(price)) return createFieldError('resaleValue', 'resaleAbovePrice');

    const netCost = price.plus(careCostPerYear.times(yearsOwned)).minus(resaleValue);
    const summary = createMessage('summary', { count: totalWears, total: createIntegerOutput(totalWears) });
    return {
      primaryKey: 'costPerWear',
      outputs: {
        costPerWear: { ...createCostOutput(netCost.dividedBy(totalWears)), unitLabel: 'perWear' },
        totalWears: createIntegerOutput(totalWears),
        netCost: createCostOutput(netCost),
        costPerYear: createCostOutput(netCost.dividedBy(yearsOwned)),
        wearsToTarget: targetCostPerWear && createIntegerOutput(netCost.dividedBy(targetCostPerWear).ceil()),
      },
      summary,
      cardDetail: summary,
      detailKeys: ['netCost', 'costPerYear', 'wearsToTarget'],
      getVisuals: () => (netCost.isZero() ? [] : [createCostChart(netCost, totalWears, targetCostPerWear)]),
    };
  },
});

import { Decimal, roundToCents } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createMoneyOutput, createNumberOutput } from '@/lib/text/outputs';
import type { LineChart } from '../charts';
import { createFieldError, defineCalculator } from '../define-calculator';
import { calculateGrowthFactor } from '../formulas/compound-growth';
import { MONEY_AXIS, samplePoints, YEAR_AXIS } from '../formulas/money-charts';
import { createShareOutput } from '../formulas/shares';
import { defineMoneyInput, defineOptionalInput, definePercentInput } from '../inputs';
import { RESULT_LIMIT, TERM_YEARS_INPUT } from './periods';

function createInflationChart(amount: number, annualRate: number, termYears: number): LineChart {
  const costs = samplePoints(termYears, (year) => amount * Math.pow(1 + annualRate, year));
  const values = samplePoints(termYears, (year) => amount / Math.pow(1 + annualRate, year));
  return {
    type: 'lineChart',
    xAxis: YEAR_AXIS,
    yAxis: MONEY_AXIS,
    series: [
      { label: createMessage('outputs.futureCost'), color: 'amber', style: 'line', points: costs },
      { label: createMessage('outputs.purchasingPower'), color: 'accent', style: 'area', points: values },
    ],
  };
}

export const inflation = defineCalculator({
  inputs: {
    amount: defineMoneyInput({ min: 0.01, max: 1e12, example: 1000 }),
    annualInflationPercent: definePercentInput({ min: -20, max: 1000, example: 3, isHalfWidth: true }),
    termYears: TERM_YEARS_INPUT,
    nominalGrowthPercent: defineOptionalInput(definePercentInput({ min: -99, max: 1000 })),
  },
  compute({ amount, annualInflationPercent, termYears, nominalGrowthPercent }) {
    const annualRate = annualInflationPercent.dividedBy(100);
    const priceFactor = calculateGrowthFactor(annualRate, termYears);
    const futureCost = roundToCents(amount.times(priceFactor));
    const purchasingPower = roundToCents(amount.dividedBy(priceFactor));
    if (Decimal.max(futureCost, purchasingPower).gte(RESULT_LIMIT))
      return createFieldError('termYears', 'resultTooLarge');

    const priceIncrease = priceFactor.minus(1);
    const powerChange = createMessage(annualRate.lessThan(0) ? 'labels.powerGained' : 'labels.powerLost', {
      percent: createShareOutput(priceIncrease.abs(), priceFactor),
    });
    const term = createNumberOutput(termYears, { maxFractionDigits: 2, unitLabel: 'years' });
    const parameters = { amount: createMoneyOutput(amount), value: createMoneyOutput(purchasingPower), term };
    return {
      primaryKey: 'futureCost',
      outputs: {
        futureCost: createMoneyOutput(futureCost),
        purchasingPower: parameters.value,
        cumulativeInflationPercent: createShareOutput(priceIncrease),
        purchasingPowerLossPercent: {
          ...createShareOutput(priceIncrease, priceFactor),
          display: powerChange,
        },
        realGrowthPercent:
          nominalGrowthPercent &&
          createShareOutput(
            nominalGrowthPercent.minus(annualInflationPercent),
            annualInflationPercent.plus(100),
          ),
      },
      summary: createMessage('summary', parameters),
      cardDetail: createMessage('cardDetail', { term }),
      insight: createMessage('insight', parameters),
      getVisuals: () => [
        createInflationChart(amount.toNumber(), annualRate.toNumber(), termYears.toNumber()),
      ],
    };
  },
});

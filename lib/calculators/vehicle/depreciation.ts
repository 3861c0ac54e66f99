import { Decimal, roundToCents } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createMoneyOutput, createNumberOutput, createPercentOutput } from '@/lib/text/outputs';
import type { LineChart } from '../charts';
import { createFieldError, defineCalculator } from '../define-calculator';
import { MONEY_AXIS, YEAR_AXIS } from '../formulas/money-charts';
import { calculateSharePercent } from '../formulas/shares';
import {
  defineIntegerInput,
  defineModeInput,
  defineMoneyInput,
  defineNumberInput,
  defineOptionalInput,
  definePercentInput,
} from '../inputs';
import type { ParsedValues } from '../inputs/input';
import {
  createDecliningBalanceCurve,
  createStraightLineCurve,
  createSumOfYearsDigitsCurve,
  type ValueCurve,
} from './depreciation-methods';

const MIN_CHART_YEARS = 10;

const USEFUL_LIFE_INPUTS = {
  usefulLifeYears: defineIntegerInput({
    min: 1,
    max: 50,
    example: 10,
    unitLabel: 'years',
    isHalfWidth: true,
  }),
  salvageValue: defineMoneyInput({ min: 0, max: 1e10, example: 3000, isHalfWidth: true }),
};

const INPUTS = {
  purchasePrice: defineMoneyInput({ min: 1, max: 1e10, example: 30000, isHalfWidth: true }),
  yearsOwned: defineNumberInput({ min: 0, max: 50, example: 5, unitLabel: 'years', isHalfWidth: true }),
  depreciationMethod: defineModeInput({
    modes: {
      decliningBalance: {
        annualRatePercent: definePercentInput({
          min: 0,
          max: 99,
          example: 15,
          labelKey: 'annualLossPercent',
        }),
        firstYearRatePercent: defineOptionalInput(definePercentInput({ min: 0, max: 99, example: 20 })),
      },
      straightLine: USEFUL_LIFE_INPUTS,
      sumOfYearsDigits: USEFUL_LIFE_INPUTS,
    },
  }),
};

function createValueCurve(
  price: Decimal,
  method: ParsedValues<typeof INPUTS>['depreciationMethod'],
): ValueCurve {
  switch (method.id) {
    case 'decliningBalance':
      return createDecliningBalanceCurve(price, method);
    case 'straightLine':
      return createStraightLineCurve(price, method);
    case 'sumOfYearsDigits':
      return createSumOfYearsDigitsCurve(price, method);
  }
}

function createValueChart(getValue: ValueCurve, yearsOwned: Decimal, remainingValue: Decimal): LineChart {
  const chosenPoint = { x: yearsOwned.toNumber(), y: remainingValue.toNumber() };
  const lastYear = Math.max(MIN_CHART_YEARS, Math.ceil(chosenPoint.x) + 1);
  const yearlyPoints = Array.from({ length: lastYear + 1 }, (_, year) => ({
    x: year,
    y: getValue(new Decimal(year)).toNumber(),
  }));
  const points = [...yearlyPoints.filter(({ x }) => x !== chosenPoint.x), chosenPoint].sort(
    (first, second) => first.x - second.x,
  );
  return {
    type: 'lineChart',
    title: createMessage('labels.valueOverTime'),
    xAxis: YEAR_AXIS,
    yAxis: { ...MONEY_AXIS, domain: [0, yearlyPoints[0].y] },
    series: [{ color: 'accent', style: 'area', points }],
    markers: [{ ...chosenPoint, color: 'accent', label: createMoneyOutput(remainingValue) }],
  };
}

export const depreciation = defineCalculator({
  inputs: INPUTS,
  compute({ purchasePrice, yearsOwned, depreciationMethod }) {
    if ('salvageValue' in depreciationMethod && depreciationMethod.salvageValue.greaterThan(purchasePrice)) {
      return createFieldError('salvageValue', 'abovePurchasePrice');
    }

    const getValue = createValueCurve(purchasePrice, depreciationMethod);
    const remainingValue = roundToCents(getValue(yearsOwned));
    const nextYearValue = roundToCents(getValue(yearsOwned.plus(1)));
    const totalDepreciation = purchasePrice.minus(remainingValue);
    const retainedPercent = calculateSharePercent(remainingValue, purchasePrice);
    const parameters = {
      count: yearsOwned.toDecimalPlaces(2).toNumber(),
      years: createNumberOutput(yearsOwned, { maxFractionDigits: 2 }),
      value: createMoneyOutput(remainingValue),
      share: createPercentOutput(retainedPercent, 0),
    };

    return {
      primaryKey: 'remainingValue',
      outputs: {
        remainingValue: parameters.value,
        totalDepreciation: createMoneyOutput(totalDepreciation),
        retainedValuePercent: createPercentOutput(retainedPercent, 1),
        averageAnnualDepreciation: yearsOwned.isZero()
          ? undefined
          : createMoneyOutput(totalDepreciation.dividedBy(yearsOwned)),
        nextYearDepreciation: createMoneyOutput(remainingValue.minus(nextYearValue)),
      },
      summary: createMessage('summary', parameters),
      insight: createMessage('insight', parameters),
      getVisuals: () => [createValueChart(getValue, yearsOwned, remainingValue)],
    };
  },
});

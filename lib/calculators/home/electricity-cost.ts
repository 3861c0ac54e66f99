import { Decimal, ZERO } from '@/lib/numbers/decimal';
import { createMessage, type MoneyOutput, type NumberOutput } from '@/lib/text/display-text';
import { createMoneyOutput, createNumberOutput } from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { Donut, Table } from '../charts';
import { createFieldError, defineCalculator } from '../define-calculator';
import { ELECTRICITY_PRICE_INPUT } from '../formulas/fuel';
import { calculateShare } from '../formulas/shares';
import { DAYS_PER_WEEK, DAYS_PER_YEAR, HOURS_PER_DAY, MONTHS_PER_YEAR } from '../formulas/time-units';
import { defineNumberInput, defineOptionalInput, definePercentInput, defineQuantityInput } from '../inputs';

const DAYS_PER_PERIOD = {
  day: 1,
  month: new Decimal(DAYS_PER_YEAR).dividedBy(MONTHS_PER_YEAR),
  year: DAYS_PER_YEAR,
};
const PERIODS = ['day', 'month', 'year'] as const;

type Period = (typeof PERIODS)[number];

/** `dailyEnergy` is in kilowatt-hours here and below. */
function createEnergyOutput(dailyEnergy: Decimal, period: Period): NumberOutput {
  const energy = dailyEnergy.times(DAYS_PER_PERIOD[period]).toSignificantDigits(20);
  return createNumberOutput(energy, {
    unit: 'kilowatt-hour',
    maxFractionDigits: energy.lessThan(10) ? 3 : 1,
  });
}

function createCostOutput(dailyEnergy: Decimal, price: Decimal, period: Period): MoneyOutput {
  return createMoneyOutput(dailyEnergy.times(DAYS_PER_PERIOD[period]).times(price));
}

function createUsageTable(dailyEnergy: Decimal, price: Decimal): Table {
  return {
    type: 'table',
    headers: ['period', 'energy', 'cost'].map((column) => createMessage(`labels.${column}`)),
    getRows: () =>
      PERIODS.map((period) => ({
        cells: [
          createMessage(`labels.${period}`),
          createEnergyOutput(dailyEnergy, period),
          createCostOutput(dailyEnergy, price, period),
        ],
        isHighlighted: period === 'month',
      })),
  };
}

function createStandbyDonut(runningEnergy: Decimal, standbyEnergy: Decimal): Donut {
  const parts = [
    { labelKey: 'labels.running', color: 'accent', energy: runningEnergy },
    { labelKey: 'labels.standby', color: 'blue', energy: standbyEnergy },
  ] as const;
  return {
    type: 'donut',
    title: createMessage('outputs.monthlyEnergy'),
    slices: parts.map(({ labelKey, color, energy }) => ({
      label: createMessage(labelKey),
      color,
      value: energy.toNumber(),
      valueText: createEnergyOutput(energy, 'month'),
    })),
  };
}

export const electricityCost = defineCalculator({
  inputs: {
    power: defineQuantityInput({ units: ['watt', 'kilowatt'], min: 0.01, max: 1e6, example: 1500 }),
    hoursPerDay: defineNumberInput({ min: 0, max: HOURS_PER_DAY, example: 3, isHalfWidth: true }),
    daysPerWeek: defineNumberInput({ min: 0, max: DAYS_PER_WEEK, example: 7, isHalfWidth: true }),
    pricePerKilowattHour: ELECTRICITY_PRICE_INPUT,
    dutyCyclePercent: defineOptionalInput(definePercentInput({ min: 1, max: 100 })),
    standbyPower: defineOptionalInput(
      defineQuantityInput({ units: ['watt', 'kilowatt'], min: 0, max: 10000 }),
    ),
  },
  compute({ power, hoursPerDay, daysPerWeek, pricePerKilowattHour, dutyCyclePercent, standbyPower = ZERO }) {
    if (standbyPower.greaterThan(power)) return createFieldError('standbyPower', 'standbyAboveRunning');

    const calculateEnergy = (watts: Decimal, hours: Decimal): Decimal =>
      convertQuantity(watts.times(hours), 'watt-hour', 'kilowatt-hour');
    const runningHours = hoursPerDay.times(daysPerWeek).dividedBy(DAYS_PER_WEEK);
    const runningEnergy = calculateEnergy(calculateShare(power, dutyCyclePercent ?? 100), runningHours);
    const standbyEnergy = calculateEnergy(standbyPower, new Decimal(HOURS_PER_DAY).minus(runningHours));
    const dailyEnergy = runningEnergy.plus(standbyEnergy);
    const cost = createCostOutput(dailyEnergy, pricePerKilowattHour, 'month');
    const energy = createEnergyOutput(dailyEnergy, 'month');
    return {
      primaryKey: 'monthlyCost',
      outputs: {
        monthlyCost: { ...cost, unitLabel: 'perMonth' },
        dailyCost: createCostOutput(dailyEnergy, pricePerKilowattHour, 'day'),
        annualCost: createCostOutput(dailyEnergy, pricePerKilowattHour, 'year'),
        monthlyEnergy: energy,
        annualEnergy: createEnergyOutput(dailyEnergy, 'year'),
      },
      summary: createMessage('summary', { energy }),
      detailKeys: [],
      insight: createMessage('insight', { cost, energy }),
      getVisuals: () => [
        createUsageTable(dailyEnergy, pricePerKilowattHour),
        ...(standbyPower.isZero() ? [] : [createStandbyDonut(runningEnergy, standbyEnergy)]),
      ],
    };
  },
});

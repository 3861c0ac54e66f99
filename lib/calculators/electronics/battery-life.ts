import { Decimal, ZERO } from '@/lib/numbers/decimal';
import { createMessage, type NumberOutput } from '@/lib/text/display-text';
import { createDurationOutput, createNumberOutput } from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { ComparisonBars } from '../charts';
import { createFieldError, createNote, defineCalculator, type Calculation } from '../define-calculator';
import { defineModeInput, defineOptionalInput, definePercentInput, defineQuantityInput } from '../inputs';
import { createPrefixedOutput } from './si-prefix';

type Load = { amount: Decimal; unit: 'milliampere' | 'watt' };

const HOURS_PER_YEAR = convertQuantity(1, 'year-common', 'hour');
const LOAD_FACTORS = { halfLoad: 0.5, yourLoad: 1, doubleLoad: 2 };

function createLoadBars(seconds: Decimal, load: Load): ComparisonBars {
  return {
    type: 'comparisonBars',
    bars: Object.entries(LOAD_FACTORS).map(([labelKey, factor]) => ({
      label: createMessage(`labels.${labelKey}`, {
        load: createPrefixedOutput(load.amount.times(factor), load.unit),
      }),
      value: seconds.dividedBy(factor).toNumber(),
      valueText: createDurationOutput(seconds.dividedBy(factor), { format: 'largestUnits' }),
      isHighlighted: factor === 1,
    })),
  };
}

/** `usableCapacity` is in the unit of `load` times hours. */
function calculateRuntime(
  usableCapacity: Decimal,
  load: Load,
  details: Record<string, NumberOutput>,
): Calculation {
  const hours = usableCapacity.dividedBy(load.amount);
  const seconds = convertQuantity(usableCapacity, 'hour', 'second').dividedBy(load.amount);
  return {
    primaryKey: 'runtime',
    outputs: { runtime: createDurationOutput(seconds, { format: 'largestUnits' }), ...details },
    summary: createMessage('labels.averageLoad', { load: createPrefixedOutput(load.amount, load.unit) }),
    notes: hours.greaterThan(HOURS_PER_YEAR) ? [createNote('warning', 'selfDischarge')] : [],
    getVisuals: () => [createLoadBars(seconds, load)],
  };
}

const chargeCapacity = defineQuantityInput({
  units: ['milliampere-hour', 'ampere-hour'],
  min: 0.001,
  max: 1e8,
  example: 2500,
});
const loadPower = defineQuantityInput({
  units: ['watt', 'milliwatt', 'kilowatt'],
  min: 1e-6,
  max: 1e7,
  example: 5,
});
const usableCapacityPercent = definePercentInput({ min: 1, max: 100, example: 85 });

export const batteryLife = defineCalculator({
  inputs: {
    mode: defineModeInput({
      modes: {
        chargeAndCurrent: {
          chargeCapacity,
          loadCurrent: defineQuantityInput({
            units: ['milliampere', 'microampere', 'ampere'],
            min: 1e-6,
            max: 1e7,
            example: 120,
          }),
          usableCapacityPercent,
          activeTimePercent: defineOptionalInput(definePercentInput({ min: 0.0001, max: 100 })),
          sleepCurrent: defineOptionalInput(
            defineQuantityInput({ units: ['microampere', 'milliampere'], min: 0, max: 1e9 }),
          ),
        },
        chargeAndPower: {
          chargeCapacity,
          batteryVoltage: defineQuantityInput({ units: ['volt'], min: 0.1, max: 1500, example: 3.7 }),
          loadPower,
          usableCapacityPercent,
        },
        energyAndPower: {
          energyCapacity: defineQuantityInput({
            units: ['watt-hour', 'kilowatt-hour'],
            min: 0.001,
            max: 1e7,
            example: 60,
          }),
          loadPower,
          usableCapacityPercent,
        },
      },
    }),
  },
  compute({ mode }) {
    const usableShare = mode.usableCapacityPercent.dividedBy(100);
    if (mode.id !== 'chargeAndCurrent') {
      const wattHours =
        mode.id === 'energyAndPower'
          ? mode.energyCapacity
          : convertQuantity(mode.chargeCapacity, 'milliampere-hour', 'ampere-hour').times(
              mode.batteryVoltage,
            );
      const usableEnergy = wattHours.times(usableShare);
      return calculateRuntime(
        usableEnergy,
        { amount: mode.loadPower, unit: 'watt' },
        {
          usableEnergy: createPrefixedOutput(usableEnergy, 'watt-hour'),
        },
      );
    }

    const sleepCurrent = convertQuantity(mode.sleepCurrent ?? ZERO, 'microampere', 'milliampere');
    if (sleepCurrent.greaterThan(mode.loadCurrent)) return createFieldError('sleepCurrent', 'sleepAboveLoad');
    if (sleepCurrent.greaterThan(0) && !mode.activeTimePercent)
      return createFieldError('activeTimePercent', 'activeTimeRequired');

    const activeShare = Decimal.div(mode.activeTimePercent ?? 100, 100);
    const averageCurrent = mode.loadCurrent
      .times(activeShare)
      .plus(sleepCurrent.times(Decimal.sub(1, activeShare)));
    const usableCharge = mode.chargeCapacity.times(usableShare);
    return calculateRuntime(
      usableCharge,
      { amount: averageCurrent, unit: 'milliampere' },
      {
        averageCurrent: createPrefixedOutput(averageCurrent, 'milliampere'),
        usableCharge: createNumberOutput(usableCharge, { unit: 'milliampere-hour', significantDigits: 4 }),
      },
    );
  },
});

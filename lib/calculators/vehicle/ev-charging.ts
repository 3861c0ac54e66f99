import { Decimal, removeRoundingError } from '@/lib/numbers/decimal';
import { createMessage, type NumberOutput } from '@/lib/text/display-text';
import {
  createDurationOutput,
  createMoneyOutput,
  createNumberOutput,
  createPercentOutput,
  createQuantityOutput,
} from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import { createFieldError, createNote, defineCalculator } from '../define-calculator';
import { ELECTRICITY_PRICE_INPUT } from '../formulas/fuel';
import { calculateShare } from '../formulas/shares';
import { defineOptionalInput, definePercentInput, defineQuantityInput } from '../inputs';
import { defineEnergyConsumptionInput } from './shared-inputs';

const TAPER_START_PERCENT = 80;
/** Above TAPER_START_PERCENT, a battery takes at most this share of its capacity an hour. */
const TAPER_C_RATE = 0.5;
const MAX_HOME_KILOWATTS = 22;
const POWER_OPTIONS = { units: ['kilowatt', 'watt'], min: 0.05, max: 1000 } as const;
const COMMON_CHARGER_KILOWATTS = ['2.3', '7.4', '11', '22', '50', '150'];

type Charge = { capacity: Decimal; startPercent: Decimal; targetPercent: Decimal };

function calculateEnergy({ capacity, startPercent, targetPercent }: Charge): Decimal {
  return calculateShare(capacity, Decimal.max(targetPercent.minus(startPercent), 0));
}

function calculateChargingSeconds(charge: Charge, batteryKilowatts: Decimal): Decimal {
  const fastEnergy = calculateEnergy({
    ...charge,
    targetPercent: Decimal.min(charge.targetPercent, TAPER_START_PERCENT),
  });
  const slowEnergy = calculateEnergy(charge).minus(fastEnergy);
  const slowKilowatts = Decimal.min(batteryKilowatts, charge.capacity.times(TAPER_C_RATE));
  const hours = fastEnergy.dividedBy(batteryKilowatts).plus(slowEnergy.dividedBy(slowKilowatts));
  return removeRoundingError(convertQuantity(hours, 'hour', 'second')).round();
}

function createEnergyOutput(kilowattHours: Decimal): NumberOutput {
  return createNumberOutput(removeRoundingError(kilowattHours), {
    unit: 'kilowatt-hour',
    maxFractionDigits: 2,
  });
}

export const evCharging = defineCalculator({
  inputs: {
    batteryCapacity: defineQuantityInput({ units: ['kilowatt-hour'], min: 0.1, max: 1000, example: 60 }),
    startChargePercent: definePercentInput({ min: 0, max: 100, example: 20, isHalfWidth: true }),
    targetChargePercent: definePercentInput({ min: 0, max: 100, example: 80, isHalfWidth: true }),
    chargerPower: defineQuantityInput({
      ...POWER_OPTIONS,
      example: 11,
      shortcuts: COMMON_CHARGER_KILOWATTS.map((value) => ({ value: { value, unit: 'kilowatt' } })),
    }),
    efficiencyPercent: definePercentInput({ min: 50, max: 100, example: 90, isHalfWidth: true }),
    pricePerKilowattHour: defineOptionalInput({ ...ELECTRICITY_PRICE_INPUT, isHalfWidth: true }),
    vehicleMaxPower: defineOptionalInput(defineQuantityInput(POWER_OPTIONS)),
    energyConsumption: defineOptionalInput(defineEnergyConsumptionInput()),
  },
  compute(values, { getUnit }) {
    const { startChargePercent: startPercent, targetChargePercent: targetPercent } = values;
    const { chargerPower, vehicleMaxPower = chargerPower, pricePerKilowattHour, energyConsumption } = values;
    if (targetPercent.lte(startPercent))
      return createFieldError('targetChargePercent', 'targetNotAboveStart');

    const charge = { capacity: values.batteryCapacity, startPercent, targetPercent };
    const efficiency = values.efficiencyPercent.dividedBy(100);
    const kilowatts = Decimal.min(chargerPower, vehicleMaxPower);
    const isBestCase = kilowatts.greaterThan(MAX_HOME_KILOWATTS);
    const energyAdded = calculateEnergy(charge);
    const gridEnergy = energyAdded.dividedBy(efficiency);
    const time = createDurationOutput(calculateChargingSeconds(charge, kilowatts.times(efficiency)), {
      format: 'hoursMinutes',
    });
    const cost = pricePerKilowattHour && createMoneyOutput(gridEnergy.times(pricePerKilowattHour));
    const power = createNumberOutput(kilowatts, { unit: 'kilowatt', maxFractionDigits: 2 });
    const levels = {
      start: createPercentOutput(startPercent, 1),
      target: createPercentOutput(targetPercent, 1),
    };
    const notes = [
      vehicleMaxPower.lessThan(chargerPower) && createNote('info', 'vehicleIsLimit', { power }),
      isBestCase && createNote('info', 'bestCase'),
    ];

    return {
      primaryKey: 'chargingTime',
      outputs: {
        chargingTime: time,
        energyAdded: createEnergyOutput(energyAdded),
        gridEnergy: createEnergyOutput(gridEnergy),
        chargingCost: cost,
        rangeAdded:
          energyConsumption &&
          createQuantityOutput(removeRoundingError(energyAdded.times(100).dividedBy(energyConsumption)), {
            unit: 'kilometer',
            displayUnit: getUnit('energyConsumption') === 'mile-per-kilowatt-hour' ? 'mile' : 'kilometer',
            fractionDigits: 0,
          }),
      },
      summary: createMessage(isBestCase ? 'summaryBestCase' : 'summary', { ...levels, power }),
      detailKeys: ['gridEnergy', 'chargingCost', 'rangeAdded'],
      notes: notes.filter((note) => note !== false),
      insight: cost
        ? createMessage('insightWithCost', { ...levels, time, cost })
        : createMessage('insight', { ...levels, time }),
      getVisuals: () => [
        {
          type: 'batteryCharge',
          startPercent: startPercent.toNumber(),
          targetPercent: targetPercent.toNumber(),
          startText: levels.start,
          addedText: createMessage('labels.addedCharge', {
            percent: createPercentOutput(targetPercent.minus(startPercent), 1),
            energy: createEnergyOutput(energyAdded),
          }),
        },
      ],
    };
  },
});

import { removeRoundingError, type Decimal } from '@/lib/numbers/decimal';
import { createMessage, type NumberOutput } from '@/lib/text/display-text';
import { createMoneyOutput, createNumberOutput, createQuantityOutput } from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { UnitId } from '@/lib/units/unit-table';
import type { Table } from '../charts';
import { createFieldError, defineCalculator } from '../define-calculator';
import { defineModeInput, defineMoneyInput, defineOptionalInput, defineQuantityInput } from '../inputs';
import type { MeasurementSystem } from '../inputs/input';

type EconomyKey = 'fuelConsumption' | 'kilometersPerLiter' | 'milesPerUsGallon' | 'milesPerImperialGallon';
type EconomyOutputs = Record<EconomyKey, NumberOutput>;

const DISTANCE_UNITS = { units: ['kilometer', 'mile'], usUnit: 'mile' } as const;
const ODOMETER_OPTIONS = { ...DISTANCE_UNITS, min: 0, max: 1e7 };

function createEconomyOutputs(kilometers: Decimal, liters: Decimal): EconomyOutputs {
  const miles = convertQuantity(kilometers, 'kilometer', 'mile');
  const createRatio = (dividend: Decimal, divisor: Decimal, suffix: { unit?: UnitId; unitLabel?: string }) =>
    createNumberOutput(removeRoundingError(dividend.dividedBy(divisor)), { ...suffix, fractionDigits: 1 });
  return {
    fuelConsumption: createRatio(liters.times(100), kilometers, { unit: 'liter-per-100-kilometer' }),
    kilometersPerLiter: createRatio(kilometers, liters, { unit: 'kilometer-per-liter' }),
    milesPerUsGallon: createRatio(miles, convertQuantity(liters, 'liter', 'gallon'), { unitLabel: 'usMpg' }),
    milesPerImperialGallon: createRatio(miles, convertQuantity(liters, 'liter', 'gallon-imperial'), {
      unitLabel: 'imperialMpg',
    }),
  };
}

/** Miles with liters is the British way, where economy is quoted in imperial mpg. */
function selectEconomyKey(distanceUnit: UnitId, volumeUnit: UnitId, system: MeasurementSystem): EconomyKey {
  if (distanceUnit !== 'mile') return 'fuelConsumption';
  const usesUsGallons = volumeUnit === 'gallon' || (volumeUnit === 'liter' && system === 'us');
  return usesUsGallons ? 'milesPerUsGallon' : 'milesPerImperialGallon';
}

function createEconomyTable(economy: EconomyOutputs, displayedKey: EconomyKey): Table {
  return {
    type: 'table',
    title: createMessage('labels.allUnits'),
    getRows: () =>
      Object.entries(economy).map(([key, output]) => ({
        cells: [createMessage(`labels.${key}`), output],
        isHighlighted: key === displayedKey,
      })),
  };
}

export const fuelEconomy = defineCalculator({
  inputs: {
    distanceMode: defineModeInput({
      modes: {
        tripDistance: {
          distance: defineQuantityInput({
            ...DISTANCE_UNITS,
            min: 0.1,
            max: 1e6,
            example: 600,
            usExample: 370,
          }),
        },
        odometer: {
          startOdometer: defineQuantityInput({ ...ODOMETER_OPTIONS, example: 42000, usExample: 26000 }),
          endOdometer: defineQuantityInput({ ...ODOMETER_OPTIONS, example: 42600, usExample: 26370 }),
        },
      },
    }),
    fuelVolume: defineQuantityInput({
      units: ['liter', 'gallon', 'gallon-imperial'],
      min: 0.01,
      max: 100_000,
      example: 42,
      usUnit: 'gallon',
      usExample: 11,
    }),
    fuelCost: defineOptionalInput(defineMoneyInput({ min: 0, max: 1e9 })),
  },
  compute({ distanceMode, fuelVolume, fuelCost }, { getUnit, measurementSystem }) {
    const isOdometer = distanceMode.id === 'odometer';
    const kilometers = isOdometer
      ? distanceMode.endOdometer.minus(distanceMode.startOdometer)
      : distanceMode.distance;
    if (removeRoundingError(kilometers).lte(0)) return createFieldError('endOdometer', 'endNotAboveStart');

    const distanceUnit = getUnit(isOdometer ? 'endOdometer' : 'distance');
    const volumeUnit = getUnit('fuelVolume');
    const economy = createEconomyOutputs(kilometers, fuelVolume);
    const displayedKey = selectEconomyKey(distanceUnit, volumeUnit, measurementSystem);
    const isMetric = displayedKey === 'fuelConsumption';
    const createCostPer100 = (unit: UnitId) =>
      fuelCost &&
      createMoneyOutput(fuelCost.times(100).dividedBy(convertQuantity(kilometers, 'kilometer', unit)));

    return {
      primaryKey: 'fuelConsumption',
      outputs: {
        ...economy,
        fuelConsumption: {
          ...economy.fuelConsumption,
          display: isMetric ? undefined : economy[displayedKey],
        },
        costPer100Kilometers: createCostPer100('kilometer'),
        costPer100Miles: createCostPer100('mile'),
      },
      summary: createMessage('summary', {
        distance: createQuantityOutput(kilometers, {
          unit: 'kilometer',
          displayUnit: distanceUnit,
          maxFractionDigits: 1,
        }),
        fuel: createQuantityOutput(fuelVolume, {
          unit: 'liter',
          displayUnit: volumeUnit,
          maxFractionDigits: 2,
        }),
      }),
      detailKeys: ['costPer100Kilometers', 'costPer100Miles'],
      insight: createMessage('insight', {
        economy: economy[displayedKey],
        equivalent: isMetric ? economy.milesPerUsGallon : economy.fuelConsumption,
      }),
      getVisuals: () => [createEconomyTable(economy, displayedKey)],
    };
  },
});

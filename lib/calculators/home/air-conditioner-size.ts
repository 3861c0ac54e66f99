import { Decimal, removeRoundingError } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createIntegerOutput, createNumberOutput } from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { BarChart } from '../charts';
import { defineCalculator } from '../define-calculator';
import {
  defineChoiceInput,
  defineIntegerInput,
  defineOptionalInput,
  defineQuantityInput,
  defineToggleInput,
} from '../inputs';
import { createAreaOutput } from './measurements';

/** The unit of every capacity in this module. */
const CAPACITY_UNIT = 'british-thermal-unit-it-per-hour';
const CAPACITY_BANDS = [
  { maxSquareFeet: 150, capacity: 5000 },
  { maxSquareFeet: 250, capacity: 6000 },
  { maxSquareFeet: 300, capacity: 7000 },
  { maxSquareFeet: 350, capacity: 8000 },
  { maxSquareFeet: 400, capacity: 9000 },
  { maxSquareFeet: 450, capacity: 10000 },
  { maxSquareFeet: 550, capacity: 12000 },
  { maxSquareFeet: 700, capacity: 14000 },
  { maxSquareFeet: 1000, capacity: 18000 },
  { maxSquareFeet: 1200, capacity: 21000 },
  { maxSquareFeet: 1400, capacity: 23000 },
  { maxSquareFeet: 1500, capacity: 24000 },
  { maxSquareFeet: 2000, capacity: 30000 },
];
const LARGEST_BASE_CAPACITY = 34000;
const STANDARD_CEILING_FEET = 8;
const SUN_ADJUSTMENT_RATES = { shaded: -0.1, average: 0, sunny: 0.1 };
const INCLUDED_OCCUPANT_COUNT = 2;
const CAPACITY_PER_OCCUPANT = 600;
const KITCHEN_CAPACITY = 4000;

function findBaseCapacity(squareMeters: Decimal): Decimal {
  const squareFeet = removeRoundingError(convertQuantity(squareMeters, 'square-meter', 'square-foot'));
  const band = CAPACITY_BANDS.find(({ maxSquareFeet }) => squareFeet.lte(maxSquareFeet));
  return new Decimal(band?.capacity ?? LARGEST_BASE_CAPACITY);
}

function calculateCeilingFactor(meters: Decimal | undefined): Decimal | number {
  return meters
    ? Decimal.max(1, convertQuantity(meters, 'meter', 'foot').dividedBy(STANDARD_CEILING_FEET))
    : 1;
}

function createCapacityChart(base: Decimal, adjustments: Record<string, Decimal>): BarChart {
  return {
    type: 'barChart',
    title: createMessage('labels.breakdown'),
    bars: [
      { label: createMessage('labels.room'), value: base.toNumber(), valueText: createIntegerOutput(base) },
      ...Object.entries(adjustments).map(([labelKey, adjustment]) => ({
        label: createMessage(`labels.${labelKey}`),
        color: 'blue' as const,
        value: adjustment.toNumber(),
        valueText: createIntegerOutput(adjustment, { isSigned: true }),
      })),
    ],
  };
}

export const airConditionerSize = defineCalculator({
  inputs: {
    floorArea: defineQuantityInput({
      units: ['square-meter', 'square-foot'],
      min: 3,
      max: 232.26,
      example: 25,
      usUnit: 'square-foot',
      usExample: 270,
    }),
    sunExposure: defineChoiceInput({ options: ['shaded', 'average', 'sunny'], example: 'average' }),
    occupantCount: defineIntegerInput({ min: 1, max: 50, example: 2 }),
    isKitchen: defineToggleInput(),
    ceilingHeight: defineOptionalInput(
      defineQuantityInput({ units: ['meter', 'foot'], min: 2, max: 6, usUnit: 'foot' }),
    ),
  },
  compute({ floorArea, sunExposure, occupantCount, isKitchen, ceilingHeight }, { getUnit }) {
    const base = findBaseCapacity(floorArea);
    const roomCapacity = base.times(calculateCeilingFactor(ceilingHeight));
    const adjustments = {
      ceiling: roomCapacity.minus(base),
      sun: roomCapacity.times(SUN_ADJUSTMENT_RATES[sunExposure]),
      people: Decimal.max(0, occupantCount - INCLUDED_OCCUPANT_COUNT).times(CAPACITY_PER_OCCUPANT),
      kitchen: new Decimal(isKitchen ? KITCHEN_CAPACITY : 0),
    };
    const capacity = removeRoundingError(Decimal.sum(base, ...Object.values(adjustments))).round();
    const parameters = {
      capacity: createIntegerOutput(capacity, { unit: CAPACITY_UNIT }),
      kilowatts: createNumberOutput(convertQuantity(capacity, CAPACITY_UNIT, 'kilowatt'), {
        unit: 'kilowatt',
        maxFractionDigits: 2,
      }),
      area: createAreaOutput(floorArea, getUnit('floorArea')),
    };
    return {
      primaryKey: 'capacityBtuPerHour',
      outputs: {
        capacityBtuPerHour: parameters.capacity,
        capacityKilowatts: parameters.kilowatts,
        capacityTons: createNumberOutput(convertQuantity(capacity, CAPACITY_UNIT, 'ton-refrigeration'), {
          maxFractionDigits: 2,
        }),
        baseCapacityBtuPerHour: createIntegerOutput(base, { unit: CAPACITY_UNIT }),
      },
      summary: createMessage('summary', parameters),
      cardDetail: parameters.kilowatts,
      detailKeys: ['capacityKilowatts', 'capacityTons'],
      insight: createMessage('insight', parameters),
      getVisuals: () => [createCapacityChart(base, adjustments)],
    };
  },
});

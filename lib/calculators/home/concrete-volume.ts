import { removeRoundingError, type Decimal } from '@/lib/numbers/decimal';
import { createMessage, type NumberOutput } from '@/lib/text/display-text';
import { createIntegerOutput, createMoneyOutput, createQuantityOutput } from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { UnitId } from '@/lib/units/unit-table';
import type { Table } from '../charts';
import { createNote, defineCalculator, type ComputeContext } from '../define-calculator';
import { increaseByPercent } from '../formulas/shares';
import {
  defineIntegerInput,
  defineModeInput,
  defineMoneyInput,
  defineOptionalInput,
  definePercentInput,
  defineQuantityInput,
} from '../inputs';
import type { ModeValue } from '../inputs/choice-input';
import { createCylinderSketch, createStepsSketch } from './concrete-sketches';
import type { ScaleDrawing } from './diagrams';
import {
  calculateCircleArea,
  convertCentimetersToMeters,
  countPieces,
  createLabeledLength,
  defineLengthInput,
  isUsUnit,
} from './measurements';

const CUBIC_FEET_PER_POUND = '0.0075';
const KILOGRAMS_PER_CUBIC_METER = 2400;
const READY_MIX_CUBIC_METERS = 1;
const VOLUME_UNITS = ['cubic-meter', 'cubic-yard', 'cubic-foot'] as const;
const SECTION_SIZE = { units: ['centimeter', 'meter', 'inch', 'foot'], usUnit: 'inch' } as const;
const STEP_SIZE = { units: ['centimeter', 'inch'], usUnit: 'inch', isHalfWidth: true } as const;

const width = defineLengthInput({ min: 0.01, max: 500, example: 2, usExample: 6 });
const SHAPE_INPUTS = {
  slab: {
    length: defineLengthInput({ min: 0.01, max: 500, example: 3, usExample: 10 }),
    width,
    thickness: defineQuantityInput({ ...SECTION_SIZE, min: 0.5, max: 1000, example: 10, usExample: 4 }),
  },
  cylinder: {
    diameter: defineQuantityInput({
      ...SECTION_SIZE,
      min: 1,
      max: 5000,
      example: 30,
      usExample: 12,
    }),
    height: defineQuantityInput({
      ...SECTION_SIZE,
      min: 1,
      max: 5000,
      example: 80,
      usExample: 32,
    }),
  },
  stairs: {
    width,
    stepCount: defineIntegerInput({ min: 1, max: 50, example: 3 }),
    stepRise: defineQuantityInput({ ...STEP_SIZE, min: 5, max: 50, example: 17, usExample: 7 }),
    stepRun: defineQuantityInput({ ...STEP_SIZE, min: 10, max: 200, example: 28, usExample: 11 }),
  },
};

type Shape = ModeValue<typeof SHAPE_INPUTS>;

function calculatePieceVolume(shape: Shape): Decimal {
  switch (shape.id) {
    case 'slab':
      return shape.length.times(shape.width).times(convertCentimetersToMeters(shape.thickness));
    case 'cylinder': {
      const baseArea = calculateCircleArea(convertCentimetersToMeters(shape.diameter));
      return baseArea.times(convertCentimetersToMeters(shape.height));
    }
    case 'stairs': {
      const stepArea = convertCentimetersToMeters(shape.stepRise).times(
        convertCentimetersToMeters(shape.stepRun),
      );
      return shape.width.times(stepArea).times((shape.stepCount * (shape.stepCount + 1)) / 2);
    }
  }
}

function drawShape(shape: Shape, getUnit: ComputeContext['getUnit']): ScaleDrawing {
  const labelMeters = (meters: Decimal, path: string) => createLabeledLength(meters, getUnit(path));
  const labelCentimeters = (centimeters: Decimal, path: string) =>
    labelMeters(convertCentimetersToMeters(centimeters), path);
  switch (shape.id) {
    case 'slab':
      return createStepsSketch({
        count: 1,
        run: labelMeters(shape.length, 'length'),
        rise: labelCentimeters(shape.thickness, 'thickness'),
        width: labelMeters(shape.width, 'width'),
      });
    case 'cylinder':
      return createCylinderSketch(
        labelCentimeters(shape.diameter, 'diameter'),
        labelCentimeters(shape.height, 'height'),
      );
    case 'stairs':
      return createStepsSketch({
        count: shape.stepCount,
        run: labelCentimeters(shape.stepRun, 'stepRun'),
        rise: labelCentimeters(shape.stepRise, 'stepRise'),
        width: labelMeters(shape.width, 'width'),
      });
  }
}

function createVolumeOutput(cubicMeters: Decimal, displayUnit: UnitId): NumberOutput {
  return createQuantityOutput(cubicMeters, { unit: 'cubic-meter', displayUnit, significantDigits: 3 });
}

function createVolumeTable(cubicMeters: Decimal): Table {
  return {
    type: 'table',
    title: createMessage('labels.otherUnits'),
    isCollapsible: true,
    getRows: () =>
      VOLUME_UNITS.map((unit) => ({
        cells: [createMessage(`units:names.${unit}`), createVolumeOutput(cubicMeters, unit)],
      })),
  };
}

export const concreteVolume = defineCalculator({
  inputs: {
    shape: defineModeInput({ modes: SHAPE_INPUTS }),
    wastePercent: definePercentInput({ min: 0, max: 50, example: 10, isHalfWidth: true }),
    bagWeight: defineQuantityInput({
      units: ['kilogram', 'pound'],
      min: 1,
      max: 1500,
      example: 25,
      usUnit: 'pound',
      usExample: 80,
      isHalfWidth: true,
    }),
    pieceCount: defineOptionalInput(defineIntegerInput({ min: 1, max: 1000 })),
    pricePerBag: defineOptionalInput(defineMoneyInput({ min: 0, max: 1e9 })),
  },
  compute({ shape, wastePercent, bagWeight, pieceCount = 1, pricePerBag }, { getUnit }) {
    const netVolume = calculatePieceVolume(shape).times(pieceCount);
    const orderVolume = increaseByPercent(netVolume, wastePercent);
    const bagCubicFeet = convertQuantity(bagWeight, 'kilogram', 'pound').times(CUBIC_FEET_PER_POUND);
    const bagCount = countPieces(orderVolume, convertQuantity(bagCubicFeet, 'cubic-foot', 'cubic-meter'));
    const volumeUnit = isUsUnit(getUnit(shape.id === 'cylinder' ? 'diameter' : 'width'))
      ? 'cubic-yard'
      : 'cubic-meter';
    const weightFormat = {
      unit: 'kilogram',
      displayUnit: getUnit('bagWeight'),
      significantDigits: 3,
    } as const;
    const volume = createVolumeOutput(orderVolume, volumeUnit);
    const bags = createIntegerOutput(bagCount, { unitLabel: 'bags' });
    return {
      primaryKey: 'orderVolume',
      outputs: {
        orderVolume: volume,
        netVolume: createVolumeOutput(netVolume, volumeUnit),
        bagCount: createIntegerOutput(bagCount),
        concreteWeight: createQuantityOutput(netVolume.times(KILOGRAMS_PER_CUBIC_METER), weightFormat),
        totalCost: pricePerBag && createMoneyOutput(pricePerBag.times(bagCount)),
      },
      summary: createMessage('summary', { bags, bagWeight: createQuantityOutput(bagWeight, weightFormat) }),
      cardDetail: bags,
      detailKeys: ['netVolume', 'concreteWeight', 'totalCost'],
      notes: removeRoundingError(orderVolume).greaterThan(READY_MIX_CUBIC_METERS)
        ? [createNote('info', 'readyMix')]
        : [],
      insight: createMessage('insight', { volume, bags }),
      getVisuals: () => [drawShape(shape, getUnit), createVolumeTable(orderVolume)],
    };
  },
});

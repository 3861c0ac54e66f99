import { Decimal, removeRoundingError } from '@/lib/numbers/decimal';
import { createMessage, type NumberOutput } from '@/lib/text/display-text';
import { createIntegerOutput, createMoneyOutput, createQuantityOutput } from '@/lib/text/outputs';
import { createFieldError, createNote, defineCalculator } from '../define-calculator';
import {
  defineIntegerInput,
  defineModeInput,
  defineMoneyInput,
  defineOptionalInput,
  defineQuantityInput,
  defineToggleInput,
} from '../inputs';
import type { ParsedValues } from '../inputs/input';
import { countPieces, createAreaOutput } from './measurements';

const DOOR_SQUARE_METERS = new Decimal('1.9');
const WINDOW_SQUARE_METERS = new Decimal('1.4');
const ROOM_LENGTH = { isHalfWidth: true, units: ['meter', 'foot'], usUnit: 'foot', min: 0.1 } as const;

const ROOM_INPUTS = {
  roomLength: defineQuantityInput({ ...ROOM_LENGTH, max: 200, example: 5, usExample: 16 }),
  roomWidth: defineQuantityInput({ ...ROOM_LENGTH, max: 200, example: 4, usExample: 13 }),
  wallHeight: defineQuantityInput({ ...ROOM_LENGTH, max: 30, example: 2.5, usExample: 8 }),
  doorCount: defineIntegerInput({ min: 0, max: 50, example: 1, isHalfWidth: true }),
  windowCount: defineIntegerInput({ min: 0, max: 50, example: 2, isHalfWidth: true }),
  includeCeiling: defineToggleInput(),
};

type Room = ParsedValues<typeof ROOM_INPUTS>;

function calculateWallArea({ roomLength, roomWidth, wallHeight, doorCount, windowCount }: Room): Decimal {
  const openingArea = DOOR_SQUARE_METERS.times(doorCount).plus(WINDOW_SQUARE_METERS.times(windowCount));
  return roomLength.plus(roomWidth).times(2).times(wallHeight).minus(openingArea);
}

function calculatePaintableArea(room: Room): Decimal {
  return calculateWallArea(room).plus(room.includeCeiling ? room.roomLength.times(room.roomWidth) : 0);
}

export const paintCoverage = defineCalculator({
  inputs: {
    areaMode: defineModeInput({
      modes: {
        roomDimensions: ROOM_INPUTS,
        knownArea: {
          surfaceArea: defineQuantityInput({
            units: ['square-meter', 'square-foot'],
            min: 0.1,
            max: 100000,
            example: 40,
            usUnit: 'square-foot',
            usExample: 400,
          }),
        },
      },
    }),
    coatCount: defineIntegerInput({ min: 1, max: 10, example: 2 }),
    coverageRate: defineQuantityInput({
      units: ['square-meter-per-liter', 'square-foot-per-gallon'],
      min: 0.5,
      max: 30,
      example: 10,
      usUnit: 'square-foot-per-gallon',
      usExample: 350,
    }),
    canVolume: defineQuantityInput({
      units: ['liter', 'gallon', 'quart'],
      min: 0.1,
      max: 250,
      example: 2.5,
      usUnit: 'gallon',
      usExample: 1,
    }),
    pricePerCan: defineOptionalInput(defineMoneyInput({ min: 0, max: 1e9 })),
  },
  compute({ areaMode, coatCount, coverageRate, canVolume, pricePerCan }, { getUnit }) {
    const isRoom = areaMode.id === 'roomDimensions';
    if (isRoom && removeRoundingError(calculateWallArea(areaMode)).lte(0)) {
      return createFieldError(areaMode.windowCount > 0 ? 'windowCount' : 'doorCount', 'noWallArea');
    }

    const area = isRoom ? calculatePaintableArea(areaMode) : areaMode.surfaceArea;
    const volume = area.times(coatCount).dividedBy(coverageRate);
    const canCount = Decimal.max(1, countPieces(volume, canVolume));
    const remainingVolume = Decimal.max(0, removeRoundingError(canCount.times(canVolume).minus(volume)));
    const areaUnit = getUnit(isRoom ? 'roomLength' : 'surfaceArea');
    const createVolumeOutput = (liters: Decimal): NumberOutput =>
      createQuantityOutput(liters, {
        unit: 'liter',
        displayUnit: getUnit('canVolume'),
        maxFractionDigits: 2,
      });
    const cans = createIntegerOutput(canCount, { unitLabel: 'cans' });
    const summary = createMessage('summary', { cans, canSize: createVolumeOutput(canVolume) });
    const openingSizes = {
      door: createAreaOutput(DOOR_SQUARE_METERS, areaUnit),
      window: createAreaOutput(WINDOW_SQUARE_METERS, areaUnit),
    };

    return {
      primaryKey: 'paintVolume',
      outputs: {
        paintVolume: createVolumeOutput(volume),
        paintableArea: createAreaOutput(area, areaUnit),
        canCount: createIntegerOutput(canCount),
        remainingVolume: createVolumeOutput(remainingVolume),
        totalCost: pricePerCan && createMoneyOutput(pricePerCan.times(canCount)),
      },
      summary,
      cardDetail: summary,
      detailKeys: ['paintableArea', 'totalCost'],
      notes: isRoom ? [createNote('info', 'openingSizes', openingSizes)] : [],
      insight: createMessage('insight', { cans, volume: createVolumeOutput(volume) }),
      getVisuals: () => [
        {
          type: 'paintCans',
          title: createMessage('outputs.canCount'),
          canCount: canCount.toNumber(),
          lastCanShare: 1 - remainingVolume.dividedBy(canVolume).toNumber(),
          caption: createMessage('labels.remainingPaint', { volume: createVolumeOutput(remainingVolume) }),
        },
      ],
    };
  },
});

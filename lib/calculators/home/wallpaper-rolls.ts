import { Decimal, removeRoundingError } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createIntegerOutput, createMoneyOutput } from '@/lib/text/outputs';
import type { UnitId } from '@/lib/units/unit-table';
import { createFieldError, defineCalculator } from '../define-calculator';
import { defineModeInput, defineMoneyInput, defineOptionalInput, defineQuantityInput } from '../inputs';
import type { ModeValue } from '../inputs/choice-input';
import type { ScaleDrawing } from './diagrams';
import { createDimension, createPoints, createRectangle } from './drawing-geometry';
import {
  convertCentimetersToMeters,
  countPieces,
  createLengthOutput,
  defineLengthInput,
} from './measurements';

/** The drawn roll's length ÷ its height; only its length is to scale. */
const ROLL_ASPECT_RATIO = 6;

const patternRepeat = defineQuantityInput({
  units: ['centimeter', 'inch'],
  min: 0.5,
  max: 300,
  example: 32,
  usUnit: 'inch',
  usExample: 12,
});
const PATTERN_INPUTS = { freeMatch: {}, straightMatch: { patternRepeat }, halfDropMatch: { patternRepeat } };

function calculateStripLength(minLength: Decimal, pattern: ModeValue<typeof PATTERN_INPUTS>): Decimal {
  if (pattern.id === 'freeMatch') return minLength;
  const repeat = convertCentimetersToMeters(pattern.patternRepeat);
  return repeat.times(countPieces(minLength, repeat).plus(pattern.id === 'halfDropMatch' ? 0.5 : 0));
}

function createRollDrawing(
  rollLength: Decimal,
  stripLength: Decimal,
  stripsPerRoll: number,
  unit: UnitId,
): ScaleDrawing {
  const offcutLength = Decimal.max(0, rollLength.minus(stripLength.times(stripsPerRoll)));
  const [right, strip] = [rollLength.toNumber(), stripLength.toNumber()];
  const top = right / ROLL_ASPECT_RATIO;
  const usedRight = strip * stripsPerRoll;
  const jointOffsets = Array.from({ length: stripsPerRoll - 1 }, (_, index) => (index + 1) * strip);
  return {
    type: 'scaleDrawing',
    title: createMessage('labels.oneRoll'),
    faces: [
      {
        points: createPoints([usedRight, 0], [right, 0], [right, top], [usedRight, top]),
        shade: 'medium',
        color: 'gray',
      },
      { points: createRectangle(usedRight, top), shade: 'dark' },
    ],
    dividers: jointOffsets.map((x) => ({ start: { x, y: 0 }, end: { x, y: top } })),
    dimensions: [
      createDimension('top', createLengthOutput(stripLength, unit), [0, top], [strip, top]),
      createDimension('bottom', createLengthOutput(rollLength, unit), [0, 0], [right, 0]),
    ],
    legend: [
      { color: 'accent', label: createIntegerOutput(stripsPerRoll, { unitLabel: 'strips' }) },
      {
        color: 'gray',
        label: createMessage('labels.offcut', { length: createLengthOutput(offcutLength, unit) }),
      },
    ],
  };
}

export const wallpaperRolls = defineCalculator({
  inputs: {
    totalWallWidth: defineLengthInput({ min: 0.1, max: 500, example: 14, usExample: 46, isHalfWidth: false }),
    wallHeight: defineLengthInput({ min: 0.1, max: 20, example: 2.4, usExample: 8 }),
    rollWidth: defineQuantityInput({
      isHalfWidth: true,
      units: ['centimeter', 'meter', 'inch'],
      min: 10,
      max: 300,
      example: 53,
      usUnit: 'inch',
      usExample: 20.5,
    }),
    rollLength: defineQuantityInput({
      isHalfWidth: true,
      units: ['meter', 'foot'],
      min: 1,
      max: 100,
      example: 10.05,
      usUnit: 'foot',
      usExample: 33,
    }),
    patternMatch: defineModeInput({ modes: PATTERN_INPUTS }),
    trimAllowance: defineQuantityInput({
      units: ['centimeter', 'inch'],
      min: 0,
      max: 50,
      example: 10,
      usUnit: 'inch',
      usExample: 4,
    }),
    pricePerRoll: defineOptionalInput(defineMoneyInput({ min: 0, max: 1e9 })),
  },
  compute(
    { totalWallWidth, wallHeight, rollWidth, rollLength, patternMatch, trimAllowance, pricePerRoll },
    { getUnit },
  ) {
    const unit = getUnit('wallHeight');
    const stripLength = calculateStripLength(
      wallHeight.plus(convertCentimetersToMeters(trimAllowance)),
      patternMatch,
    );
    const length = createLengthOutput(stripLength, unit);
    const stripsPerRoll = removeRoundingError(rollLength.dividedBy(stripLength)).floor().toNumber();
    if (stripsPerRoll === 0) return createFieldError('rollLength', 'rollTooShort', { length });

    const stripCount = countPieces(totalWallWidth, convertCentimetersToMeters(rollWidth));
    const rollCount = countPieces(stripCount, stripsPerRoll);
    const rolls = createIntegerOutput(rollCount, { unitLabel: 'rolls' });
    const strips = createIntegerOutput(stripCount, { unitLabel: 'strips' });
    return {
      primaryKey: 'rollCount',
      outputs: {
        rollCount: rolls,
        stripCount: createIntegerOutput(stripCount),
        stripsPerRoll: createIntegerOutput(stripsPerRoll),
        stripLength: length,
        totalCost: pricePerRoll && createMoneyOutput(pricePerRoll.times(rollCount)),
      },
      summary: createMessage('summary', { strips, length }),
      detailKeys: ['totalCost'],
      insight: createMessage('insight', { rolls, strips, length }),
      getVisuals: () => [createRollDrawing(rollLength, stripLength, stripsPerRoll, unit)],
    };
  },
});

import { removeRoundingError, type Decimal } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createQuantityOutput } from '@/lib/text/outputs';
import { createFieldError, defineCalculator, type ComputeContext } from '../define-calculator';
import { increaseByPercent } from '../formulas/shares';
import { defineModeInput, defineOptionalInput, definePercentInput } from '../inputs';
import type { ModeValue } from '../inputs/choice-input';
import type { ScaleDrawing } from './diagrams';
import { createCirclePlan, createLShapePlan, createRectanglePlan, createTrianglePlan } from './floor-plans';
import {
  calculateCircleArea,
  createAreaOutput,
  createLabeledLength,
  createLengthOutput,
  defineLengthInput,
  isUsUnit,
  PI,
} from './measurements';

const SIDE_INPUTS = {
  length: defineLengthInput({ min: 0.1, max: 1000, example: 5, usExample: 16 }),
  width: defineLengthInput({ min: 0.1, max: 1000, example: 4, usExample: 13 }),
};

const SHAPE_INPUTS = {
  rectangle: SIDE_INPUTS,
  lShape: {
    ...SIDE_INPUTS,
    cutoutLength: defineLengthInput({ min: 0.01, max: 1000, example: 2, usExample: 6 }),
    cutoutWidth: defineLengthInput({ min: 0.01, max: 1000, example: 1.5, usExample: 5 }),
  },
  rightTriangle: SIDE_INPUTS,
  circle: { diameter: defineLengthInput({ min: 0.1, max: 1000, example: 4, usExample: 13 }) },
};

type Shape = ModeValue<typeof SHAPE_INPUTS>;

function measureShape(shape: Shape): { area: Decimal; perimeter: Decimal } {
  if (shape.id === 'circle') {
    return { area: calculateCircleArea(shape.diameter), perimeter: PI.times(shape.diameter) };
  }
  const { length, width } = shape;
  if (shape.id === 'rightTriangle') {
    const hypotenuse = length.pow(2).plus(width.pow(2)).sqrt();
    return { area: length.times(width).dividedBy(2), perimeter: length.plus(width).plus(hypotenuse) };
  }
  // Cutting out a corner leaves the perimeter unchanged.
  const cutoutArea = shape.id === 'lShape' ? shape.cutoutLength.times(shape.cutoutWidth) : 0;
  return { area: length.times(width).minus(cutoutArea), perimeter: length.plus(width).times(2) };
}

function drawShape(shape: Shape, getUnit: ComputeContext['getUnit']): ScaleDrawing {
  if (shape.id === 'circle')
    return createCirclePlan(createLabeledLength(shape.diameter, getUnit('diameter')));
  const length = createLabeledLength(shape.length, getUnit('length'));
  const width = createLabeledLength(shape.width, getUnit('width'));
  if (shape.id === 'rectangle') return createRectanglePlan(length, width);
  if (shape.id === 'rightTriangle') return createTrianglePlan(length, width);
  const cutoutLength = createLabeledLength(shape.cutoutLength, getUnit('cutoutLength'));
  const cutoutWidth = createLabeledLength(shape.cutoutWidth, getUnit('cutoutWidth'));
  return createLShapePlan(length, width, cutoutLength, cutoutWidth);
}

const isShorter = (first: Decimal, second: Decimal): boolean =>
  removeRoundingError(first).lessThan(removeRoundingError(second));

export const roomArea = defineCalculator({
  inputs: {
    shape: defineModeInput({ modes: SHAPE_INPUTS }),
    ceilingHeight: defineOptionalInput(defineLengthInput({ min: 0.5, max: 30 })),
    wastePercent: defineOptionalInput(definePercentInput({ min: 0, max: 50 })),
  },
  compute({ shape, ceilingHeight, wastePercent }, { getUnit }) {
    if (shape.id === 'lShape') {
      if (!isShorter(shape.cutoutLength, shape.length))
        return createFieldError('cutoutLength', 'cutoutTooLong');
      if (!isShorter(shape.cutoutWidth, shape.width)) return createFieldError('cutoutWidth', 'cutoutTooWide');
    }

    const { area, perimeter } = measureShape(shape);
    const unit = getUnit(shape.id === 'circle' ? 'diameter' : 'length');
    const parameters = { area: createAreaOutput(area, unit), perimeter: createLengthOutput(perimeter, unit) };
    return {
      primaryKey: 'floorArea',
      outputs: {
        floorArea: parameters.area,
        perimeter: parameters.perimeter,
        wallArea: ceilingHeight && createAreaOutput(perimeter.times(ceilingHeight), unit),
        roomVolume:
          ceilingHeight &&
          createQuantityOutput(area.times(ceilingHeight), {
            unit: 'cubic-meter',
            displayUnit: isUsUnit(unit) ? 'cubic-foot' : 'cubic-meter',
            maxFractionDigits: 2,
          }),
        flooringArea: wastePercent && createAreaOutput(increaseByPercent(area, wastePercent), unit),
      },
      summary: createMessage('summary', parameters),
      detailKeys: ['wallArea', 'roomVolume', 'flooringArea'],
      insight: createMessage('insight', parameters),
      getVisuals: () => [drawShape(shape, getUnit)],
    };
  },
});

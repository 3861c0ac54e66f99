import { createMessage } from '@/lib/text/display-text';
import type { ChartPoint } from '../charts';
import type { Dimension, ScaleDrawing } from './diagrams';
import {
  createArc,
  createDimension,
  createPoints,
  createRectangle,
  type LabeledLength,
} from './drawing-geometry';

function createFloorPlan(points: ChartPoint[], dimensions: Dimension[]): ScaleDrawing {
  return {
    type: 'scaleDrawing',
    title: createMessage('labels.floorPlan'),
    faces: [{ points, shade: 'light' }],
    dimensions,
  };
}

export function createSideDimensions(length: LabeledLength, width: LabeledLength): Dimension[] {
  return [
    createDimension('bottom', length.label, [0, 0], [length.value, 0]),
    createDimension('left', width.label, [0, 0], [0, width.value]),
  ];
}

export function createRectanglePlan(length: LabeledLength, width: LabeledLength): ScaleDrawing {
  return createFloorPlan(createRectangle(length.value, width.value), createSideDimensions(length, width));
}

export function createTrianglePlan(length: LabeledLength, width: LabeledLength): ScaleDrawing {
  return createFloorPlan(
    createPoints([0, 0], [length.value, 0], [0, width.value]),
    createSideDimensions(length, width),
  );
}

/** The cutout is the top right corner. */
export function createLShapePlan(
  length: LabeledLength,
  width: LabeledLength,
  cutoutLength: LabeledLength,
  cutoutWidth: LabeledLength,
): ScaleDrawing {
  const [right, top] = [length.value, width.value];
  const [innerX, innerY] = [right - cutoutLength.value, top - cutoutWidth.value];
  return createFloorPlan(
    createPoints([0, 0], [right, 0], [right, innerY], [innerX, innerY], [innerX, top], [0, top]),
    [
      ...createSideDimensions(length, width),
      createDimension('top', cutoutLength.label, [innerX, top], [right, top]),
      createDimension('right', cutoutWidth.label, [right, innerY], [right, top]),
    ],
  );
}

export function createCirclePlan(diameter: LabeledLength): ScaleDrawing {
  const radius = diameter.value / 2;
  return createFloorPlan(createArc([radius, radius], [radius, radius]), [
    createDimension('bottom', diameter.label, [0, 0], [diameter.value, 0]),
  ]);
}

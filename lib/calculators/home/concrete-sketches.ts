import { createMessage } from '@/lib/text/display-text';
import type { Face, ScaleDrawing } from './diagrams';
import {
  createArc,
  createDimension,
  createPoints,
  type Coordinates,
  type LabeledLength,
} from './drawing-geometry';

/** In this oblique projection, one unit of depth moves a point by these amounts. */
const DEPTH_X = 0.45;
const DEPTH_Y = 0.35;

type Steps = { count: number; run: LabeledLength; rise: LabeledLength; width: LabeledLength };

/** Draws solid steps that descend to the right. A slab is a single step. */
export function createStepsSketch({ count, run, rise, width }: Steps): ScaleDrawing {
  const projectToBack = ([x, y]: Coordinates): Coordinates => [
    x + width.value * DEPTH_X,
    y + width.value * DEPTH_Y,
  ];
  const extrudeEdge = (start: Coordinates, end: Coordinates, shade: Face['shade']): Face => ({
    points: createPoints(start, end, projectToBack(end), projectToBack(start)),
    shade,
  });
  const steps = Array.from(
    { length: count },
    (_, index): Record<'topLeft' | 'topRight' | 'bottomRight', Coordinates> => {
      const top = (count - index) * rise.value;
      const right = (index + 1) * run.value;
      return {
        topLeft: [right - run.value, top],
        topRight: [right, top],
        bottomRight: [right, top - rise.value],
      };
    },
  );
  const [topStep, bottomStep] = [steps[0], steps[count - 1]];
  const profile = createPoints(
    [0, 0],
    ...steps.flatMap(({ topLeft, topRight }) => [topLeft, topRight]),
    bottomStep.bottomRight,
  );
  return {
    type: 'scaleDrawing',
    title: createMessage('labels.sketch'),
    faces: [
      ...steps.flatMap(({ topLeft, topRight, bottomRight }) => [
        extrudeEdge(topLeft, topRight, 'light'),
        extrudeEdge(topRight, bottomRight, 'dark'),
      ]),
      { points: profile, shade: 'medium' },
    ],
    dimensions: [
      createDimension('bottom', run.label, [bottomStep.topLeft[0], 0], bottomStep.bottomRight),
      createDimension(
        'right',
        rise.label,
        projectToBack(bottomStep.bottomRight),
        projectToBack(bottomStep.topRight),
      ),
      createDimension('left', width.label, topStep.topLeft, projectToBack(topStep.topLeft)),
    ],
  };
}

export function createCylinderSketch(diameter: LabeledLength, height: LabeledLength): ScaleDrawing {
  const radius = diameter.value / 2;
  const radii: Coordinates = [radius, radius * DEPTH_Y];
  const topCenter: Coordinates = [0, height.value];
  const top = height.value + radii[1];
  return {
    type: 'scaleDrawing',
    title: createMessage('labels.sketch'),
    faces: [
      {
        points: [...createArc([0, 0], radii, 0.5, 1), ...createArc(topCenter, radii, 1, 0.5)],
        shade: 'medium',
      },
      { points: createArc(topCenter, radii), shade: 'light' },
    ],
    dimensions: [
      createDimension('top', diameter.label, [-radius, top], [radius, top]),
      createDimension('right', height.label, [radius, 0], [radius, height.value]),
    ],
  };
}

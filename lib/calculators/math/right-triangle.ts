import { Decimal } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createFieldError, defineCalculator } from '../define-calculator';
import { defineModeInput, defineNumberInput, defineQuantityInput } from '../inputs';
import type { ModeValue } from '../inputs/choice-input';
import type { TriangleMeasure } from './diagrams';
import { createGeometryOutput } from './math-outputs';
import { calculateAngle, calculateSine } from './trigonometry';

type Triangle = Record<TriangleMeasure, Decimal>;

const RIGHT_ANGLE = 90;
const MAX_DRAWN_LEG_RATIO = 10;
const LENGTH_OPTIONS = { min: 1e-9, max: 1e12, isHalfWidth: true };
const ANGLE_OPTIONS = {
  units: ['degree', 'radian'],
  min: 0,
  max: RIGHT_ANGLE,
  example: 30,
  belowMinErrorKey: 'angleRange',
  aboveMaxErrorKey: 'angleRange',
} as const;

const legA = defineNumberInput({ ...LENGTH_OPTIONS, example: 3 });
const hypotenuse = defineNumberInput({ ...LENGTH_OPTIONS, example: 5 });
const knownAngle = defineQuantityInput(ANGLE_OPTIONS);

const KNOWN_PAIRS = {
  twoLegs: { legA, legB: defineNumberInput({ ...LENGTH_OPTIONS, example: 4 }) },
  legAndHypotenuse: { legA, hypotenuse },
  legAndOppositeAngle: { legA, knownAngle },
  legAndAdjacentAngle: {
    legA,
    knownAngle: defineQuantityInput({ ...ANGLE_OPTIONS, labelKey: 'adjacentAngle' }),
  },
  hypotenuseAndAngle: { hypotenuse, knownAngle },
};

const MEASURE_ROLES: Record<
  keyof typeof KNOWN_PAIRS,
  { entered: TriangleMeasure[]; primary: TriangleMeasure }
> = {
  twoLegs: { entered: ['legA', 'legB'], primary: 'hypotenuse' },
  legAndHypotenuse: { entered: ['legA', 'hypotenuse'], primary: 'legB' },
  legAndOppositeAngle: { entered: ['legA', 'angleADegrees'], primary: 'hypotenuse' },
  legAndAdjacentAngle: { entered: ['legA', 'angleBDegrees'], primary: 'hypotenuse' },
  hypotenuseAndAngle: { entered: ['hypotenuse', 'angleADegrees'], primary: 'legA' },
};

function createFromSides(a: Decimal, b: Decimal, c: Decimal): Triangle {
  return {
    hypotenuse: c,
    legA: a,
    legB: b,
    angleADegrees: calculateAngle(a, b),
    angleBDegrees: calculateAngle(b, a),
  };
}

function solveTriangle(known: ModeValue<typeof KNOWN_PAIRS>): Triangle {
  if (known.id === 'twoLegs')
    return createFromSides(known.legA, known.legB, Decimal.hypot(known.legA, known.legB));
  if (known.id === 'legAndHypotenuse') {
    const { legA: a, hypotenuse: c } = known;
    return createFromSides(a, c.minus(a).times(c.plus(a)).sqrt(), c);
  }

  const angles = [known.knownAngle, Decimal.sub(RIGHT_ANGLE, known.knownAngle)];
  const [angleADegrees, angleBDegrees] = known.id === 'legAndAdjacentAngle' ? angles.reverse() : angles;
  const sineA = calculateSine(angleADegrees);
  const [a, c] =
    known.id === 'hypotenuseAndAngle'
      ? [known.hypotenuse.times(sineA), known.hypotenuse]
      : [known.legA, known.legA.dividedBy(sineA)];
  return {
    hypotenuse: c,
    legA: a,
    legB: c.times(calculateSine(angleBDegrees)),
    angleADegrees,
    angleBDegrees,
  };
}

export const rightTriangle = defineCalculator({
  inputs: { knownPair: defineModeInput({ modes: KNOWN_PAIRS }) },
  compute({ knownPair }) {
    if (knownPair.id === 'legAndHypotenuse' && knownPair.hypotenuse.lte(knownPair.legA))
      return createFieldError('hypotenuse', 'hypotenuseTooShort');
    if (
      'knownAngle' in knownPair &&
      (knownPair.knownAngle.isZero() || knownPair.knownAngle.equals(RIGHT_ANGLE))
    )
      return createFieldError('knownAngle', 'angleRange');

    const triangle = solveTriangle(knownPair);
    const values = {
      hypotenuse: createGeometryOutput(triangle.hypotenuse),
      legA: createGeometryOutput(triangle.legA),
      legB: createGeometryOutput(triangle.legB),
      angleADegrees: createGeometryOutput(triangle.angleADegrees, 'degree'),
      angleBDegrees: createGeometryOutput(triangle.angleBDegrees, 'degree'),
    };
    const { entered, primary } = MEASURE_ROLES[knownPair.id];
    const legRatio = triangle.legA
      .dividedBy(triangle.legB)
      .clampedTo(1 / MAX_DRAWN_LEG_RATIO, MAX_DRAWN_LEG_RATIO)
      .toNumber();
    return {
      primaryKey: primary,
      outputs: {
        ...values,
        area: createGeometryOutput(triangle.legA.times(triangle.legB).dividedBy(2)),
        perimeter: createGeometryOutput(Decimal.sum(triangle.legA, triangle.legB, triangle.hypotenuse)),
      },
      summary: createMessage('labels.angles', { first: values.angleADegrees, second: values.angleBDegrees }),
      detailKeys: ['area', 'perimeter'],
      getVisuals: () => [{ type: 'rightTriangle', legRatio, values, enteredMeasures: entered }],
    };
  },
});

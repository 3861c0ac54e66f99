import { removeRoundingError, ZERO, type Decimal } from '@/lib/numbers/decimal';
import { createMessage, type NumberOutput } from '@/lib/text/display-text';
import {
  createDurationOutput,
  createIntegerOutput,
  createNumberOutput,
  createQuantityOutput,
} from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { UnitId } from '@/lib/units/unit-table';
import type { ComparisonBars } from '../charts';
import { createFieldError, defineCalculator } from '../define-calculator';
import { defineModeInput, defineNumberInput, defineOptionalInput, definePercentInput } from '../inputs';
import { SPEED_INPUT } from './shared-inputs';

const SURFACE_FRICTIONS = { dry: 0.7, wet: 0.4, snow: 0.2, ice: 0.1 };
const CAR_LENGTH_METERS = 4;

type Conditions = { metersPerSecond: Decimal; reactionSeconds: Decimal; gradePercent: Decimal };
type Stop = { reactionMeters: Decimal; brakingMeters: Decimal; totalMeters: Decimal; totalSeconds: Decimal };

/** Returns undefined when the slope overcomes the friction. */
function calculateStop(
  { metersPerSecond, reactionSeconds, gradePercent }: Conditions,
  friction: Decimal | number,
): Stop | undefined {
  const gForce = gradePercent.dividedBy(100).plus(friction);
  if (removeRoundingError(gForce).lte(0)) return undefined;
  const brakingSeconds = metersPerSecond.dividedBy(
    convertQuantity(gForce, 'g-force', 'meter-per-square-second'),
  );
  const reactionMeters = metersPerSecond.times(reactionSeconds);
  const brakingMeters = metersPerSecond.times(brakingSeconds).dividedBy(2);
  return {
    reactionMeters,
    brakingMeters,
    totalMeters: reactionMeters.plus(brakingMeters),
    totalSeconds: reactionSeconds.plus(brakingSeconds),
  };
}

function createDistanceOutput(meters: Decimal, displayUnit: UnitId): NumberOutput {
  const maxFractionDigits = meters.lessThan(10) ? 1 : 0;
  return createQuantityOutput(removeRoundingError(meters), { unit: 'meter', displayUnit, maxFractionDigits });
}

function createSurfaceBars(
  conditions: Conditions,
  selectedSurfaceId: string,
  displayUnit: UnitId,
): ComparisonBars {
  return {
    type: 'comparisonBars',
    title: createMessage('labels.bySurface'),
    bars: Object.entries(SURFACE_FRICTIONS).map(([surfaceId, friction]) => {
      const stop = calculateStop(conditions, friction);
      return {
        label: createMessage(`options.${surfaceId}`),
        value: stop?.totalMeters.toNumber() ?? 0,
        valueText: stop
          ? createDistanceOutput(stop.totalMeters, displayUnit)
          : createMessage('labels.cannotStop'),
        isHighlighted: surfaceId === selectedSurfaceId,
      };
    }),
  };
}

export const stoppingDistance = defineCalculator({
  inputs: {
    speed: SPEED_INPUT,
    reactionTimeSeconds: defineNumberInput({ min: 0, max: 5, example: 1.5, unit: 'second' }),
    roadSurface: defineModeInput({
      modes: {
        dry: {},
        wet: {},
        snow: {},
        ice: {},
        custom: { frictionCoefficient: defineNumberInput({ min: 0.05, max: 1.5, example: 0.7 }) },
      },
    }),
    gradePercent: defineOptionalInput(definePercentInput({ min: -40, max: 40 })),
  },
  compute({ speed, reactionTimeSeconds, roadSurface, gradePercent = ZERO }, { getUnit, measurementSystem }) {
    const metersPerSecond = convertQuantity(speed, 'kilometer-per-hour', 'meter-per-second');
    const conditions = { metersPerSecond, reactionSeconds: reactionTimeSeconds, gradePercent };
    const friction =
      roadSurface.id === 'custom' ? roadSurface.frictionCoefficient : SURFACE_FRICTIONS[roadSurface.id];
    const stop = calculateStop(conditions, friction);
    if (!stop) return createFieldError('gradePercent', 'cannotStop');

    const displayUnit = measurementSystem === 'us' ? 'foot' : 'meter';
    const seconds = removeRoundingError(stop.totalSeconds);
    const outputs = {
      stoppingDistance: createDistanceOutput(stop.totalMeters, displayUnit),
      reactionDistance: createDistanceOutput(stop.reactionMeters, displayUnit),
      brakingDistance: createDistanceOutput(stop.brakingMeters, displayUnit),
      stoppingTime: createDurationOutput(seconds, {
        format: 'largestUnits',
        display: createNumberOutput(seconds, { unit: 'second', fractionDigits: 1 }),
      }),
      carLengthCount: createIntegerOutput(
        removeRoundingError(stop.totalMeters.dividedBy(CAR_LENGTH_METERS)).ceil(),
      ),
    };
    const parameters = {
      distance: outputs.stoppingDistance,
      speed: createQuantityOutput(speed, {
        unit: 'kilometer-per-hour',
        displayUnit: getUnit('speed'),
        maxFractionDigits: 1,
      }),
    };

    return {
      primaryKey: 'stoppingDistance',
      outputs,
      summary: createMessage(`summaries.${roadSurface.id}`, parameters),
      detailKeys: ['stoppingTime', 'carLengthCount'],
      insight: createMessage(`insights.${roadSurface.id}`, parameters),
      getVisuals: () => [
        {
          type: 'stoppingRoad',
          reactionShare: stop.reactionMeters.dividedBy(stop.totalMeters).toNumber(),
          reactionText: outputs.reactionDistance,
          brakingText: outputs.brakingDistance,
        },
        createSurfaceBars(conditions, roadSurface.id, displayUnit),
      ],
    };
  },
});

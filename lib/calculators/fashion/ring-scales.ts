import { Decimal, type DecimalValue } from '@/lib/numbers/decimal';
import { roundToSizeStep } from './size-table';

/** Inner measures in millimeters. Both are kept, so that the one that was given stays exact. */
export type Ring = { diameter: Decimal; circumference: Decimal };

/** The `basis` measure is `origin` at size 0 and grows by `increment` per size. Sizes are multiples of `step`. */
type RingScale = { basis: keyof Ring; origin: DecimalValue; increment: DecimalValue; step: number };

const RING_SCALES = {
  europe: { basis: 'circumference', origin: 0, increment: 1, step: 1 },
  unitedStates: { basis: 'diameter', origin: 11.63, increment: 0.8128, step: 0.25 },
  unitedKingdom: { basis: 'circumference', origin: 37.5, increment: 1.25, step: 0.5 },
  japan: { basis: 'diameter', origin: Decimal.div(38, 3), increment: Decimal.div(1, 3), step: 1 },
  italy: { basis: 'circumference', origin: 40, increment: 1, step: 1 },
  brazil: { basis: 'circumference', origin: 40, increment: 1, step: 1 },
  russia: { basis: 'diameter', origin: 0, increment: 1, step: 0.5 },
} satisfies Record<string, RingScale>;

export type RingSystemId = keyof typeof RING_SCALES;
export const RING_SYSTEM_IDS = Object.keys(RING_SCALES) as RingSystemId[];

const MIN_CIRCUMFERENCE = 41;
const MAX_CIRCUMFERENCE = 76;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
/** The British sizes, as indexes from A = 0, whose circumference is in the supported range. */
const BRITISH_INDEXES = Array.from({ length: 56 }, (_, halfCount) => 3 + halfCount / 2);

export function createRing(basis: keyof Ring, millimeters: Decimal): Ring {
  return basis === 'diameter'
    ? { diameter: millimeters, circumference: millimeters.times(Math.PI) }
    : { diameter: millimeters.dividedBy(Math.PI), circumference: millimeters };
}

export function isSupportedRing({ circumference }: Ring): boolean {
  return circumference.gte(MIN_CIRCUMFERENCE) && circumference.lte(MAX_CIRCUMFERENCE);
}

export function getRingOfSize(systemId: RingSystemId, size: Decimal): Ring {
  const { basis, origin, increment } = RING_SCALES[systemId];
  return createRing(basis, size.times(increment).plus(origin));
}

function getUnroundedSize(systemId: RingSystemId, ring: Ring): Decimal {
  const { basis, origin, increment } = RING_SCALES[systemId];
  return ring[basis].minus(origin).dividedBy(increment);
}

export function getRingSize(systemId: RingSystemId, ring: Ring): Decimal {
  return roundToSizeStep(getUnroundedSize(systemId, ring), RING_SCALES[systemId].step);
}

/** Returns the smallest and the largest supported size of a system. */
export function getSizeRange(systemId: RingSystemId): { min: Decimal; max: Decimal } {
  const getSizeAt = (circumference: number): Decimal =>
    getUnroundedSize(systemId, createRing('circumference', new Decimal(circumference)));
  const { step } = RING_SCALES[systemId];
  return {
    min: getSizeAt(MIN_CIRCUMFERENCE).toNearest(step, Decimal.ROUND_CEIL),
    max: getSizeAt(MAX_CIRCUMFERENCE).toNearest(step, Decimal.ROUND_FLOOR),
  };
}

/** 0 is "A", 13.5 is "N½" and 26 is "Z+1". */
export function formatBritishSize(index: number): string {
  const wholeIndex = Math.floor(index);
  const label = wholeIndex < LETTERS.length ? LETTERS[wholeIndex] : `Z+${wholeIndex - LETTERS.length + 1}`;
  return index === wholeIndex ? label : `${label}½`;
}

export const BRITISH_INDEXES_BY_LABEL = Object.fromEntries(
  BRITISH_INDEXES.map((index) => [formatBritishSize(index), index]),
);

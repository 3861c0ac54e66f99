import { roundToCents, type Decimal } from '@/lib/numbers/decimal';
import { createMessage, createUnitSymbol, type Message } from '@/lib/text/display-text';
import { createIntegerOutput, createUnroundedMoneyOutput } from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { UnitId } from '@/lib/units/unit-table';

/** The units that can be compared with each other. Prices are computed per `basisUnit`. */
export type SizeKind = { priceBasis: string; basisUnit: UnitId; units: readonly UnitId[] };

export const SIZE_KINDS = {
  mass: { priceBasis: 'perKilogram', basisUnit: 'kilogram', units: ['gram', 'kilogram', 'ounce', 'pound'] },
  volume: {
    priceBasis: 'perLiter',
    basisUnit: 'liter',
    units: [
      'milliliter',
      'liter',
      'fluid-ounce',
      'fluid-ounce-imperial',
      'pint',
      'pint-imperial',
      'quart',
      'gallon',
    ],
  },
  length: { priceBasis: 'perMeter', basisUnit: 'meter', units: ['meter', 'foot'] },
  area: { priceBasis: 'perSquareMeter', basisUnit: 'square-meter', units: ['square-meter', 'square-foot'] },
  count: { priceBasis: 'perItem', basisUnit: 'item', units: ['item'] },
} satisfies Record<string, SizeKind>;

const MIN_READABLE_PRICE = 0.1;
const UNIT_MULTIPLES = [1, 100, 1000];

export function getSizeKind(unit: string): SizeKind {
  const kinds: SizeKind[] = Object.values(SIZE_KINDS);
  return kinds.find(({ units }) => units.some((candidate) => candidate === unit)) ?? SIZE_KINDS.count;
}

/** Shelf labels price grams per kilogram and milliliters per liter, and other sizes per their own unit. */
export function getDefaultPriceUnit(sizeUnit: UnitId): UnitId {
  return sizeUnit === 'gram' || sizeUnit === 'milliliter' ? getSizeKind(sizeUnit).basisUnit : sizeUnit;
}

/**
 * Returns a function that writes a price per basis unit as a price per 1, 100 or 1000 of `unit`:
 * the smallest multiple at which `lowestPrice` reaches 0.10.
 */
export function createPriceDescriber(unit: UnitId, lowestPrice: Decimal): (price: Decimal) => Message {
  const getPrice = (price: Decimal, multiple: number): Decimal =>
    convertQuantity(price.times(multiple), unit, getSizeKind(unit).basisUnit);
  const readableMultiple = UNIT_MULTIPLES.find((multiple) =>
    roundToCents(getPrice(lowestPrice, multiple)).gte(MIN_READABLE_PRICE),
  );
  const multiple = readableMultiple ?? Math.max(...UNIT_MULTIPLES);
  const precision = readableMultiple === undefined ? { significantDigits: 3 } : { fractionDigits: 2 };
  const size = multiple === 1 ? createUnitSymbol(unit) : createIntegerOutput(multiple, { unit });
  const key = unit === 'item' && multiple === 1 ? 'labels.pricePerItem' : 'labels.pricePerSize';
  return (price) =>
    createMessage(key, { price: createUnroundedMoneyOutput(getPrice(price, multiple), precision), size });
}

import { DATA_DIMENSIONS } from './dimensions/data';
import { ELECTROMAGNETISM_DIMENSIONS } from './dimensions/electromagnetism';
import { GEOMETRY_DIMENSIONS } from './dimensions/geometry';
import { MATTER_DIMENSIONS } from './dimensions/matter';
import { MECHANICS_DIMENSIONS } from './dimensions/mechanics';
import { MOTION_DIMENSIONS } from './dimensions/motion';
import { SUPPLEMENTARY_UNITS } from './supplementary-units';
import type { Dimension, UnitDefinition } from './unit-definition';

const DIMENSIONS = {
  ...GEOMETRY_DIMENSIONS,
  ...MATTER_DIMENSIONS,
  ...MOTION_DIMENSIONS,
  ...MECHANICS_DIMENSIONS,
  ...DATA_DIMENSIONS,
  ...ELECTROMAGNETISM_DIMENSIONS,
};

type KeyOfUnion<Union> = Union extends unknown ? keyof Union : never;

export type DimensionId = keyof typeof DIMENSIONS;
export type ConverterUnitId = KeyOfUnion<(typeof DIMENSIONS)[DimensionId]['units']>;
export type UnitId =
  ConverterUnitId | KeyOfUnion<(typeof SUPPLEMENTARY_UNITS)[keyof typeof SUPPLEMENTARY_UNITS]>;

export type UnitEntry = {
  base: string;
  definition: UnitDefinition;
  /** Absent for supplementary units. */
  dimensionId?: DimensionId;
  rejectsNegativeAmounts?: boolean;
};

/** The converter's dimensions, most used first. */
export const DIMENSION_IDS: readonly DimensionId[] = [
  'length',
  'mass',
  'temperature',
  'volume',
  'area',
  'speed',
  'cooking',
  'time',
  'data',
  'dataRate',
  'fuelEconomy',
  'pace',
  'pressure',
  'energy',
  'power',
  'angle',
  'electricVehicleEconomy',
  'torque',
  'force',
  'frequency',
  'flow',
  'density',
  'acceleration',
  'typography',
  'bloodGlucose',
  'temperatureDifference',
  'electricCharge',
  'illuminance',
  'luminance',
  'radiationDose',
];

function indexUnits(): Record<UnitId, UnitEntry> {
  const entries: Record<string, UnitEntry> = {};
  for (const dimensionId of DIMENSION_IDS) {
    const { base, units, rejectsNegativeAmounts }: Dimension = DIMENSIONS[dimensionId];
    for (const [unitId, definition] of Object.entries(units)) {
      entries[unitId] = { base, definition, dimensionId, rejectsNegativeAmounts };
    }
  }
  for (const [base, units] of Object.entries(SUPPLEMENTARY_UNITS)) {
    for (const [unitId, definition] of Object.entries(units)) entries[unitId] = { base, definition };
  }
  return entries;
}

const UNIT_ENTRIES = indexUnits();

/** Every unit, including the supplementary ones. */
export const UNIT_IDS: readonly UnitId[] = Object.keys(UNIT_ENTRIES) as UnitId[];

export function isUnitId(id: string): id is UnitId {
  return Object.prototype.hasOwnProperty.call(UNIT_ENTRIES, id);
}

export function isConverterUnitId(id: string): id is ConverterUnitId {
  return isUnitId(id) && UNIT_ENTRIES[id].dimensionId !== undefined;
}

export const CONVERTER_UNIT_IDS: readonly ConverterUnitId[] = UNIT_IDS.filter(isConverterUnitId);

export function getUnitEntry(unitId: UnitId): UnitEntry {
  return UNIT_ENTRIES[unitId];
}

export function getUnitDimension(unitId: ConverterUnitId): DimensionId;
export function getUnitDimension(unitId: UnitId): DimensionId | undefined;
export function getUnitDimension(unitId: UnitId): DimensionId | undefined {
  return UNIT_ENTRIES[unitId].dimensionId;
}

/** Returns the units smallest first, followed by reciprocal and formula units. */
export function getDimensionUnits(dimensionId: DimensionId): ConverterUnitId[] {
  return Object.keys(DIMENSIONS[dimensionId].units) as ConverterUnitId[];
}

export function getOpeningPair(dimensionId: DimensionId): readonly [ConverterUnitId, ConverterUnitId] {
  return DIMENSIONS[dimensionId].openingPair;
}

/** Returns `dimensionId` followed by the other dimensions with the same base unit. */
export function getCompatibleDimensions(dimensionId: DimensionId): DimensionId[] {
  const { base } = DIMENSIONS[dimensionId];
  return [dimensionId, ...DIMENSION_IDS.filter((id) => id !== dimensionId && DIMENSIONS[id].base === base)];
}

export function areUnitsCompatible(firstUnit: UnitId, secondUnit: UnitId): boolean {
  return UNIT_ENTRIES[firstUnit].base === UNIT_ENTRIES[secondUnit].base;
}

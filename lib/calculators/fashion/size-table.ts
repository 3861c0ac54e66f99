import { Decimal, type DecimalValue } from '@/lib/numbers/decimal';
import { createMessage, type DisplayText, type NumberOutput } from '@/lib/text/display-text';
import { createQuantityOutput } from '@/lib/text/outputs';
import type { UnitId } from '@/lib/units/unit-table';
import type { TableRow } from '../charts';

/** A tie goes up. The first rounding makes 8.2499…9 from an inexact division count as a tie. */
export function roundToSizeStep(size: Decimal, step: number): Decimal {
  return size.toDecimalPlaces(6).toNearest(step, Decimal.ROUND_HALF_CEIL);
}

/** Returns one row for each size system, with the target system highlighted. */
export function createSystemRows<SystemId extends string>(
  systemIds: readonly SystemId[],
  targetSystemId: SystemId,
  getCells: (systemId: SystemId) => DisplayText[],
): TableRow[] {
  return systemIds.map((systemId) => ({
    cells: [createMessage(`options.${systemId}`), ...getCells(systemId)],
    isHighlighted: systemId === targetSystemId,
  }));
}

/** The headers of a table that shows the matched size between its two neighbors. */
export const NEIGHBOR_HEADERS = ['labels.system', 'labels.smaller', 'labels.match', 'labels.larger'].map(
  (key) => createMessage(key),
);

export function createCentimeterOutput(centimeters: DecimalValue, displayUnit: UnitId): NumberOutput {
  return createQuantityOutput(centimeters, { unit: 'centimeter', displayUnit, maxFractionDigits: 1 });
}

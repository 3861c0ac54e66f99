/**
 * The exact size of a unit in its base unit, as a product of decimal numbers, unit ids and `pi`.
 * Terms are separated by spaces, and every term after " / " divides: "gallon / 100 mile".
 */
export type FactorExpression = string;

export type FormulaId = 'gasMark' | 'beaufort' | 'decibelMilliwatt';

export type UnitDefinition =
  /** base amount = amount × factor */
  | FactorExpression
  /** base amount = (amount + offset) × factor */
  | { factor: FactorExpression; offset: string }
  /** base amount = 1 ÷ (amount × reciprocalFactor) */
  | { reciprocalFactor: FactorExpression }
  | { formula: FormulaId };

export type UnitDefinitions = Record<string, UnitDefinition>;

export type Dimension = {
  /** Two units are convertible when they have the same base unit. */
  base: string;
  openingPair: readonly [fromUnit: string, toUnit: string];
  rejectsNegativeAmounts?: boolean;
  /** In display order: smallest first, then reciprocal units, then formula units. */
  units: UnitDefinitions;
};

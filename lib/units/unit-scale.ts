import Fraction from 'fraction.js';
import { memoize } from '@/lib/memoize';
import { convertDecimalToFraction, Decimal } from '@/lib/numbers/decimal';
import type { FactorExpression, FormulaId } from './unit-definition';
import { getUnitEntry, isUnitId, type UnitId } from './unit-table';

const PI = '3.141592653589793238462643383279502884197';

/** A UnitDefinition with its expressions evaluated. */
export type UnitScale =
  | { kind: 'proportional' | 'reciprocal'; factor: Fraction }
  | { kind: 'temperature'; factor: Fraction; offset: Fraction }
  | { kind: 'formula'; formula: FormulaId };

function evaluateTerm(term: string): Fraction {
  if (isUnitId(term)) return getUnitFactor(term);
  return convertDecimalToFraction(new Decimal(term === 'pi' ? PI : term));
}

function evaluateProduct(terms: string): Fraction {
  return terms.split(' ').reduce((product, term) => product.mul(evaluateTerm(term)), new Fraction(1));
}

function evaluateFactor(expression: FactorExpression): Fraction {
  const [numerator, denominator = '1'] = expression.split(' / ');
  return evaluateProduct(numerator).div(evaluateProduct(denominator));
}

/** Evaluates a unit on first use, so that app startup does no BigInt arithmetic. */
export const getUnitScale = memoize((unitId: UnitId): UnitScale => {
  const { definition } = getUnitEntry(unitId);
  if (typeof definition === 'string') return { kind: 'proportional', factor: evaluateFactor(definition) };
  if ('formula' in definition) return { kind: 'formula', formula: definition.formula };
  if ('reciprocalFactor' in definition) {
    return { kind: 'reciprocal', factor: evaluateFactor(definition.reciprocalFactor) };
  }
  return {
    kind: 'temperature',
    factor: evaluateFactor(definition.factor),
    offset: evaluateTerm(definition.offset),
  };
});

export function getUnitFactor(unitId: UnitId): Fraction {
  const scale = getUnitScale(unitId);
  if (scale.kind === 'formula') throw new Error(`A formula unit has no factor: unitId=${unitId}`);
  return scale.factor;
}

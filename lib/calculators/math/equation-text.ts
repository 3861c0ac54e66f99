import type Fraction from 'fraction.js';
import { formatNeutralNumber } from './math-outputs';

/** `coefficient` is a symbol such as "a" while its field has no readable value. */
export type Term = { coefficient: Fraction | string; variable: string };

function formatMagnitude({ coefficient, variable }: Term): string {
  if (typeof coefficient === 'string') return coefficient + variable;
  const magnitude = coefficient.abs();
  return magnitude.equals(1) && variable !== '' ? variable : formatNeutralNumber(magnitude) + variable;
}

/** Writes a sum as a textbook does, such as "x² − 3x + 2", with decimal dots. */
export function formatSum(terms: Term[]): string {
  const parts = terms
    .filter(({ coefficient }) => typeof coefficient === 'string' || !coefficient.equals(0))
    .map((term, index) => {
      const isNegative = typeof term.coefficient !== 'string' && term.coefficient.lt(0);
      if (index === 0) return (isNegative ? '−' : '') + formatMagnitude(term);
      return `${isNegative ? '−' : '+'} ${formatMagnitude(term)}`;
    });
  return parts.join(' ') || '0';
}

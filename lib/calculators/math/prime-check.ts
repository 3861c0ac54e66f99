import { formatSuperscript } from '@/lib/numbers/superscript';
import { createMessage } from '@/lib/text/display-text';
import { createIntegerOutput, createTextOutput, createVerdictOutput } from '@/lib/text/outputs';
import { createFieldError, defineCalculator } from '../define-calculator';
import { defineIntegerInput } from '../inputs';
import type { DivisionLadder } from './diagrams';
import { findAdjacentPrime, listPrimeFactors } from './primes';

function convertToSuperscripts(factorization: string): string {
  return factorization.replace(/\^(\d+)/g, (_, exponent: string) => formatSuperscript(exponent));
}

function createLadder(candidate: number, factors: number[]): DivisionLadder {
  const steps: DivisionLadder['steps'] = [];
  let dividend = candidate;
  for (const factor of factors) {
    steps.push({ dividend: createIntegerOutput(dividend), factor: createIntegerOutput(factor) });
    dividend /= factor;
  }
  return { type: 'divisionLadder', steps: [...steps, { dividend: createIntegerOutput(dividend) }] };
}

export const primeCheck = defineCalculator({
  inputs: {
    // 1 passes the range check so that it gets its own message.
    candidate: defineIntegerInput({
      min: 1,
      max: 1e12,
      example: 360,
      belowMinErrorKey: 'candidateRange',
      aboveMaxErrorKey: 'candidateRange',
    }),
  },
  compute({ candidate }) {
    if (candidate === 1) return createFieldError('candidate', 'neitherPrimeNorComposite');

    const factors = listPrimeFactors(candidate);
    const powers = [...new Set(factors)].map((prime) => ({
      prime,
      exponent: factors.filter((factor) => factor === prime).length,
    }));
    const factorization = powers
      .map(({ prime, exponent }) => (exponent > 1 ? `${prime}^${exponent}` : prime))
      .join(' × ');
    const primeFactorization = createTextOutput(factorization, {
      display: createTextOutput(convertToSuperscripts(factorization)),
    });
    const isPrime = factors.length === 1;
    const previousPrime = findAdjacentPrime(candidate, -1);
    const nextPrime = findAdjacentPrime(candidate, 1);
    const number = createIntegerOutput(candidate);
    const summary = isPrime
      ? createMessage('labels.onlyDivisors', { number })
      : createMessage('labels.product', { number, factors: primeFactorization });
    return {
      primaryKey: 'primality',
      outputs: {
        primality: createVerdictOutput(isPrime ? 'prime' : 'composite'),
        primeFactorization,
        divisorCount: createIntegerOutput(powers.reduce((count, { exponent }) => count * (exponent + 1), 1)),
        previousPrime: previousPrime === undefined ? undefined : createIntegerOutput(previousPrime),
        nextPrime: nextPrime === undefined ? undefined : createIntegerOutput(nextPrime),
      },
      summary,
      cardDetail: isPrime ? number : summary,
      detailKeys: ['previousPrime', 'nextPrime', 'divisorCount'],
      getVisuals: () => [createLadder(candidate, factors)],
    };
  },
});

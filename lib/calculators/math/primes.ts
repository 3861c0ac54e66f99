/** As Miller–Rabin bases, these decide every number below 2,152,302,898,747 (Jaeschke, 1993). */
const WITNESSES = [2, 3, 5, 7, 11];

function calculateModularPower(base: bigint, exponent: number, modulus: bigint): bigint {
  let result = 1n;
  for (const bit of exponent.toString(2)) {
    result = (result * result * (bit === '1' ? base : 1n)) % modulus;
  }
  return result;
}

function isStrongProbablePrime(candidate: number, witness: number): boolean {
  let exponent = candidate - 1;
  while (exponent % 2 === 0) exponent /= 2;

  const modulus = BigInt(candidate);
  let residue = calculateModularPower(BigInt(witness), exponent, modulus);
  if (residue === 1n) return true;
  for (; exponent < candidate - 1; exponent *= 2) {
    if (residue === modulus - 1n) return true;
    residue = (residue * residue) % modulus;
  }
  return false;
}

/** `candidate` must be an integer from 2 to 2e12. */
function isPrime(candidate: number): boolean {
  if (WITNESSES.some((prime) => candidate % prime === 0)) return WITNESSES.includes(candidate);
  return WITNESSES.every((witness) => isStrongProbablePrime(candidate, witness));
}

function findSmallestPrimeFactor(value: number): number {
  if (value % 2 === 0) return 2;
  if (value % 3 === 0) return 3;
  // Trial division would need 333,000 steps to recognize a prime near 1e12.
  if (isPrime(value)) return value;
  for (let divisor = 5; ; divisor += 6) {
    if (value % divisor === 0) return divisor;
    if (value % (divisor + 2) === 0) return divisor + 2;
  }
}

/** Returns the prime factors in ascending order, each as often as it divides `value`. */
export function listPrimeFactors(value: number): number[] {
  if (value === 1) return [];
  const factor = findSmallestPrimeFactor(value);
  return [factor, ...listPrimeFactors(value / factor)];
}

/** Returns the nearest prime strictly above (`step` 1) or below (`step` −1) `value`. */
export function findAdjacentPrime(value: number, step: 1 | -1): number | undefined {
  for (let candidate = value + step; candidate >= 2; candidate += step) {
    if (isPrime(candidate)) return candidate;
  }
  return undefined;
}

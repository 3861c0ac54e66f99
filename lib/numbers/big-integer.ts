export function getMagnitude(value: bigint): bigint {
  return value < 0n ? -value : value;
}

/** Both arguments must be integers, and `exponent` must not be negative. */
export function calculatePower(base: number, exponent: number): bigint {
  return BigInt(base) ** BigInt(exponent);
}

/** Returns n × (n − 1) × … with `factorCount` factors: n! when `factorCount` is n, and 0 when it exceeds n. */
export function calculateFallingFactorial(n: number, factorCount: number): bigint {
  let product = 1n;
  for (let index = 0; index < factorCount; index += 1) product *= BigInt(n - index);
  return product;
}

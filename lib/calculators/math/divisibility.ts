/** Both arguments must be non-negative. */
export function calculateGcd(first: bigint, second: bigint): bigint {
  return second === 0n ? first : calculateGcd(second, first % second);
}

export function calculateLcm(first: bigint, second: bigint): bigint {
  return first === 0n || second === 0n ? 0n : (first / calculateGcd(first, second)) * second;
}

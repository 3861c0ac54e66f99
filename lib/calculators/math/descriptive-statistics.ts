import Fraction from 'fraction.js';

type QuartileMethod = 'interpolated' | 'medianOfHalves';

export type SampleSummary = {
  count: number;
  sum: Fraction;
  mean: Fraction;
  /** Σ(x − mean)² */
  sumOfSquares: Fraction;
  minimum: bigint;
  firstQuartile: Fraction;
  median: Fraction;
  thirdQuartile: Fraction;
  maximum: bigint;
  /** Ascending; empty when no value repeats. */
  modes: bigint[];
  outliers: bigint[];
  /** The extreme values that are not outliers. */
  whiskers: [bigint, bigint];
};

const FENCE_FACTOR = new Fraction(3, 2);

/** Interpolates linearly at index (n − 1) × `quarterCount` / 4. */
function calculateQuantile(sorted: bigint[], quarterCount: number): Fraction {
  const indexInQuarters = (sorted.length - 1) * quarterCount;
  const lower = sorted[Math.floor(indexInQuarters / 4)];
  const upper = sorted[Math.ceil(indexInQuarters / 4)];
  return new Fraction(4n * lower + (upper - lower) * BigInt(indexInQuarters % 4), 4n);
}

function calculateMedian(sorted: bigint[]): Fraction {
  return calculateQuantile(sorted, 2);
}

function calculateQuartiles(sorted: bigint[], method: QuartileMethod): [Fraction, Fraction] {
  const halfCount = Math.floor(sorted.length / 2);
  if (method === 'interpolated' || halfCount === 0)
    return [calculateQuantile(sorted, 1), calculateQuantile(sorted, 3)];
  return [calculateMedian(sorted.slice(0, halfCount)), calculateMedian(sorted.slice(-halfCount))];
}

function findModes(sorted: bigint[]): bigint[] {
  let modes: bigint[] = [];
  let highestFrequency = 2;
  let frequency = 0;
  sorted.forEach((value, index) => {
    frequency = value === sorted[index - 1] ? frequency + 1 : 1;
    if (frequency > highestFrequency) [modes, highestFrequency] = [[], frequency];
    if (frequency === highestFrequency) modes.push(value);
  });
  return modes;
}

function convertToBigInt(wholeNumber: Fraction): bigint {
  return wholeNumber.s * wholeNumber.n;
}

/** `values` must not be empty. */
export function summarizeSample(values: bigint[], quartileMethod: QuartileMethod): SampleSummary {
  const sorted = [...values].sort((a, b) => (a < b ? -1 : Number(a > b)));
  const count = BigInt(sorted.length);
  const sum = sorted.reduce((total, value) => total + value, 0n);
  const rawSquareSum = sorted.reduce((total, value) => total + value * value, 0n);

  const [firstQuartile, thirdQuartile] = calculateQuartiles(sorted, quartileMethod);
  const fenceDistance = thirdQuartile.sub(firstQuartile).mul(FENCE_FACTOR);
  const lowerFence = convertToBigInt(firstQuartile.sub(fenceDistance).ceil());
  const upperFence = convertToBigInt(thirdQuartile.add(fenceDistance).floor());
  const lowOutliers = sorted.filter((value) => value < lowerFence);
  const highOutliers = sorted.filter((value) => value > upperFence);

  return {
    count: sorted.length,
    sum: new Fraction(sum, 1n),
    mean: new Fraction(sum, count),
    // In exact integers, Σx² − (Σx)²/n has none of the cancellation that it has in floating point.
    sumOfSquares: new Fraction(count * rawSquareSum - sum * sum, count),
    minimum: sorted[0],
    firstQuartile,
    median: calculateMedian(sorted),
    thirdQuartile,
    maximum: sorted[sorted.length - 1],
    modes: findModes(sorted),
    outliers: [...lowOutliers, ...highOutliers],
    whiskers: [sorted[lowOutliers.length], sorted[sorted.length - 1 - highOutliers.length]],
  };
}

import { POLYNOMIAL_GROWTH_FUNCTIONS } from './complexity-classes';

export type Measurement = { size: number; seconds: number };

export type ComplexityFit = {
  classId: string;
  /** The root mean square of the residuals of ln(seconds). */
  error: number;
  /** Returns ln(seconds), which stays finite where the time itself overflows. */
  predictLogSeconds: (size: number) => number;
};

const MIN_EXPONENTIAL_GROWTH_EXPONENT = 3.5;
/** Smaller differences are floating-point noise. */
const ERROR_FRACTION_DIGITS = 9;
const EXPONENT_FRACTION_DIGITS = 12;

function calculateMean(values: number[]): number {
  return values.reduce((total, value) => total + value, 0) / values.length;
}

function fitLine(xValues: number[], yValues: number[]): { slope: number; predict: (x: number) => number } {
  const [xMean, yMean] = [calculateMean(xValues), calculateMean(yValues)];
  const covariance = calculateMean(xValues.map((x, index) => (x - xMean) * (yValues[index] - yMean)));
  const slope = covariance / calculateMean(xValues.map((x) => (x - xMean) ** 2));
  return { slope, predict: (x) => yMean + slope * (x - xMean) };
}

function listLogSeconds(measurements: Measurement[]): number[] {
  return measurements.map(({ seconds }) => Math.log(seconds));
}

function roundError(error: number): number {
  return Number(error.toFixed(ERROR_FRACTION_DIGITS));
}

function createFit(
  classId: string,
  measurements: Measurement[],
  predictLogSeconds: ComplexityFit['predictLogSeconds'],
): ComplexityFit {
  const squaredResiduals = measurements.map(
    ({ size, seconds }) => (Math.log(seconds) - predictLogSeconds(size)) ** 2,
  );
  const error = Math.sqrt(calculateMean(squaredResiduals));
  return { classId, error: roundError(error) === 0 ? 0 : error, predictLogSeconds };
}

function fitPolynomialClasses(measurements: Measurement[]): ComplexityFit[] {
  return Object.entries(POLYNOMIAL_GROWTH_FUNCTIONS).map(([classId, getGrowth]) => {
    const logFactor = calculateMean(
      measurements.map(({ size, seconds }) => Math.log(seconds / getGrowth(size))),
    );
    return createFit(classId, measurements, (size) => logFactor + Math.log(getGrowth(size)));
  });
}

/** Returns the least-squares slope of ln(seconds) on ln(size). The sizes must be distinct. */
export function calculateGrowthExponent(measurements: Measurement[]): number {
  // Logarithms relative to one size keep their precision when large sizes lie close together.
  const minSize = Math.min(...measurements.map(({ size }) => size));
  const logSizes = measurements.map(({ size }) => Math.log1p((size - minSize) / minSize));
  return Number(fitLine(logSizes, listLogSeconds(measurements)).slope.toFixed(EXPONENT_FRACTION_DIGITS));
}

/** Returns the best fit first; a tie goes to the slower-growing class. */
export function rankComplexityFits(measurements: Measurement[]): ComplexityFit[] {
  const fits = fitPolynomialClasses(measurements);
  if (calculateGrowthExponent(measurements) > MIN_EXPONENTIAL_GROWTH_EXPONENT) {
    const sizes = measurements.map(({ size }) => size);
    fits.push(createFit('exponential', measurements, fitLine(sizes, listLogSeconds(measurements)).predict));
  }
  return [...fits].sort(
    (first, second) =>
      roundError(first.error) - roundError(second.error) || fits.indexOf(first) - fits.indexOf(second),
  );
}

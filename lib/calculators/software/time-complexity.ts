import { Decimal } from '@/lib/numbers/decimal';
import { createMessage, type DisplayText, type DurationOutput } from '@/lib/text/display-text';
import {
  createDurationOutput,
  createIntegerOutput,
  createNumberOutput,
  createVerdictOutput,
} from '@/lib/text/outputs';
import { convertQuantity } from '@/lib/units/convert';
import type { ChartPoint, LineChart } from '../charts';
import { createFieldError, createNote, defineCalculator, type Note } from '../define-calculator';
import { defineIntegerInput, defineQuantityInput, defineRowsInput } from '../inputs';
import {
  calculateGrowthExponent,
  rankComplexityFits,
  type ComplexityFit,
  type Measurement,
} from './complexity-fit';

const SIGNIFICANT_DIGITS = 3;
const MAX_PREDICTED_SECONDS = 1e100;
/** A logarithmic axis cannot show a prediction that underflows to 0. */
const MIN_CHART_SECONDS = 1e-18;
const MIN_SIZE_SPAN = 8;
const MAX_EXTRAPOLATION_FACTOR = 100;
const CURVE_SEGMENT_COUNT = 24;
const EXAMPLE_MILLISECONDS_BY_SIZE = { 1000: 12, 2000: 47, 4000: 195, 8000: 770 };

function classifyFit(errorPercent: number): string {
  if (errorPercent <= 10) return 'good';
  return errorPercent <= 30 ? 'fair' : 'poor';
}

function createRoundedDuration(seconds: number): DurationOutput {
  return createDurationOutput(new Decimal(seconds).toSignificantDigits(SIGNIFICANT_DIGITS), {
    format: 'largestUnits',
  });
}

/** A power of ten reads better as 1,000 s than as 16 min 40 s. */
function describeTimeTick(seconds: number): DisplayText {
  return seconds < 1
    ? createRoundedDuration(seconds)
    : createNumberOutput(seconds, { unit: 'second', significantDigits: SIGNIFICANT_DIGITS });
}

function listRangeNotes(sizes: number[], targetSize: number): Note[] {
  const largestSize = Math.max(...sizes);
  const notes: Note[] = [];
  if (largestSize < Math.min(...sizes) * MIN_SIZE_SPAN) notes.push(createNote('warning', 'narrowSpan'));
  if (targetSize > largestSize * MAX_EXTRAPOLATION_FACTOR) notes.push(createNote('warning', 'distantTarget'));
  return notes;
}

function getFittedPoint(fit: ComplexityFit, size: number): ChartPoint {
  return { x: size, y: Math.max(Math.exp(fit.predictLogSeconds(size)), MIN_CHART_SECONDS) };
}

function sampleCurve(fit: ComplexityFit, startSize: number, endSize: number): ChartPoint[] {
  return Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) =>
    getFittedPoint(fit, startSize * (endSize / startSize) ** (index / CURVE_SEGMENT_COUNT)),
  );
}

function createFitChart(measurements: Measurement[], fit: ComplexityFit, targetSize: number): LineChart {
  const sizes = measurements.map(({ size }) => size);
  const [minSize, maxSize] = [Math.min(...sizes), Math.max(...sizes)];
  const series: LineChart['series'] = [
    {
      label: createVerdictOutput(fit.classId),
      color: 'accent',
      style: 'line',
      points: sampleCurve(fit, minSize, maxSize),
    },
    {
      label: createMessage('labels.measured'),
      color: 'blue',
      style: 'dots',
      points: measurements.map(({ size, seconds }) => ({ x: size, y: seconds })),
    },
  ];
  if (targetSize < minSize || targetSize > maxSize) {
    const points = sampleCurve(fit, targetSize < minSize ? minSize : maxSize, targetSize);
    series.unshift({ color: 'accent', style: 'dashed', points });
  }
  return {
    type: 'lineChart',
    xAxis: { label: createMessage('inputs.inputSize'), isLogarithmic: true },
    yAxis: { isLogarithmic: true, describeTick: describeTimeTick },
    series,
    markers: [
      { ...getFittedPoint(fit, targetSize), label: createMessage('labels.estimate'), color: 'amber' },
    ],
  };
}

export const timeComplexity = defineCalculator({
  inputs: {
    measurements: defineRowsInput({
      fields: {
        inputSize: defineIntegerInput({ min: 2, max: 1e12, isHalfWidth: true }),
        elapsedTime: defineQuantityInput({
          units: ['millisecond', 'nanosecond', 'microsecond', 'second', 'minute'],
          min: 1e-6,
          max: 1e10,
          isHalfWidth: true,
        }),
      },
      minRowCount: 3,
      maxRowCount: 20,
      getExampleRows: () =>
        Object.entries(EXAMPLE_MILLISECONDS_BY_SIZE).map(([inputSize, milliseconds]) => ({
          inputSize,
          elapsedTime: { value: String(milliseconds), unit: 'millisecond' },
        })),
    }),
    targetSize: defineIntegerInput({ min: 2, max: 1e12, example: 100_000 }),
  },
  compute({ measurements: rows, targetSize }) {
    const sizes = rows.map((row) => row.inputSize);
    const repeatedIndex = sizes.findIndex((size, index) => sizes.indexOf(size) < index);
    if (repeatedIndex !== -1)
      return createFieldError(`measurements.${repeatedIndex}.inputSize`, 'repeatedSize');

    const measurements = rows.map(({ inputSize, elapsedTime }) => ({
      size: inputSize,
      seconds: convertQuantity(elapsedTime, 'millisecond', 'second').toNumber(),
    }));
    const [bestFit, secondBestFit] = rankComplexityFits(measurements);
    const predictedSeconds = Math.exp(bestFit.predictLogSeconds(targetSize));
    if (predictedSeconds > MAX_PREDICTED_SECONDS) return createFieldError('targetSize', 'predictionTooLarge');

    const errorPercent = 100 * Math.expm1(bestFit.error);
    const bestFitClass = createVerdictOutput(bestFit.classId);
    const precision = { significantDigits: SIGNIFICANT_DIGITS };
    return {
      primaryKey: 'predictedTime',
      outputs: {
        predictedTime: createDurationOutput(predictedSeconds, {
          format: 'largestUnits',
          display: createRoundedDuration(predictedSeconds),
        }),
        bestFitClass,
        secondBestFitClass: createVerdictOutput(secondBestFit.classId),
        growthExponent: createNumberOutput(calculateGrowthExponent(measurements), precision),
        fitErrorPercent: createNumberOutput(errorPercent, { ...precision, unit: 'percent' }),
        fitQuality: createVerdictOutput(classifyFit(errorPercent)),
      },
      summary: createMessage('summary', { complexity: bestFitClass, size: createIntegerOutput(targetSize) }),
      cardDetail: bestFitClass,
      detailKeys: ['growthExponent', 'secondBestFitClass', 'fitQuality', 'fitErrorPercent'],
      notes: listRangeNotes(sizes, targetSize),
      getVisuals: () => [createFitChart(measurements, bestFit, targetSize)],
    };
  },
});

import Fraction from 'fraction.js';
import { convertFractionToDecimal, createScaledFraction } from '@/lib/numbers/decimal';
import { createMessage, createTextList, type DisplayText, type NumberOutput } from '@/lib/text/display-text';
import { createIntegerOutput, createTextOutput } from '@/lib/text/outputs';
import type { Table } from '../charts';
import { defineCalculator } from '../define-calculator';
import { defineChoiceInput } from '../inputs';
import { summarizeSample, type SampleSummary } from './descriptive-statistics';
import type { BoxPlot } from './diagrams';
import { createResultOutput } from './math-outputs';
import { sampleValues } from './sample-input';

/** Returns a value of the summary at the scale at which it was typed. */
type DescribeValue = (value: Fraction | bigint) => NumberOutput;

const MAX_LISTED_MODE_COUNT = 5;
/** Outliers that share one of this many steps of the axis are drawn once. */
const OUTLIER_STEP_COUNT = 200n;

function createBoxPlot(summary: SampleSummary, describeValue: DescribeValue): BoxPlot {
  const { minimum, maximum, whiskers } = summary;
  const range = maximum - minimum;
  const getPosition = (value: Fraction | bigint): number =>
    range === 0n ? 0.5 : convertFractionToDecimal(new Fraction(value).sub(minimum).div(range)).toNumber();
  const outlierSteps = summary.outliers.map((value) =>
    Number(((value - minimum) * OUTLIER_STEP_COUNT) / range),
  );
  return {
    type: 'boxPlot',
    values: {
      minimum: describeValue(minimum),
      median: describeValue(summary.median),
      maximum: describeValue(maximum),
    },
    quartilePositions: [getPosition(summary.firstQuartile), getPosition(summary.thirdQuartile)],
    medianPosition: getPosition(summary.median),
    meanPosition: getPosition(summary.mean),
    whiskerPositions: [getPosition(whiskers[0]), getPosition(whiskers[1])],
    outlierPositions: [...new Set(outlierSteps)].map((step) => step / Number(OUTLIER_STEP_COUNT)),
  };
}

function describeModes(modes: bigint[], describeValue: DescribeValue): DisplayText {
  if (modes.length === 0) return createMessage('labels.noMode');
  const items: DisplayText[] = modes.slice(0, MAX_LISTED_MODE_COUNT).map(describeValue);
  return createTextList(
    modes.length > MAX_LISTED_MODE_COUNT ? [...items, createTextOutput('…')] : items,
    '; ',
  );
}

function createDetailsTable(details: Record<string, DisplayText | undefined>): Table {
  return {
    type: 'table',
    getRows: () =>
      Object.entries(details).flatMap(([key, value]) =>
        value ? [{ cells: [createMessage(`outputs.${key}`), value] }] : [],
      ),
  };
}

export const statistics = defineCalculator({
  inputs: {
    sampleValues,
    quartileMethod: defineChoiceInput({ options: ['interpolated', 'medianOfHalves'] }),
  },
  compute({ sampleValues: sample, quartileMethod }) {
    const summary = summarizeSample(sample.integers, quartileMethod);
    const { count, modes } = summary;
    const scale = createScaledFraction('1', sample.exponent);
    const describeValue: DescribeValue = (value) => createResultOutput(scale.mul(value));
    const sumOfSquares = convertFractionToDecimal(summary.sumOfSquares.mul(scale).mul(scale));
    const sampleVariance = count > 1 ? sumOfSquares.dividedBy(count - 1) : undefined;

    const details = {
      sampleStandardDeviation: sampleVariance && createResultOutput(sampleVariance.sqrt()),
      populationStandardDeviation: createResultOutput(sumOfSquares.dividedBy(count).sqrt()),
      sampleVariance: sampleVariance && createResultOutput(sampleVariance),
      firstQuartile: describeValue(summary.firstQuartile),
      thirdQuartile: describeValue(summary.thirdQuartile),
      valueCount: createIntegerOutput(count),
      sum: describeValue(summary.sum),
      outlierCount: createIntegerOutput(summary.outliers.length),
      modeCount: createIntegerOutput(modes.length),
    };
    const median = describeValue(summary.median);
    return {
      primaryKey: 'mean',
      outputs: {
        mean: describeValue(summary.mean),
        median,
        minimum: describeValue(summary.minimum),
        maximum: describeValue(summary.maximum),
        ...details,
        smallestMode: modes.length > 0 ? describeValue(modes[0]) : undefined,
      },
      summary: createTextList([
        createIntegerOutput(count, { unitLabel: 'values' }),
        createMessage('labels.median', { median }),
      ]),
      detailKeys: [],
      getVisuals: () => [
        createBoxPlot(summary, describeValue),
        createDetailsTable({ ...details, modes: describeModes(modes, describeValue) }),
      ],
    };
  },
});

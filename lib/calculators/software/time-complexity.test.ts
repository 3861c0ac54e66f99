import {
  evaluateErrors,
  evaluateNoteKeys,
  evaluateOutputs,
  roundOutput,
} from '@/dev/testing/calculator-assertions';

/** Each run is a size and a time in milliseconds. */
const createForm = (runs: number[][], targetSize: number) => ({
  measurements: runs.map(([size, milliseconds]) => ({
    inputSize: String(size),
    elapsedTime: { value: String(milliseconds), unit: 'millisecond' },
  })),
  targetSize: String(targetSize),
});
const QUADRATIC_FORM = createForm(
  [
    [4000, 195],
    [1000, 12],
    [8000, 770],
    [2000, 47],
  ],
  100_000,
);
const EXPONENTIAL_RUNS = [
  [25, 21],
  [30, 240],
  [35, 2600],
  [40, 29_000],
];

describe('time-complexity', () => {
  it('recognizes quadratic growth', () => {
    expect(evaluateOutputs('time-complexity', QUADRATIC_FORM)).toMatchObject({
      bestFitClass: 'quadratic',
      secondBestFitClass: 'linearithmic',
      fitQuality: 'good',
    });
  });

  it('predicts the time at the target size', () => {
    const { predictedTime } = evaluateOutputs('time-complexity', QUADRATIC_FORM);
    expect(roundOutput(predictedTime, 2)).toBe('119.91');
  });

  it('fits constant times without floating-point noise', () => {
    expect(
      evaluateOutputs(
        'time-complexity',
        createForm(
          [
            [10, 7],
            [100, 7],
            [1000, 7],
          ],
          5000,
        ),
      ),
    ).toMatchObject({ bestFitClass: 'constant', growthExponent: '0', fitErrorPercent: '0' });
  });

  it('considers exponential growth above an exponent of 3.5', () => {
    expect(evaluateOutputs('time-complexity', createForm(EXPONENTIAL_RUNS, 50))).toMatchObject({
      bestFitClass: 'exponential',
      secondBestFitClass: 'cubic',
    });
  });

  it('rates scattered times as a poor fit', () => {
    expect(
      evaluateOutputs(
        'time-complexity',
        createForm(
          [
            [10, 50],
            [100, 2],
            [1000, 90],
          ],
          5000,
        ),
      ),
    ).toMatchObject({ fitQuality: 'poor' });
  });

  it('warns about a narrow span of sizes', () => {
    expect(evaluateNoteKeys('time-complexity', createForm(EXPONENTIAL_RUNS, 50))).toEqual(['narrowSpan']);
  });

  it('warns about a target beyond 100 times the largest size', () => {
    expect(evaluateNoteKeys('time-complexity', { ...QUADRATIC_FORM, targetSize: '800001' })).toEqual([
      'distantTarget',
    ]);
  });

  it('rejects a prediction above 1e100 seconds', () => {
    expect(evaluateErrors('time-complexity', createForm(EXPONENTIAL_RUNS, 1e6))).toEqual({
      targetSize: 'predictionTooLarge',
    });
  });

  it('rejects a repeated size on the later row', () => {
    expect(
      evaluateErrors(
        'time-complexity',
        createForm(
          [
            [200, 1],
            [100, 2],
            [200, 3],
          ],
          1000,
        ),
      ),
    ).toEqual({ 'measurements.2.inputSize': 'repeatedSize' });
  });
});

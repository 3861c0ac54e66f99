import { evaluateErrors, evaluateOutputs, roundOutput } from '@/dev/testing/calculator-assertions';
import { toStoredValues } from '../inputs/input-group';
import { statistics } from './statistics';

const INPUTS = { sampleValues: '2; 4; 4; 4; 5; 5; 7; 9' };

describe('statistics', () => {
  it('finds the mean and the median', () => {
    const outputs = evaluateOutputs('statistics', INPUTS);
    expect(outputs).toMatchObject({ mean: '5', median: '4.5' });
  });

  it('divides by n for the population deviation', () => {
    const outputs = evaluateOutputs('statistics', INPUTS);
    expect(outputs).toMatchObject({ populationStandardDeviation: '2' });
  });

  it('divides by n − 1 for the sample deviation', () => {
    const outputs = evaluateOutputs('statistics', INPUTS);
    expect(roundOutput(outputs.sampleStandardDeviation, 6)).toBe('2.138090');
  });

  it('interpolates the quartiles', () => {
    const outputs = evaluateOutputs('statistics', INPUTS);
    expect(outputs).toMatchObject({ firstQuartile: '4', thirdQuartile: '5.5' });
  });

  it('leaves the middle value out of the halves', () => {
    const outputs = evaluateOutputs('statistics', {
      sampleValues: '1 2 3 4 5',
      quartileMethod: 'medianOfHalves',
    });
    expect(outputs).toMatchObject({ firstQuartile: '1.5', thirdQuartile: '4.5' });
  });

  it('keeps the variance of large, close values', () => {
    const outputs = evaluateOutputs('statistics', { sampleValues: '999999999999999.1 999999999999999.3' });
    expect(outputs).toMatchObject({ sampleVariance: '0.02' });
  });

  it('counts every value of the highest frequency as a mode', () => {
    const outputs = evaluateOutputs('statistics', { sampleValues: '3 3 1 1 2' });
    expect(outputs).toMatchObject({ modeCount: '2', smallestMode: '1' });
  });

  it('has no mode when no value repeats', () => {
    const outputs = evaluateOutputs('statistics', { sampleValues: '1 2 3' });
    expect(outputs).not.toHaveProperty('smallestMode');
  });

  it('does not count a value on the fence as an outlier', () => {
    const outputs = evaluateOutputs('statistics', { sampleValues: '1 2 3 4 7' });
    expect(outputs).toMatchObject({ outlierCount: '0' });
  });

  it('counts a value beyond the fence as an outlier', () => {
    const outputs = evaluateOutputs('statistics', { sampleValues: '1 2 3 4 7.01' });
    expect(outputs).toMatchObject({ outlierCount: '1' });
  });

  it('has no sample variance for one value', () => {
    const outputs = evaluateOutputs('statistics', { sampleValues: '7' });
    expect(outputs).not.toHaveProperty('sampleVariance');
  });

  it('uses a single value as both quartiles', () => {
    const outputs = evaluateOutputs('statistics', { sampleValues: '7', quartileMethod: 'medianOfHalves' });
    expect(outputs).toMatchObject({ firstQuartile: '7', thirdQuartile: '7' });
  });

  it('splits at commas in a decimal-dot locale', () => {
    const outputs = evaluateOutputs('statistics', { sampleValues: '1,2,3' });
    expect(outputs).toMatchObject({ valueCount: '3' });
  });

  it('reads signs, exponents and bare decimal marks', () => {
    const outputs = evaluateOutputs('statistics', { sampleValues: '+1e-3 -.5 2.' });
    expect(outputs).toMatchObject({ sum: '1.501' });
  });

  it('reads full-width digits and ideographic commas', () => {
    const outputs = evaluateOutputs('statistics', { sampleValues: '１、２００' }, { locale: 'ja-JP' });
    expect(outputs).toMatchObject({ sum: '201' });
  });

  it('reads decimal commas in a decimal-comma locale', () => {
    const outputs = evaluateOutputs('statistics', { sampleValues: '1,5, 2,5' }, { locale: 'de-DE' });
    expect(outputs).toMatchObject({ valueCount: '2', sum: '4' });
  });

  it('deletes a no-break space between digits', () => {
    const outputs = evaluateOutputs('statistics', { sampleValues: '1\u202F234,5 1' }, { locale: 'fr-FR' });
    expect(outputs).toMatchObject({ sum: '1235.5' });
  });

  it('rejects a comma-grouped number among other values', () => {
    const errors = evaluateErrors('statistics', { sampleValues: '1,234.5 7' });
    expect(errors).toEqual({ sampleValues: 'groupedValue' });
  });

  it('rejects a dot-grouped number in a decimal-comma locale', () => {
    const errors = evaluateErrors('statistics', { sampleValues: '1.234' }, { locale: 'de-DE' });
    expect(errors).toEqual({ sampleValues: 'groupedValue' });
  });

  it('rejects two decimal commas', () => {
    const errors = evaluateErrors('statistics', { sampleValues: '1,2,3' }, { locale: 'de-DE' });
    expect(errors).toEqual({ sampleValues: 'unreadableValue' });
  });

  it('rejects a word', () => {
    const errors = evaluateErrors('statistics', { sampleValues: '1, abc, 4' });
    expect(errors).toEqual({ sampleValues: 'unreadableValue' });
  });

  it('rejects a value just above 1e15', () => {
    const errors = evaluateErrors('statistics', { sampleValues: '1000000000000000.01' });
    expect(errors).toEqual({ sampleValues: 'valueOutOfRange' });
  });

  it('rejects more than 10,000 values', () => {
    const errors = evaluateErrors('statistics', { sampleValues: '1 '.repeat(10_001) });
    expect(errors).toEqual({ sampleValues: 'tooManyValues' });
  });

  it('stores the values with decimal dots and semicolons', () => {
    const storedValues = toStoredValues(statistics.inputs, { sampleValues: '1,234 2,5' }, 'de-DE');
    expect(storedValues.sampleValues).toBe('1.234; 2.5');
  });
});

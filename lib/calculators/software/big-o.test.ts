import { evaluateOutputs, evaluateValid, roundOutput } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  inputSize: '1000000',
  complexityClass: 'linearithmic',
  comparisonClass: 'quadratic',
  operationsPerSecond: '100000000',
};

describe('big-o', () => {
  it('does not round the operation count', () => {
    const { operationCount } = evaluateOutputs('big-o', EXAMPLE);
    expect(roundOutput(operationCount, 2)).toBe('19931568.57');
  });

  it('times the comparison class', () => {
    expect(evaluateOutputs('big-o', EXAMPLE)).toMatchObject({
      comparisonOperationCount: '1000000000000',
      comparisonTime: '10000',
    });
  });

  it('counts at least one operation', () => {
    expect(evaluateOutputs('big-o', { ...EXAMPLE, inputSize: '1' })).toMatchObject({ operationCount: '1' });
  });

  it.each([
    ['squareRoot', '10000000000000000'],
    ['linear', '100000000'],
    ['linearithmic', '4523071'],
    ['quadratic', '10000'],
    ['cubic', '464'],
    ['exponential', '26'],
    ['factorial', '11'],
  ])('handles %s up to n = %s in a second', (complexityClass, expectedSize) => {
    expect(evaluateOutputs('big-o', { ...EXAMPLE, complexityClass }).largestSizePerSecond).toBe(expectedSize);
  });

  it('has no largest size for a logarithmic class', () => {
    expect(evaluateOutputs('big-o', { ...EXAMPLE, complexityClass: 'logarithmic' })).not.toHaveProperty(
      'largestSizePerSecond',
    );
  });

  it.each([
    ['1000', /^4\.02387260\d+e\+2567$/],
    ['1001', /^4\.02789647\d+e\+2570$/],
    ['1000000000', /^9\.90462657\d+e\+8565705522$/],
  ])('keeps %s! in exponent form', (inputSize, expectedPattern) => {
    expect(
      evaluateOutputs('big-o', { ...EXAMPLE, inputSize, complexityClass: 'factorial' }).operationCount,
    ).toMatch(expectedPattern);
  });

  it('describes a time beyond the age of the universe in words', () => {
    const { outputs } = evaluateValid('big-o', { ...EXAMPLE, complexityClass: 'exponential' });
    expect(outputs.estimatedTime.display).toMatchObject({ key: 'labels.longerThanUniverse' });
  });
});

import {
  evaluateErrors,
  evaluateOutputs,
  evaluateValid,
  roundOutput,
} from '@/dev/testing/calculator-assertions';

const EXAMPLE = { amount: '1000', annualInflationPercent: '3', termYears: '10' };

describe('inflation', () => {
  it('projects the cost and the purchasing power', () => {
    expect(evaluateOutputs('inflation', EXAMPLE)).toMatchObject({
      futureCost: '1343.92',
      purchasingPower: '744.09',
    });
  });

  it('distinguishes the price increase from the loss', () => {
    const outputs = evaluateOutputs('inflation', EXAMPLE);
    expect(roundOutput(outputs.cumulativeInflationPercent, 2)).toBe('34.39');
    expect(roundOutput(outputs.purchasingPowerLossPercent, 2)).toBe('25.59');
  });

  it('accepts a fractional term', () => {
    const inputs = { ...EXAMPLE, amount: '50000', annualInflationPercent: '40', termYears: '2.5' };
    expect(evaluateOutputs('inflation', inputs)).toMatchObject({ futureCost: '115955.16' });
  });

  it('divides the growth by the inflation instead of subtracting it', () => {
    const inputs = { ...EXAMPLE, annualInflationPercent: '40', nominalGrowthPercent: '30' };
    const outputs = evaluateOutputs('inflation', inputs);
    expect(roundOutput(outputs.realGrowthPercent, 2)).toBe('-7.14');
  });

  it('shows the negative loss of deflation as a gain', () => {
    const inputs = { ...EXAMPLE, annualInflationPercent: '-20', termYears: '1' };
    const evaluation = evaluateValid('inflation', inputs);
    expect(evaluation.outputs.purchasingPowerLossPercent).toMatchObject({
      value: '-25',
      display: { key: 'labels.powerGained' },
    });
  });

  it('omits the real growth without a nominal growth', () => {
    expect(evaluateOutputs('inflation', EXAMPLE)).not.toHaveProperty('realGrowthPercent');
  });

  it('rejects a purchasing power of 1e18 or more', () => {
    const inputs = { ...EXAMPLE, amount: '1e12', annualInflationPercent: '-20', termYears: '100' };
    expect(evaluateErrors('inflation', inputs)).toEqual({ termYears: 'resultTooLarge' });
  });
});

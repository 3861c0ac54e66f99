import { evaluateErrors, evaluateOutputs, evaluateValid } from '@/dev/testing/calculator-assertions';

const EXAMPLE = { price: '180', wearsPerMonth: '8', monthsPerYear: '6', yearsOwned: '3' };

describe('cost-per-wear', () => {
  it('divides the price by the wears', () => {
    expect(evaluateOutputs('cost-per-wear', EXAMPLE)).toMatchObject({
      costPerWear: '1.25',
      totalWears: '144',
      costPerYear: '60',
    });
  });

  it('adds care and subtracts resale', () => {
    expect(
      evaluateOutputs('cost-per-wear', { ...EXAMPLE, careCostPerYear: '10', resaleValue: '50' }),
    ).toMatchObject({ netCost: '160' });
  });

  it('rounds the wears to the target up', () => {
    expect(evaluateOutputs('cost-per-wear', { ...EXAMPLE, targetCostPerWear: '7' })).toMatchObject({
      wearsToTarget: '26',
    });
  });

  it('rounds half a wear up', () => {
    expect(
      evaluateOutputs('cost-per-wear', {
        ...EXAMPLE,
        wearsPerMonth: '0.5',
        monthsPerYear: '1',
        yearsOwned: '1',
      }),
    ).toMatchObject({ totalWears: '1' });
  });

  it('displays a cost below half a cent in words', () => {
    const { outputs } = evaluateValid('cost-per-wear', { ...EXAMPLE, price: '0.5' });
    expect(outputs.costPerWear.display).toMatchObject({ key: 'labels.lessThan' });
  });

  it('rejects wears that round to 0', () => {
    expect(evaluateErrors('cost-per-wear', { ...EXAMPLE, wearsPerMonth: '0.1', monthsPerYear: '1' })).toEqual(
      { wearsPerMonth: 'noWears' },
    );
  });

  it('rejects a resale value above the price', () => {
    expect(evaluateErrors('cost-per-wear', { ...EXAMPLE, resaleValue: '180.01' })).toEqual({
      resaleValue: 'resaleAbovePrice',
    });
  });
});

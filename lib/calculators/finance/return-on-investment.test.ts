import {
  evaluateErrors,
  evaluateNoteKeys,
  evaluateOutputs,
  roundOutput,
} from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  amountInvested: '10000',
  finalValue: '15000',
  holdingPeriod: '3',
  holdingPeriodUnit: 'years',
};

describe('return-on-investment', () => {
  it('calculates the total return', () => {
    expect(evaluateOutputs('return-on-investment', EXAMPLE)).toMatchObject({
      returnPercent: '50',
      netProfit: '5000.00',
      investmentMultiple: '1.5',
    });
  });

  it('compounds the annualized return', () => {
    const outputs = evaluateOutputs('return-on-investment', EXAMPLE);
    expect(roundOutput(outputs.annualizedReturnPercent, 2)).toBe('14.47');
  });

  it('converts a period in months', () => {
    const inputs = { ...EXAMPLE, holdingPeriod: '36', holdingPeriodUnit: 'months' };
    const outputs = evaluateOutputs('return-on-investment', inputs);
    expect(roundOutput(outputs.annualizedReturnPercent, 2)).toBe('14.47');
  });

  it('includes income and costs', () => {
    const inputs = { ...EXAMPLE, incomeReceived: '320', additionalCosts: '75' };
    expect(evaluateOutputs('return-on-investment', inputs)).toMatchObject({ netProfit: '5245.00' });
  });

  it('gives −100% for proceeds of 0', () => {
    expect(evaluateOutputs('return-on-investment', { ...EXAMPLE, finalValue: '0' })).toMatchObject({
      returnPercent: '-100',
      annualizedReturnPercent: '-100',
    });
  });

  it('omits the annualized return without a period', () => {
    expect(evaluateOutputs('return-on-investment', { ...EXAMPLE, holdingPeriod: '' })).not.toHaveProperty(
      'annualizedReturnPercent',
    );
  });

  it('omits an annualized return above 1,000,000%', () => {
    const inputs = { ...EXAMPLE, holdingPeriod: '0.01', holdingPeriodUnit: 'days' };
    expect(evaluateOutputs('return-on-investment', inputs)).not.toHaveProperty('annualizedReturnPercent');
  });

  it('notes the extrapolation of a period under one year', () => {
    expect(evaluateNoteKeys('return-on-investment', { ...EXAMPLE, holdingPeriod: '0.5' })).toEqual([
      'extrapolated',
    ]);
  });

  it('rejects a period above 100 years', () => {
    expect(evaluateErrors('return-on-investment', { ...EXAMPLE, holdingPeriod: '101' })).toEqual({
      holdingPeriod: 'termTooLong',
    });
  });
});

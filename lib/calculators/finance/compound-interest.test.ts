import { evaluateErrors, evaluateOutputs, roundOutput } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  principal: '10000',
  annualRatePercent: '5',
  termYears: '10',
  compoundingFrequency: 'monthly',
};

describe('compound-interest', () => {
  it('compounds the principal', () => {
    expect(evaluateOutputs('compound-interest', EXAMPLE)).toMatchObject({
      futureValue: '16470.09',
      totalInterest: '6470.09',
    });
  });

  it('derives the effective rate and the doubling time', () => {
    const outputs = evaluateOutputs('compound-interest', EXAMPLE);
    expect(roundOutput(outputs.effectiveAnnualRatePercent, 2)).toBe('5.12');
    expect(roundOutput(outputs.doublingYears, 2)).toBe('13.89');
  });

  it('compounds continuously', () => {
    expect(
      evaluateOutputs('compound-interest', { ...EXAMPLE, compoundingFrequency: 'continuously' }),
    ).toMatchObject({ futureValue: '16487.21' });
  });

  it('grows each contribution from its own date', () => {
    const inputs = { ...EXAMPLE, compoundingFrequency: 'annually', contributionAmount: '200' };
    expect(evaluateOutputs('compound-interest', inputs)).toMatchObject({
      futureValue: '47161.58',
      totalDeposits: '34000.00',
    });
  });

  it('adds a period of growth to contributions at the period start', () => {
    const inputs = {
      ...EXAMPLE,
      principal: '0',
      termYears: '2',
      compoundingFrequency: 'annually',
      contributionAmount: '100',
      contributionFrequency: 'annually',
      contributeAtPeriodStart: true,
    };
    expect(evaluateOutputs('compound-interest', inputs)).toMatchObject({ futureValue: '215.25' });
  });

  it('counts no end-of-period contribution for a partial period', () => {
    const inputs = {
      ...EXAMPLE,
      annualRatePercent: '0',
      termYears: '1.5',
      contributionAmount: '100',
      contributionFrequency: 'annually',
    };
    expect(evaluateOutputs('compound-interest', inputs)).toMatchObject({
      futureValue: '10100.00',
      totalDeposits: '10100.00',
    });
  });

  it('omits the doubling time when the rate is 0', () => {
    expect(evaluateOutputs('compound-interest', { ...EXAMPLE, annualRatePercent: '0' })).not.toHaveProperty(
      'doublingYears',
    );
  });

  it('rejects a principal of 0 without a contribution', () => {
    expect(evaluateErrors('compound-interest', { ...EXAMPLE, principal: '0' })).toEqual({
      principal: 'nothingInvested',
    });
  });

  it('rejects a future value of 1e18 or more', () => {
    const inputs = { ...EXAMPLE, annualRatePercent: '100', termYears: '100' };
    expect(evaluateErrors('compound-interest', inputs)).toEqual({ termYears: 'resultTooLarge' });
  });
});

import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  purchasePrice: '30000',
  yearsOwned: '5',
  depreciationMethod: 'decliningBalance',
  annualRatePercent: '15',
  firstYearRatePercent: '20',
};

describe('depreciation', () => {
  it('applies the first-year rate and then the annual rate', () => {
    expect(evaluateOutputs('depreciation', EXAMPLE)).toMatchObject({
      remainingValue: '12528.15',
      averageAnnualDepreciation: '3494.37',
      nextYearDepreciation: '1879.22',
    });
  });

  it('uses the annual rate when the first-year rate is empty', () => {
    const inputs = { ...EXAMPLE, firstYearRatePercent: '', yearsOwned: '2' };
    expect(evaluateOutputs('depreciation', inputs).remainingValue).toBe('21675.00');
  });

  it('compounds a part year', () => {
    const inputs = { ...EXAMPLE, firstYearRatePercent: '19', yearsOwned: '0.5' };
    expect(evaluateOutputs('depreciation', inputs).remainingValue).toBe('27000.00');
  });

  it('takes equal amounts on a straight line', () => {
    const inputs = {
      ...EXAMPLE,
      depreciationMethod: 'straightLine',
      usefulLifeYears: '10',
      salvageValue: '3000',
    };
    expect(evaluateOutputs('depreciation', inputs)).toMatchObject({
      remainingValue: '16500.00',
      nextYearDepreciation: '2700.00',
    });
  });

  it("weights the first year most with the sum of years' digits", () => {
    const inputs = {
      ...EXAMPLE,
      depreciationMethod: 'sumOfYearsDigits',
      usefulLifeYears: '10',
      salvageValue: '7500',
      yearsOwned: '1',
    };
    expect(evaluateOutputs('depreciation', inputs)).toMatchObject({
      remainingValue: '25909.09',
      nextYearDepreciation: '3681.82',
    });
  });

  it("prorates a part year with the sum of years' digits", () => {
    const inputs = {
      ...EXAMPLE,
      depreciationMethod: 'sumOfYearsDigits',
      usefulLifeYears: '10',
      salvageValue: '7500',
      yearsOwned: '1.5',
    };
    expect(evaluateOutputs('depreciation', inputs).remainingValue).toBe('24068.18');
  });

  it('stays at the salvage value beyond the useful life', () => {
    const inputs = {
      ...EXAMPLE,
      depreciationMethod: 'sumOfYearsDigits',
      usefulLifeYears: '10',
      salvageValue: '7500',
      yearsOwned: '12.5',
    };
    expect(evaluateOutputs('depreciation', inputs)).toMatchObject({
      remainingValue: '7500.00',
      nextYearDepreciation: '0.00',
    });
  });

  it('keeps the price at 0 years', () => {
    const inputs = { ...EXAMPLE, yearsOwned: '0' };
    expect(evaluateOutputs('depreciation', inputs).remainingValue).toBe('30000.00');
  });

  it('omits the average at 0 years', () => {
    const inputs = { ...EXAMPLE, yearsOwned: '0' };
    expect(evaluateOutputs('depreciation', inputs)).not.toHaveProperty('averageAnnualDepreciation');
  });

  it('rejects a salvage value above the price', () => {
    const inputs = {
      ...EXAMPLE,
      depreciationMethod: 'straightLine',
      usefulLifeYears: '10',
      salvageValue: '35000',
    };
    expect(evaluateErrors('depreciation', inputs)).toEqual({ salvageValue: 'abovePurchasePrice' });
  });
});

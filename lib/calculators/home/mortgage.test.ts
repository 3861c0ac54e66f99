import { evaluateErrors, evaluateOutputs, evaluateValid } from '@/dev/testing/calculator-assertions';

const EXAMPLE = { homePrice: '400000', downPayment: '80000', annualRatePercent: '6', termYears: '30' };

describe('mortgage', () => {
  it('calculates the annuity payment', () => {
    expect(evaluateOutputs('mortgage', EXAMPLE)).toMatchObject({
      totalMonthlyPayment: '1918.56',
      totalInterest: '370683.35',
      loanToValuePercent: '80',
    });
  });

  it('gives the first payment of equal principal repayment', () => {
    expect(evaluateOutputs('mortgage', { ...EXAMPLE, repaymentType: 'equalPrincipal' })).toMatchObject({
      totalMonthlyPayment: '2488.89',
    });
  });

  it('presents a falling payment as the first payment', () => {
    const inputs = { ...EXAMPLE, repaymentType: 'equalPrincipal', monthlyFees: '100' };
    expect(evaluateValid('mortgage', inputs)).toMatchObject({
      primaryKey: 'firstPayment',
      outputs: { firstPayment: { value: '2588.89' } },
    });
  });

  it('compounds semiannually', () => {
    const inputs = { ...EXAMPLE, homePrice: '180000', termYears: '25', rateConvention: 'nominalSemiannual' };
    expect(evaluateOutputs('mortgage', inputs)).toMatchObject({ principalAndInterest: '639.81' });
  });

  it('converts an effective annual rate', () => {
    const inputs = { ...EXAMPLE, homePrice: '180000', rateConvention: 'effectiveAnnual' };
    expect(evaluateOutputs('mortgage', inputs)).toMatchObject({ principalAndInterest: '589.37' });
  });

  it('divides the loan evenly when the rate is 0', () => {
    const inputs = { ...EXAMPLE, annualRatePercent: '0', rateConvention: 'effectiveAnnual' };
    expect(evaluateOutputs('mortgage', inputs)).toMatchObject({
      principalAndInterest: '888.89',
      totalInterest: '0.00',
    });
  });

  it('adds tax, insurance and fees', () => {
    const inputs = { ...EXAMPLE, annualPropertyTax: '4000', annualHomeInsurance: '1400', monthlyFees: '75' };
    expect(evaluateOutputs('mortgage', inputs)).toMatchObject({ totalMonthlyPayment: '2443.56' });
  });

  it('ends mortgage insurance at 78% of the price', () => {
    const inputs = {
      ...EXAMPLE,
      homePrice: '350000',
      downPayment: '35000',
      annualRatePercent: '6.5',
      mortgageInsurancePercent: '0.6',
    };
    expect(evaluateOutputs('mortgage', inputs)).toMatchObject({
      totalMonthlyPayment: '2148.51',
      mortgageInsuranceMonths: '109',
    });
  });

  it('ends mortgage insurance at the midpoint of the term', () => {
    const inputs = { ...EXAMPLE, downPayment: '0', annualRatePercent: '20', mortgageInsurancePercent: '1' };
    expect(evaluateOutputs('mortgage', inputs)).toMatchObject({ mortgageInsuranceMonths: '180' });
  });

  it('charges no mortgage insurance at 80% of the price', () => {
    expect(evaluateOutputs('mortgage', { ...EXAMPLE, mortgageInsurancePercent: '1' })).toMatchObject({
      totalMonthlyPayment: '1918.56',
      mortgageInsuranceMonths: '0',
    });
  });

  it('omits the insured months when the insurance rate is 0', () => {
    expect(evaluateOutputs('mortgage', { ...EXAMPLE, mortgageInsurancePercent: '0' })).not.toHaveProperty(
      'mortgageInsuranceMonths',
    );
  });

  it('rejects a down payment equal to the price', () => {
    expect(evaluateErrors('mortgage', { ...EXAMPLE, downPayment: '400000' })).toEqual({
      downPayment: 'downPaymentNotBelowPrice',
    });
  });

  it('rejects a loan whose payment rounds to zero', () => {
    expect(evaluateErrors('mortgage', { ...EXAMPLE, downPayment: '399999.99' })).toEqual({
      downPayment: 'paymentBelowOneCent',
    });
  });
});

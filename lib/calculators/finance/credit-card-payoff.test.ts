import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  balance: '5000',
  annualRatePercent: '22',
  paymentMode: 'fixedPayment',
  monthlyPayment: '200',
};

describe('credit-card-payoff', () => {
  it('pays off the balance with a fixed payment', () => {
    expect(evaluateOutputs('credit-card-payoff', EXAMPLE)).toMatchObject({
      payoffMonths: '34',
      totalInterest: '1749.90',
      finalPayment: '149.90',
    });
  });

  it('pays off the balance with minimum payments', () => {
    const inputs = {
      ...EXAMPLE,
      paymentMode: 'minimumPayment',
      minimumPrincipalPercent: '1',
      minimumPaymentFloor: '25',
    };
    expect(evaluateOutputs('credit-card-payoff', inputs)).toMatchObject({
      payoffMonths: '230',
      totalInterest: '8099.70',
      firstPayment: '141.67',
    });
  });

  it('finds the smallest payment for a target', () => {
    expect(evaluateOutputs('credit-card-payoff', { ...EXAMPLE, targetMonths: '36' })).toMatchObject({
      paymentForTargetMonths: '190.96',
    });
  });

  it('omits the target payment without a target', () => {
    expect(evaluateOutputs('credit-card-payoff', EXAMPLE)).not.toHaveProperty('paymentForTargetMonths');
  });

  it('rejects a payment equal to the first interest', () => {
    expect(evaluateErrors('credit-card-payoff', { ...EXAMPLE, monthlyPayment: '91.67' })).toEqual({
      monthlyPayment: 'paymentNotAboveInterest',
    });
  });

  it('accepts a payoff of exactly 1200 months', () => {
    const inputs = { ...EXAMPLE, balance: '1200', annualRatePercent: '0', monthlyPayment: '1' };
    expect(evaluateOutputs('credit-card-payoff', inputs)).toMatchObject({ payoffMonths: '1200' });
  });

  it('rejects a fixed payment that needs more than 1200 months', () => {
    const inputs = { ...EXAMPLE, balance: '1201', annualRatePercent: '0', monthlyPayment: '1' };
    expect(evaluateErrors('credit-card-payoff', inputs)).toEqual({ monthlyPayment: 'payoffTooSlow' });
  });

  it('rejects a minimum payment that needs more than 1200 months', () => {
    const inputs = {
      ...EXAMPLE,
      paymentMode: 'minimumPayment',
      minimumPrincipalPercent: '0.1',
      minimumPaymentFloor: '1',
    };
    expect(evaluateErrors('credit-card-payoff', inputs)).toEqual({
      minimumPrincipalPercent: 'payoffTooSlow',
    });
  });
});

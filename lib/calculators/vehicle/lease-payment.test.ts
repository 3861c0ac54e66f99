import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  vehiclePrice: '35000',
  residualPercent: '55',
  termMonths: '36',
  rateType: 'annualRate',
  annualRatePercent: '6',
};

describe('lease-payment', () => {
  it('adds the depreciation and the finance charge', () => {
    expect(evaluateOutputs('lease-payment', EXAMPLE)).toMatchObject({
      monthlyDepreciation: '437.50',
      monthlyFinanceCharge: '135.63',
      monthlyPayment: '573.13',
      totalLeaseCost: '20632.68',
    });
  });

  it('converts a money factor to an annual rate', () => {
    const inputs = { ...EXAMPLE, rateType: 'moneyFactor', moneyFactor: '0.00125' };
    expect(evaluateOutputs('lease-payment', inputs)).toMatchObject({
      equivalentAnnualRatePercent: '3',
      monthlyFinanceCharge: '67.81',
    });
  });

  it('bases the residual on the list price', () => {
    const inputs = { ...EXAMPLE, listPrice: '40000' };
    expect(evaluateOutputs('lease-payment', inputs).residualValue).toBe('22000.00');
  });

  it('taxes the rounded parts of the payment', () => {
    const inputs = { ...EXAMPLE, salesTaxPercent: '7' };
    expect(evaluateOutputs('lease-payment', inputs).monthlyPayment).toBe('613.25');
  });

  it('counts the down payment in the total', () => {
    const inputs = { ...EXAMPLE, downPayment: '2000', capitalizedFees: '2000' };
    expect(evaluateOutputs('lease-payment', inputs).totalLeaseCost).toBe('22632.68');
  });

  it('rejects a down payment that leaves less than the residual', () => {
    const inputs = { ...EXAMPLE, downPayment: '20000' };
    expect(evaluateErrors('lease-payment', inputs)).toEqual({ downPayment: 'downPaymentTooLarge' });
  });

  it('rejects a residual above the price', () => {
    const inputs = { ...EXAMPLE, listPrice: '70000' };
    expect(evaluateErrors('lease-payment', inputs)).toEqual({ residualPercent: 'residualTooLarge' });
  });
});

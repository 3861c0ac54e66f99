import { evaluateErrors, evaluateNoteKeys, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = { vehiclePrice: '30000', downPayment: '5000', annualRatePercent: '7', termMonths: '60' };

describe('vehicle-loan', () => {
  it('calculates the payment and sums the schedule', () => {
    expect(evaluateOutputs('vehicle-loan', EXAMPLE)).toMatchObject({
      monthlyPayment: '495.03',
      totalInterest: '4701.82',
      finalPayment: '495.05',
      totalCost: '34701.82',
    });
  });

  it('taxes the price after the trade-in', () => {
    const inputs = { ...EXAMPLE, tradeInValue: '10000', salesTaxPercent: '5' };
    expect(evaluateOutputs('vehicle-loan', inputs)).toMatchObject({
      salesTax: '1000.00',
      amountFinanced: '16000.00',
    });
  });

  it('taxes the whole price when asked', () => {
    const inputs = { ...EXAMPLE, tradeInValue: '10000', salesTaxPercent: '5', taxFullPrice: true };
    expect(evaluateOutputs('vehicle-loan', inputs).salesTax).toBe('1500.00');
  });

  it('finances fees and the trade-in debt', () => {
    const inputs = { ...EXAMPLE, tradeInValue: '9000', tradeInDebt: '11500', financedFees: '650' };
    expect(evaluateOutputs('vehicle-loan', inputs).amountFinanced).toBe('28150.00');
  });

  it('notes a trade-in debt above its value', () => {
    const inputs = { ...EXAMPLE, tradeInValue: '9000', tradeInDebt: '11500' };
    expect(evaluateNoteKeys('vehicle-loan', inputs)).toEqual(['negativeEquity']);
  });

  it('adds the balloon to the last payment at 0%', () => {
    const inputs = { ...EXAMPLE, annualRatePercent: '0', balloonPayment: '10000' };
    expect(evaluateOutputs('vehicle-loan', inputs)).toMatchObject({
      monthlyPayment: '250.00',
      finalPayment: '10250.00',
    });
  });

  it('discounts the balloon at the loan rate', () => {
    const inputs = { ...EXAMPLE, balloonPayment: '10000' };
    expect(evaluateOutputs('vehicle-loan', inputs).monthlyPayment).toBe('355.35');
  });

  it('rejects a deal that leaves nothing to finance', () => {
    const inputs = { ...EXAMPLE, tradeInValue: '25000' };
    expect(evaluateErrors('vehicle-loan', inputs)).toEqual({ downPayment: 'nothingToFinance' });
  });

  it('rejects a balloon equal to the amount financed', () => {
    const inputs = { ...EXAMPLE, balloonPayment: '25000' };
    expect(evaluateErrors('vehicle-loan', inputs)).toEqual({ balloonPayment: 'balloonTooLarge' });
  });

  it('rejects a payment that rounds to zero', () => {
    const inputs = { ...EXAMPLE, downPayment: '29999.99' };
    expect(evaluateErrors('vehicle-loan', inputs)).toEqual({ termMonths: 'paymentBelowOneCent' });
  });
});

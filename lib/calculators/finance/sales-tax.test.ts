import { evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = { mode: 'addTax', amount: '100', taxRatePercent: '20' };

describe('sales-tax', () => {
  it('adds tax to a net price', () => {
    expect(evaluateOutputs('sales-tax', EXAMPLE)).toMatchObject({
      taxAmount: '20.00',
      grossAmount: '120.00',
    });
  });

  it('removes tax by division', () => {
    const inputs = { ...EXAMPLE, mode: 'removeTax', amount: '49.99', taxRatePercent: '19' };
    expect(evaluateOutputs('sales-tax', inputs)).toMatchObject({
      netAmount: '42.01',
      taxAmount: '7.98',
      grossAmount: '49.99',
    });
  });

  it('uses every decimal of the rate', () => {
    expect(
      evaluateOutputs('sales-tax', { ...EXAMPLE, amount: '1000', taxRatePercent: '8.875' }),
    ).toMatchObject({ taxAmount: '88.75' });
  });

  it('gives no tax when the rate is 0', () => {
    const inputs = { ...EXAMPLE, mode: 'removeTax', amount: '10.005', taxRatePercent: '0' };
    expect(evaluateOutputs('sales-tax', inputs)).toMatchObject({ taxAmount: '0.00' });
  });
});

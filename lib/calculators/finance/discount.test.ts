import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = { originalPrice: '80', discountType: 'percentage', discountPercent: '25' };

describe('discount', () => {
  it('subtracts a percentage', () => {
    expect(evaluateOutputs('discount', EXAMPLE)).toMatchObject({ finalPrice: '60.00', amountSaved: '20.00' });
  });

  it('subtracts a fixed amount', () => {
    const inputs = { ...EXAMPLE, discountType: 'fixedAmount', discountAmount: '10' };
    expect(evaluateOutputs('discount', inputs)).toMatchObject({
      finalPrice: '70.00',
      effectiveDiscountPercent: '12.5',
    });
  });

  it('applies the second discount to the reduced price', () => {
    const inputs = { ...EXAMPLE, discountPercent: '20', additionalDiscountPercent: '10' };
    expect(evaluateOutputs('discount', inputs)).toMatchObject({ effectiveDiscountPercent: '28' });
  });

  it('adds tax after the discounts', () => {
    expect(evaluateOutputs('discount', { ...EXAMPLE, taxRatePercent: '8.25' })).toMatchObject({
      taxAmount: '4.95',
      finalPrice: '64.95',
    });
  });

  it('gives 0 at 100% off a price with a fraction of a cent', () => {
    const inputs = { ...EXAMPLE, originalPrice: '0.015', discountPercent: '100' };
    expect(evaluateOutputs('discount', inputs)).toMatchObject({ finalPrice: '0.00' });
  });

  it('omits the tax without a rate', () => {
    expect(evaluateOutputs('discount', EXAMPLE)).not.toHaveProperty('taxAmount');
  });

  it('rejects a discount above the price', () => {
    const inputs = { ...EXAMPLE, discountType: 'fixedAmount', discountAmount: '90' };
    expect(evaluateErrors('discount', inputs)).toEqual({ discountAmount: 'discountAbovePrice' });
  });
});

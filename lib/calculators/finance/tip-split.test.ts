import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = { billAmount: '86.50', tipPercent: '15', personCount: '3' };

describe('tip-split', () => {
  it('splits the bill with its tip', () => {
    expect(evaluateOutputs('tip-split', EXAMPLE)).toMatchObject({
      sharePerPerson: '33.16',
      tipAmount: '12.98',
      totalAmount: '99.48',
    });
  });

  it('omits the lower share when the total divides evenly', () => {
    expect(evaluateOutputs('tip-split', EXAMPLE)).not.toHaveProperty('lowerShare');
  });

  it('lowers some shares by a cent to match the total', () => {
    expect(evaluateOutputs('tip-split', { ...EXAMPLE, billAmount: '100', tipPercent: '0' })).toMatchObject({
      sharePerPerson: '33.34',
      lowerShare: '33.33',
      lowerShareCount: '2',
    });
  });

  it('excludes the included tax from the tip', () => {
    expect(evaluateOutputs('tip-split', { ...EXAMPLE, includedTax: '6.50' })).toMatchObject({
      tipAmount: '12.00',
      effectiveTipPercent: '15',
    });
  });

  it('adds the rounding of whole shares to the tip', () => {
    expect(evaluateOutputs('tip-split', { ...EXAMPLE, roundUpShares: true })).toMatchObject({
      sharePerPerson: '34.00',
      totalAmount: '102.00',
      tipAmount: '15.50',
      lowerShareCount: '0',
    });
  });

  it('rejects an included tax equal to the bill', () => {
    expect(evaluateErrors('tip-split', { ...EXAMPLE, includedTax: '86.50' })).toEqual({
      includedTax: 'taxNotBelowBill',
    });
  });
});

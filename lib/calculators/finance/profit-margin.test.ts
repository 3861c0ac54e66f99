import { evaluateOutputs, evaluateValid, roundOutput } from '@/dev/testing/calculator-assertions';

const EXAMPLE = { unitCost: '60', sellingPrice: '100' };

describe('profit-margin', () => {
  it('divides the profit by the price and by the cost', () => {
    const outputs = evaluateOutputs('profit-margin', EXAMPLE);
    expect(roundOutput(outputs.marginPercent, 2)).toBe('40.00');
    expect(roundOutput(outputs.markupPercent, 2)).toBe('66.67');
  });

  it('rounds the price for a target margin up', () => {
    expect(
      evaluateOutputs('profit-margin', { ...EXAMPLE, unitCost: '10', targetMarginPercent: '25' }),
    ).toMatchObject({ priceForTargetMargin: '13.34' });
  });

  it('gives the price for a target markup', () => {
    expect(evaluateOutputs('profit-margin', { ...EXAMPLE, targetMarkupPercent: '25' })).toMatchObject({
      priceForTargetMarkup: '75.00',
    });
  });

  it('gives negative results for a price below cost', () => {
    expect(evaluateOutputs('profit-margin', { ...EXAMPLE, sellingPrice: '30' })).toMatchObject({
      grossProfit: '-30.00',
      marginPercent: '-100',
      markupPercent: '-50',
    });
  });

  it('labels a negative profit as a loss', () => {
    const evaluation = evaluateValid('profit-margin', { ...EXAMPLE, sellingPrice: '30' });
    expect(evaluation.summary).toMatchObject({ key: 'summaries.loss' });
  });

  it('omits the markup and the target prices when the cost is 0', () => {
    const inputs = { ...EXAMPLE, unitCost: '0', targetMarginPercent: '25', targetMarkupPercent: '25' };
    const evaluation = evaluateValid('profit-margin', inputs);
    expect(Object.keys(evaluation.outputs)).toEqual(['marginPercent', 'grossProfit']);
  });
});

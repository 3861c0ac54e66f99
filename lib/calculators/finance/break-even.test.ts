import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = { fixedCosts: '10000', unitPrice: '50', variableCostPerUnit: '20' };

describe('break-even', () => {
  it('rounds the unit count up', () => {
    expect(evaluateOutputs('break-even', EXAMPLE)).toMatchObject({
      breakEvenUnits: '334',
      breakEvenRevenue: '16700.00',
    });
  });

  it('gives the contribution margin', () => {
    expect(evaluateOutputs('break-even', EXAMPLE)).toMatchObject({
      contributionMarginPerUnit: '30.00',
      contributionMarginPercent: '60',
    });
  });

  it('needs no units without fixed costs', () => {
    expect(evaluateOutputs('break-even', { ...EXAMPLE, fixedCosts: '0' })).toMatchObject({
      breakEvenUnits: '0',
    });
  });

  it('counts the units for a target profit', () => {
    expect(evaluateOutputs('break-even', { ...EXAMPLE, targetProfit: '2000' })).toMatchObject({
      targetProfitUnits: '400',
    });
  });

  it('gives a negative profit for expected sales of 0', () => {
    expect(evaluateOutputs('break-even', { ...EXAMPLE, expectedUnitSales: '0' })).toMatchObject({
      expectedProfit: '-10000.00',
    });
  });

  it('omits the expected profit without expected sales', () => {
    expect(evaluateOutputs('break-even', EXAMPLE)).not.toHaveProperty('expectedProfit');
  });

  it('rejects a price equal to the variable cost', () => {
    expect(evaluateErrors('break-even', { ...EXAMPLE, unitPrice: '20' })).toEqual({
      unitPrice: 'priceNotAboveCost',
    });
  });
});

import { evaluateNoteKeys, evaluateOutputs, evaluateValid } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  travelerCount: '2',
  nightCount: '6',
  transportPerPerson: '300',
  lodgingPerNight: '110',
  dailySpendingPerPerson: '60',
  contingencyPercent: '10',
};

describe('trip-budget', () => {
  it('adds the costs and the contingency', () => {
    expect(evaluateOutputs('trip-budget', EXAMPLE)).toMatchObject({
      totalCost: '2310.00',
      contingencyAmount: '210.00',
      costPerPerson: '1155.00',
      costPerDay: '330.00',
    });
  });

  it('treats 0 nights as one day without lodging', () => {
    const inputs = { ...EXAMPLE, nightCount: '0' };
    expect(evaluateOutputs('trip-budget', inputs)).toMatchObject({
      totalCost: '792.00',
      costPerDay: '792.00',
    });
  });

  it('rounds the affordable daily spending down', () => {
    const inputs = { ...EXAMPLE, otherCosts: '145.6', availableBudget: '2200' };
    expect(evaluateOutputs('trip-budget', inputs).affordableDailySpending).toBe('42.45');
  });

  it('says by how much the trip is over budget', () => {
    const inputs = { ...EXAMPLE, availableBudget: '2200' };
    expect(evaluateValid('trip-budget', inputs).summary).toMatchObject({
      key: 'summaries.overBudget',
      parameters: { amount: { value: '110.00' } },
    });
  });

  it('leaves nothing to spend when the fixed costs exceed the budget', () => {
    const inputs = { ...EXAMPLE, availableBudget: '1000' };
    expect(evaluateOutputs('trip-budget', inputs).affordableDailySpending).toBe('0.00');
  });

  it('warns when the fixed costs with their contingency exceed the budget', () => {
    const inputs = { ...EXAMPLE, availableBudget: '1385.99' };
    expect(evaluateNoteKeys('trip-budget', inputs)).toEqual(['fixedCostsOverBudget']);
  });

  it('gives no warning when the budget just covers the fixed costs', () => {
    const inputs = { ...EXAMPLE, availableBudget: '1386' };
    expect(evaluateNoteKeys('trip-budget', inputs)).toEqual([]);
  });

  it('omits the remainder without a budget', () => {
    expect(evaluateOutputs('trip-budget', EXAMPLE)).not.toHaveProperty('remainingBudget');
  });
});

import { evaluateErrors, evaluateOutputs, roundOutput } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  incomes: [{ amount: '3500', frequency: 'monthly' }],
  expenses: [
    { amount: '1200', frequency: 'monthly', category: 'essential' },
    { amount: '100', frequency: 'weekly', category: 'essential' },
    { amount: '600', frequency: 'monthly', category: 'discretionary' },
    { amount: '500', frequency: 'monthly', category: 'savings' },
  ],
};

describe('budget', () => {
  it('converts weekly amounts with 52 weeks a year', () => {
    expect(evaluateOutputs('budget', EXAMPLE)).toMatchObject({
      monthlyExpenses: '2733.33',
      monthlyBalance: '766.67',
    });
  });

  it('counts unspent income as saved', () => {
    const outputs = evaluateOutputs('budget', EXAMPLE);
    expect(roundOutput(outputs.savingsPercent, 2)).toBe('36.19');
  });

  it('treats exactly 50% and 30% as on target', () => {
    const inputs = {
      ...EXAMPLE,
      expenses: [
        { amount: '1750', frequency: 'monthly', category: 'essential' },
        { amount: '1050', frequency: 'monthly', category: 'discretionary' },
      ],
    };
    expect(evaluateOutputs('budget', inputs)).toMatchObject({ budgetStatus: 'onTarget' });
  });

  it('reports needs above 50% before wants above 30%', () => {
    const inputs = {
      ...EXAMPLE,
      expenses: [
        { amount: '1751', frequency: 'monthly', category: 'essential' },
        { amount: '1051', frequency: 'monthly', category: 'discretionary' },
      ],
    };
    expect(evaluateOutputs('budget', inputs)).toMatchObject({ budgetStatus: 'essentialAboveTarget' });
  });

  it('reports wants above 30%', () => {
    const inputs = {
      ...EXAMPLE,
      expenses: [{ amount: '1051', frequency: 'monthly', category: 'discretionary' }],
    };
    expect(evaluateOutputs('budget', inputs)).toMatchObject({ budgetStatus: 'discretionaryAboveTarget' });
  });

  it('reports a deficit as a negative balance', () => {
    const inputs = {
      ...EXAMPLE,
      expenses: [{ amount: '3620', frequency: 'monthly', category: 'essential' }],
    };
    expect(evaluateOutputs('budget', inputs)).toMatchObject({
      monthlyBalance: '-120.00',
      budgetStatus: 'deficit',
    });
  });

  it('ignores savings funded by a deficit', () => {
    const inputs = {
      ...EXAMPLE,
      expenses: [
        { amount: '3500', frequency: 'monthly', category: 'essential' },
        { amount: '500', frequency: 'monthly', category: 'savings' },
      ],
    };
    expect(evaluateOutputs('budget', inputs)).toMatchObject({ savingsPercent: '0' });
  });

  it('rejects an income of 0', () => {
    expect(evaluateErrors('budget', { ...EXAMPLE, incomes: [{ amount: '0' }] })).toEqual({
      'incomes.0.amount': 'noIncome',
    });
  });
});

import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = { targetAmount: '20000', termMonths: '36', annualYieldPercent: '4', currentSavings: '2000' };

describe('savings-goal', () => {
  it('solves for the deposit at an effective annual yield', () => {
    expect(evaluateOutputs('savings-goal', EXAMPLE)).toMatchObject({
      requiredMonthlyDeposit: '465.39',
      totalDeposits: '16754.04',
      totalInterest: '1246.17',
    });
  });

  it('rounds the deposit up to the cent', () => {
    const inputs = { ...EXAMPLE, targetAmount: '3000', termMonths: '3', annualYieldPercent: '0' };
    expect(evaluateOutputs('savings-goal', inputs)).toMatchObject({ requiredMonthlyDeposit: '333.34' });
  });

  it('counts the months at the planned deposit', () => {
    const inputs = { ...EXAMPLE, annualYieldPercent: '0', plannedMonthlyDeposit: '1000' };
    expect(evaluateOutputs('savings-goal', inputs)).toMatchObject({ monthsToGoal: '18' });
  });

  it('counts the month whose balance equals the target', () => {
    const inputs = { ...EXAMPLE, targetAmount: '2080', plannedMonthlyDeposit: '0' };
    expect(evaluateOutputs('savings-goal', inputs)).toMatchObject({ monthsToGoal: '12' });
  });

  it('reports a goal that is already reached', () => {
    const inputs = { ...EXAMPLE, currentSavings: '25000', plannedMonthlyDeposit: '0' };
    expect(evaluateOutputs('savings-goal', inputs)).toMatchObject({
      goalStatus: 'reached',
      progressPercent: '100',
      monthsToGoal: '0',
    });
  });

  it('reports a goal that interest alone reaches', () => {
    expect(evaluateOutputs('savings-goal', { ...EXAMPLE, currentSavings: '19000' })).toMatchObject({
      goalStatus: 'reachedByInterest',
      requiredMonthlyDeposit: '0.00',
    });
  });

  it('omits the month count without a planned deposit', () => {
    expect(evaluateOutputs('savings-goal', EXAMPLE)).not.toHaveProperty('monthsToGoal');
  });

  it('rejects a deposit that needs more than 1200 months', () => {
    const inputs = { ...EXAMPLE, annualYieldPercent: '0', plannedMonthlyDeposit: '14.99' };
    expect(evaluateErrors('savings-goal', inputs)).toEqual({ plannedMonthlyDeposit: 'goalNotReached' });
  });
});

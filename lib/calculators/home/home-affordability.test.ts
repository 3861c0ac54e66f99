import { evaluateErrors, evaluateNoteKeys, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  annualGrossIncome: '90000',
  monthlyDebtPayments: '400',
  downPayment: '60000',
  annualRatePercent: '6',
  termYears: '30',
  lendingRule: 'conventional',
  annualPropertyCostPercent: '1.5',
};

describe('home-affordability', () => {
  it('rounds the price down to a whole unit', () => {
    expect(evaluateOutputs('home-affordability', EXAMPLE)).toMatchObject({
      maxHomePrice: '339483.00',
      loanAmount: '279483.00',
      monthlyHousingBudget: '2100.00',
    });
  });

  it('repeats the calculation at a rate 2 points higher', () => {
    expect(evaluateOutputs('home-affordability', EXAMPLE)).toMatchObject({ stressedHomePrice: '295803.00' });
  });

  it('names the housing ratio on a tie', () => {
    expect(evaluateOutputs('home-affordability', { ...EXAMPLE, monthlyDebtPayments: '600' })).toMatchObject({
      limitingRatio: 'housingRatio',
    });
  });

  it('limits the budget by the total debt', () => {
    expect(evaluateOutputs('home-affordability', { ...EXAMPLE, monthlyDebtPayments: '700' })).toMatchObject({
      monthlyHousingBudget: '2000.00',
      limitingRatio: 'totalDebtRatio',
    });
  });

  it('allows 31% for housing under the flexible rule', () => {
    expect(evaluateOutputs('home-affordability', { ...EXAMPLE, lendingRule: 'flexible' })).toMatchObject({
      monthlyHousingBudget: '2325.00',
    });
  });

  it('applies only the total limit under a custom rule', () => {
    const inputs = { ...EXAMPLE, lendingRule: 'custom', maxDebtToIncomePercent: '50' };
    expect(evaluateOutputs('home-affordability', inputs)).toMatchObject({
      monthlyHousingBudget: '3350.00',
      limitingRatio: 'totalDebtRatio',
    });
  });

  it('needs no loan when property costs cap the price', () => {
    expect(evaluateOutputs('home-affordability', { ...EXAMPLE, downPayment: '2000000' })).toMatchObject({
      maxHomePrice: '1680000.00',
      loanAmount: '0.00',
      downPaymentPercent: '100',
    });
  });

  it('notes a down payment below 20%', () => {
    expect(evaluateNoteKeys('home-affordability', EXAMPLE)).toEqual(['smallDownPayment']);
  });

  it('rejects debts that leave no budget', () => {
    expect(evaluateErrors('home-affordability', { ...EXAMPLE, monthlyDebtPayments: '2700' })).toEqual({
      monthlyDebtPayments: 'debtsTooHigh',
    });
  });

  it('rejects fees equal to the budget', () => {
    expect(evaluateErrors('home-affordability', { ...EXAMPLE, monthlyFees: '2100' })).toEqual({
      monthlyFees: 'feesTooHigh',
    });
  });

  it('rejects an income that gives a price of 0', () => {
    const inputs = {
      ...EXAMPLE,
      annualGrossIncome: '1',
      monthlyDebtPayments: '0',
      downPayment: '0',
      termYears: '1',
    };
    expect(evaluateErrors('home-affordability', inputs)).toEqual({ annualGrossIncome: 'incomeTooLow' });
  });
});

import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = { payAmount: '25', payPeriod: 'hourly', hoursPerWeek: '40', daysPerWeek: '5' };

describe('salary-converter', () => {
  it('converts hourly pay with a 52-week year', () => {
    expect(evaluateOutputs('salary-converter', EXAMPLE)).toMatchObject({
      annualPay: '52000.00',
      monthlyPay: '4333.33',
      biweeklyPay: '2000.00',
      dailyPay: '200.00',
    });
  });

  it('subtracts unpaid weeks', () => {
    expect(evaluateOutputs('salary-converter', { ...EXAMPLE, unpaidWeeksPerYear: '2' })).toMatchObject({
      annualPay: '50000.00',
      weeklyPay: '1000.00',
    });
  });

  it('counts extra monthly salaries', () => {
    const inputs = { ...EXAMPLE, payAmount: '2100', payPeriod: 'monthly', monthlyPaymentsPerYear: '14' };
    expect(evaluateOutputs('salary-converter', inputs)).toMatchObject({
      annualPay: '29400.00',
      monthlyPay: '2100.00',
    });
  });

  it('counts 24 semimonthly payments', () => {
    const inputs = { ...EXAMPLE, payAmount: '1000', payPeriod: 'semimonthly' };
    expect(evaluateOutputs('salary-converter', inputs)).toMatchObject({ annualPay: '24000.00' });
  });

  it('rejects more than 24 hours per working day', () => {
    expect(evaluateErrors('salary-converter', { ...EXAMPLE, hoursPerWeek: '60', daysPerWeek: '2' })).toEqual({
      hoursPerWeek: 'tooManyHours',
    });
  });
});

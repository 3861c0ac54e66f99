import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  power: { value: '1500', unit: 'watt' },
  hoursPerDay: '3',
  daysPerWeek: '7',
  pricePerKilowattHour: '0.25',
};

describe('electricity-cost', () => {
  it('treats a month as a twelfth of 365 days', () => {
    expect(evaluateOutputs('electricity-cost', EXAMPLE)).toMatchObject({
      monthlyCost: '34.22',
      monthlyEnergy: '136.875',
    });
  });

  it('rounds the daily and the annual cost separately', () => {
    expect(evaluateOutputs('electricity-cost', EXAMPLE)).toMatchObject({
      dailyCost: '1.13',
      annualCost: '410.63',
    });
  });

  it('averages the days of use over the week', () => {
    expect(evaluateOutputs('electricity-cost', { ...EXAMPLE, daysPerWeek: '3.5' })).toMatchObject({
      annualEnergy: '821.25',
    });
  });

  it('scales the running power by the duty cycle', () => {
    expect(evaluateOutputs('electricity-cost', { ...EXAMPLE, dutyCyclePercent: '40' })).toMatchObject({
      annualEnergy: '657',
    });
  });

  it('leaves only standby at 0 hours', () => {
    const inputs = { ...EXAMPLE, hoursPerDay: '0', standbyPower: { value: '10', unit: 'watt' } };
    expect(evaluateOutputs('electricity-cost', inputs)).toMatchObject({ annualEnergy: '87.6' });
  });

  it('rejects standby power above the running power', () => {
    const inputs = { ...EXAMPLE, standbyPower: { value: '1501', unit: 'watt' } };
    expect(evaluateErrors('electricity-cost', inputs)).toEqual({ standbyPower: 'standbyAboveRunning' });
  });
});

import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  sex: 'male',
  age: '30',
  height: { value: '175', unit: 'centimeter' },
  weight: { value: '70', unit: 'kilogram' },
  activityLevel: 'moderate',
};

describe('total-daily-energy-expenditure', () => {
  it('splits the total into parts that add up', () => {
    expect(evaluateOutputs('total-daily-energy-expenditure', EXAMPLE)).toEqual({
      totalEnergy: '2556',
      restingEnergy: '1649',
      activityEnergy: '651',
      digestionEnergy: '256',
      weeklyEnergy: '17892',
      formulaUsed: 'mifflinStJeor',
    });
  });

  it.each([
    ['sedentary', '1979'],
    ['light', '2267'],
    ['veryActive', '2844'],
    ['extraActive', '3133'],
  ])('multiplies the unrounded resting rate for activityLevel=%s', (activityLevel, totalEnergy) => {
    const inputs = { ...EXAMPLE, activityLevel };
    expect(evaluateOutputs('total-daily-energy-expenditure', inputs)).toMatchObject({ totalEnergy });
  });

  it('uses lean mass when body fat is given', () => {
    const inputs = { ...EXAMPLE, bodyFatPercent: '20' };
    expect(evaluateOutputs('total-daily-energy-expenditure', inputs)).toMatchObject({
      totalEnergy: '2448',
      formulaUsed: 'katchMcArdle',
    });
  });

  it('rejects an age below 18', () => {
    const inputs = { ...EXAMPLE, age: '17' };
    expect(evaluateErrors('total-daily-energy-expenditure', inputs)).toEqual({ age: 'adultsOnly' });
  });
});

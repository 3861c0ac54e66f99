import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  sex: 'female',
  age: '30',
  height: { value: '165', unit: 'centimeter' },
  weight: { value: '70', unit: 'kilogram' },
  activityLevel: 'light',
  goal: 'lose',
  weeklyChange: { value: '0.5', unit: 'kilogram' },
};

describe('calorie-intake', () => {
  it('subtracts 550 kcal a day to lose 0.5 kg a week', () => {
    expect(evaluateOutputs('calorie-intake', EXAMPLE)).toMatchObject({
      dailyCalories: '1403',
      maintenanceCalories: '1953',
      targetStatus: 'asRequested',
      expectedWeeklyChange: '-0.5',
    });
  });

  it('adds the adjustment to gain weight', () => {
    const inputs = { ...EXAMPLE, goal: 'gain' };
    expect(evaluateOutputs('calorie-intake', inputs)).toMatchObject({
      dailyCalories: '2503',
      expectedWeeklyChange: '0.5',
    });
  });

  it('gives no weekly change when maintaining', () => {
    const inputs = { ...EXAMPLE, goal: 'maintain' };
    expect(evaluateOutputs('calorie-intake', inputs)).toEqual({
      dailyCalories: '1953',
      maintenanceCalories: '1953',
      targetStatus: 'asRequested',
    });
  });

  it('raises the target to the minimum', () => {
    const inputs = { ...EXAMPLE, weeklyChange: { value: '1', unit: 'kilogram' } };
    expect(evaluateOutputs('calorie-intake', inputs)).toMatchObject({
      dailyCalories: '1200',
      targetStatus: 'raisedToMinimum',
    });
  });

  it('counts the weeks at the pace that the minimum allows', () => {
    const inputs = {
      ...EXAMPLE,
      weeklyChange: { value: '1', unit: 'kilogram' },
      targetWeight: { value: '60', unit: 'kilogram' },
    };
    expect(evaluateOutputs('calorie-intake', inputs)).toMatchObject({ weeksToTarget: '15' });
  });

  it('gives no pace when maintenance is below the minimum', () => {
    const inputs = {
      ...EXAMPLE,
      age: '80',
      height: { value: '150', unit: 'centimeter' },
      weight: { value: '50', unit: 'kilogram' },
      activityLevel: 'sedentary',
    };
    expect(evaluateOutputs('calorie-intake', inputs)).toEqual({
      dailyCalories: '1200',
      maintenanceCalories: '1052',
      targetStatus: 'noSafeDeficit',
    });
  });

  it('rejects weight loss below a BMI of 18.5', () => {
    const inputs = { ...EXAMPLE, weight: { value: '50', unit: 'kilogram' } };
    expect(evaluateErrors('calorie-intake', inputs)).toEqual({ goal: 'alreadyUnderweight' });
  });

  it.each([
    ['lose', '70', 'targetNotBelow'],
    ['lose', '50', 'targetUnderweight'],
    ['gain', '70', 'targetNotAbove'],
  ])('rejects goal=%s with a target of %s kg', (goal, kilograms, errorKey) => {
    const inputs = { ...EXAMPLE, goal, targetWeight: { value: kilograms, unit: 'kilogram' } };
    expect(evaluateErrors('calorie-intake', inputs)).toEqual({ targetWeight: errorKey });
  });
});

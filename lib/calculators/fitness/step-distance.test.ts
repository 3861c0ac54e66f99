import { evaluateNoteKeys, evaluateOutputs, evaluateValid } from '@/dev/testing/calculator-assertions';

const EXAMPLE = { mode: 'stepsToDistance', stepCount: '10000', height: { value: '170', unit: 'centimeter' } };

describe('step-distance', () => {
  it('estimates the step length from the height', () => {
    expect(evaluateOutputs('step-distance', EXAMPLE)).toEqual({
      totalDistance: '7.038',
      totalSteps: '10000',
      stepLength: '70.38',
      walkingTime: '6000',
    });
  });

  it('prefers a measured step length', () => {
    const inputs = { ...EXAMPLE, measuredStepLength: { value: '80', unit: 'centimeter' } };
    expect(evaluateOutputs('step-distance', inputs)).toMatchObject({ totalDistance: '8' });
  });

  it('rounds the steps and keeps the entered distance', () => {
    const inputs = { ...EXAMPLE, mode: 'distanceToSteps', distance: { value: '5', unit: 'kilometer' } };
    expect(evaluateOutputs('step-distance', inputs)).toMatchObject({
      totalSteps: '7104',
      totalDistance: '5',
    });
  });

  it('makes the steps primary when solving for them', () => {
    const inputs = { ...EXAMPLE, mode: 'distanceToSteps', distance: { value: '5', unit: 'kilometer' } };
    expect(evaluateValid('step-distance', inputs).primaryKey).toBe('totalSteps');
  });

  it('times the walk by the entered cadence', () => {
    const inputs = { ...EXAMPLE, stepsPerMinute: '120' };
    expect(evaluateOutputs('step-distance', inputs)).toMatchObject({ walkingTime: '5000' });
  });

  it('counts active calories when a weight is given', () => {
    const inputs = { ...EXAMPLE, weight: { value: '70', unit: 'kilogram' } };
    expect(evaluateOutputs('step-distance', inputs)).toMatchObject({ activeCalories: '246.33' });
  });

  it('notes that the height estimate is for walking', () => {
    expect(evaluateNoteKeys('step-distance', EXAMPLE)).toEqual(['walkingOnly']);
  });
});

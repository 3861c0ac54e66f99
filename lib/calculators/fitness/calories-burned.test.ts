import { evaluateOutputs, evaluateValid } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  activity: 'runningModerate',
  weight: { value: '70', unit: 'kilogram' },
  duration: '0:30:00',
};

describe('calories-burned', () => {
  it('burns 360 kcal in 30 minutes of running', () => {
    expect(evaluateOutputs('calories-burned', EXAMPLE)).toEqual({
      totalCalories: '360.15',
      activeCalories: '323.4',
      caloriesPerHour: '720.3',
      intensity: 'vigorous',
    });
  });

  it('gives no active calories at 1 MET', () => {
    const inputs = { ...EXAMPLE, activity: 'custom', metabolicEquivalent: '1' };
    expect(evaluateOutputs('calories-burned', inputs)).toMatchObject({ activeCalories: '0' });
  });

  it.each([
    ['yoga', 'light'],
    ['pilates', 'moderate'],
    ['hiking', 'vigorous'],
  ])('classifies %s as %s', (activity, intensity) => {
    const inputs = { ...EXAMPLE, activity };
    expect(evaluateOutputs('calories-burned', inputs)).toMatchObject({ intensity });
  });

  it('lists a compared activity only once', () => {
    const [visual] = evaluateValid('calories-burned', EXAMPLE).getVisuals();
    expect(visual.bars.map((bar) => bar.value)).toEqual([360.15, 158.025, 294]);
  });
});

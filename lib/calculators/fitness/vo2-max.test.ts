import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  method: 'cooperRun',
  sex: 'male',
  age: '30',
  distance: { value: '2.4', unit: 'kilometer' },
};
const WALK = {
  ...EXAMPLE,
  method: 'rockportWalk',
  weight: { value: '154', unit: 'pound' },
  walkTime: '0:14:00',
  finishHeartRate: '130',
};

describe('vo2-max', () => {
  it('rates the rounded result of the 12-minute run', () => {
    expect(evaluateOutputs('vo2-max', EXAMPLE)).toMatchObject({
      vo2Max: '42.4',
      fitnessRating: 'aboveAverage',
      ageGroupMedian: '42.4',
    });
  });

  it.each([
    ['male', '49.6'],
    ['female', '43.3'],
  ])('estimates the mile walk of a %s', (sex, vo2Max) => {
    const inputs = { ...WALK, sex };
    expect(evaluateOutputs('vo2-max', inputs)).toMatchObject({ vo2Max });
  });

  it('estimates the maximum heart rate from the age', () => {
    const inputs = { ...EXAMPLE, method: 'heartRateRatio', restingHeartRate: '60' };
    expect(evaluateOutputs('vo2-max', inputs)).toMatchObject({ vo2Max: '47.7' });
  });

  it('prefers a measured maximum heart rate', () => {
    const inputs = {
      ...EXAMPLE,
      method: 'heartRateRatio',
      restingHeartRate: '60',
      measuredMaximumHeartRate: '200',
    };
    expect(evaluateOutputs('vo2-max', inputs)).toMatchObject({ vo2Max: '51' });
  });

  it.each([
    ['male', '18', '48'],
    ['male', '29', '48'],
    ['female', '69', '20'],
    ['female', '90', '18.3'],
  ])('takes the median of a %s aged %s', (sex, age, ageGroupMedian) => {
    const inputs = { ...EXAMPLE, sex, age };
    expect(evaluateOutputs('vo2-max', inputs)).toMatchObject({ ageGroupMedian });
  });

  it('rejects a walk that gives less than 10', () => {
    const inputs = { ...WALK, walkTime: '0:30:00' };
    expect(evaluateErrors('vo2-max', inputs)).toEqual({ walkTime: 'implausibleResult' });
  });

  it('rejects heart rates that give more than 95', () => {
    const inputs = { ...EXAMPLE, method: 'heartRateRatio', restingHeartRate: '30' };
    expect(evaluateErrors('vo2-max', inputs)).toEqual({ restingHeartRate: 'implausibleResult' });
  });
});

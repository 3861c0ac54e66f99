import {
  evaluateErrors,
  evaluateNoteKeys,
  evaluateOutputs,
  evaluateValid,
  roundOutput,
} from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  recentDistance: { value: '10', unit: 'kilometer' },
  recentTime: '0:50:00',
  targetRace: 'halfMarathon',
};

describe('race-time-prediction', () => {
  it('predicts a half marathon of 1:50:19 from a 10K in 50 minutes', () => {
    expect(roundOutput(evaluateOutputs('race-time-prediction', EXAMPLE).predictedTime, 0)).toBe('6619');
  });

  it('returns the recent time for an equal distance', () => {
    const inputs = { ...EXAMPLE, targetRace: 'tenKilometers' };
    expect(evaluateOutputs('race-time-prediction', inputs)).toMatchObject({
      predictedTime: '3000',
      pacePerKilometer: '300',
    });
  });

  it('applies an entered exponent', () => {
    const inputs = {
      ...EXAMPLE,
      targetRace: 'custom',
      targetDistance: { value: '20', unit: 'kilometer' },
      fatigueExponent: '1.2',
    };
    expect(roundOutput(evaluateOutputs('race-time-prediction', inputs).predictedTime, 0)).toBe('6892');
  });

  it.each([
    ['25', 'high'],
    ['26', 'moderate'],
    ['2', 'moderate'],
    ['1.9', 'low'],
    ['43', 'low'],
  ])('rates a target of %s km as %s reliability', (kilometers, reliability) => {
    const inputs = {
      ...EXAMPLE,
      targetRace: 'custom',
      targetDistance: { value: kilometers, unit: 'kilometer' },
    };
    expect(evaluateOutputs('race-time-prediction', inputs)).toMatchObject({ reliability });
  });

  it('adds a caution above 30 km', () => {
    const inputs = { ...EXAMPLE, targetRace: 'marathon' };
    expect(evaluateNoteKeys('race-time-prediction', inputs)).toEqual(['assumesTraining']);
  });

  it('highlights the target among the races', () => {
    const inputs = { ...EXAMPLE, targetRace: 'custom', targetDistance: { value: '15', unit: 'kilometer' } };
    const [visual] = evaluateValid('race-time-prediction', inputs).getVisuals();
    expect(visual.getRows().map((row) => row.isHighlighted)).toEqual([false, false, true, false, false]);
  });

  it.each([
    ['0:21:39', 'paceTooFast'],
    ['3:20:01', 'paceTooSlow'],
  ])('rejects a 10K in %s', (recentTime, errorKey) => {
    const inputs = { ...EXAMPLE, recentTime };
    expect(evaluateErrors('race-time-prediction', inputs)).toEqual({ recentTime: errorKey });
  });
});

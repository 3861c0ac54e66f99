import { evaluateOutputs, evaluateValid } from '@/dev/testing/calculator-assertions';

const EXAMPLE = { mode: 'wakeAt', time: '07:00', sleepLatencyMinutes: '15', cycleMinutes: '90' };

describe('sleep-cycles', () => {
  it('counts back from the wake time across midnight', () => {
    expect(evaluateOutputs('sleep-cycles', EXAMPLE)).toEqual({
      recommendedTime: '23:15',
      cycleCount: '5',
      sleepDuration: '27000',
      longerSleepTime: '21:45',
      shorterSleepTime: '00:45',
    });
  });

  it('counts forward from the bedtime', () => {
    const inputs = { ...EXAMPLE, mode: 'sleepAt', time: '23:00' };
    expect(evaluateOutputs('sleep-cycles', inputs)).toMatchObject({ recommendedTime: '06:45' });
  });

  it('adds no cycle when the cycles make exactly 7 hours', () => {
    const inputs = { ...EXAMPLE, cycleMinutes: '105' };
    expect(evaluateOutputs('sleep-cycles', inputs)).toMatchObject({ cycleCount: '4' });
  });

  it('writes midnight as 00:00', () => {
    const inputs = { ...EXAMPLE, mode: 'sleepAt', time: '16:15' };
    expect(evaluateOutputs('sleep-cycles', inputs)).toMatchObject({ recommendedTime: '00:00' });
  });

  it('marks only the shorter option as too short', () => {
    const [visual] = evaluateValid('sleep-cycles', EXAMPLE).getVisuals();
    expect(visual.options.map((option) => option.warning?.key)).toEqual([
      undefined,
      undefined,
      'labels.tooShort',
    ]);
  });
});

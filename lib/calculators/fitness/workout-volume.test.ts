import { evaluateErrors, evaluateOutputs, evaluateValid } from '@/dev/testing/calculator-assertions';

const BENCH_PRESS = { setCount: '3', repetitions: '10', weight: { value: '60', unit: 'kilogram' } };
const SQUAT = { setCount: '4', repetitions: '8', weight: { value: '80', unit: 'kilogram' } };
const PULL_UP = { setCount: '3', repetitions: '12', weight: { value: '0', unit: 'kilogram' } };
const EXAMPLE = { sets: [BENCH_PRESS, SQUAT] };

describe('workout-volume', () => {
  it('adds up sets × repetitions × weight', () => {
    expect(evaluateOutputs('workout-volume', EXAMPLE)).toMatchObject({
      totalVolume: '4360',
      totalSets: '7',
      totalRepetitions: '62',
    });
  });

  it('leaves bodyweight repetitions out of the average load', () => {
    const inputs = { sets: [BENCH_PRESS, PULL_UP] };
    expect(evaluateOutputs('workout-volume', inputs)).toMatchObject({
      totalRepetitions: '66',
      averageLoad: '60',
    });
  });

  it('gives no average load for bodyweight exercises alone', () => {
    const inputs = { sets: [PULL_UP] };
    expect(evaluateOutputs('workout-volume', inputs)).toEqual({
      totalVolume: '0',
      totalSets: '3',
      totalRepetitions: '36',
    });
  });

  it('compares with the previous volume', () => {
    const inputs = { ...EXAMPLE, previousVolume: { value: '5000', unit: 'kilogram' } };
    expect(evaluateOutputs('workout-volume', inputs)).toMatchObject({ changePercent: '-12.8' });
  });

  it('displays the volume in the unit of the first row', () => {
    const inputs = { sets: [{ ...BENCH_PRESS, weight: { value: '100', unit: 'pound' } }, PULL_UP] };
    expect(evaluateValid('workout-volume', inputs).outputs.totalVolume.display).toMatchObject({
      value: '3000',
      unit: 'pound',
    });
  });

  it('draws one bar for rows with the same name', () => {
    const inputs = {
      sets: [{ ...SQUAT, exerciseName: 'Squat' }, BENCH_PRESS, { ...SQUAT, exerciseName: 'squat ' }],
    };
    const [visual] = evaluateValid('workout-volume', inputs).getVisuals();
    expect(visual.bars.map((bar) => bar.value)).toEqual([5120, 1800]);
  });

  it('rejects an empty list', () => {
    const inputs = { sets: [] };
    expect(evaluateErrors('workout-volume', inputs)).toEqual({ sets: 'tooFewRows' });
  });
});

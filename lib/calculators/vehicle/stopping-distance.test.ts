import {
  evaluateErrors,
  evaluateOutputs,
  evaluateValid,
  roundOutput,
} from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  speed: { value: '100', unit: 'kilometer-per-hour' },
  reactionTimeSeconds: '1.5',
  roadSurface: 'dry',
};

describe('stopping-distance', () => {
  it('adds the reaction and braking distances', () => {
    const outputs = evaluateOutputs('stopping-distance', EXAMPLE);
    expect(roundOutput(outputs.reactionDistance, 2)).toBe('41.67');
    expect(roundOutput(outputs.brakingDistance, 2)).toBe('56.20');
    expect(roundOutput(outputs.stoppingDistance, 2)).toBe('97.87');
    expect(roundOutput(outputs.stoppingTime, 2)).toBe('5.55');
  });

  it('rounds car lengths up', () => {
    expect(evaluateOutputs('stopping-distance', EXAMPLE).carLengthCount).toBe('25');
  });

  it('lengthens the distance downhill on a wet road', () => {
    const inputs = {
      ...EXAMPLE,
      speed: { value: '60', unit: 'mile-per-hour' },
      roadSurface: 'wet',
      gradePercent: '-6',
    };
    const outputs = evaluateOutputs('stopping-distance', inputs);
    expect(roundOutput(outputs.stoppingDistance, 2)).toBe('148.12');
  });

  it('uses a custom friction coefficient', () => {
    const inputs = { ...EXAMPLE, roadSurface: 'custom', frictionCoefficient: '0.35' };
    const outputs = evaluateOutputs('stopping-distance', inputs);
    expect(roundOutput(outputs.brakingDistance, 2)).toBe('112.40');
  });

  it('marks the compared surfaces on which the vehicle cannot stop', () => {
    const inputs = { ...EXAMPLE, gradePercent: '-15' };
    expect(evaluateValid('stopping-distance', inputs).getVisuals?.()[1]).toMatchObject({
      bars: [{}, {}, {}, { valueText: { key: 'labels.cannotStop' } }],
    });
  });

  it('rejects a slope that cancels the friction', () => {
    const inputs = { ...EXAMPLE, roadSurface: 'ice', gradePercent: '-10' };
    expect(evaluateErrors('stopping-distance', inputs)).toEqual({ gradePercent: 'cannotStop' });
  });
});

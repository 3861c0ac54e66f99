import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  totalWallWidth: { value: '14', unit: 'meter' },
  wallHeight: { value: '2.4', unit: 'meter' },
  rollWidth: { value: '53', unit: 'centimeter' },
  rollLength: { value: '10.05', unit: 'meter' },
  patternMatch: 'freeMatch',
  trimAllowance: { value: '10', unit: 'centimeter' },
};

describe('wallpaper-rolls', () => {
  it('counts rolls from whole strips', () => {
    expect(evaluateOutputs('wallpaper-rolls', EXAMPLE)).toMatchObject({
      rollCount: '7',
      stripCount: '27',
      stripsPerRoll: '4',
      stripLength: '2.5',
    });
  });

  it('rounds a straight match up to whole repeats', () => {
    const inputs = {
      ...EXAMPLE,
      patternMatch: 'straightMatch',
      patternRepeat: { value: '64', unit: 'centimeter' },
    };
    expect(evaluateOutputs('wallpaper-rolls', inputs)).toMatchObject({ stripLength: '2.56', rollCount: '9' });
  });

  it('adds half a repeat for a half drop', () => {
    const inputs = {
      ...EXAMPLE,
      patternMatch: 'halfDropMatch',
      patternRepeat: { value: '64', unit: 'centimeter' },
    };
    expect(evaluateOutputs('wallpaper-rolls', inputs)).toMatchObject({ stripLength: '2.88' });
  });

  it('prices whole rolls', () => {
    expect(evaluateOutputs('wallpaper-rolls', { ...EXAMPLE, pricePerRoll: '34.95' })).toMatchObject({
      totalCost: '244.65',
    });
  });

  it('rejects a roll shorter than a strip', () => {
    const inputs = { ...EXAMPLE, rollLength: { value: '2.4', unit: 'meter' } };
    expect(evaluateErrors('wallpaper-rolls', inputs)).toEqual({ rollLength: 'rollTooShort' });
  });
});

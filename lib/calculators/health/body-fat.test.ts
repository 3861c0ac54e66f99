import { evaluateErrors, evaluateNoteKeys, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  sex: 'male',
  height: { value: '178', unit: 'centimeter' },
  neck: { value: '38', unit: 'centimeter' },
  waist: { value: '86', unit: 'centimeter' },
};

describe('body-fat', () => {
  it('estimates a male from waist, neck and height', () => {
    expect(evaluateOutputs('body-fat', EXAMPLE)).toEqual({ bodyFatPercent: '17.2', fatCategory: 'fit' });
  });

  it('includes the hips for a female', () => {
    const inputs = {
      sex: 'female',
      height: { value: '165', unit: 'centimeter' },
      neck: { value: '32', unit: 'centimeter' },
      waist: { value: '70', unit: 'centimeter' },
      hip: { value: '95', unit: 'centimeter' },
    };
    expect(evaluateOutputs('body-fat', inputs)).toMatchObject({ bodyFatPercent: '24.9', fatCategory: 'fit' });
  });

  it('splits the weight by the rounded percent', () => {
    const inputs = { ...EXAMPLE, weight: { value: '80', unit: 'kilogram' } };
    expect(evaluateOutputs('body-fat', inputs)).toMatchObject({ fatMass: '13.76', leanMass: '66.24' });
  });

  it('warns about very low body fat', () => {
    const inputs = { ...EXAMPLE, waist: { value: '72', unit: 'centimeter' } };
    expect(evaluateNoteKeys('body-fat', inputs)).toEqual(['veryLow']);
  });

  it.each(['45', '70', '200'])('rejects a waist of %s cm with a neck of 45 cm', (centimeters) => {
    const inputs = {
      ...EXAMPLE,
      neck: { value: '45', unit: 'centimeter' },
      waist: { value: centimeters, unit: 'centimeter' },
    };
    expect(evaluateErrors('body-fat', inputs)).toEqual({ waist: 'implausibleMeasurements' });
  });
});

import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const createGirthForm = (garment: string, centimeters: string) => ({
  garment,
  sourceSystem: 'measurement',
  girth: { value: centimeters, unit: 'centimeter' },
});

describe('clothing-size', () => {
  it('reads every country from the row of a US size 8', () => {
    expect(
      evaluateOutputs('clothing-size', {
        garment: 'womenTopOrDress',
        sourceSystem: 'unitedStates',
        size: '8',
        targetSystem: 'germany',
      }),
    ).toEqual({
      convertedSize: '38',
      letterSize: 'S',
      referenceGirth: '88',
      unitedStatesSize: '8',
      unitedKingdomSize: '12',
      germanySize: '38',
      franceSize: '40',
      italySize: '44',
      russiaSize: '44',
      japanSize: '11',
      brazilSize: '40',
    });
  });

  it('selects the larger row for a label in two rows', () => {
    expect(
      evaluateOutputs('clothing-size', { garment: 'menJacket', sourceSystem: 'japan', size: 'L' }),
    ).toMatchObject({ germanySize: '52' });
  });

  it('converts a collar size in inches', () => {
    expect(
      evaluateOutputs('clothing-size', { garment: 'menShirt', sourceSystem: 'unitedKingdom', size: '15.75' }),
    ).toMatchObject({ japanSize: '40', letterSize: 'M' });
  });

  it.each([
    ['menJacket', '102', '52'],
    ['menJacket', '101.9', '50'],
    ['womenTopOrDress', '69', '30'],
    ['womenTopOrDress', '131', '54'],
  ])('matches a %s girth of %s cm to size %s', (garment, girth, expectedSize) => {
    expect(evaluateOutputs('clothing-size', createGirthForm(garment, girth)).germanySize).toBe(expectedSize);
  });

  it.each([
    ['womenTopOrDress', '68.9'],
    ['menShirt', '47.1'],
  ])('rejects a %s girth of %s cm', (garment, girth) => {
    expect(evaluateErrors('clothing-size', createGirthForm(garment, girth))).toEqual({
      girth: 'outsideChart',
    });
  });

  it('rejects a label that the country lacks', () => {
    expect(evaluateErrors('clothing-size', { sourceSystem: 'unitedStates', size: '7' })).toEqual({
      size: 'unknownOption',
    });
  });

  it('requires a size instead of converting the example', () => {
    expect(evaluateErrors('clothing-size', { sourceSystem: 'germany' })).toEqual({ size: 'required' });
  });
});

import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

describe('ring-size', () => {
  it('converts a US 7 to every system', () => {
    expect(evaluateOutputs('ring-size', { sourceSystem: 'unitedStates', size: '7' })).toMatchObject({
      convertedSize: '54',
      innerDiameter: '17.3196',
      unitedKingdomSize: 'N½',
      japanSize: '14',
      italySize: '14',
      brazilSize: '14',
      russiaSize: '17.5',
    });
  });

  it('reads a British half size', () => {
    expect(evaluateOutputs('ring-size', { sourceSystem: 'unitedKingdom', letterSize: 'P½' })).toMatchObject({
      innerCircumference: '56.875',
    });
  });

  it.each([
    ['41', 'D'],
    ['70', 'Z+1'],
    ['73', 'Z+3½'],
    ['76', 'Z+6'],
  ])('labels European %s as British %s', (size, expectedLabel) => {
    expect(evaluateOutputs('ring-size', { sourceSystem: 'europe', size }).unitedKingdomSize).toBe(
      expectedLabel,
    );
  });

  it('rounds a tie up', () => {
    expect(
      evaluateOutputs('ring-size', {
        sourceSystem: 'diameter',
        measurement: { value: '17.5', unit: 'millimeter' },
      }),
    ).toMatchObject({ japanSize: '15' });
  });

  it('rejects a diameter entered as a circumference', () => {
    expect(
      evaluateErrors('ring-size', {
        sourceSystem: 'circumference',
        measurement: { value: '17', unit: 'millimeter' },
      }),
    ).toEqual({ measurement: 'measurementOutsideRange' });
  });

  it('rejects a size below 41 mm', () => {
    expect(evaluateErrors('ring-size', { sourceSystem: 'unitedStates', size: '1' })).toEqual({
      size: 'range',
    });
  });

  it('rejects a British label below 41 mm', () => {
    expect(evaluateErrors('ring-size', { sourceSystem: 'unitedKingdom', letterSize: 'C½' })).toEqual({
      letterSize: 'unknownOption',
    });
  });

  it('requires a British letter instead of converting the example', () => {
    expect(evaluateErrors('ring-size', { sourceSystem: 'unitedKingdom' })).toEqual({
      letterSize: 'required',
    });
  });
});

import { evaluateErrors, evaluateNoteKeys, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const createTargetInputs = (ohms, bandCount) => ({
  mode: 'valueToColors',
  bandCount,
  targetResistance: { value: ohms, unit: 'ohm' },
});

describe('resistor-color-code', () => {
  it('reads yellow, violet, red and gold as 4.7 kΩ ±5%', () => {
    const outputs = evaluateOutputs('resistor-color-code', {
      firstDigitColor: 'yellow',
      secondDigitColor: 'violet',
      multiplierColor: 'red',
      toleranceColor: 'gold',
    });
    expect(outputs).toMatchObject({
      resistance: '4700',
      minimumResistance: '4465',
      maximumResistance: '4935',
    });
  });

  it('reads the third digit of five bands', () => {
    const outputs = evaluateOutputs('resistor-color-code', {
      bandCount: 'fiveBands',
      thirdDigitColor: 'green',
    });
    expect(outputs).toMatchObject({ resistance: '47500' });
  });

  it('ignores the third digit of four bands', () => {
    const outputs = evaluateOutputs('resistor-color-code', {
      bandCount: 'fourBands',
      thirdDigitColor: 'green',
    });
    expect(outputs).toMatchObject({ resistance: '4700' });
  });

  it('multiplies by 0.001 for pink', () => {
    const outputs = evaluateOutputs('resistor-color-code', { multiplierColor: 'pink' });
    expect(outputs).toMatchObject({ resistance: '0.047' });
  });

  it('finds the five bands of 10 kΩ', () => {
    const outputs = evaluateOutputs('resistor-color-code', createTargetInputs('10000', 'fiveBands'));
    expect(outputs).toMatchObject({ bandColors: 'brown black black red gold' });
  });

  it('suggests five bands instead of rounding', () => {
    const errors = evaluateErrors('resistor-color-code', createTargetInputs('4750', 'fourBands'));
    expect(errors).toEqual({ targetResistance: 'needsFiveBands' });
  });

  it('suggests four bands for a value below the five-band range', () => {
    const errors = evaluateErrors('resistor-color-code', createTargetInputs('0.01', 'fiveBands'));
    expect(errors).toEqual({ targetResistance: 'needsFourBands' });
  });

  it('rejects four significant digits', () => {
    const errors = evaluateErrors('resistor-color-code', createTargetInputs('4751', 'fiveBands'));
    expect(errors).toEqual({ targetResistance: 'noColorCode' });
  });

  it('notes the older reading of a gray tolerance band', () => {
    const noteKeys = evaluateNoteKeys('resistor-color-code', { toleranceColor: 'gray' });
    expect(noteKeys).toEqual(['grayTolerance']);
  });
});

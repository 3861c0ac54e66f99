import { evaluateErrors, evaluateOutputs, roundOutput } from '@/dev/testing/calculator-assertions';

const createResistance = (kiloohms) => ({ value: kiloohms, unit: 'kiloohm' });
const INPUTS = {
  inputVoltage: { value: '12', unit: 'volt' },
  topResistance: createResistance('10'),
  bottomResistance: createResistance('4.7'),
};
const TARGET_INPUTS = {
  ...INPUTS,
  mode: 'findBottomResistance',
  targetVoltage: { value: '4', unit: 'volt' },
};

describe('voltage-divider', () => {
  it('treats an empty load as an open circuit', () => {
    const outputs = evaluateOutputs('voltage-divider', INPUTS);
    expect(roundOutput(outputs.outputVoltage, 6)).toBe('3.836735');
  });

  it('puts the load in parallel with the bottom resistor', () => {
    const outputs = evaluateOutputs('voltage-divider', {
      ...INPUTS,
      bottomResistance: createResistance('10'),
      loadResistance: createResistance('10'),
    });
    expect(outputs).toMatchObject({ outputVoltage: '4', unloadedVoltage: '6', bottomPower: '0.0016' });
  });

  it('finds the bottom resistor for a target', () => {
    const outputs = evaluateOutputs('voltage-divider', TARGET_INPUTS);
    expect(outputs).toMatchObject({ requiredBottomResistance: '5000', outputVoltage: '4' });
  });

  it('raises the bottom resistor to allow for the load', () => {
    const outputs = evaluateOutputs('voltage-divider', {
      ...TARGET_INPUTS,
      loadResistance: createResistance('10'),
    });
    expect(outputs).toMatchObject({ requiredBottomResistance: '10000' });
  });

  it('rejects a target equal to the input', () => {
    const errors = evaluateErrors('voltage-divider', {
      ...TARGET_INPUTS,
      targetVoltage: INPUTS.inputVoltage,
    });
    expect(errors).toEqual({ targetVoltage: 'targetTooHigh' });
  });

  it('rejects a load that makes the target unreachable', () => {
    const errors = evaluateErrors('voltage-divider', {
      ...TARGET_INPUTS,
      loadResistance: createResistance('5'),
    });
    expect(errors).toEqual({ loadResistance: 'loadTooLow' });
  });
});

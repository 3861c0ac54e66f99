import { evaluateErrors, evaluateOutputs, roundOutput } from '@/dev/testing/calculator-assertions';

const INPUTS = {
  sourceVoltage: { value: '230', unit: 'volt' },
  loadCurrent: { value: '16', unit: 'ampere' },
  oneWayLength: { value: '25', unit: 'meter' },
  crossSection: { value: '2.5', unit: 'square-millimeter' },
  conductorTemperature: { value: '70', unit: 'celsius' },
};

describe('voltage-drop', () => {
  it('counts both conductors of a single-phase cable', () => {
    const outputs = evaluateOutputs('voltage-drop', INPUTS);
    expect(roundOutput(outputs.voltageDrop, 6)).toBe('6.601234');
  });

  it('multiplies by √3 for three-phase', () => {
    const outputs = evaluateOutputs('voltage-drop', { ...INPUTS, circuitType: 'threePhase' });
    expect(roundOutput(outputs.voltageDrop, 4)).toBe('5.7168');
  });

  it('counts the loss of three conductors for three-phase', () => {
    const outputs = evaluateOutputs('voltage-drop', { ...INPUTS, circuitType: 'threePhase' });
    expect(roundOutput(outputs.powerLoss, 2)).toBe('158.43');
  });

  it('uses the resistivity of aluminum', () => {
    const outputs = evaluateOutputs('voltage-drop', { ...INPUTS, conductorMaterial: 'aluminum' });
    expect(roundOutput(outputs.voltageDrop, 3)).toBe('10.867');
  });

  it('takes AWG 0000 as 107.2 mm²', () => {
    const outputs = evaluateOutputs('voltage-drop', { ...INPUTS, sizeSystem: 'awg', wireGauge: 'awg0000' });
    expect(roundOutput(outputs.voltageDrop, 4)).toBe('0.1539');
  });

  it('rates exactly 3% as low', () => {
    const outputs = evaluateOutputs('voltage-drop', {
      ...INPUTS,
      sourceVoltage: { value: '183.904', unit: 'volt' },
      conductorTemperature: { value: '20', unit: 'celsius' },
    });
    expect(outputs).toMatchObject({ voltageDropPercent: '3', dropCategory: 'low' });
  });

  it('rates more than 5% as excessive', () => {
    const outputs = evaluateOutputs('voltage-drop', {
      ...INPUTS,
      sourceVoltage: { value: '120', unit: 'volt' },
    });
    expect(outputs).toMatchObject({ dropCategory: 'excessive' });
  });

  it('rejects a drop above the source voltage', () => {
    const errors = evaluateErrors('voltage-drop', { ...INPUTS, sourceVoltage: { value: '5', unit: 'volt' } });
    expect(errors).toEqual({ oneWayLength: 'cableTooLong' });
  });
});

import { evaluateErrors, evaluateOutputs, roundOutput } from '@/dev/testing/calculator-assertions';

const createInputs = (connection, ohms, volts = '') => ({
  connection,
  resistors: ohms.map((value) => ({ resistance: { value, unit: 'ohm' } })),
  supplyVoltage: { value: volts, unit: 'volt' },
});

describe('resistor-network', () => {
  it('adds reciprocals in parallel', () => {
    const outputs = evaluateOutputs('resistor-network', createInputs('parallel', ['100', '220', '470']));
    expect(roundOutput(outputs.equivalentResistance, 5)).toBe('59.97680');
  });

  it('adds resistances in series', () => {
    const outputs = evaluateOutputs('resistor-network', createInputs('series', ['330', '4700']));
    expect(outputs).toMatchObject({ equivalentResistance: '5030' });
  });

  it('dissipates most in the largest series resistor', () => {
    const outputs = evaluateOutputs('resistor-network', createInputs('series', ['100', '400'], '10'));
    expect(outputs).toMatchObject({ totalPower: '0.2', maximumResistorPower: '0.16' });
  });

  it('dissipates most in the smallest parallel resistor', () => {
    const outputs = evaluateOutputs('resistor-network', createInputs('parallel', ['100', '400'], '10'));
    expect(outputs).toMatchObject({ totalPower: '1.25', maximumResistorPower: '1' });
  });

  it('gives 0 with a 0 Ω resistor in parallel', () => {
    const outputs = evaluateOutputs('resistor-network', createInputs('parallel', ['0', '100']));
    expect(outputs).toMatchObject({ equivalentResistance: '0' });
  });

  it('rejects a voltage across a short circuit', () => {
    const errors = evaluateErrors('resistor-network', createInputs('parallel', ['0', '100'], '5'));
    expect(errors).toEqual({ supplyVoltage: 'shortCircuit' });
  });

  it('reports an invalid resistance on its row', () => {
    const errors = evaluateErrors('resistor-network', createInputs('series', ['100', '-5']));
    expect(errors).toEqual({ 'resistors.1.resistance': 'range' });
  });
});

import { evaluateErrors, evaluateOutputs, roundOutput } from '@/dev/testing/calculator-assertions';

const INPUTS = {
  resistance: { value: '10', unit: 'kiloohm' },
  capacitance: { value: '100', unit: 'nanofarad' },
  cutoffFrequency: { value: '1', unit: 'kilohertz' },
};
const createSignalInputs = (filterType, hertz) => ({
  ...INPUTS,
  filterType,
  solveFor: 'resistance',
  signalFrequency: { value: hertz, unit: 'hertz' },
});

describe('rc-filter', () => {
  it('finds the cutoff frequency', () => {
    const outputs = evaluateOutputs('rc-filter', INPUTS);
    expect(roundOutput(outputs.cutoffFrequency, 4)).toBe('159.1549');
  });

  it('finds the resistance', () => {
    const outputs = evaluateOutputs('rc-filter', { ...INPUTS, solveFor: 'resistance' });
    expect(roundOutput(outputs.resistance, 3)).toBe('1591.549');
  });

  it('finds the capacitance', () => {
    const outputs = evaluateOutputs('rc-filter', { ...INPUTS, solveFor: 'capacitance' });
    expect(roundOutput(outputs.capacitance, 14)).toBe('0.00000001591549');
  });

  it('attenuates by 3.0103 dB at the cutoff', () => {
    const outputs = evaluateOutputs('rc-filter', createSignalInputs('lowPass', '1000'));
    expect(roundOutput(outputs.gainDecibels, 4)).toBe('-3.0103');
  });

  it('lags by 45° at the cutoff of a low-pass', () => {
    const outputs = evaluateOutputs('rc-filter', createSignalInputs('lowPass', '1000'));
    expect(outputs).toMatchObject({ phaseDegrees: '-45' });
  });

  it('attenuates below the cutoff of a high-pass', () => {
    const outputs = evaluateOutputs('rc-filter', createSignalInputs('highPass', '100'));
    expect(roundOutput(outputs.gainDecibels, 3)).toBe('-20.043');
  });

  it('leads below the cutoff of a high-pass', () => {
    const outputs = evaluateOutputs('rc-filter', createSignalInputs('highPass', '100'));
    expect(roundOutput(outputs.phaseDegrees, 3)).toBe('84.289');
  });

  it('rejects a capacitance of 0', () => {
    const errors = evaluateErrors('rc-filter', { ...INPUTS, capacitance: { value: '0', unit: 'nanofarad' } });
    expect(errors).toEqual({ capacitance: 'range' });
  });
});

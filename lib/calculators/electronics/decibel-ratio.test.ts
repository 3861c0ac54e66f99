import {
  evaluateErrors,
  evaluateOutputs,
  evaluateValid,
  roundOutput,
} from '@/dev/testing/calculator-assertions';

describe('decibel-ratio', () => {
  it('gives 3.0103 dB for double the power', () => {
    const outputs = evaluateOutputs('decibel-ratio', { referenceValue: '1', measuredValue: '2' });
    expect(roundOutput(outputs.gainDecibels, 4)).toBe('3.0103');
  });

  it('gives 6.0206 dB for double the amplitude', () => {
    const outputs = evaluateOutputs('decibel-ratio', {
      quantityType: 'amplitude',
      referenceValue: '1',
      measuredValue: '2',
    });
    expect(roundOutput(outputs.gainDecibels, 4)).toBe('6.0206');
  });

  it('converts decibels to both ratios', () => {
    const outputs = evaluateOutputs('decibel-ratio', { mode: 'decibelsToRatio', gainDecibels: '20' });
    expect(outputs).toMatchObject({ powerRatio: '100', amplitudeRatio: '10' });
  });

  it('converts 100 mW to 20 dBm', () => {
    const outputs = evaluateOutputs('decibel-ratio', {
      mode: 'powerToDbm',
      power: { value: '100', unit: 'milliwatt' },
    });
    expect(outputs).toMatchObject({ levelDbm: '20', levelDbw: '-10' });
  });

  it('converts −50 dBm to 10 nW', () => {
    const outputs = evaluateOutputs('decibel-ratio', { mode: 'dbmToPower', levelDbm: '-50' });
    expect(outputs).toMatchObject({ power: '1e-8' });
  });

  it('labels a negative result as a loss', () => {
    const { summary } = evaluateValid('decibel-ratio', { referenceValue: '2', measuredValue: '1' });
    expect(summary.key).toBe('labels.loss');
  });

  it('rejects a value of 0', () => {
    const errors = evaluateErrors('decibel-ratio', { referenceValue: '1', measuredValue: '0' });
    expect(errors).toEqual({ measuredValue: 'range' });
  });

  it('inserts the result among the reference levels', () => {
    const visuals = evaluateValid('decibel-ratio', {
      mode: 'decibelsToRatio',
      gainDecibels: '4',
    }).getVisuals();
    expect(visuals[0].getRows().findIndex((row) => row.isHighlighted)).toBe(6);
  });
});

import {
  evaluateErrors,
  evaluateNoteKeys,
  evaluateOutputs,
  evaluateValid,
} from '@/dev/testing/calculator-assertions';

const createInputs = (supplyVolts, forwardVolts, milliamperes) => ({
  supplyVoltage: { value: supplyVolts, unit: 'volt' },
  forwardVoltage: { value: forwardVolts, unit: 'volt' },
  forwardCurrent: { value: milliamperes, unit: 'milliampere' },
  ledCount: '1',
});

describe('led-resistor', () => {
  it('rounds 145 Ω up to 150 Ω', () => {
    const outputs = evaluateOutputs('led-resistor', createInputs('5', '2.1', '20'));
    expect(outputs).toMatchObject({
      exactResistance: '145',
      standardResistance: '150',
      recommendedPowerRating: '0.125',
    });
  });

  it('keeps an exact series value', () => {
    const outputs = evaluateOutputs('led-resistor', createInputs('5', '2.8', '10'));
    expect(outputs).toMatchObject({ standardResistance: '220' });
  });

  it('continues in the next decade above 82', () => {
    const outputs = evaluateOutputs('led-resistor', createInputs('5', '3.3', '20'));
    expect(outputs).toMatchObject({ standardResistance: '100' });
  });

  it('uses the finer steps of E24', () => {
    const outputs = evaluateOutputs('led-resistor', {
      ...createInputs('5', '3.3', '20'),
      resistorSeries: 'e24',
    });
    expect(outputs).toMatchObject({ standardResistance: '91' });
  });

  it('uses the finer steps of E96', () => {
    const outputs = evaluateOutputs('led-resistor', {
      ...createInputs('5', '2.1', '20'),
      resistorSeries: 'e96',
    });
    expect(outputs).toMatchObject({ standardResistance: '147' });
  });

  it('rejects a supply equal to the voltage of the string', () => {
    const errors = evaluateErrors('led-resistor', { ...createInputs('9', '3', '20'), ledCount: '3' });
    expect(errors).toEqual({ supplyVoltage: 'supplyTooLow' });
  });

  it('gives no rating above 50 W', () => {
    const outputs = evaluateOutputs('led-resistor', createInputs('103', '3', '1000'));
    expect(outputs).not.toHaveProperty('recommendedPowerRating');
  });

  it('suggests a driver when the headroom is under 10%', () => {
    const noteKeys = evaluateNoteKeys('led-resistor', createInputs('3.3', '3.2', '20'));
    expect(noteKeys).toEqual(['useDriver']);
  });

  it('suggests a driver above 1 W', () => {
    const noteKeys = evaluateNoteKeys('led-resistor', createInputs('12', '3', '350'));
    expect(noteKeys).toEqual(['useDriver']);
  });

  it('draws five bands for E96', () => {
    const visuals = evaluateValid('led-resistor', {
      ...createInputs('5', '2.1', '20'),
      resistorSeries: 'e96',
    }).getVisuals();
    expect(visuals[0].bandColors).toEqual(['brown', 'yellow', 'violet', 'black', 'brown']);
  });
});

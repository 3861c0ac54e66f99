import {
  evaluateErrors,
  evaluateNoteKeys,
  evaluateOutputs,
  evaluateValid,
} from '@/dev/testing/calculator-assertions';

const INPUTS = {
  chargeCapacity: { value: '2500', unit: 'milliampere-hour' },
  loadCurrent: { value: '120', unit: 'milliampere' },
  loadPower: { value: '5', unit: 'watt' },
  usableCapacityPercent: '85',
};

describe('battery-life', () => {
  it('divides the usable charge by the current', () => {
    const outputs = evaluateOutputs('battery-life', INPUTS);
    expect(outputs).toMatchObject({ runtime: '63750', usableCharge: '2125' });
  });

  it('converts charge to energy at the battery voltage', () => {
    const outputs = evaluateOutputs('battery-life', {
      ...INPUTS,
      mode: 'chargeAndPower',
      batteryVoltage: { value: '4', unit: 'volt' },
    });
    expect(outputs).toMatchObject({ runtime: '6120', usableEnergy: '8.5' });
  });

  it('divides the usable energy by the power', () => {
    const outputs = evaluateOutputs('battery-life', {
      ...INPUTS,
      mode: 'energyAndPower',
      energyCapacity: { value: '60', unit: 'watt-hour' },
    });
    expect(outputs).toMatchObject({ runtime: '36720', usableEnergy: '51' });
  });

  it('weights the load and sleep currents by time', () => {
    const outputs = evaluateOutputs('battery-life', {
      ...INPUTS,
      activeTimePercent: '10',
      sleepCurrent: { value: '100', unit: 'microampere' },
    });
    expect(outputs).toMatchObject({ averageCurrent: '12.09' });
  });

  it('rejects a sleep current above the load current', () => {
    const errors = evaluateErrors('battery-life', {
      ...INPUTS,
      activeTimePercent: '10',
      sleepCurrent: { value: '121', unit: 'milliampere' },
    });
    expect(errors).toEqual({ sleepCurrent: 'sleepAboveLoad' });
  });

  it('requires the active time with a sleep current', () => {
    const errors = evaluateErrors('battery-life', {
      ...INPUTS,
      sleepCurrent: { value: '5', unit: 'microampere' },
    });
    expect(errors).toEqual({ activeTimePercent: 'activeTimeRequired' });
  });

  it('warns of self-discharge above one year', () => {
    const noteKeys = evaluateNoteKeys('battery-life', { ...INPUTS, activeTimePercent: '0.1' });
    expect(noteKeys).toEqual(['selfDischarge']);
  });

  it('compares half, the entered and double the load', () => {
    const visuals = evaluateValid('battery-life', INPUTS).getVisuals();
    expect(visuals[0].bars.map((bar) => bar.value)).toEqual([127500, 63750, 31875]);
  });

  it('reads a sleep current of 0 as an empty one', () => {
    const inputs = { ...INPUTS, sleepCurrent: { value: '0', unit: 'microampere' } };
    expect(evaluateOutputs('battery-life', inputs).runtime).toBe('63750');
  });
});

import {
  evaluateErrors,
  evaluateNoteKeys,
  evaluateOutputs,
  evaluateValid,
} from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  batteryCapacity: { value: '60', unit: 'kilowatt-hour' },
  startChargePercent: '20',
  targetChargePercent: '80',
  chargerPower: { value: '11', unit: 'kilowatt' },
  efficiencyPercent: '90',
  pricePerKilowattHour: '0.25',
};

describe('ev-charging', () => {
  it('divides the energy by the power that reaches the battery', () => {
    expect(evaluateOutputs('ev-charging', EXAMPLE)).toMatchObject({
      chargingTime: '13091',
      energyAdded: '36',
    });
  });

  it('bills the losses too', () => {
    expect(evaluateOutputs('ev-charging', EXAMPLE)).toMatchObject({
      gridEnergy: '40',
      chargingCost: '10.00',
    });
  });

  it('slows fast charging above 80%', () => {
    const inputs = {
      ...EXAMPLE,
      batteryCapacity: { value: '77', unit: 'kilowatt-hour' },
      startChargePercent: '10',
      targetChargePercent: '100',
      chargerPower: { value: '150', unit: 'kilowatt' },
      efficiencyPercent: '95',
      vehicleMaxPower: { value: '125', unit: 'kilowatt' },
    };
    expect(evaluateOutputs('ev-charging', inputs).chargingTime).toBe('3074');
  });

  it('does not slow home charging above 80%', () => {
    const inputs = { ...EXAMPLE, startChargePercent: '85', targetChargePercent: '100' };
    expect(evaluateOutputs('ev-charging', inputs).chargingTime).toBe('3273');
  });

  it('adds range at the given consumption', () => {
    const inputs = {
      ...EXAMPLE,
      energyConsumption: { value: '18', unit: 'kilowatt-hour-per-100-kilometer' },
    };
    expect(evaluateOutputs('ev-charging', inputs).rangeAdded).toBe('200');
  });

  it('omits the range without a consumption', () => {
    expect(evaluateOutputs('ev-charging', EXAMPLE)).not.toHaveProperty('rangeAdded');
  });

  it('omits the cost without a price', () => {
    const inputs = { ...EXAMPLE, pricePerKilowattHour: '' };
    expect(evaluateOutputs('ev-charging', inputs)).not.toHaveProperty('chargingCost');
  });

  it('notes when the vehicle is the limit', () => {
    const inputs = { ...EXAMPLE, vehicleMaxPower: { value: '7.4', unit: 'kilowatt' } };
    expect(evaluateNoteKeys('ev-charging', inputs)).toEqual(['vehicleIsLimit']);
  });

  it('labels the time a best case above 22 kW', () => {
    const inputs = { ...EXAMPLE, chargerPower: { value: '50', unit: 'kilowatt' } };
    expect(evaluateValid('ev-charging', inputs).summary).toMatchObject({ key: 'summaryBestCase' });
  });

  it('rejects a target equal to the start', () => {
    const inputs = { ...EXAMPLE, startChargePercent: '80' };
    expect(evaluateErrors('ev-charging', inputs)).toEqual({ targetChargePercent: 'targetNotAboveStart' });
  });
});

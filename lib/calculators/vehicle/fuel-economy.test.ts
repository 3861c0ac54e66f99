import {
  evaluateErrors,
  evaluateOutputs,
  evaluateValid,
  roundOutput,
} from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  distanceMode: 'tripDistance',
  distance: { value: '600', unit: 'kilometer' },
  fuelVolume: { value: '42', unit: 'liter' },
};

describe('fuel-economy', () => {
  it('states the economy in all four units', () => {
    const outputs = evaluateOutputs('fuel-economy', EXAMPLE);
    expect(roundOutput(outputs.fuelConsumption, 2)).toBe('7.00');
    expect(roundOutput(outputs.kilometersPerLiter, 2)).toBe('14.29');
    expect(roundOutput(outputs.milesPerUsGallon, 2)).toBe('33.60');
    expect(roundOutput(outputs.milesPerImperialGallon, 2)).toBe('40.35');
  });

  it('takes the distance from two odometer readings', () => {
    const inputs = {
      ...EXAMPLE,
      distanceMode: 'odometer',
      startOdometer: { value: '48210', unit: 'mile' },
      endOdometer: { value: '48622', unit: 'mile' },
      fuelVolume: { value: '44.6', unit: 'liter' },
    };
    const outputs = evaluateOutputs('fuel-economy', inputs);
    expect(roundOutput(outputs.fuelConsumption, 2)).toBe('6.73');
  });

  it('divides the receipt total by the distance', () => {
    const inputs = { ...EXAMPLE, fuelCost: '72' };
    expect(evaluateOutputs('fuel-economy', inputs)).toMatchObject({
      costPer100Kilometers: '12.00',
      costPer100Miles: '19.31',
    });
  });

  it('omits the cost without a receipt total', () => {
    expect(evaluateOutputs('fuel-economy', EXAMPLE)).not.toHaveProperty('costPer100Kilometers');
  });

  it('shows US mpg for miles and US gallons', () => {
    const inputs = {
      ...EXAMPLE,
      distance: { value: '300', unit: 'mile' },
      fuelVolume: { value: '10', unit: 'gallon' },
    };
    expect(evaluateValid('fuel-economy', inputs).outputs.fuelConsumption.display).toMatchObject({
      value: '30',
      unitLabel: 'usMpg',
    });
  });

  it('shows imperial mpg for miles and liters', () => {
    const inputs = { ...EXAMPLE, distance: { value: '300', unit: 'mile' } };
    expect(evaluateValid('fuel-economy', inputs).outputs.fuelConsumption.display).toMatchObject({
      unitLabel: 'imperialMpg',
    });
  });

  it('rejects an end reading equal to the start in another unit', () => {
    const inputs = {
      ...EXAMPLE,
      distanceMode: 'odometer',
      startOdometer: { value: '1000', unit: 'mile' },
      endOdometer: { value: '1609.344', unit: 'kilometer' },
    };
    expect(evaluateErrors('fuel-economy', inputs)).toEqual({ endOdometer: 'endNotAboveStart' });
  });
});

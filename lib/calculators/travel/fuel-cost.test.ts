import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  distance: { value: '350', unit: 'kilometer' },
  consumption: { value: '6.5', unit: 'liter-per-100-kilometer' },
  fuelPrice: '1.75',
  priceUnit: 'perLiter',
  travelerCount: '1',
};

describe('fuel-cost', () => {
  it('multiplies the fuel needed by its price', () => {
    expect(evaluateOutputs('fuel-cost', EXAMPLE)).toMatchObject({ fuelVolume: '22.75', totalCost: '39.81' });
  });

  it('doubles the distance but not the extra costs for a round trip', () => {
    const inputs = { ...EXAMPLE, isRoundTrip: true, extraCosts: '10' };
    expect(evaluateOutputs('fuel-cost', inputs)).toMatchObject({
      totalDistance: '700',
      fuelCost: '79.63',
      totalCost: '89.63',
    });
  });

  it('divides the total between the travelers', () => {
    const inputs = { ...EXAMPLE, travelerCount: '4' };
    expect(evaluateOutputs('fuel-cost', inputs).costPerPerson).toBe('9.95');
  });

  it('keeps every decimal of a price per US gallon', () => {
    const inputs = {
      ...EXAMPLE,
      distance: { value: '480', unit: 'mile' },
      consumption: { value: '31', unit: 'mile-per-gallon' },
      fuelPrice: '3.459',
      priceUnit: 'perGallon',
    };
    expect(evaluateOutputs('fuel-cost', inputs).fuelCost).toBe('53.56');
  });

  it('mixes miles, imperial mpg and a price per liter', () => {
    const inputs = {
      ...EXAMPLE,
      distance: { value: '400', unit: 'mile' },
      consumption: { value: '40', unit: 'mile-per-gallon-imperial' },
      fuelPrice: '1.5',
    };
    expect(evaluateOutputs('fuel-cost', inputs).fuelCost).toBe('68.19');
  });

  it('rejects 0 in a reciprocal unit', () => {
    const inputs = { ...EXAMPLE, consumption: { value: '0', unit: 'mile-per-gallon' } };
    expect(evaluateErrors('fuel-cost', inputs)).toEqual({ consumption: 'range' });
  });
});

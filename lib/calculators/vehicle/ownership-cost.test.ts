import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  purchasePrice: '30000',
  resaleValue: '13000',
  ownershipYears: '5',
  annualDistance: { value: '15000', unit: 'kilometer' },
  powertrain: 'combustion',
  fuelConsumption: { value: '7', unit: 'liter-per-100-kilometer' },
  fuelPrice: '1.7',
  fuelPriceUnit: 'perLiter',
  annualInsurance: '900',
  annualMaintenance: '600',
};

describe('ownership-cost', () => {
  it('adds depreciation and the running costs', () => {
    expect(evaluateOutputs('ownership-cost', EXAMPLE)).toMatchObject({
      totalCost: '33425.00',
      monthlyCost: '557.08',
      costPerKilometer: '0.45',
      costPerMile: '0.72',
    });
  });

  it('prices fuel by the US gallon', () => {
    const inputs = {
      ...EXAMPLE,
      annualDistance: { value: '12000', unit: 'mile' },
      fuelConsumption: { value: '28', unit: 'mile-per-gallon' },
      fuelPrice: '3.459',
      fuelPriceUnit: 'perUsGallon',
    };
    expect(evaluateOutputs('ownership-cost', inputs).annualEnergyCost).toBe('1482.43');
  });

  it('prices electricity without adding losses', () => {
    const inputs = {
      ...EXAMPLE,
      powertrain: 'electric',
      energyConsumption: { value: '18', unit: 'kilowatt-hour-per-100-kilometer' },
      pricePerKilowattHour: '0.25',
    };
    expect(evaluateOutputs('ownership-cost', inputs).annualEnergyCost).toBe('675.00');
  });

  it('counts loan interest once and other costs every year', () => {
    const inputs = { ...EXAMPLE, totalLoanInterest: '1000', annualOtherCosts: '100' };
    expect(evaluateOutputs('ownership-cost', inputs).totalCost).toBe('34925.00');
  });

  it('rejects a resale value above the price', () => {
    const inputs = { ...EXAMPLE, resaleValue: '31000' };
    expect(evaluateErrors('ownership-cost', inputs)).toEqual({ resaleValue: 'abovePurchasePrice' });
  });
});

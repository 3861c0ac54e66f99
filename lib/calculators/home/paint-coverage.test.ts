import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  areaMode: 'roomDimensions',
  roomLength: { value: '5', unit: 'meter' },
  roomWidth: { value: '4', unit: 'meter' },
  wallHeight: { value: '2.5', unit: 'meter' },
  doorCount: '1',
  windowCount: '2',
  coatCount: '2',
  coverageRate: { value: '10', unit: 'square-meter-per-liter' },
  canVolume: { value: '2.5', unit: 'liter' },
};

describe('paint-coverage', () => {
  it('deducts doors and windows', () => {
    expect(evaluateOutputs('paint-coverage', EXAMPLE)).toMatchObject({
      paintableArea: '40.3',
      paintVolume: '8.06',
    });
  });

  it('rounds the cans up', () => {
    expect(evaluateOutputs('paint-coverage', EXAMPLE)).toMatchObject({
      canCount: '4',
      remainingVolume: '1.94',
    });
  });

  it('adds the ceiling', () => {
    expect(evaluateOutputs('paint-coverage', { ...EXAMPLE, includeCeiling: true })).toMatchObject({
      paintableArea: '60.3',
    });
  });

  it('adds no can for a unit conversion', () => {
    const inputs = {
      ...EXAMPLE,
      areaMode: 'knownArea',
      surfaceArea: { value: '350', unit: 'square-foot' },
      coverageRate: { value: '350', unit: 'square-foot-per-gallon' },
      canVolume: { value: '1', unit: 'gallon' },
    };
    expect(evaluateOutputs('paint-coverage', inputs)).toMatchObject({ canCount: '2', remainingVolume: '0' });
  });

  it('prices whole cans', () => {
    expect(evaluateOutputs('paint-coverage', { ...EXAMPLE, pricePerCan: '42.98' })).toMatchObject({
      totalCost: '171.92',
    });
  });

  it('rejects windows that leave no wall, even with the ceiling', () => {
    expect(evaluateErrors('paint-coverage', { ...EXAMPLE, windowCount: '31', includeCeiling: true })).toEqual(
      { windowCount: 'noWallArea' },
    );
  });

  it('rejects the doors when there are no windows', () => {
    expect(evaluateErrors('paint-coverage', { ...EXAMPLE, doorCount: '24', windowCount: '0' })).toEqual({
      doorCount: 'noWallArea',
    });
  });
});

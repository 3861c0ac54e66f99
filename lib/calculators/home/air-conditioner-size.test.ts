import { evaluateOutputs, roundOutput } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  floorArea: { value: '25', unit: 'square-meter' },
  sunExposure: 'average',
  occupantCount: '2',
};

describe('air-conditioner-size', () => {
  it('reads the base capacity from the area', () => {
    expect(evaluateOutputs('air-conditioner-size', EXAMPLE)).toMatchObject({ capacityBtuPerHour: '7000' });
  });

  it('converts the capacity to kilowatts and tons', () => {
    const outputs = evaluateOutputs('air-conditioner-size', EXAMPLE);
    expect(roundOutput(outputs.capacityKilowatts, 2)).toBe('2.05');
    expect(roundOutput(outputs.capacityTons, 2)).toBe('0.58');
  });

  it('assigns an area on a limit to the lower band', () => {
    const inputs = { ...EXAMPLE, floorArea: { value: '250', unit: 'square-foot' } };
    expect(evaluateOutputs('air-conditioner-size', inputs)).toMatchObject({ baseCapacityBtuPerHour: '6000' });
  });

  it('uses the largest capacity above 2,000 ft²', () => {
    const inputs = { ...EXAMPLE, floorArea: { value: '2001', unit: 'square-foot' } };
    expect(evaluateOutputs('air-conditioner-size', inputs)).toMatchObject({
      baseCapacityBtuPerHour: '34000',
    });
  });

  it('adds occupants and a kitchen after the sun factor', () => {
    const inputs = { ...EXAMPLE, sunExposure: 'sunny', occupantCount: '4', isKitchen: true };
    expect(evaluateOutputs('air-conditioner-size', inputs)).toMatchObject({ capacityBtuPerHour: '12900' });
  });

  it('subtracts 10% for shade', () => {
    expect(evaluateOutputs('air-conditioner-size', { ...EXAMPLE, sunExposure: 'shaded' })).toMatchObject({
      capacityBtuPerHour: '6300',
    });
  });

  it('scales with a ceiling above 8 ft', () => {
    const inputs = { ...EXAMPLE, ceilingHeight: { value: '10', unit: 'foot' } };
    expect(evaluateOutputs('air-conditioner-size', inputs)).toMatchObject({ capacityBtuPerHour: '8750' });
  });

  it('ignores a ceiling below 8 ft', () => {
    const inputs = { ...EXAMPLE, ceilingHeight: { value: '7', unit: 'foot' } };
    expect(evaluateOutputs('air-conditioner-size', inputs)).toMatchObject({ capacityBtuPerHour: '7000' });
  });
});

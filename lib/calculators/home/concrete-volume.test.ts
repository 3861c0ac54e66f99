import { evaluateNoteKeys, evaluateOutputs, roundOutput } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  shape: 'slab',
  length: { value: '3', unit: 'meter' },
  width: { value: '2', unit: 'meter' },
  thickness: { value: '10', unit: 'centimeter' },
  wastePercent: '10',
  bagWeight: { value: '25', unit: 'kilogram' },
};

describe('concrete-volume', () => {
  it('adds waste to a slab', () => {
    expect(evaluateOutputs('concrete-volume', EXAMPLE)).toMatchObject({
      netVolume: '0.6',
      orderVolume: '0.66',
      bagCount: '57',
    });
  });

  it('weighs the volume without waste', () => {
    expect(evaluateOutputs('concrete-volume', EXAMPLE)).toMatchObject({ concreteWeight: '1440' });
  });

  it('measures a cylinder', () => {
    const inputs = {
      ...EXAMPLE,
      shape: 'cylinder',
      diameter: { value: '30', unit: 'centimeter' },
      height: { value: '80', unit: 'centimeter' },
    };
    const outputs = evaluateOutputs('concrete-volume', inputs);
    expect(roundOutput(outputs.netVolume, 5)).toBe('0.05655');
  });

  it('measures solid steps', () => {
    const inputs = {
      ...EXAMPLE,
      shape: 'stairs',
      stepCount: '3',
      stepRise: { value: '17', unit: 'centimeter' },
      stepRun: { value: '28', unit: 'centimeter' },
    };
    expect(evaluateOutputs('concrete-volume', inputs)).toMatchObject({ netVolume: '0.5712' });
  });

  it('multiplies by the piece count', () => {
    expect(evaluateOutputs('concrete-volume', { ...EXAMPLE, pieceCount: '3' })).toMatchObject({
      netVolume: '1.8',
    });
  });

  it('fills one cubic yard with exactly 45 bags of 80 lb', () => {
    const inputs = {
      ...EXAMPLE,
      length: { value: '9', unit: 'foot' },
      width: { value: '9', unit: 'foot' },
      thickness: { value: '4', unit: 'inch' },
      wastePercent: '0',
      bagWeight: { value: '80', unit: 'pound' },
    };
    expect(evaluateOutputs('concrete-volume', inputs)).toMatchObject({ bagCount: '45' });
  });

  it('prices whole bags', () => {
    expect(evaluateOutputs('concrete-volume', { ...EXAMPLE, pricePerBag: '5' })).toMatchObject({
      totalCost: '285.00',
    });
  });

  it('suggests ready-mix above 1 m³', () => {
    const inputs = { ...EXAMPLE, thickness: { value: '20', unit: 'centimeter' } };
    expect(evaluateNoteKeys('concrete-volume', inputs)).toEqual(['readyMix']);
  });
});

import {
  evaluateErrors,
  evaluateOutputs,
  evaluateValid,
  roundOutput,
} from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  shape: 'rectangle',
  length: { value: '5', unit: 'meter' },
  width: { value: '4', unit: 'meter' },
};

describe('room-area', () => {
  it('measures a rectangle', () => {
    expect(evaluateOutputs('room-area', EXAMPLE)).toMatchObject({ floorArea: '20', perimeter: '18' });
  });

  it('subtracts the cutout from the area but not from the perimeter', () => {
    const inputs = {
      ...EXAMPLE,
      shape: 'lShape',
      cutoutLength: { value: '2', unit: 'meter' },
      cutoutWidth: { value: '1.5', unit: 'meter' },
    };
    expect(evaluateOutputs('room-area', inputs)).toMatchObject({ floorArea: '17', perimeter: '18' });
  });

  it('measures a right triangle', () => {
    const inputs = { ...EXAMPLE, shape: 'rightTriangle', length: { value: '3', unit: 'meter' } };
    expect(evaluateOutputs('room-area', inputs)).toMatchObject({ floorArea: '6', perimeter: '12' });
  });

  it('measures a circle', () => {
    const inputs = { ...EXAMPLE, shape: 'circle', diameter: { value: '4', unit: 'meter' } };
    const outputs = evaluateOutputs('room-area', inputs);
    expect(roundOutput(outputs.floorArea, 3)).toBe('12.566');
    expect(roundOutput(outputs.perimeter, 3)).toBe('12.566');
  });

  it('derives the walls and the volume from the height', () => {
    const inputs = { ...EXAMPLE, ceilingHeight: { value: '250', unit: 'centimeter' } };
    expect(evaluateOutputs('room-area', inputs)).toMatchObject({ wallArea: '45', roomVolume: '50' });
  });

  it('adds waste to the flooring', () => {
    expect(evaluateOutputs('room-area', { ...EXAMPLE, wastePercent: '10' })).toMatchObject({
      flooringArea: '22',
    });
  });

  it('omits the wall area without a height', () => {
    expect(evaluateOutputs('room-area', EXAMPLE)).not.toHaveProperty('wallArea');
  });

  it('shows square feet for lengths in feet', () => {
    const inputs = {
      ...EXAMPLE,
      length: { value: '20', unit: 'foot' },
      width: { value: '15', unit: 'foot' },
    };
    const evaluation = evaluateValid('room-area', inputs);
    expect(evaluation.outputs.floorArea.display).toMatchObject({ value: '300', unit: 'square-foot' });
  });

  it('rejects a cutout as long as the room', () => {
    const inputs = {
      ...EXAMPLE,
      shape: 'lShape',
      cutoutLength: { value: '5', unit: 'meter' },
      cutoutWidth: { value: '1', unit: 'meter' },
    };
    expect(evaluateErrors('room-area', inputs)).toEqual({ cutoutLength: 'cutoutTooLong' });
  });

  it('rejects a cutout as wide as the room', () => {
    const inputs = {
      ...EXAMPLE,
      shape: 'lShape',
      cutoutLength: { value: '1', unit: 'meter' },
      cutoutWidth: { value: '4', unit: 'meter' },
    };
    expect(evaluateErrors('room-area', inputs)).toEqual({ cutoutWidth: 'cutoutTooWide' });
  });
});

import {
  evaluateErrors,
  evaluateOutputs,
  evaluateValid,
  roundOutput,
} from '@/dev/testing/calculator-assertions';

const createSectorInputs = (degrees) => ({
  knownValue: '5',
  centralAngle: { value: degrees, unit: 'degree' },
});

describe('circle', () => {
  it('finds the area from the radius', () => {
    const outputs = evaluateOutputs('circle', { knownValue: '5' });
    expect(roundOutput(outputs.area, 5)).toBe('78.53982');
  });

  it('halves the diameter', () => {
    const outputs = evaluateOutputs('circle', { knownMeasure: 'diameter', knownValue: '5' });
    expect(outputs).toMatchObject({ radius: '2.5' });
  });

  it('finds the radius from the circumference', () => {
    const outputs = evaluateOutputs('circle', { knownMeasure: 'circumference', knownValue: '100' });
    expect(roundOutput(outputs.radius, 5)).toBe('15.91549');
  });

  it('finds the radius from the area', () => {
    const outputs = evaluateOutputs('circle', { knownMeasure: 'area', knownValue: '100' });
    expect(roundOutput(outputs.radius, 6)).toBe('5.641896');
  });

  it('makes the radius primary when the area is known', () => {
    expect(evaluateValid('circle', { knownMeasure: 'area', knownValue: '100' }).primaryKey).toBe('radius');
  });

  it('finds the area of a sector', () => {
    const outputs = evaluateOutputs('circle', createSectorInputs('90'));
    expect(roundOutput(outputs.sectorArea, 5)).toBe('19.63495');
  });

  it('has a chord as long as the radius at 60°', () => {
    const outputs = evaluateOutputs('circle', createSectorInputs('60'));
    expect(outputs).toMatchObject({ chordLength: '5' });
  });

  it('has a chord of exactly 0 at 360°', () => {
    const outputs = evaluateOutputs('circle', createSectorInputs('360'));
    expect(outputs).toMatchObject({ chordLength: '0' });
  });

  it('rejects an angle of 0°', () => {
    const errors = evaluateErrors('circle', createSectorInputs('0'));
    expect(errors).toEqual({ centralAngle: 'angleRange' });
  });

  it('rejects a radius of 0', () => {
    const errors = evaluateErrors('circle', { knownValue: '0' });
    expect(errors).toEqual({ knownValue: 'range' });
  });
});

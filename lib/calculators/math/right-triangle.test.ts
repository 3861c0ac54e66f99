import {
  evaluateErrors,
  evaluateOutputs,
  evaluateValid,
  roundOutput,
} from '@/dev/testing/calculator-assertions';

const createAngleInputs = (knownPair, degrees) => ({
  knownPair,
  legA: '3',
  hypotenuse: '10',
  knownAngle: { value: degrees, unit: 'degree' },
});

describe('right-triangle', () => {
  it('solves the 3-4-5 triangle', () => {
    const outputs = evaluateOutputs('right-triangle', { legA: '3', legB: '4' });
    expect(outputs).toMatchObject({ hypotenuse: '5', area: '6', perimeter: '12' });
  });

  it('puts angle A opposite leg a', () => {
    const outputs = evaluateOutputs('right-triangle', { legA: '3', legB: '4' });
    expect(roundOutput(outputs.angleADegrees, 5)).toBe('36.86990');
  });

  it('finds the other leg', () => {
    const outputs = evaluateOutputs('right-triangle', {
      knownPair: 'legAndHypotenuse',
      legA: '5',
      hypotenuse: '13',
    });
    expect(outputs).toMatchObject({ legB: '12' });
  });

  it('takes an opposite angle as A', () => {
    const outputs = evaluateOutputs('right-triangle', createAngleInputs('legAndOppositeAngle', '30'));
    expect(outputs).toMatchObject({ hypotenuse: '6', angleBDegrees: '60' });
  });

  it('takes an adjacent angle as B', () => {
    const outputs = evaluateOutputs('right-triangle', createAngleInputs('legAndAdjacentAngle', '60'));
    expect(outputs).toMatchObject({ hypotenuse: '6', angleADegrees: '30' });
  });

  it('finds leg a from the hypotenuse and an angle', () => {
    const outputs = evaluateOutputs('right-triangle', createAngleInputs('hypotenuseAndAngle', '30'));
    expect(outputs).toMatchObject({ legA: '5' });
  });

  it('rejects a hypotenuse as long as the leg', () => {
    const errors = evaluateErrors('right-triangle', {
      knownPair: 'legAndHypotenuse',
      legA: '5',
      hypotenuse: '5',
    });
    expect(errors).toEqual({ hypotenuse: 'hypotenuseTooShort' });
  });

  it('rejects an angle of 0°', () => {
    const errors = evaluateErrors('right-triangle', createAngleInputs('hypotenuseAndAngle', '0'));
    expect(errors).toEqual({ knownAngle: 'angleRange' });
  });

  it('rejects an angle of 90°', () => {
    const errors = evaluateErrors('right-triangle', createAngleInputs('hypotenuseAndAngle', '90'));
    expect(errors).toEqual({ knownAngle: 'angleRange' });
  });

  it('draws no thinner than 1:10', () => {
    const visuals = evaluateValid('right-triangle', { legA: '1', legB: '1000' }).getVisuals();
    expect(visuals[0].legRatio).toBe(0.1);
  });
});

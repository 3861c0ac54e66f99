import {
  evaluateErrors,
  evaluateOutputs,
  evaluateValid,
  roundOutput,
} from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  measuredPressure: { value: '2.3', unit: 'bar' },
  measuredTemperature: { value: '20', unit: 'celsius' },
  targetTemperature: { value: '0', unit: 'celsius' },
  recommendedPressure: { value: '2.3', unit: 'bar' },
};

describe('tyre-pressure', () => {
  it('applies the gas law to the absolute pressure', () => {
    const outputs = evaluateOutputs('tyre-pressure', EXAMPLE);
    expect(roundOutput(outputs.correctedPressure, 3)).toBe('2.074');
    expect(roundOutput(outputs.pressureChange, 3)).toBe('-0.226');
    expect(roundOutput(outputs.deviationPercent, 2)).toBe('-9.83');
  });

  it('calculates the reading to fill to now', () => {
    const outputs = evaluateOutputs('tyre-pressure', EXAMPLE);
    expect(roundOutput(outputs.fillPressure, 3)).toBe('2.543');
  });

  it('only converts units at equal temperatures', () => {
    const inputs = {
      ...EXAMPLE,
      measuredPressure: { value: '35', unit: 'pound-force-per-square-inch' },
      targetTemperature: { value: '68', unit: 'fahrenheit' },
    };
    expect(evaluateOutputs('tyre-pressure', inputs)).toMatchObject({
      correctedPressurePsi: '35',
      pressureChange: '0',
    });
  });

  it('shows the result in the unit of the reading', () => {
    const inputs = { ...EXAMPLE, measuredPressure: { value: '35', unit: 'pound-force-per-square-inch' } };
    expect(evaluateValid('tyre-pressure', inputs).outputs.correctedPressure.display).toMatchObject({
      unit: 'pound-force-per-square-inch',
    });
  });

  it('rates exactly −25% as severely underinflated', () => {
    const inputs = {
      ...EXAMPLE,
      measuredPressure: { value: '1.5', unit: 'bar' },
      targetTemperature: { value: '20', unit: 'celsius' },
      recommendedPressure: { value: '2', unit: 'bar' },
    };
    expect(evaluateOutputs('tyre-pressure', inputs).inflationStatus).toBe('severelyUnderinflated');
  });

  it('rates just below −5% as underinflated', () => {
    const inputs = {
      ...EXAMPLE,
      measuredPressure: { value: '1.89', unit: 'bar' },
      targetTemperature: { value: '20', unit: 'celsius' },
      recommendedPressure: { value: '2', unit: 'bar' },
    };
    expect(evaluateOutputs('tyre-pressure', inputs).inflationStatus).toBe('underinflated');
  });

  it('rates exactly −5% as within range', () => {
    const inputs = {
      ...EXAMPLE,
      measuredPressure: { value: '1.9', unit: 'bar' },
      targetTemperature: { value: '20', unit: 'celsius' },
      recommendedPressure: { value: '2', unit: 'bar' },
    };
    expect(evaluateOutputs('tyre-pressure', inputs).inflationStatus).toBe('withinRange');
  });

  it('rates exactly +10% as within range', () => {
    const inputs = {
      ...EXAMPLE,
      measuredPressure: { value: '2.2', unit: 'bar' },
      targetTemperature: { value: '20', unit: 'celsius' },
      recommendedPressure: { value: '2', unit: 'bar' },
    };
    expect(evaluateOutputs('tyre-pressure', inputs).inflationStatus).toBe('withinRange');
  });

  it('rates just above +10% as overinflated', () => {
    const inputs = {
      ...EXAMPLE,
      measuredPressure: { value: '2.21', unit: 'bar' },
      targetTemperature: { value: '20', unit: 'celsius' },
      recommendedPressure: { value: '2', unit: 'bar' },
    };
    expect(evaluateOutputs('tyre-pressure', inputs).inflationStatus).toBe('overinflated');
  });

  it('omits the status without a recommended pressure', () => {
    const inputs = { ...EXAMPLE, recommendedPressure: { value: '', unit: 'bar' } };
    expect(evaluateOutputs('tyre-pressure', inputs)).not.toHaveProperty('inflationStatus');
  });

  it('rejects a corrected pressure below 0', () => {
    const inputs = {
      ...EXAMPLE,
      measuredPressure: { value: '0.3', unit: 'bar' },
      measuredTemperature: { value: '120', unit: 'celsius' },
    };
    expect(evaluateErrors('tyre-pressure', inputs)).toEqual({ targetTemperature: 'temperatureGapTooLarge' });
  });

  it('rejects a fill pressure below 0', () => {
    const inputs = {
      ...EXAMPLE,
      recommendedPressure: { value: '0.5', unit: 'bar' },
      measuredTemperature: { value: '-50', unit: 'celsius' },
      targetTemperature: { value: '120', unit: 'celsius' },
    };
    expect(evaluateErrors('tyre-pressure', inputs)).toEqual({ targetTemperature: 'temperatureGapTooLarge' });
  });
});

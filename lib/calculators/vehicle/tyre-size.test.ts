import {
  evaluateErrors,
  evaluateNoteKeys,
  evaluateOutputs,
  roundOutput,
} from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  currentSize: '205/55R16',
  newSize: '225/45R17',
  indicatedSpeed: { value: '100', unit: 'kilometer-per-hour' },
};

describe('tyre-size', () => {
  it('compares the diameters of two metric sizes', () => {
    const outputs = evaluateOutputs('tyre-size', EXAMPLE);
    expect(roundOutput(outputs.currentDiameter, 1)).toBe('631.9');
    expect(roundOutput(outputs.newDiameter, 1)).toBe('634.3');
    expect(roundOutput(outputs.diameterChangePercent, 2)).toBe('0.38');
  });

  it('scales the speed with the diameter', () => {
    const outputs = evaluateOutputs('tyre-size', EXAMPLE);
    expect(roundOutput(outputs.actualSpeed, 2)).toBe('100.38');
  });

  it('raises the vehicle by half the difference', () => {
    expect(evaluateOutputs('tyre-size', EXAMPLE).rideHeightChange).toBe('1.2');
  });

  it('counts exactly 3% as within tolerance', () => {
    const inputs = { ...EXAMPLE, currentSize: '30x10R15', newSize: '30.9x10R15' };
    expect(evaluateOutputs('tyre-size', inputs).toleranceStatus).toBe('withinTolerance');
  });

  it('counts more than 3% smaller as outside tolerance', () => {
    const inputs = { ...EXAMPLE, newSize: '185/55R15' };
    expect(evaluateOutputs('tyre-size', inputs).toleranceStatus).toBe('outsideTolerance');
  });

  it('warns that a larger tyre makes the speedometer read low', () => {
    expect(evaluateNoteKeys('tyre-size', EXAMPLE)).toEqual(['speedometerReadsLow']);
  });

  it('gives no warning for a smaller tyre', () => {
    const inputs = { ...EXAMPLE, newSize: '195/55R16' };
    expect(evaluateNoteKeys('tyre-size', inputs)).toEqual([]);
  });

  it('reports an unreadable size on its own field', () => {
    const inputs = { ...EXAMPLE, newSize: '225R17' };
    expect(evaluateErrors('tyre-size', inputs)).toEqual({ newSize: 'unreadableSize' });
  });
});

import { evaluateErrors, evaluateOutputs, evaluateValid } from '@/dev/testing/calculator-assertions';

const EXAMPLE = { weightUnit: 'kilogram', targetWeight: '100', barWeight: '20' };
const createPlates = (...rows) => rows.map(([plateWeight, pairCount]) => ({ plateWeight, pairCount }));

describe('barbell-plates', () => {
  it('prefers the heavier plate among equally short selections', () => {
    expect(evaluateOutputs('barbell-plates', EXAMPLE)).toEqual({
      platesPerSide: '25 + 15',
      loadedWeight: '100',
      shortfall: '0',
      plateCountPerSide: '2',
      loadStatus: 'exact',
    });
  });

  it('uses the standard pound plates', () => {
    const inputs = { weightUnit: 'pound', targetWeight: '230', barWeight: '45' };
    expect(evaluateOutputs('barbell-plates', inputs)).toMatchObject({ platesPerSide: '45 + 45 + 2.5' });
  });

  it('finds a load that taking the heaviest plate first would miss', () => {
    const inputs = { ...EXAMPLE, plates: createPlates(['25', '1'], ['20', '2']) };
    expect(evaluateOutputs('barbell-plates', inputs)).toMatchObject({ platesPerSide: '20 + 20' });
  });

  it('prefers fewer plates to heavier plates', () => {
    const inputs = { ...EXAMPLE, plates: createPlates(['25', '1'], ['20', '2'], ['5', '3']) };
    expect(evaluateOutputs('barbell-plates', inputs)).toMatchObject({ platesPerSide: '20 + 20' });
  });

  it('adds the pairs of rows with the same weight', () => {
    const inputs = { ...EXAMPLE, plates: createPlates(['20', '1'], ['20', '1']) };
    expect(evaluateOutputs('barbell-plates', inputs)).toMatchObject({ platesPerSide: '20 + 20' });
  });

  it('uses no more pairs than are available', () => {
    const inputs = { ...EXAMPLE, plates: createPlates(['10', '3']) };
    expect(evaluateOutputs('barbell-plates', inputs)).toMatchObject({
      platesPerSide: '10 + 10 + 10',
      shortfall: '20',
    });
  });

  it('rounds down to the nearest possible load', () => {
    const inputs = { ...EXAMPLE, targetWeight: '102.4' };
    expect(evaluateOutputs('barbell-plates', inputs)).toMatchObject({
      loadedWeight: '100',
      loadStatus: 'roundedDown',
    });
  });

  it('counts the collars toward the target', () => {
    const inputs = { ...EXAMPLE, collarWeight: '5' };
    expect(evaluateOutputs('barbell-plates', inputs)).toMatchObject({ platesPerSide: '25 + 10 + 2.5' });
  });

  it('reads "Bar only" when no plate fits', () => {
    const inputs = { ...EXAMPLE, targetWeight: '21' };
    expect(evaluateValid('barbell-plates', inputs).outputs.platesPerSide).toMatchObject({
      value: '',
      display: { key: 'labels.barOnly' },
    });
  });

  it('displays a long list with counts', () => {
    const inputs = { ...EXAMPLE, targetWeight: '340' };
    expect(evaluateValid('barbell-plates', inputs).outputs.platesPerSide.display.value).toBe('6 × 25 + 10');
  });

  it('rejects a target below the bar and collars', () => {
    const inputs = { ...EXAMPLE, targetWeight: '24', collarWeight: '5' };
    expect(evaluateErrors('barbell-plates', inputs)).toEqual({ targetWeight: 'belowBar' });
  });

  it('rejects a plate weight that is not a multiple of 0.25', () => {
    const inputs = { ...EXAMPLE, plates: createPlates(['20', '1'], ['1.1', '1']) };
    expect(evaluateErrors('barbell-plates', inputs)).toEqual({ 'plates.1.plateWeight': 'plateStep' });
  });
});

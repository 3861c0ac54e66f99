import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const createForm = (underbust: string, bust: string) => ({
  underbust: { value: underbust, unit: 'centimeter' },
  bust: { value: bust, unit: 'centimeter' },
  targetSystem: 'europe',
});

describe('bra-size', () => {
  it('labels 75 and 90 cm in every system', () => {
    expect(evaluateOutputs('bra-size', createForm('75', '90'))).toEqual({
      braSize: '75B',
      tighterSisterSize: '70C',
      looserSisterSize: '80A',
      europeSize: '75B',
      franceSize: '90B',
      italySize: '3B',
      unitedKingdomSize: '34B',
      unitedStatesSize: '34B',
      japanSize: 'C75',
      brazilSize: '42B',
    });
  });

  it.each([
    ['75', '87', '75AA'],
    ['75', '89.04', '75A'],
    ['75', '89.05', '75B'],
    ['77.5', '92', '80B'],
    ['75', '109', '75K'],
  ])('sizes %s and %s cm as %s', (underbust, bust, expectedSize) => {
    expect(evaluateOutputs('bra-size', createForm(underbust, bust)).braSize).toBe(expectedSize);
  });

  it('uses the cup letters of each country', () => {
    expect(evaluateOutputs('bra-size', createForm('80', '103'))).toMatchObject({
      europeSize: '80F',
      unitedKingdomSize: '36E',
      unitedStatesSize: '36DDD',
    });
  });

  it('gives sister sizes in the target system', () => {
    expect(evaluateOutputs('bra-size', { ...createForm('75', '90'), targetSystem: 'japan' })).toMatchObject({
      tighterSisterSize: 'D70',
      looserSisterSize: 'B80',
    });
  });

  it('has no tighter sister below band 60', () => {
    expect(evaluateOutputs('bra-size', createForm('60', '75'))).not.toHaveProperty('tighterSisterSize');
  });

  it('has no looser sister below cup AA', () => {
    expect(evaluateOutputs('bra-size', createForm('75', '80'))).not.toHaveProperty('looserSisterSize');
  });

  it.each([
    ['75', 'bustNotLarger'],
    ['109.1', 'outsideChart'],
  ])('rejects a bust of %s cm over 75 cm with %s', (bust, expectedError) => {
    expect(evaluateErrors('bra-size', createForm('75', bust))).toEqual({ bust: expectedError });
  });
});

import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

describe('shoe-size', () => {
  it('converts a European 42 to every system', () => {
    expect(evaluateOutputs('shoe-size', { sourceSystem: 'europe', size: '42' })).toMatchObject({
      convertedSize: '9.5',
      unitedKingdomSize: '8.5',
      unitedStatesWomenSize: '10.5',
      japanSize: '26.5',
      russiaSize: '41',
      brazilSize: '40',
    });
  });

  it('converts a foot length in inches', () => {
    expect(
      evaluateOutputs('shoe-size', {
        sourceSystem: 'footLength',
        footLength: { value: '9.5', unit: 'inch' },
      }),
    ).toMatchObject({ referenceFootLength: '24.13', unitedKingdomSize: '5.5' });
  });

  it('rounds a tie up', () => {
    expect(evaluateOutputs('shoe-size', { sourceSystem: 'japan', size: '26.5' })).toMatchObject({
      europeSize: '42',
    });
  });

  it('rounds Brazil up to a whole size', () => {
    expect(evaluateOutputs('shoe-size', { sourceSystem: 'europe', size: '42.5' })).toMatchObject({
      brazilSize: '41',
    });
  });

  it('accepts the shortest adult foot', () => {
    expect(evaluateOutputs('shoe-size', { sourceSystem: 'europe', size: '33.5' })).toMatchObject({
      referenceFootLength: '21',
    });
  });

  it.each([
    ['europe', '33', 'halfSizeRange'],
    ['europe', '42.3', 'halfSizeRange'],
    ['brazil', '40.5', 'wholeSizeRange'],
    ['europe', '56', 'adultSizesOnly'],
  ])('rejects %s size %s with %s', (sourceSystem, size, expectedError) => {
    expect(evaluateErrors('shoe-size', { sourceSystem, size })).toEqual({ size: expectedError });
  });
});

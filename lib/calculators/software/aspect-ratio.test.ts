import { evaluateErrors, evaluateNoteKeys, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const FULL_HD = { width: '1920', height: '1080' };

describe('aspect-ratio', () => {
  it('reduces the sides by their greatest common divisor', () => {
    expect(evaluateOutputs('aspect-ratio', FULL_HD)).toMatchObject({
      reducedRatio: '16:9',
      megapixels: '2.0736',
    });
  });

  it.each([
    ['1366', '768', '16:9'],
    ['3440', '1440', '21:9'],
    ['1170', '2532', '9:19.5'],
    ['103', '100', '1:1'],
  ])('names %s × %s as %s', (width, height, expectedRatio) => {
    expect(evaluateOutputs('aspect-ratio', { width, height }).nearestCommonRatio).toBe(expectedRatio);
  });

  it('names no ratio beyond 3%', () => {
    expect(evaluateOutputs('aspect-ratio', { width: '104', height: '100' })).not.toHaveProperty(
      'nearestCommonRatio',
    );
  });

  it('rounds a scaled side half-up', () => {
    expect(evaluateOutputs('aspect-ratio', { ...FULL_HD, targetWidth: '1000' })).toMatchObject({
      scaledWidth: '1000',
      scaledHeight: '563',
    });
  });

  it('fits inside both targets', () => {
    expect(
      evaluateOutputs('aspect-ratio', { ...FULL_HD, targetWidth: '1000', targetHeight: '360' }),
    ).toMatchObject({ scaledWidth: '640', scaledHeight: '360' });
  });

  it('keeps a scaled side at least 1', () => {
    expect(evaluateOutputs('aspect-ratio', { width: '1000', height: '1', targetWidth: '10' })).toMatchObject({
      scaledHeight: '1',
    });
  });

  it('notes an odd scaled side', () => {
    expect(evaluateNoteKeys('aspect-ratio', { ...FULL_HD, targetWidth: '1000' })).toEqual(['oddSide']);
  });

  it('rejects a fractional side', () => {
    expect(evaluateErrors('aspect-ratio', { ...FULL_HD, height: '1.5' })).toEqual({ height: 'wholeNumber' });
  });
});

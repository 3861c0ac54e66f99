import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const createFormOnWhite = (foregroundColor: string) => ({ foregroundColor, backgroundColor: '#FFFFFF' });

describe('color-contrast', () => {
  it('passes #767676 on white at AA', () => {
    expect(evaluateOutputs('color-contrast', createFormOnWhite('#767676'))).toMatchObject({
      contrastRatio: '4.54',
      normalTextLevel: 'aa',
      largeTextLevel: 'aaa',
      nonTextLevel: 'aa',
    });
  });

  it('rounds a failing ratio down', () => {
    expect(evaluateOutputs('color-contrast', createFormOnWhite('777'))).toMatchObject({
      contrastRatio: '4.47',
      normalTextLevel: 'fail',
    });
  });

  it.each(['#000', '000F', '#000000ff', 'rgb(0, 0, 0)', 'RGB(0 0 0)'])(
    'reads %s as black, at exactly 21',
    (color) => {
      expect(evaluateOutputs('color-contrast', createFormOnWhite(color)).contrastRatio).toBe('21');
    },
  );

  it('gives exactly 1 for equal colors', () => {
    expect(
      evaluateOutputs('color-contrast', { foregroundColor: '#1a2b3c', backgroundColor: '#1A2B3C' }),
    ).toMatchObject({ contrastRatio: '1', nonTextLevel: 'fail' });
  });

  it('blends a translucent foreground with the background', () => {
    expect(evaluateOutputs('color-contrast', createFormOnWhite('#00000089'))).toMatchObject({
      contrastRatio: '4.54',
    });
  });

  it.each([
    ['#12345', 'invalidColor'],
    ['rgb(1.5, 0, 0)', 'invalidColor'],
    ['rgb(256, 0, 0)', 'channelRange'],
  ])('rejects %s with %s', (color, expectedError) => {
    expect(evaluateErrors('color-contrast', createFormOnWhite(color))).toEqual({
      foregroundColor: expectedError,
    });
  });

  it('rejects a translucent background', () => {
    expect(evaluateErrors('color-contrast', { foregroundColor: '#000', backgroundColor: '#FFF8' })).toEqual({
      backgroundColor: 'translucentBackground',
    });
  });
});

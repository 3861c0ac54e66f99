import { evaluateOutputs, roundOutput } from '@/dev/testing/calculator-assertions';

const createLength = (centimeters: number) => ({ value: String(centimeters), unit: 'centimeter' });
const createForm = (skirtType: string, fabricWidth: number) => ({
  skirtType,
  waist: createLength(72),
  skirtLength: createLength(55),
  fabricWidth: createLength(fabricWidth),
  seamAllowance: createLength(1.5),
  hemAllowance: createLength(2),
});

describe('circle-skirt', () => {
  it('puts the seam allowance inside the waist circle', () => {
    const { waistCuttingRadius } = evaluateOutputs('circle-skirt', createForm('full', 150));
    expect(roundOutput(waistCuttingRadius, 2)).toBe('9.96');
  });

  it('adds the length and hem to the outer radius', () => {
    const { outerCuttingRadius } = evaluateOutputs('circle-skirt', createForm('full', 150));
    expect(roundOutput(outerCuttingRadius, 2)).toBe('68.46');
  });

  it('measures the hem along its finished edge', () => {
    const { hemLength } = evaluateOutputs('circle-skirt', createForm('full', 150));
    expect(roundOutput(hemLength, 1)).toBe('417.6');
  });

  it.each([
    ['full', 150, 'onePiece', '1.4'],
    ['full', 110, 'twoPieces', '2.8'],
    ['threeQuarter', 150, 'onePiece', '1.5'],
    ['threeQuarter', 110, 'twoPieces', '2.3'],
    ['half', 170, 'onePiece', '0.9'],
    ['half', 110, 'onePiece', '1.7'],
    ['quarter', 110, 'onePiece', '1.1'],
  ])(
    'cuts a %s skirt from %d cm fabric as %s, using %s m',
    (skirtType, width, cuttingLayout, fabricLength) => {
      expect(evaluateOutputs('circle-skirt', createForm(skirtType, width))).toMatchObject({
        cuttingLayout,
        fabricLength,
      });
    },
  );

  it('reports fabric that is too narrow', () => {
    expect(evaluateOutputs('circle-skirt', createForm('full', 60))).toMatchObject({
      cuttingLayout: 'fabricTooNarrow',
    });
  });

  it('has no length for fabric that is too narrow', () => {
    expect(evaluateOutputs('circle-skirt', createForm('full', 60))).not.toHaveProperty('fabricLength');
  });
});

import { evaluateNoteKeys, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = { waist: { value: '80', unit: 'centimeter' }, height: { value: '175', unit: 'centimeter' } };

describe('waist-to-height', () => {
  it('rates 80 cm at 175 cm as healthy', () => {
    expect(evaluateOutputs('waist-to-height', EXAMPLE)).toEqual({
      waistToHeightRatio: '0.46',
      riskCategory: 'healthy',
      maximumHealthyWaist: '86.6',
      waistAboveRange: '0',
    });
  });

  it('classifies the rounded ratio', () => {
    const inputs = {
      waist: { value: '99', unit: 'centimeter' },
      height: { value: '200', unit: 'centimeter' },
    };
    expect(evaluateOutputs('waist-to-height', inputs)).toMatchObject({
      waistToHeightRatio: '0.5',
      riskCategory: 'increased',
    });
  });

  it('keeps the maximum below the waist that displays as 0.50', () => {
    const inputs = {
      waist: { value: '120', unit: 'centimeter' },
      height: { value: '200', unit: 'centimeter' },
    };
    expect(evaluateOutputs('waist-to-height', inputs)).toMatchObject({
      maximumHealthyWaist: '98.9',
      waistAboveRange: '21.1',
    });
  });

  it('warns about a ratio below 0.40', () => {
    const inputs = { ...EXAMPLE, waist: { value: '65', unit: 'centimeter' } };
    expect(evaluateNoteKeys('waist-to-height', inputs)).toEqual(['possiblyUnderweight']);
  });
});

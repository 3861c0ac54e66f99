import { evaluateErrors, evaluateOutputs, evaluateValid } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  formula: 'mifflinStJeor',
  weight: { value: '70', unit: 'kilogram' },
  sex: 'male',
  age: '30',
  height: { value: '175', unit: 'centimeter' },
};

describe('basal-metabolic-rate', () => {
  it.each([
    ['mifflinStJeor', 'male', '1648.75'],
    ['mifflinStJeor', 'female', '1482.75'],
    ['harrisBenedict', 'male', '1695.667'],
    ['harrisBenedict', 'female', '1507.133'],
  ])('applies %s for a %s', (formula, sex, basalMetabolicRate) => {
    const inputs = { ...EXAMPLE, formula, sex };
    expect(evaluateOutputs('basal-metabolic-rate', inputs)).toMatchObject({ basalMetabolicRate });
  });

  it('needs only weight and body fat for katchMcArdle', () => {
    const inputs = {
      formula: 'katchMcArdle',
      weight: { value: '70', unit: 'kilogram' },
      bodyFatPercent: '20',
    };
    expect(evaluateOutputs('basal-metabolic-rate', inputs)).toMatchObject({ basalMetabolicRate: '1579.6' });
  });

  it('gives estimates 10% below and above the rate', () => {
    expect(evaluateOutputs('basal-metabolic-rate', EXAMPLE)).toMatchObject({
      lowEstimate: '1483.875',
      highEstimate: '1813.625',
    });
  });

  it('highlights the chosen formula among those that the inputs allow', () => {
    const inputs = { ...EXAMPLE, formula: 'harrisBenedict' };
    const [visual] = evaluateValid('basal-metabolic-rate', inputs).getVisuals();
    expect(visual.bars.map((bar) => bar.isHighlighted)).toEqual([false, true]);
  });

  it('rejects an age below 18', () => {
    const inputs = { ...EXAMPLE, age: '17' };
    expect(evaluateErrors('basal-metabolic-rate', inputs)).toEqual({ age: 'adultsOnly' });
  });
});

import { evaluateOutputs, evaluateValid } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  sex: 'female',
  weight: { value: '70', unit: 'kilogram' },
  exerciseMinutes: '30',
  climate: 'temperate',
  glassSize: { value: '250', unit: 'milliliter' },
};

describe('hydration', () => {
  it('adds exercise to 30 mL per kilogram', () => {
    expect(evaluateOutputs('hydration', EXAMPLE)).toEqual({
      dailyFluid: '2400',
      glassCount: '10',
      baseFluid: '2100',
      additionalFluid: '300',
      limitStatus: 'withinLimit',
    });
  });

  it.each([
    ['female', '40', '1600'],
    ['male', '40', '2000'],
    ['male', '150', '3500'],
  ])('limits the base for a %s of %s kg to %s mL', (sex, kilograms, baseFluid) => {
    const inputs = { ...EXAMPLE, sex, weight: { value: kilograms, unit: 'kilogram' } };
    expect(evaluateOutputs('hydration', inputs)).toMatchObject({ baseFluid });
  });

  it('adds fluid for heat and breastfeeding', () => {
    const inputs = { ...EXAMPLE, climate: 'hot', lifeStage: 'breastfeeding' };
    expect(evaluateOutputs('hydration', inputs)).toMatchObject({ additionalFluid: '1500' });
  });

  it('ignores the life stage for a male', () => {
    const inputs = { ...EXAMPLE, sex: 'male', lifeStage: 'pregnant' };
    expect(evaluateOutputs('hydration', inputs)).toMatchObject({ additionalFluid: '300' });
  });

  it('rounds the total half-up to 50 mL', () => {
    const inputs = { ...EXAMPLE, weight: { value: '67.5', unit: 'kilogram' } };
    expect(evaluateOutputs('hydration', inputs)).toMatchObject({ dailyFluid: '2350' });
  });

  it('caps the total at 6000 mL', () => {
    const inputs = { ...EXAMPLE, weight: { value: '120', unit: 'kilogram' }, exerciseMinutes: '300' };
    expect(evaluateOutputs('hydration', inputs)).toMatchObject({ dailyFluid: '6000', limitStatus: 'capped' });
  });

  it('fills the glasses with the base, then the addition', () => {
    const [visual] = evaluateValid('hydration', EXAMPLE).getVisuals();
    expect(visual.shares.map((share) => share.amount)).toEqual([8.4, 1.2]);
  });
});

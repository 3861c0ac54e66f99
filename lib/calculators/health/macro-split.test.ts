import {
  evaluateErrors,
  evaluateNoteKeys,
  evaluateOutputs,
  roundOutput,
} from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  dailyCalories: { value: '2000', unit: 'kilocalorie' },
  macroPreset: 'balanced',
  mealCount: '4',
};

describe('macro-split', () => {
  it('splits 2000 kcal by the balanced preset', () => {
    expect(evaluateOutputs('macro-split', EXAMPLE)).toMatchObject({
      protein: '100',
      carbohydrate: '250',
      proteinPerMeal: '25',
      rangeStatus: 'withinReferenceRanges',
    });
  });

  it('counts 9 kcal per gram of fat', () => {
    expect(roundOutput(evaluateOutputs('macro-split', EXAMPLE).fat, 2)).toBe('66.67');
  });

  it.each([
    ['highProtein', '225'],
    ['lowCarbohydrate', '125'],
    ['ketogenic', '25'],
  ])('leaves the carbohydrate share of macroPreset=%s', (macroPreset, carbohydrate) => {
    const inputs = { ...EXAMPLE, macroPreset };
    expect(evaluateOutputs('macro-split', inputs)).toMatchObject({ carbohydrate });
  });

  it('converts kilojoules', () => {
    const inputs = { ...EXAMPLE, dailyCalories: { value: '8368', unit: 'kilojoule' } };
    expect(evaluateOutputs('macro-split', inputs)).toMatchObject({ protein: '100' });
  });

  it('includes the limits in the reference ranges', () => {
    const inputs = { ...EXAMPLE, macroPreset: 'custom', proteinPercent: '35', fatPercent: '20' };
    expect(evaluateOutputs('macro-split', inputs)).toMatchObject({ rangeStatus: 'withinReferenceRanges' });
  });

  it('warns about a split outside the reference ranges', () => {
    const inputs = { ...EXAMPLE, macroPreset: 'ketogenic' };
    expect(evaluateNoteKeys('macro-split', inputs)).toEqual(['outsideReferenceRanges']);
  });

  it.each([
    ['125.7', []],
    ['126', ['lowProtein']],
  ])('judges the displayed protein per kilogram at %s kg', (kilograms, expectedKeys) => {
    const inputs = { ...EXAMPLE, weight: { value: kilograms, unit: 'kilogram' } };
    expect(evaluateNoteKeys('macro-split', inputs)).toEqual(expectedKeys);
  });

  it('rejects protein and fat above 100%', () => {
    const inputs = { ...EXAMPLE, macroPreset: 'custom', proteinPercent: '40', fatPercent: '61' };
    expect(evaluateErrors('macro-split', inputs)).toEqual({ fatPercent: 'sharesAboveTotal' });
  });

  it('rejects fewer than 1200 kcal', () => {
    const inputs = { ...EXAMPLE, dailyCalories: { value: '1199', unit: 'kilocalorie' } };
    expect(evaluateErrors('macro-split', inputs)).toEqual({ dailyCalories: 'needsSupervision' });
  });
});

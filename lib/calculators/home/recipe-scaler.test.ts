import { evaluateErrors, evaluateOutputs, roundOutput } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  scaleMode: 'servings',
  originalServings: '4',
  targetServings: '6',
  ingredients: [
    { amount: '250', unit: 'gram' },
    { amount: '1 1/2', unit: 'cup' },
    { amount: '2', unit: 'piece' },
  ],
};

describe('recipe-scaler', () => {
  it('scales by servings', () => {
    expect(evaluateOutputs('recipe-scaler', EXAMPLE)).toMatchObject({
      scaleFactor: '1.5',
      scaledAmountList: '375; 2 1/4; 3',
    });
  });

  it('sums only the weighed ingredients', () => {
    expect(evaluateOutputs('recipe-scaler', EXAMPLE)).toMatchObject({ scaledTotalWeight: '375' });
  });

  it('scales by pan area', () => {
    const inputs = {
      ...EXAMPLE,
      scaleMode: 'panSize',
      originalPanShape: 'round',
      originalPanWidth: { value: '20', unit: 'centimeter' },
      targetPanShape: 'square',
      targetPanWidth: { value: '20', unit: 'centimeter' },
    };
    const outputs = evaluateOutputs('recipe-scaler', inputs);
    expect(roundOutput(outputs.scaleFactor, 4)).toBe('1.2732');
  });

  it('reads fraction characters', () => {
    const inputs = {
      ...EXAMPLE,
      targetServings: '4',
      ingredients: [
        { amount: '1½', unit: 'cup' },
        { amount: '⅔', unit: 'cup' },
      ],
    };
    expect(evaluateOutputs('recipe-scaler', inputs)).toMatchObject({ scaledAmountList: '1 1/2; 2/3' });
  });

  it('reads a mixed number typed with the plus and divide keys', () => {
    const inputs = { ...EXAMPLE, ingredients: [{ amount: '1+1÷2', unit: 'cup' }] };
    expect(evaluateOutputs('recipe-scaler', inputs).scaledAmountList).toBe('2 1/4');
  });

  it('writes a fraction only within 0.02 of it', () => {
    const inputs = {
      ...EXAMPLE,
      targetServings: '4',
      ingredients: [
        { amount: '0.52', unit: 'cup' },
        { amount: '0.53', unit: 'cup' },
      ],
    };
    expect(evaluateOutputs('recipe-scaler', inputs)).toMatchObject({ scaledAmountList: '1/2; 0.53' });
  });

  it('rounds to fewer decimals as the amount grows', () => {
    const inputs = {
      ...EXAMPLE,
      targetServings: '4',
      ingredients: [
        { amount: '1.255', unit: 'gram' },
        { amount: '12.55', unit: 'gram' },
        { amount: '125.5', unit: 'gram' },
      ],
    };
    expect(evaluateOutputs('recipe-scaler', inputs)).toMatchObject({ scaledAmountList: '1.26; 12.6; 126' });
  });

  it('never rounds below 0.01', () => {
    const inputs = { ...EXAMPLE, targetServings: '4', ingredients: [{ amount: '0.001', unit: 'teaspoon' }] };
    expect(evaluateOutputs('recipe-scaler', inputs)).toMatchObject({ scaledAmountList: '0.01' });
  });

  it('omits the total weight without weighed ingredients', () => {
    const inputs = { ...EXAMPLE, targetServings: '4', ingredients: [{ amount: '1', unit: 'cup' }] };
    expect(evaluateOutputs('recipe-scaler', inputs)).not.toHaveProperty('scaledTotalWeight');
  });

  it('rejects a range instead of subtracting', () => {
    const inputs = { ...EXAMPLE, targetServings: '4', ingredients: [{ amount: '3-2', unit: 'piece' }] };
    expect(evaluateErrors('recipe-scaler', inputs)).toEqual({ 'ingredients.0.amount': 'unreadableAmount' });
  });

  it('rejects an amount of 0', () => {
    const inputs = { ...EXAMPLE, targetServings: '4', ingredients: [{ amount: '0', unit: 'cup' }] };
    expect(evaluateErrors('recipe-scaler', inputs)).toEqual({ 'ingredients.0.amount': 'amountOutOfRange' });
  });

  it('rejects a division by 0', () => {
    const inputs = { ...EXAMPLE, targetServings: '4', ingredients: [{ amount: '1/0', unit: 'cup' }] };
    expect(evaluateErrors('recipe-scaler', inputs)).toEqual({ 'ingredients.0.amount': 'divisionByZero' });
  });
});

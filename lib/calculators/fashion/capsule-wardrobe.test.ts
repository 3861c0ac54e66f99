import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  topCount: '7',
  bottomCount: '4',
  dressCount: '2',
  layerCount: '3',
  shoeCount: '3',
  matchPercent: '75',
};

describe('capsule-wardrobe', () => {
  it('multiplies base looks by layers and shoes', () => {
    expect(evaluateOutputs('capsule-wardrobe', EXAMPLE)).toMatchObject({
      outfitCount: '276',
      baseOutfitCount: '23',
      itemCount: '19',
    });
  });

  it('recommends the item that adds most', () => {
    expect(evaluateOutputs('capsule-wardrobe', EXAMPLE)).toMatchObject({
      recommendedItemType: 'shoes',
      additionalOutfitCount: '92',
    });
  });

  it('recommends the earlier item on a tie', () => {
    expect(evaluateOutputs('capsule-wardrobe', { ...EXAMPLE, layerCount: '2' })).toMatchObject({
      recommendedItemType: 'layer',
    });
  });

  it('rounds matching pairs down', () => {
    expect(evaluateOutputs('capsule-wardrobe', { ...EXAMPLE, matchPercent: '74' })).toMatchObject({
      baseOutfitCount: '22',
    });
  });

  it('accepts dresses alone', () => {
    expect(
      evaluateOutputs('capsule-wardrobe', { ...EXAMPLE, topCount: '0', bottomCount: '0' }),
    ).toMatchObject({ outfitCount: '24' });
  });

  it('divides the spending by the outfits', () => {
    expect(evaluateOutputs('capsule-wardrobe', { ...EXAMPLE, totalSpent: '690' })).toMatchObject({
      costPerOutfit: '2.5',
    });
  });

  it('rejects a wardrobe without a base look', () => {
    expect(evaluateErrors('capsule-wardrobe', { ...EXAMPLE, bottomCount: '0', dressCount: '0' })).toEqual({
      topCount: 'noOutfit',
    });
  });
});

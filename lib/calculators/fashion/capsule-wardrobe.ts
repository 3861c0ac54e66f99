import { createMessage } from '@/lib/text/display-text';
import { createIntegerOutput, createVerdictOutput } from '@/lib/text/outputs';
import type { BarChart } from '../charts';
import { createFieldError, defineCalculator } from '../define-calculator';
import { defineIntegerInput, defineMoneyInput, defineOptionalInput } from '../inputs';
import { createCostOutput } from './cost-output';

const ITEM_TYPES = ['top', 'bottom', 'dress', 'layer', 'shoes'] as const;

type ItemType = (typeof ITEM_TYPES)[number];
type Wardrobe = Record<ItemType, number>;
type Gain = { itemType: ItemType; outfitCount: number };

function countBaseOutfits({ top, bottom, dress }: Wardrobe, matchPercent: number): number {
  return Math.floor((top * bottom * matchPercent) / 100) + dress;
}

/** A layer is optional and shoes are not. */
function countOutfits(wardrobe: Wardrobe, matchPercent: number): number {
  return countBaseOutfits(wardrobe, matchPercent) * (wardrobe.layer + 1) * wardrobe.shoes;
}

/** Returns the outfits that one more item of each type would add. */
function listGains(wardrobe: Wardrobe, matchPercent: number): Gain[] {
  const currentCount = countOutfits(wardrobe, matchPercent);
  return ITEM_TYPES.map((itemType) => ({
    itemType,
    outfitCount:
      countOutfits({ ...wardrobe, [itemType]: wardrobe[itemType] + 1 }, matchPercent) - currentCount,
  }));
}

function createGainChart(gains: Gain[], bestGain: Gain): BarChart {
  return {
    type: 'barChart',
    title: createMessage('labels.gains'),
    bars: gains.map((gain) => ({
      label: createVerdictOutput(gain.itemType),
      value: gain.outfitCount,
      valueText: createIntegerOutput(gain.outfitCount, { isSigned: true }),
      isHighlighted: gain === bestGain,
    })),
  };
}

export const capsuleWardrobe = defineCalculator({
  inputs: {
    topCount: defineIntegerInput({ min: 0, max: 100, example: 7, isHalfWidth: true }),
    bottomCount: defineIntegerInput({ min: 0, max: 100, example: 4, isHalfWidth: true }),
    dressCount: defineIntegerInput({ min: 0, max: 100, example: 2, isHalfWidth: true }),
    layerCount: defineIntegerInput({ min: 0, max: 50, example: 3, isHalfWidth: true }),
    shoeCount: defineIntegerInput({ min: 1, max: 50, example: 3 }),
    matchPercent: defineIntegerInput({ min: 1, max: 100, example: 75, unit: 'percent' }),
    totalSpent: defineOptionalInput(defineMoneyInput({ min: 0.01, max: 1e9 })),
  },
  compute({ topCount, bottomCount, dressCount, layerCount, shoeCount, matchPercent, totalSpent }) {
    const wardrobe = {
      top: topCount,
      bottom: bottomCount,
      dress: dressCount,
      layer: layerCount,
      shoes: shoeCount,
    };
    const baseOutfitCount = countBaseOutfits(wardrobe, matchPercent);
    if (baseOutfitCount === 0) return createFieldError('topCount', 'noOutfit');

    const outfitCount = countOutfits(wardrobe, matchPercent);
    const itemCount = topCount + bottomCount + dressCount + layerCount + shoeCount;
    const gains = listGains(wardrobe, matchPercent);
    const bestGain = gains.reduce((best, gain) => (gain.outfitCount > best.outfitCount ? gain : best));
    return {
      primaryKey: 'outfitCount',
      outputs: {
        outfitCount: createIntegerOutput(outfitCount, { unitLabel: 'outfits' }),
        baseOutfitCount: createIntegerOutput(baseOutfitCount),
        itemCount: createIntegerOutput(itemCount),
        recommendedItemType: createVerdictOutput(bestGain.itemType),
        additionalOutfitCount: createIntegerOutput(bestGain.outfitCount, { isSigned: true }),
        costPerOutfit: totalSpent && createCostOutput(totalSpent.dividedBy(outfitCount)),
      },
      summary: createMessage('summary', {
        count: baseOutfitCount,
        total: createIntegerOutput(baseOutfitCount),
      }),
      cardDetail: createMessage('labels.fromItems', { count: itemCount }),
      detailKeys: ['recommendedItemType', 'baseOutfitCount', 'itemCount', 'costPerOutfit'],
      getVisuals: () => [createGainChart(gains, bestGain)],
    };
  },
});

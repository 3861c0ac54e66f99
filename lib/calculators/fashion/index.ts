import type { CalculatorEntry } from '../define-calculator';
import { braSize } from './bra-size';
import { capsuleWardrobe } from './capsule-wardrobe';
import { circleSkirt } from './circle-skirt';
import { clothingSize } from './clothing-size';
import { costPerWear } from './cost-per-wear';
import { ringSize } from './ring-size';
import { shoeSize } from './shoe-size';

export const FASHION_CALCULATORS: Record<string, CalculatorEntry> = {
  'cost-per-wear': { icon: 'pricetag-outline', getCalculator: () => costPerWear },
  'clothing-size': { icon: 'shirt-outline', getCalculator: () => clothingSize },
  'capsule-wardrobe': { icon: 'layers-outline', getCalculator: () => capsuleWardrobe },
  'shoe-size': { icon: 'footsteps-outline', getCalculator: () => shoeSize },
  'ring-size': { icon: 'diamond-outline', getCalculator: () => ringSize },
  'bra-size': { icon: 'woman-outline', getCalculator: () => braSize },
  'circle-skirt': { icon: 'cut-outline', getCalculator: () => circleSkirt },
};

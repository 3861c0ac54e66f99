import type { CalculatorEntry } from '../define-calculator';
import { age } from './age';
import { currency } from './currency';
import { dateDifference } from './date-difference';
import { dateOffset } from './date-offset';
import { numberBase } from './number-base';
import { unitConverter } from './unit-converter';
import { unitPrice } from './unit-price';

export const UTILITY_CALCULATORS: Record<string, CalculatorEntry> = {
  'unit-converter': { icon: 'swap-horizontal-outline', getCalculator: () => unitConverter },
  'date-difference': { icon: 'calendar-outline', getCalculator: () => dateDifference },
  'number-base': { icon: 'code-slash-outline', getCalculator: () => numberBase },
  currency: { icon: 'cash-outline', getCalculator: () => currency },
  'date-offset': { icon: 'calendar-number-outline', getCalculator: () => dateOffset },
  age: { icon: 'gift-outline', getCalculator: () => age },
  'unit-price': { icon: 'pricetags-outline', getCalculator: () => unitPrice },
};

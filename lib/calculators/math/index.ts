import type { CalculatorEntry } from '../define-calculator';
import { circle } from './circle';
import { combinatorics } from './combinatorics';
import { fraction } from './fraction';
import { gcdLcm } from './gcd-lcm';
import { linearSystem } from './linear-system';
import { percentage } from './percentage';
import { primeCheck } from './prime-check';
import { quadratic } from './quadratic';
import { ratio } from './ratio';
import { rightTriangle } from './right-triangle';
import { statistics } from './statistics';

export const MATH_CALCULATORS: Record<string, CalculatorEntry> = {
  percentage: { icon: 'pie-chart-outline', getCalculator: () => percentage },
  ratio: { icon: 'resize-outline', getCalculator: () => ratio },
  'prime-check': { icon: 'diamond-outline', getCalculator: () => primeCheck },
  quadratic: { icon: 'analytics-outline', getCalculator: () => quadratic },
  statistics: { icon: 'stats-chart-outline', getCalculator: () => statistics },
  fraction: { icon: 'pizza-outline', getCalculator: () => fraction },
  'gcd-lcm': { icon: 'git-merge-outline', getCalculator: () => gcdLcm },
  'right-triangle': { icon: 'triangle-outline', getCalculator: () => rightTriangle },
  circle: { icon: 'ellipse-outline', getCalculator: () => circle },
  combinatorics: { icon: 'dice-outline', getCalculator: () => combinatorics },
  'linear-system': { icon: 'shuffle-outline', getCalculator: () => linearSystem },
};

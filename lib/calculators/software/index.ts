import type { CalculatorEntry } from '../define-calculator';
import { aspectRatio } from './aspect-ratio';
import { bigO } from './big-o';
import { binaryHex } from './binary-hex';
import { bitwise } from './bitwise';
import { colorContrast } from './color-contrast';
import { filePermissions } from './file-permissions';
import { timeComplexity } from './time-complexity';
import { unixTimestamp } from './unix-timestamp';

export const SOFTWARE_CALCULATORS: Record<string, CalculatorEntry> = {
  'big-o': { icon: 'trending-up-outline', getCalculator: () => bigO },
  'binary-hex': { icon: 'code-slash-outline', getCalculator: () => binaryHex },
  'time-complexity': { icon: 'stopwatch-outline', getCalculator: () => timeComplexity },
  bitwise: { icon: 'toggle-outline', getCalculator: () => bitwise },
  'unix-timestamp': { icon: 'time-outline', getCalculator: () => unixTimestamp },
  'color-contrast': { icon: 'contrast-outline', getCalculator: () => colorContrast },
  'aspect-ratio': { icon: 'resize-outline', getCalculator: () => aspectRatio },
  'file-permissions': { icon: 'lock-closed-outline', getCalculator: () => filePermissions },
};

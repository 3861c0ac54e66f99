import type { CalculatorEntry } from '../define-calculator';
import { batteryLife } from './battery-life';
import { decibelRatio } from './decibel-ratio';
import { ledResistor } from './led-resistor';
import { ohmsLaw } from './ohms-law';
import { rcFilter } from './rc-filter';
import { resistorColorCode } from './resistor-color-code';
import { resistorNetwork } from './resistor-network';
import { voltageDivider } from './voltage-divider';
import { voltageDrop } from './voltage-drop';

export const ELECTRONICS_CALCULATORS: Record<string, CalculatorEntry> = {
  'ohms-law': { icon: 'flash-outline', getCalculator: () => ohmsLaw },
  'resistor-color-code': { icon: 'color-palette-outline', getCalculator: () => resistorColorCode },
  'battery-life': { icon: 'battery-half-outline', getCalculator: () => batteryLife },
  'voltage-divider': { icon: 'git-branch-outline', getCalculator: () => voltageDivider },
  'led-resistor': { icon: 'bulb-outline', getCalculator: () => ledResistor },
  'resistor-network': { icon: 'git-network-outline', getCalculator: () => resistorNetwork },
  'rc-filter': { icon: 'pulse-outline', getCalculator: () => rcFilter },
  'voltage-drop': { icon: 'trending-down-outline', getCalculator: () => voltageDrop },
  'decibel-ratio': { icon: 'volume-high-outline', getCalculator: () => decibelRatio },
};

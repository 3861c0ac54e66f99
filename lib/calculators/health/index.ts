import type { CalculatorEntry } from '../define-calculator';
import { basalMetabolicRate } from './basal-metabolic-rate';
import { bloodPressure } from './blood-pressure';
import { bodyFat } from './body-fat';
import { bodyMassIndex } from './body-mass-index';
import { calorieIntake } from './calorie-intake';
import { dueDate } from './due-date';
import { hydration } from './hydration';
import { macroSplit } from './macro-split';
import { period } from './period';
import { sleepCycles } from './sleep-cycles';
import { waistToHeight } from './waist-to-height';

export const HEALTH_CALCULATORS: Record<string, CalculatorEntry> = {
  'body-mass-index': { icon: 'body-outline', getCalculator: () => bodyMassIndex },
  'calorie-intake': { icon: 'restaurant-outline', getCalculator: () => calorieIntake },
  'macro-split': { icon: 'nutrition-outline', getCalculator: () => macroSplit },
  'blood-pressure': { icon: 'pulse-outline', getCalculator: () => bloodPressure },
  hydration: { icon: 'water-outline', getCalculator: () => hydration },
  period: { icon: 'flower-outline', getCalculator: () => period },
  'basal-metabolic-rate': { icon: 'flame-outline', getCalculator: () => basalMetabolicRate },
  'body-fat': { icon: 'accessibility-outline', getCalculator: () => bodyFat },
  'waist-to-height': { icon: 'resize-outline', getCalculator: () => waistToHeight },
  'sleep-cycles': { icon: 'moon-outline', getCalculator: () => sleepCycles },
  'due-date': { icon: 'calendar-outline', getCalculator: () => dueDate },
};

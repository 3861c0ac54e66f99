import type { CalculatorEntry } from '../define-calculator';
import { barbellPlates } from './barbell-plates';
import { caloriesBurned } from './calories-burned';
import { heartRateZones } from './heart-rate-zones';
import { oneRepMax } from './one-rep-max';
import { pace } from './pace';
import { raceTimePrediction } from './race-time-prediction';
import { stepDistance } from './step-distance';
import { totalDailyEnergyExpenditure } from './total-daily-energy-expenditure';
import { vo2Max } from './vo2-max';
import { workoutVolume } from './workout-volume';

export const FITNESS_CALCULATORS: Record<string, CalculatorEntry> = {
  pace: { icon: 'stopwatch-outline', getCalculator: () => pace },
  'one-rep-max': { icon: 'trophy-outline', getCalculator: () => oneRepMax },
  'total-daily-energy-expenditure': {
    icon: 'flash-outline',
    getCalculator: () => totalDailyEnergyExpenditure,
  },
  'vo2-max': { icon: 'speedometer-outline', getCalculator: () => vo2Max },
  'workout-volume': { icon: 'layers-outline', getCalculator: () => workoutVolume },
  'heart-rate-zones': { icon: 'fitness-outline', getCalculator: () => heartRateZones },
  'race-time-prediction': { icon: 'flag-outline', getCalculator: () => raceTimePrediction },
  'calories-burned': { icon: 'flame-outline', getCalculator: () => caloriesBurned },
  'barbell-plates': { icon: 'barbell-outline', getCalculator: () => barbellPlates },
  'step-distance': { icon: 'footsteps-outline', getCalculator: () => stepDistance },
};

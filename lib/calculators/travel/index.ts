import type { CalculatorEntry } from '../define-calculator';
import { currencyExchange } from './currency-exchange';
import { flightDuration } from './flight-duration';
import { fuelCost } from './fuel-cost';
import { packingWeight } from './packing-weight';
import { schengenStay } from './schengen-stay';
import { timeZone } from './time-zone';
import { travelTime } from './travel-time';
import { tripBudget } from './trip-budget';

export const TRAVEL_CALCULATORS: Record<string, CalculatorEntry> = {
  'currency-exchange': { icon: 'cash-outline', getCalculator: () => currencyExchange },
  'time-zone': { icon: 'globe-outline', getCalculator: () => timeZone },
  'packing-weight': { icon: 'briefcase-outline', getCalculator: () => packingWeight },
  'fuel-cost': { icon: 'car-outline', getCalculator: () => fuelCost },
  'trip-budget': { icon: 'wallet-outline', getCalculator: () => tripBudget },
  'flight-duration': { icon: 'airplane-outline', getCalculator: () => flightDuration },
  'travel-time': { icon: 'time-outline', getCalculator: () => travelTime },
  'schengen-stay': { icon: 'id-card-outline', getCalculator: () => schengenStay },
};

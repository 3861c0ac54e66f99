import type { CalculatorEntry } from '../define-calculator';
import { depreciation } from './depreciation';
import { evCharging } from './ev-charging';
import { fuelEconomy } from './fuel-economy';
import { leasePayment } from './lease-payment';
import { ownershipCost } from './ownership-cost';
import { stoppingDistance } from './stopping-distance';
import { tyrePressure } from './tyre-pressure';
import { tyreSize } from './tyre-size';
import { vehicleLoan } from './vehicle-loan';

export const VEHICLE_CALCULATORS: Record<string, CalculatorEntry> = {
  'fuel-economy': { icon: 'speedometer-outline', getCalculator: () => fuelEconomy },
  'vehicle-loan': { icon: 'car-outline', getCalculator: () => vehicleLoan },
  'tyre-pressure': { icon: 'thermometer-outline', getCalculator: () => tyrePressure },
  depreciation: { icon: 'trending-down-outline', getCalculator: () => depreciation },
  'tyre-size': { icon: 'disc-outline', getCalculator: () => tyreSize },
  'ev-charging': { icon: 'battery-charging-outline', getCalculator: () => evCharging },
  'lease-payment': { icon: 'key-outline', getCalculator: () => leasePayment },
  'ownership-cost': { icon: 'wallet-outline', getCalculator: () => ownershipCost },
  'stopping-distance': { icon: 'hand-left-outline', getCalculator: () => stoppingDistance },
};

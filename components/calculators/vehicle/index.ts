import type { CategoryComponents } from '@/components/calculator/category-components';
import type { VehicleDiagram } from '@/lib/calculators/vehicle/diagrams';
import { BatteryChargeView } from './BatteryChargeView';
import { StoppingRoadView } from './StoppingRoadView';
import { TyreComparisonView } from './TyreComparisonView';

export const VEHICLE_COMPONENTS: CategoryComponents<VehicleDiagram> = {
  screens: {},
  diagrams: {
    batteryCharge: () => BatteryChargeView,
    stoppingRoad: () => StoppingRoadView,
    tyreComparison: () => TyreComparisonView,
  },
};

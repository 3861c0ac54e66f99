import type { CategoryComponents } from '@/components/calculator/category-components';
import type { VehicleDiagram } from '@/lib/calculators/vehicle/diagrams';

export const VEHICLE_COMPONENTS: CategoryComponents<VehicleDiagram> = {
  screens: {},
  diagrams: {},
};

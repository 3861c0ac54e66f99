import type { CategoryComponents } from '@/components/calculator/category-components';
import type { TravelDiagram } from '@/lib/calculators/travel/diagrams';

export const TRAVEL_COMPONENTS: CategoryComponents<TravelDiagram> = {
  screens: {},
  diagrams: {},
};

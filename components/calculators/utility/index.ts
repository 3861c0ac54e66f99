import type { CategoryComponents } from '@/components/calculator/category-components';
import type { UtilityDiagram } from '@/lib/calculators/utility/diagrams';

export const UTILITY_COMPONENTS: CategoryComponents<UtilityDiagram> = {
  screens: {},
  diagrams: {},
};

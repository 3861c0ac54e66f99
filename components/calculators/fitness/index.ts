import type { CategoryComponents } from '@/components/calculator/category-components';
import type { FitnessDiagram } from '@/lib/calculators/fitness/diagrams';

export const FITNESS_COMPONENTS: CategoryComponents<FitnessDiagram> = {
  screens: {},
  diagrams: {},
};

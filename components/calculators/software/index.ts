import type { CategoryComponents } from '@/components/calculator/category-components';
import type { SoftwareDiagram } from '@/lib/calculators/software/diagrams';

export const SOFTWARE_COMPONENTS: CategoryComponents<SoftwareDiagram> = {
  screens: {},
  diagrams: {},
};

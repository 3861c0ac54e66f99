import type { CategoryComponents } from '@/components/calculator/category-components';
import type { HomeDiagram } from '@/lib/calculators/home/diagrams';

export const HOME_COMPONENTS: CategoryComponents<HomeDiagram> = {
  screens: {},
  diagrams: {},
};

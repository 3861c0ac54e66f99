import type { CategoryComponents } from '@/components/calculator/category-components';
import type { FashionDiagram } from '@/lib/calculators/fashion/diagrams';

export const FASHION_COMPONENTS: CategoryComponents<FashionDiagram> = {
  screens: {},
  diagrams: {},
};

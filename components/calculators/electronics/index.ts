import type { CategoryComponents } from '@/components/calculator/category-components';
import type { ElectronicsDiagram } from '@/lib/calculators/electronics/diagrams';

export const ELECTRONICS_COMPONENTS: CategoryComponents<ElectronicsDiagram> = {
  screens: {},
  diagrams: {},
};

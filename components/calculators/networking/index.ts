import type { CategoryComponents } from '@/components/calculator/category-components';
import type { NetworkingDiagram } from '@/lib/calculators/networking/diagrams';

export const NETWORKING_COMPONENTS: CategoryComponents<NetworkingDiagram> = {
  screens: {},
  diagrams: {},
};

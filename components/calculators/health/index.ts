import type { CategoryComponents } from '@/components/calculator/category-components';
import type { HealthDiagram } from '@/lib/calculators/health/diagrams';

export const HEALTH_COMPONENTS: CategoryComponents<HealthDiagram> = {
  screens: {},
  diagrams: {},
};

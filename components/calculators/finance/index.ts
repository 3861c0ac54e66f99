import type { CategoryComponents } from '@/components/calculator/category-components';
import type { FinanceDiagram } from '@/lib/calculators/finance/diagrams';

export const FINANCE_COMPONENTS: CategoryComponents<FinanceDiagram> = {
  screens: {},
  diagrams: {},
};

import type { CategoryComponents } from '@/components/calculator/category-components';
import type { MathDiagram } from '@/lib/calculators/math/diagrams';

export const MATH_COMPONENTS: CategoryComponents<MathDiagram> = {
  screens: {},
  diagrams: {},
};

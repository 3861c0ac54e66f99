import type { CategoryComponents } from '@/components/calculator/category-components';
import type { FitnessDiagram } from '@/lib/calculators/fitness/diagrams';
import { BarbellView } from './BarbellView';
import { CalculatorLinkView } from './CalculatorLinkView';

export const FITNESS_COMPONENTS: CategoryComponents<FitnessDiagram> = {
  screens: {},
  diagrams: {
    barbell: () => BarbellView,
    calculatorLink: () => CalculatorLinkView,
  },
};

import { createElement, type ComponentType, type ReactNode } from 'react';
import { CHART_COMPONENTS } from '@/components/charts/chart-components';
import { useCalculatorSession } from '@/context/calculator-session';
import { getRegisteredCalculator } from '@/lib/calculators/registry';
import type { Visual } from '@/lib/calculators/visuals';
import { getCategoryComponents } from './category-components';

type ComponentGetters = Record<string, () => ComponentType<{ visual: Visual }>>;

/** Draws a shared chart, or a diagram of the calculator's own category. */
export function VisualView({ visual }: { visual: Visual }): ReactNode {
  const { categoryId } = getRegisteredCalculator(useCalculatorSession().calculatorId);
  // VisualComponents has checked that each type maps to a component of that type's data.
  const getters = {
    ...CHART_COMPONENTS,
    ...getCategoryComponents(categoryId).diagrams,
  } as unknown as ComponentGetters;
  return createElement(getters[visual.type](), { visual });
}

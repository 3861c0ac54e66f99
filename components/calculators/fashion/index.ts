import type { CategoryComponents } from '@/components/calculator/category-components';
import type { FashionDiagram } from '@/lib/calculators/fashion/diagrams';
import { RingView } from './RingView';
import { SkirtLayoutView } from './SkirtLayoutView';
import { TapePositionsView } from './TapePositionsView';

export const FASHION_COMPONENTS: CategoryComponents<FashionDiagram> = {
  screens: {},
  diagrams: {
    ring: () => RingView,
    tapePositions: () => TapePositionsView,
    skirtLayout: () => SkirtLayoutView,
  },
};

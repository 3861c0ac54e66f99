import type { CategoryComponents } from '@/components/calculator/category-components';
import type { HomeDiagram } from '@/lib/calculators/home/diagrams';
import { PaintCansView } from './PaintCansView';
import { ScaleDrawingView } from './ScaleDrawingView';

export const HOME_COMPONENTS: CategoryComponents<HomeDiagram> = {
  screens: {},
  diagrams: { scaleDrawing: () => ScaleDrawingView, paintCans: () => PaintCansView },
};

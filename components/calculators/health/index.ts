import type { CategoryComponents } from '@/components/calculator/category-components';
import { PeriodScreen } from '@/components/period/PeriodScreen';
import type { HealthDiagram } from '@/lib/calculators/health/diagrams';
import { GlassRowView } from './GlassRowView';
import { MeasuringGuideView } from './MeasuringGuideView';
import { PressureChartView } from './PressureChartView';
import { SleepTimelineView } from './SleepTimelineView';

export const HEALTH_COMPONENTS: CategoryComponents<HealthDiagram> = {
  screens: { period: () => PeriodScreen },
  diagrams: {
    glassRow: () => GlassRowView,
    measuringGuide: () => MeasuringGuideView,
    pressureChart: () => PressureChartView,
    sleepTimeline: () => SleepTimelineView,
  },
};

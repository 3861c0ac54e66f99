import type { VisualComponents } from '@/components/calculator/category-components';
import type { Chart } from '@/lib/calculators/charts';
import { BarChartView } from './BarChartView';
import { BitGridView } from './BitGridView';
import { ComparisonBarsView } from './ComparisonBarsView';
import { DonutView } from './DonutView';
import { GaugeView } from './GaugeView';
import { LineChartView } from './LineChartView';
import { MonthChartView } from './MonthGrid';
import { ProgressBarView } from './ProgressBarView';
import { TableView } from './TableView';
import { TimelineView } from './TimelineView';

export const CHART_COMPONENTS: VisualComponents<Chart> = {
  gauge: () => GaugeView,
  donut: () => DonutView,
  table: () => TableView,
  lineChart: () => LineChartView,
  barChart: () => BarChartView,
  comparisonBars: () => ComparisonBarsView,
  progressBar: () => ProgressBarView,
  timeline: () => TimelineView,
  bitGrid: () => BitGridView,
  month: () => MonthChartView,
};

import type { ChartColor } from '@/constants/colors';
import type { DisplayText } from '@/lib/text/display-text';
import type { LegendItem } from '../charts';
import type { Sex } from '../formulas/body-inputs';

/** In mmHg. */
export type Pressure = { systolic: number; diastolic: number };

export type PressureChart = {
  type: 'pressureChart';
  reading: Pressure;
  /** Rectangles in drawing order, each covering part of the one before. An omitted corner is the chart's. */
  areas: { label: DisplayText; color: ChartColor; isActive: boolean; start?: Pressure; end?: Pressure }[];
};

export type GlassRow = {
  type: 'glassRow';
  title: DisplayText;
  glassCount: number;
  /** The shares fill the glasses in order. `amount` is in glasses and may be fractional. */
  shares: (LegendItem & { amount: number; valueText: DisplayText })[];
};

export type MeasuringSite = 'neck' | 'waist' | 'hip';

export type MeasuringGuide = {
  type: 'measuringGuide';
  title: DisplayText;
  sex: Sex;
  sites: { id: MeasuringSite; label: DisplayText; instruction: DisplayText }[];
};

export type SleepOption = {
  time: DisplayText;
  detail: DisplayText;
  cycleCount: number;
  isRecommended: boolean;
  warning?: DisplayText;
};

export type SleepTimeline = {
  type: 'sleepTimeline';
  title: DisplayText;
  /** The end of the night that the user fixed, at which all options line up. */
  anchor: 'start' | 'end';
  anchorLabel: DisplayText;
  latencyMinutes: number;
  cycleMinutes: number;
  options: SleepOption[];
};

export type HealthDiagram = PressureChart | GlassRow | MeasuringGuide | SleepTimeline;

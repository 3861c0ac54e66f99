import type { CHART_COLORS } from '@/constants/colors';
import type { DisplayText } from '@/lib/text/display-text';

export type PlateGroup = {
  /** The number on the plate, without a unit. */
  label: DisplayText;
  legendLabel: DisplayText;
  color: keyof typeof CHART_COLORS;
  /** Sets the plate's diameter and thickness. */
  kilograms: number;
  count: number;
};

/** One side of the bar, with the plates from the inside out. */
export type Barbell = { type: 'barbell'; title: DisplayText; plateGroups: PlateGroup[]; hasCollar: boolean };

export type CalculatorLink = {
  type: 'calculatorLink';
  calculatorId: string;
  label: DisplayText;
  detail: DisplayText;
};

export type FitnessDiagram = Barbell | CalculatorLink;

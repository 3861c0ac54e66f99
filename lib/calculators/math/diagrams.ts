import type { DisplayText } from '@/lib/text/display-text';

export type Formula = { type: 'formula'; text: DisplayText };

/** Each step's `factor` divides its `dividend`; the last step is 1 and has none. */
export type DivisionLadder = {
  type: 'divisionLadder';
  steps: { dividend: DisplayText; factor?: DisplayText }[];
};

/** Positions run from 0 at the minimum to 1 at the maximum. */
export type BoxPlot = {
  type: 'boxPlot';
  values: Record<'minimum' | 'median' | 'maximum', DisplayText>;
  quartilePositions: [number, number];
  medianPosition: number;
  meanPosition: number;
  /** The extreme values that are not outliers. */
  whiskerPositions: [number, number];
  outlierPositions: number[];
};

/** Text on the line (an operator or a whole number), or a stacked fraction. */
export type FractionToken = string | { numerator: string; denominator: string };

export type FractionWorking = {
  type: 'fractionWorking';
  steps: { label: DisplayText; tokens: FractionToken[] }[];
};

export type TriangleMeasure = 'legA' | 'legB' | 'hypotenuse' | 'angleADegrees' | 'angleBDegrees';

export type RightTriangle = {
  type: 'rightTriangle';
  /** Leg a ÷ leg b, limited to 0.1–10 so that the drawing stays legible. */
  legRatio: number;
  values: Record<TriangleMeasure, DisplayText>;
  enteredMeasures: TriangleMeasure[];
};

export type CircleSector = {
  type: 'circleSector';
  radius: DisplayText;
  sector?: { degrees: number; valueText: DisplayText };
};

export type CountingGrid = {
  type: 'countingGrid';
  cells: {
    title: DisplayText;
    formula: string;
    count: DisplayText;
    example: DisplayText;
    isSelected: boolean;
  }[];
};

export type MathDiagram =
  Formula | DivisionLadder | BoxPlot | FractionWorking | RightTriangle | CircleSector | CountingGrid;

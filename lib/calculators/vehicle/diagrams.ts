import type { DisplayText } from '@/lib/text/display-text';

/** Diameters are in millimeters. */
export type TyreDrawing = {
  label: DisplayText;
  diameterText: DisplayText;
  diameter: number;
  rimDiameter: number;
};

export type TyreComparison = { type: 'tyreComparison'; currentTyre: TyreDrawing; newTyre: TyreDrawing };

export type BatteryCharge = {
  type: 'batteryCharge';
  startPercent: number;
  targetPercent: number;
  startText: DisplayText;
  addedText: DisplayText;
};

export type StoppingRoad = {
  type: 'stoppingRoad';
  /** The reaction distance as a share of the stopping distance, from 0 to 1. */
  reactionShare: number;
  reactionText: DisplayText;
  brakingText: DisplayText;
};

export type VehicleDiagram = TyreComparison | BatteryCharge | StoppingRoad;

import type { DisplayText } from '@/lib/text/display-text';

export type RingDiagram = {
  type: 'ring';
  /** Millimeters. */
  diameter: number;
  diameterText: DisplayText;
  circumferenceText: DisplayText;
};

export type TapePositionsDiagram = {
  type: 'tapePositions';
  bustText: DisplayText;
  underbustText: DisplayText;
};

/** A sector of the skirt. x runs along the fabric and y across it; angles are degrees from +x toward +y. */
export type SkirtPiece = { centerX: number; centerY: number; startAngle: number; sweepAngle: number };

/** Lengths are in centimeters. A piece may overhang fabric that is too narrow. */
export type SkirtLayoutDiagram = {
  type: 'skirtLayout';
  fabricWidth: number;
  fabricLength: number;
  innerRadius: number;
  outerRadius: number;
  pieces: SkirtPiece[];
  fabricWidthText: DisplayText;
  /** Absent when the fabric is too narrow. */
  fabricLengthText?: DisplayText;
  innerRadiusText: DisplayText;
  outerRadiusText: DisplayText;
};

export type FashionDiagram = RingDiagram | TapePositionsDiagram | SkirtLayoutDiagram;

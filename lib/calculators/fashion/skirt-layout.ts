import type { SkirtPiece } from './diagrams';

export const CIRCLE_FRACTIONS = { full: 1, threeQuarter: 0.75, half: 0.5, quarter: 0.25 };

export type SkirtType = keyof typeof CIRCLE_FRACTIONS;

/** `length` is along the fabric, in the unit of `span`. */
type SkirtLayout = { length: number; pieces: SkirtPiece[] };

/** `span` is the outer cutting radius plus `seam`, the seam allowance of a straight edge. */
type PieceSize = { span: number; seam: number };

/** For fabric that is at least two spans wide. */
export function layOutOnWideFabric(skirtType: SkirtType, { span, seam }: PieceSize): SkirtLayout {
  const sweepAngle = 360 * CIRCLE_FRACTIONS[skirtType];
  switch (skirtType) {
    case 'full':
    case 'threeQuarter':
      return { length: 2 * span, pieces: [{ centerX: span, centerY: span, startAngle: 0, sweepAngle }] };
    case 'half':
      return { length: span, pieces: [{ centerX: seam, centerY: span, startAngle: -90, sweepAngle }] };
    case 'quarter':
      return { length: span, pieces: [{ centerX: seam, centerY: seam, startAngle: 0, sweepAngle }] };
  }
}

/** Lays half and quarter circles one after the other along the selvage. */
export function layOutOnNarrowFabric(skirtType: SkirtType, { span, seam }: PieceSize): SkirtLayout {
  const createHalf = (startX: number): SkirtPiece => ({
    centerX: startX + span,
    centerY: seam,
    startAngle: 0,
    sweepAngle: 180,
  });
  const createQuarter = (startX: number): SkirtPiece => ({
    centerX: startX + seam,
    centerY: seam,
    startAngle: 0,
    sweepAngle: 90,
  });
  switch (skirtType) {
    case 'full':
      return { length: 4 * span, pieces: [createHalf(0), createHalf(2 * span)] };
    case 'threeQuarter':
      return { length: 3 * span, pieces: [createHalf(0), createQuarter(2 * span)] };
    case 'half':
      return { length: 2 * span, pieces: [createHalf(0)] };
    case 'quarter':
      return { length: span, pieces: [createQuarter(0)] };
  }
}

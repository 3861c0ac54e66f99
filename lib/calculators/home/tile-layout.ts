import { removeRoundingError, type Decimal } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createIntegerOutput } from '@/lib/text/outputs';
import type { UnitId } from '@/lib/units/unit-table';
import type { LineSegment, ScaleDrawing } from './diagrams';
import { createPoints, createRectangle } from './drawing-geometry';
import { createSideDimensions } from './floor-plans';
import { countPieces, createLabeledLength } from './measurements';

const MAX_DRAWN_PIECE_COUNT = 2000;
const CORNER_PIECES_PER_SIDE = 12;

/** The tiles along one side of the surface. Lengths are in meters, and `pitch` is a tile plus a joint. */
type TileRun = {
  length: Decimal;
  unit: UnitId;
  pitch: Decimal;
  pieceCount: number;
  wholeCount: number;
};

export function layOutRun(length: Decimal, unit: UnitId, tileSize: Decimal, joint: Decimal): TileRun {
  const pitch = tileSize.plus(joint);
  return {
    length,
    unit,
    pitch,
    pieceCount: countPieces(length.plus(joint), pitch).toNumber(),
    wholeCount: removeRoundingError(length.plus(joint).dividedBy(pitch)).floor().toNumber(),
  };
}

/** Keeps the far end of a run, where the cut tile is. */
function cropRun(run: TileRun): TileRun {
  const skippedCount = Math.max(0, run.pieceCount - CORNER_PIECES_PER_SIDE);
  return {
    ...run,
    length: run.length.minus(run.pitch.times(skippedCount)),
    pieceCount: run.pieceCount - skippedCount,
    wholeCount: run.wholeCount - skippedCount,
  };
}

function listJointOffsets({ pieceCount, pitch, length }: TileRun): number[] {
  const [pitchMeters, lengthMeters] = [pitch.toNumber(), length.toNumber()];
  return Array.from({ length: pieceCount - 1 }, (_, index) =>
    Math.min((index + 1) * pitchMeters, lengthMeters),
  );
}

function getWholeTileLength({ wholeCount, pitch, length }: TileRun): number {
  return Math.min(pitch.times(wholeCount).toNumber(), length.toNumber());
}

export function createTileDrawing(allColumns: TileRun, allRows: TileRun): ScaleDrawing {
  const pieceCount = allColumns.pieceCount * allRows.pieceCount;
  const wholeCount = allColumns.wholeCount * allRows.wholeCount;
  const isCropped = pieceCount > MAX_DRAWN_PIECE_COUNT;
  const [columns, rows] = [allColumns, allRows].map((run) => (isCropped ? cropRun(run) : run));
  const [length, width] = [columns, rows].map((run) => createLabeledLength(run.length, run.unit));
  const [right, top] = [length.value, width.value];
  const [wholeRight, wholeTop] = [columns, rows].map(getWholeTileLength);
  const cutRegion = createPoints(
    [wholeRight, 0],
    [right, 0],
    [right, top],
    [0, top],
    [0, wholeTop],
    [wholeRight, wholeTop],
  );
  const dividers: LineSegment[] = [
    ...listJointOffsets(columns).map((x) => ({ start: { x, y: 0 }, end: { x, y: top } })),
    ...listJointOffsets(rows).map((y) => ({ start: { x: 0, y }, end: { x: right, y } })),
  ];
  return {
    type: 'scaleDrawing',
    title: createMessage(isCropped ? 'labels.layoutCorner' : 'labels.layout'),
    faces: [
      ...(wholeCount < pieceCount ? [{ points: cutRegion, shade: 'dark', color: 'blue' } as const] : []),
      ...(wholeCount > 0 ? [{ points: createRectangle(wholeRight, wholeTop), shade: 'dark' } as const] : []),
    ],
    dividers,
    dimensions: createSideDimensions(length, width),
    legend: [
      {
        color: 'accent',
        label: createMessage('labels.wholeTiles', { total: createIntegerOutput(wholeCount) }),
      },
      {
        color: 'blue',
        label: createMessage('labels.cutTiles', { total: createIntegerOutput(pieceCount - wholeCount) }),
      },
    ],
  };
}

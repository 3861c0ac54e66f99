import { estimateTextWidth } from '@/lib/text/text-width';

export type PositionedLabel = { x: number; lineIndex: number };

const LABEL_GAP = 6;

export function getLabelWidth(text: string, fontSize = 12): number {
  return estimateTextWidth(text) * fontSize;
}

/** Returns the center nearest to `x` at which a label stays inside the canvas. */
export function clampLabelCenter(x: number, labelWidth: number, canvasWidth: number): number {
  return Math.max(labelWidth / 2, Math.min(canvasWidth - labelWidth / 2, x));
}

/** Centers each label on its `x`, on the first line where it overlaps no earlier label. */
export function positionLabels(
  labels: { x: number; width: number }[],
  canvasWidth: number,
): PositionedLabel[] {
  const positioned: (PositionedLabel & { width: number })[] = [];
  for (const { x: anchorX, width } of labels) {
    const x = clampLabelCenter(anchorX, width, canvasWidth);
    const overlapping = positioned.filter(
      (other) => Math.abs(other.x - x) < (other.width + width) / 2 + LABEL_GAP,
    );
    const usedLineIndexes = overlapping.map((other) => other.lineIndex);
    let lineIndex = 0;
    while (usedLineIndexes.includes(lineIndex)) lineIndex += 1;
    positioned.push({ x, width, lineIndex });
  }
  return positioned;
}

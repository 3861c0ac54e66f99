import type { DisplayText } from '@/lib/text/display-text';
import type { BitGrid } from '../charts';

/** A bit grid whose bits rewrite `inputValue`. */
export type BitEditorDiagram = { type: 'bitEditor'; grid: BitGrid };

/** Checkboxes that rewrite `permissions`. */
export type PermissionGridDiagram = {
  type: 'permissionGrid';
  mode: number;
  /** Shown below the grid, where it cannot move a checkbox between two taps. */
  warning?: DisplayText;
};

export type InstantTableDiagram = {
  type: 'instantTable';
  /** Milliseconds since 1970-01-01T00:00:00Z. */
  instant: number;
  offsetMinutes?: number;
};

export type ContrastPreviewDiagram = {
  type: 'contrastPreview';
  /** Opaque CSS colors. */
  foregroundColor: string;
  backgroundColor: string;
  levels: Record<'normalTextLevel' | 'largeTextLevel' | 'nonTextLevel', 'fail' | 'aa' | 'aaa'>;
};

export type PixelSize = { width: number; height: number };

export type AspectRatioDiagram = {
  type: 'aspectRatio';
  size: PixelSize;
  ratioText: DisplayText;
  targetBox?: PixelSize;
};

export type SoftwareDiagram =
  | BitEditorDiagram
  | PermissionGridDiagram
  | InstantTableDiagram
  | ContrastPreviewDiagram
  | AspectRatioDiagram;

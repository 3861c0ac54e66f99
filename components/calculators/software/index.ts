import type { CategoryComponents } from '@/components/calculator/category-components';
import type { SoftwareDiagram } from '@/lib/calculators/software/diagrams';
import { AspectRatioView } from './AspectRatioView';
import { BitEditorView } from './BitEditorView';
import { ContrastPreviewView } from './ContrastPreviewView';
import { ColorContrastScreen, UnixTimestampScreen } from './FormActionScreens';
import { InstantTableView } from './InstantTableView';
import { PermissionGridView } from './PermissionGridView';

export const SOFTWARE_COMPONENTS: CategoryComponents<SoftwareDiagram> = {
  screens: { 'unix-timestamp': () => UnixTimestampScreen, 'color-contrast': () => ColorContrastScreen },
  diagrams: {
    bitEditor: () => BitEditorView,
    permissionGrid: () => PermissionGridView,
    instantTable: () => InstantTableView,
    contrastPreview: () => ContrastPreviewView,
    aspectRatio: () => AspectRatioView,
  },
};

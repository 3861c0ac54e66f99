import type { CategoryComponents } from '@/components/calculator/category-components';
import type { ElectronicsDiagram } from '@/lib/calculators/electronics/diagrams';
import { DividerDiagram } from './DividerDiagram';
import { LedDiagram } from './LedDiagram';
import { NetworkDiagram } from './NetworkDiagram';
import { OhmsLawDiagram } from './OhmsLawDiagram';
import { ResistorColorScreen } from './ResistorColorScreen';

export const ELECTRONICS_COMPONENTS: CategoryComponents<ElectronicsDiagram> = {
  screens: {
    'resistor-color-code': () => ResistorColorScreen,
  },
  diagrams: {
    ohmsLawCircuit: () => OhmsLawDiagram,
    dividerCircuit: () => DividerDiagram,
    ledCircuit: () => LedDiagram,
    networkCircuit: () => NetworkDiagram,
  },
};

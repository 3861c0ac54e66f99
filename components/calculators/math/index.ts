import type { CategoryComponents } from '@/components/calculator/category-components';
import type { MathDiagram } from '@/lib/calculators/math/diagrams';
import { BoxPlotDiagram } from './BoxPlotDiagram';
import { CircleDiagram } from './CircleDiagram';
import { CountingTable } from './CountingTable';
import { FormulaLine } from './FormulaLine';
import { FractionScreen } from './FractionScreen';
import { FractionSteps } from './FractionSteps';
import { LadderDiagram } from './LadderDiagram';
import { LinearSystemScreen } from './LinearSystemScreen';
import { PercentageScreen } from './PercentageScreen';
import { QuadraticScreen } from './QuadraticScreen';
import { TriangleDiagram } from './TriangleDiagram';

export const MATH_COMPONENTS: CategoryComponents<MathDiagram> = {
  screens: {
    percentage: () => PercentageScreen,
    quadratic: () => QuadraticScreen,
    fraction: () => FractionScreen,
    'linear-system': () => LinearSystemScreen,
  },
  diagrams: {
    formula: () => FormulaLine,
    divisionLadder: () => LadderDiagram,
    boxPlot: () => BoxPlotDiagram,
    fractionWorking: () => FractionSteps,
    rightTriangle: () => TriangleDiagram,
    circleSector: () => CircleDiagram,
    countingGrid: () => CountingTable,
  },
};

import type { Chart } from './charts';
import type { ElectronicsDiagram } from './electronics/diagrams';
import type { FashionDiagram } from './fashion/diagrams';
import type { FitnessDiagram } from './fitness/diagrams';
import type { HealthDiagram } from './health/diagrams';
import type { HomeDiagram } from './home/diagrams';
import type { MathDiagram } from './math/diagrams';
import type { NetworkingDiagram } from './networking/diagrams';
import type { SoftwareDiagram } from './software/diagrams';
import type { TravelDiagram } from './travel/diagrams';
import type { UtilityDiagram } from './utility/diagrams';
import type { VehicleDiagram } from './vehicle/diagrams';

/** A shared chart, or a diagram that belongs to one category. */
export type Visual =
  | Chart
  | ElectronicsDiagram
  | FashionDiagram
  | FitnessDiagram
  | HealthDiagram
  | HomeDiagram
  | MathDiagram
  | NetworkingDiagram
  | SoftwareDiagram
  | TravelDiagram
  | UtilityDiagram
  | VehicleDiagram;

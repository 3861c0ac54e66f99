export type VehicleDiagram = never;

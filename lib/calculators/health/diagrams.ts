export type HealthDiagram = never;

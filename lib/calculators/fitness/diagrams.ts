export type FitnessDiagram = never;

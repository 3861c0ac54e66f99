export type MathDiagram = never;

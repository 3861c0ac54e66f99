export type SoftwareDiagram = never;

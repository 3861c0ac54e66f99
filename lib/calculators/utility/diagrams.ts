export type UtilityDiagram = never;

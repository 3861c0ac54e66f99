export type ElectronicsDiagram = never;

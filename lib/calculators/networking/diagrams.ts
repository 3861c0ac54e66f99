export type NetworkingDiagram = never;

export type FashionDiagram = never;

export type HomeDiagram = never;

export type TravelDiagram = never;

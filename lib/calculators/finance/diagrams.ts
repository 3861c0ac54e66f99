export type FinanceDiagram = never;

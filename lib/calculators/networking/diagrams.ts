import type { LegendItem } from '../charts';

export type Ipv6AddressDiagram = {
  type: 'ipv6Address';
  /** Eight groups of four hexadecimal digits. */
  groups: string[];
  /** Consecutive runs of the 128 bits; `endBit` is exclusive. */
  fields: (LegendItem & { startBit: number; endBit: number })[];
};

export type NetworkingDiagram = Ipv6AddressDiagram;

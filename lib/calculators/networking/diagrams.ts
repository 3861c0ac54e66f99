import type { DisplayText } from '@/lib/text/display-text';
import type { LegendItem } from '../charts';

export type BlockListDiagram = {
  type: 'blockList';
  title: DisplayText;
  /** Each detail is one line under its block. */
  blocks: { cidr: string; details: DisplayText[] }[];
};

export type Ipv6AddressDiagram = {
  type: 'ipv6Address';
  /** Eight groups of four hexadecimal digits. */
  groups: string[];
  /** Consecutive runs of the 128 bits; `endBit` is exclusive. */
  fields: (LegendItem & { startBit: number; endBit: number })[];
  /** By output key. An IPv6 address needs the full width of the screen. */
  addressOutputs: Record<string, DisplayText>;
};

export type NetworkingDiagram = BlockListDiagram | Ipv6AddressDiagram;

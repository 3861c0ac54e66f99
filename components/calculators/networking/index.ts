import type { CategoryComponents } from '@/components/calculator/category-components';
import type { NetworkingDiagram } from '@/lib/calculators/networking/diagrams';
import { BlockListView } from './BlockListView';
import { Ipv6AddressView } from './Ipv6AddressView';

export const NETWORKING_COMPONENTS: CategoryComponents<NetworkingDiagram> = {
  screens: {},
  diagrams: { blockList: () => BlockListView, ipv6Address: () => Ipv6AddressView },
};

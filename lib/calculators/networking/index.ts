import type { CalculatorEntry } from '../define-calculator';
import { bandwidth } from './bandwidth';
import { ipCidr } from './ip-cidr';
import { ipv6Prefix } from './ipv6-prefix';
import { latency } from './latency';
import { subnet } from './subnet';
import { subnetSplit } from './subnet-split';
import { tcpThroughput } from './tcp-throughput';
import { uptimeSla } from './uptime-sla';

export const NETWORKING_CALCULATORS: Record<string, CalculatorEntry> = {
  subnet: { icon: 'git-network-outline', getCalculator: () => subnet },
  'ip-cidr': { icon: 'list-outline', getCalculator: () => ipCidr },
  bandwidth: { icon: 'cloud-download-outline', getCalculator: () => bandwidth },
  latency: { icon: 'pulse-outline', getCalculator: () => latency },
  'ipv6-prefix': { icon: 'globe-outline', getCalculator: () => ipv6Prefix },
  'subnet-split': { icon: 'git-branch-outline', getCalculator: () => subnetSplit },
  'tcp-throughput': { icon: 'speedometer-outline', getCalculator: () => tcpThroughput },
  'uptime-sla': { icon: 'server-outline', getCalculator: () => uptimeSla },
};

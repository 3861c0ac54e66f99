import ipaddr from 'ipaddr.js';
import { createMessage, createTextList } from '@/lib/text/display-text';
import { createIntegerOutput, createTextOutput, createVerdictOutput } from '@/lib/text/outputs';
import type { BitGrid } from '../charts';
import { defineCalculator } from '../define-calculator';
import { defineTextInput } from '../inputs';
import { findAddressType } from './address-type';
import {
  ADDRESS_BIT_COUNT,
  createAddressOutput,
  formatCidr,
  formatIpv4Address,
  getBlockSize,
  getHostRange,
  parseIpv4Network,
  type Ipv4Network,
} from './ipv4';

/** The first match applies (RFC 6890). */
const SPECIAL_RANGES = {
  limitedBroadcast: ['255.255.255.255/32'],
  thisNetwork: ['0.0.0.0/8'],
  private: ['10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16'],
  carrierGradeNat: ['100.64.0.0/10'],
  loopback: ['127.0.0.0/8'],
  linkLocal: ['169.254.0.0/16'],
  documentation: ['192.0.2.0/24', '198.51.100.0/24', '203.0.113.0/24'],
  multicast: ['224.0.0.0/4'],
  reserved: ['192.0.0.0/24', '198.18.0.0/15', '240.0.0.0/4'],
};

function classifyAddress(address: number): string {
  return findAddressType(ipaddr.IPv4.parse(formatIpv4Address(address)), SPECIAL_RANGES) ?? 'public';
}

function createAddressGrid({ address, prefixLength }: Ipv4Network): BitGrid {
  return {
    type: 'bitGrid',
    rows: [
      {
        bits: address.toString(2).padStart(ADDRESS_BIT_COUNT, '0'),
        byteCaptions: formatIpv4Address(address).split('.'),
        getBitColor: (index) => (index < prefixLength ? 'accent' : 'amber'),
      },
    ],
    legend: [
      { color: 'accent', label: createMessage('labels.networkBits', { count: prefixLength }) },
      {
        color: 'amber',
        label: createMessage('labels.hostBits', { count: ADDRESS_BIT_COUNT - prefixLength }),
      },
    ],
  };
}

export const subnet = defineCalculator({
  inputs: {
    address: defineTextInput({ keyboard: 'ipv4', example: '192.168.1.0/24', parseText: parseIpv4Network }),
  },
  compute({ address: network }) {
    const addressCount = getBlockSize(network.prefixLength);
    const { firstHost, lastHost, hostCount, broadcastAddress } = getHostRange(network);
    const networkCidr = createTextOutput(formatCidr(network));
    const addressType = createVerdictOutput(classifyAddress(network.address));

    return {
      primaryKey: 'usableHostCount',
      outputs: {
        usableHostCount: createIntegerOutput(hostCount, { unitLabel: 'hosts' }),
        networkCidr,
        firstHost: createAddressOutput(firstHost),
        lastHost: createAddressOutput(lastHost),
        broadcastAddress: broadcastAddress === undefined ? undefined : createAddressOutput(broadcastAddress),
        subnetMask: createAddressOutput(getBlockSize(0) - addressCount),
        wildcardMask: createAddressOutput(addressCount - 1),
        addressCount: createIntegerOutput(addressCount),
        addressType,
      },
      summary: createTextList([networkCidr, addressType]),
      cardDetail: networkCidr,
      getVisuals: () => [createAddressGrid(network)],
    };
  },
});

import { createMessage, createTextList } from '@/lib/text/display-text';
import { createIntegerOutput, createTextOutput } from '@/lib/text/outputs';
import {
  createFieldError,
  createNote,
  defineCalculator,
  type Calculation,
  type ComputeResult,
} from '../define-calculator';
import { defineIntegerInput, defineModeInput, defineRowsInput, defineTextInput } from '../inputs';
import type { BlockListDiagram } from './diagrams';
import {
  ADDRESS_BIT_COUNT,
  formatCidr,
  formatIpv4Address,
  getBlockSize,
  getHostRange,
  getNetworkAddress,
  parseIpv4Network,
  type Ipv4Network,
} from './ipv4';

const MAX_TABLE_ROW_COUNT = 256;
const MAX_SUBNET_COUNT = 2 ** 32;
const MAX_HOST_COUNT = 2 ** 32 - 2;

/** Returns the smallest b with 2^b ≥ `count`. */
function countRequiredBits(count: number): number {
  return ADDRESS_BIT_COUNT - Math.clz32(count - 1);
}

/** The block also holds a network and a broadcast address. */
function getPrefixLengthForHosts(hostCount: number): number {
  return ADDRESS_BIT_COUNT - countRequiredBits(hostCount + 2);
}

function createSubnetList(titleKey: string, subnets: Ipv4Network[]): BlockListDiagram {
  return {
    type: 'blockList',
    title: createMessage(titleKey),
    blocks: subnets.map((subnet) => {
      const { firstHost, lastHost, broadcastAddress } = getHostRange(subnet);
      const details = [
        createMessage('labels.hostRange', {
          first: formatIpv4Address(firstHost),
          last: formatIpv4Address(lastHost),
        }),
      ];
      if (broadcastAddress !== undefined) {
        details.push(createMessage('labels.broadcast', { address: formatIpv4Address(broadcastAddress) }));
      }
      return { cidr: formatCidr(subnet), details };
    }),
  };
}

function splitEqually(network: Ipv4Network, prefixLength: number): Calculation {
  const subnetCount = 2 ** (prefixLength - network.prefixLength);
  const getSubnet = (index: number): Ipv4Network => ({
    address: getNetworkAddress(network) + index * getBlockSize(prefixLength),
    prefixLength,
  });
  const { hostCount } = getHostRange(getSubnet(0));
  const countOutput = createIntegerOutput(subnetCount);
  const summary = createMessage('equalSummary', { count: hostCount, total: createIntegerOutput(hostCount) });
  const isTableTruncated = subnetCount > MAX_TABLE_ROW_COUNT;
  const rowCount = Math.min(subnetCount, MAX_TABLE_ROW_COUNT);

  return {
    primaryKey: 'subnetCount',
    outputs: {
      subnetCount: {
        ...countOutput,
        display: createTextList([countOutput, createTextOutput(`/${prefixLength}`)], ' × '),
      },
      subnetPrefixLength: createIntegerOutput(prefixLength),
      usableHostsPerSubnet: createIntegerOutput(hostCount),
      firstSubnet: createTextOutput(formatCidr(getSubnet(0))),
      lastSubnet: createTextOutput(formatCidr(getSubnet(subnetCount - 1))),
    },
    summary,
    cardDetail: summary,
    detailKeys: isTableTruncated ? ['firstSubnet', 'lastSubnet'] : [],
    notes: isTableTruncated ? [createNote('info', 'tableTruncated', { limit: MAX_TABLE_ROW_COUNT })] : [],
    getVisuals: () => [
      createSubnetList(
        'outputs.subnetCount',
        Array.from({ length: rowCount }, (_, index) => getSubnet(index)),
      ),
    ],
  };
}

/** Allocates the largest block first, which keeps every block aligned, and returns the blocks in row order. */
function allocateSubnets(network: Ipv4Network, prefixLengths: number[]): Ipv4Network[] {
  const requests = prefixLengths
    .map((prefixLength, rowIndex) => ({ prefixLength, rowIndex }))
    .sort((first, second) => first.prefixLength - second.prefixLength || first.rowIndex - second.rowIndex);
  const subnets: Ipv4Network[] = [];
  let address = getNetworkAddress(network);
  for (const { prefixLength, rowIndex } of requests) {
    subnets[rowIndex] = { address, prefixLength };
    address += getBlockSize(prefixLength);
  }
  return subnets;
}

function splitByHostGroups(network: Ipv4Network, hostCounts: number[]): ComputeResult {
  const prefixLengths = hostCounts.map(getPrefixLengthForHosts);
  const requiredCount = prefixLengths.reduce((total, prefixLength) => total + getBlockSize(prefixLength), 0);
  const availableCount = getBlockSize(network.prefixLength);
  if (requiredCount > availableCount) {
    return createFieldError('network', 'groupsDoNotFit', {
      required: createIntegerOutput(requiredCount),
      available: createIntegerOutput(availableCount),
    });
  }

  const subnets = allocateSubnets(network, prefixLengths);
  const freeCount = availableCount - requiredCount;
  const summary = createMessage('variableSummary', {
    count: freeCount,
    total: createIntegerOutput(freeCount),
  });
  return {
    primaryKey: 'subnetCount',
    outputs: {
      subnetCount: createIntegerOutput(subnets.length, { unitLabel: 'subnets' }),
      allocatedSubnets: createTextOutput(subnets.map(formatCidr).join(', ')),
      freeAddressCount: createIntegerOutput(freeCount),
    },
    summary,
    cardDetail: summary,
    detailKeys: [],
    getVisuals: () => [createSubnetList('outputs.allocatedSubnets', subnets)],
  };
}

export const subnetSplit = defineCalculator({
  inputs: {
    network: defineTextInput({ keyboard: 'ipv4', example: '192.168.1.0/24', parseText: parseIpv4Network }),
    mode: defineModeInput({
      modes: {
        bySubnetCount: {
          requiredSubnetCount: defineIntegerInput({ min: 1, max: MAX_SUBNET_COUNT, example: 4 }),
        },
        byHostCount: { requiredHostCount: defineIntegerInput({ min: 1, max: MAX_HOST_COUNT, example: 50 }) },
        variableLength: {
          hostGroups: defineRowsInput({
            fields: { hostCount: defineIntegerInput({ min: 1, max: MAX_HOST_COUNT }) },
            minRowCount: 1,
            maxRowCount: 32,
            getExampleRows: () => [{ hostCount: '100' }, { hostCount: '50' }, { hostCount: '20' }],
          }),
        },
      },
    }),
  },
  compute({ network, mode }) {
    if (mode.id === 'variableLength') {
      return splitByHostGroups(
        network,
        mode.hostGroups.map((group) => group.hostCount),
      );
    }
    if (mode.id === 'byHostCount') {
      const prefixLength = getPrefixLengthForHosts(mode.requiredHostCount);
      return prefixLength < network.prefixLength
        ? createFieldError('requiredHostCount', 'tooManyHosts', { prefixLength })
        : splitEqually(network, prefixLength);
    }
    const prefixLength = network.prefixLength + countRequiredBits(mode.requiredSubnetCount);
    const max = createIntegerOutput(getBlockSize(network.prefixLength));
    return prefixLength > ADDRESS_BIT_COUNT
      ? createFieldError('requiredSubnetCount', 'tooManySubnets', { max })
      : splitEqually(network, prefixLength);
  },
});

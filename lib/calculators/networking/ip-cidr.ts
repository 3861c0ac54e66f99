import { normalizeCharacters } from '@/lib/numbers/normalize-characters';
import { createMessage, createTextList } from '@/lib/text/display-text';
import { createIntegerOutput, createTextOutput } from '@/lib/text/outputs';
import { createFieldError, defineCalculator } from '../define-calculator';
import { defineTextInput, rejectValue, type ParseResult } from '../inputs';
import type { BlockListDiagram } from './diagrams';
import {
  ADDRESS_BIT_COUNT,
  createAddressOutput,
  formatCidr,
  getBlockSize,
  getLastAddress,
  parseIpv4Address,
  type Ipv4Network,
} from './ipv4';

function parseRangeEnd(text: string): ParseResult<number> {
  return normalizeCharacters(text).includes('/') ? rejectValue('unexpectedPrefix') : parseIpv4Address(text);
}

/** Returns the largest block that starts at `address` and does not pass `endAddress`. */
function findLargestBlock(address: number, endAddress: number): Ipv4Network {
  const doesFit = (blockSize: number): boolean =>
    address % blockSize === 0 && address + blockSize - 1 <= endAddress;
  let prefixLength = ADDRESS_BIT_COUNT;
  while (prefixLength > 0 && doesFit(getBlockSize(prefixLength - 1))) prefixLength -= 1;
  return { address, prefixLength };
}

function listBlocks(startAddress: number, endAddress: number): Ipv4Network[] {
  const blocks: Ipv4Network[] = [];
  let address = startAddress;
  while (address <= endAddress) {
    const block = findLargestBlock(address, endAddress);
    blocks.push(block);
    address += getBlockSize(block.prefixLength);
  }
  return blocks;
}

function createBlockList(blocks: Ipv4Network[]): BlockListDiagram {
  return {
    type: 'blockList',
    title: createMessage('outputs.cidrBlocks'),
    blocks: blocks.map((block) => {
      const size = getBlockSize(block.prefixLength);
      const range = createTextList([block.address, getLastAddress(block)].map(createAddressOutput), ' – ');
      return {
        cidr: formatCidr(block),
        details: [createTextList([range, createIntegerOutput(size, { unitLabel: 'addresses' })])],
      };
    }),
  };
}

export const ipCidr = defineCalculator({
  inputs: {
    startAddress: defineTextInput({ keyboard: 'ipv4', example: '192.168.1.10', parseText: parseRangeEnd }),
    endAddress: defineTextInput({ keyboard: 'ipv4', example: '192.168.1.100', parseText: parseRangeEnd }),
  },
  compute({ startAddress, endAddress }) {
    if (endAddress < startAddress) return createFieldError('endAddress', 'endBeforeStart');

    const blocks = listBlocks(startAddress, endAddress);
    const addressCount = endAddress - startAddress + 1;
    const sharedBitCount = Math.clz32(startAddress ^ endAddress);
    const summary = createMessage('summary', {
      count: addressCount,
      total: createIntegerOutput(addressCount),
    });

    return {
      primaryKey: 'blockCount',
      outputs: {
        blockCount: createIntegerOutput(blocks.length, { unitLabel: 'blocks' }),
        cidrBlocks: createTextOutput(blocks.map(formatCidr).join(', ')),
        addressCount: createIntegerOutput(addressCount),
        coveringCidr: createTextOutput(formatCidr({ address: startAddress, prefixLength: sharedBitCount })),
        extraAddressCount: createIntegerOutput(getBlockSize(sharedBitCount) - addressCount),
      },
      summary,
      cardDetail: summary,
      detailKeys: ['coveringCidr', 'extraAddressCount'],
      getVisuals: () => [createBlockList(blocks)],
    };
  },
});

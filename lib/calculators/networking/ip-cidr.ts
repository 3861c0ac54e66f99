import { normalizeCharacters } from '@/lib/numbers/normalize-characters';
import { createMessage, createTextList } from '@/lib/text/display-text';
import { createIntegerOutput, createTextOutput } from '@/lib/text/outputs';
import type { Table } from '../charts';
import { createFieldError, defineCalculator } from '../define-calculator';
import { defineTextInput, rejectValue, type ParseResult } from '../inputs';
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

function createBlockTable(blocks: Ipv4Network[]): Table {
  return {
    type: 'table',
    title: createMessage('outputs.cidrBlocks'),
    headers: ['labels.block', 'labels.addressRange', 'labels.size'].map((key) => createMessage(key)),
    getRows: () =>
      blocks.map((block) => ({
        cells: [
          createTextOutput(formatCidr(block)),
          createTextList([block.address, getLastAddress(block)].map(createAddressOutput), '\n'),
          createIntegerOutput(getBlockSize(block.prefixLength)),
        ],
      })),
    copyText: blocks.map(formatCidr).join('\n'),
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
      getVisuals: () => [createBlockTable(blocks)],
    };
  },
});

import ipaddr from 'ipaddr.js';
import { normalizeCharacters } from '@/lib/numbers/normalize-characters';
import type { TextOutput } from '@/lib/text/display-text';
import { createTextOutput } from '@/lib/text/outputs';
import { acceptValue, mapParseResult, rejectValue, type ParseResult } from '../inputs';

// An address is an unsigned number. Arithmetic replaces JavaScript's bit operators, which are signed.

export const ADDRESS_BIT_COUNT = 32;

export type Ipv4Network = { address: number; prefixLength: number };

type HostRange = { firstHost: number; lastHost: number; hostCount: number; broadcastAddress?: number };

export function getBlockSize(prefixLength: number): number {
  return 2 ** (ADDRESS_BIT_COUNT - prefixLength);
}

export function getNetworkAddress({ address, prefixLength }: Ipv4Network): number {
  return address - (address % getBlockSize(prefixLength));
}

export function getLastAddress(network: Ipv4Network): number {
  return getNetworkAddress(network) + getBlockSize(network.prefixLength) - 1;
}

export function getHostRange(network: Ipv4Network): HostRange {
  const addressCount = getBlockSize(network.prefixLength);
  const firstAddress = getNetworkAddress(network);
  const lastAddress = getLastAddress(network);
  // A /31 or /32 has no network and broadcast address to set aside (RFC 3021).
  if (addressCount <= 2) return { firstHost: firstAddress, lastHost: lastAddress, hostCount: addressCount };
  return {
    firstHost: firstAddress + 1,
    lastHost: lastAddress - 1,
    hostCount: addressCount - 2,
    broadcastAddress: lastAddress,
  };
}

export function formatIpv4Address(address: number): string {
  return [24, 16, 8, 0].map((shift) => Math.floor(address / 2 ** shift) % 256).join('.');
}

export function formatCidr(network: Ipv4Network): string {
  return `${formatIpv4Address(getNetworkAddress(network))}/${network.prefixLength}`;
}

export function createAddressOutput(address: number): TextOutput {
  return createTextOutput(formatIpv4Address(address));
}

export function parseIpv4Address(typedText: string): ParseResult<number> {
  const text = normalizeCharacters(typedText);
  // This check comes first because ipaddr.js also accepts octal, hexadecimal and shortened addresses.
  if (!ipaddr.IPv4.isValidFourPartDecimal(text)) {
    return rejectValue(/^(\d+\.){3}\d+$/.test(text) && /\b0\d/.test(text) ? 'leadingZero' : 'invalidAddress');
  }
  return acceptValue(ipaddr.IPv4.parse(text).octets.reduce((address, octet) => address * 256 + octet));
}

function parsePrefixLength(text: string, hasSlash: boolean): ParseResult<number> {
  if (text.includes('.')) {
    const prefixLength = ipaddr.IPv4.isValidFourPartDecimal(text)
      ? ipaddr.IPv4.parse(text).prefixLengthFromSubnetMask()
      : null;
    return prefixLength === null ? rejectValue('invalidMask') : acceptValue(prefixLength);
  }
  if (!hasSlash || text === '') return rejectValue('missingPrefix');
  const isInRange = /^\d{1,2}$/.test(text) && Number(text) <= ADDRESS_BIT_COUNT;
  return isInRange ? acceptValue(Number(text)) : rejectValue('invalidPrefix');
}

/** Reads "address/prefix", "address/mask" or "address mask". Host bits are kept. */
export function parseIpv4Network(typedText: string): ParseResult<Ipv4Network> {
  const text = normalizeCharacters(typedText);
  const [, addressText = '', slash, prefixText = ''] = /^([^ /]*) ?(\/)? ?(.*)$/s.exec(text) ?? [];
  return mapParseResult(parseIpv4Address(addressText), (address) =>
    mapParseResult(parsePrefixLength(prefixText, slash !== undefined), (prefixLength) =>
      acceptValue({ address, prefixLength }),
    ),
  );
}

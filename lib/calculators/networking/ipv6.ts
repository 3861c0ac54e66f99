import ipaddr from 'ipaddr.js';
import { normalizeCharacters } from '@/lib/numbers/normalize-characters';
import { acceptValue, mapParseResult, rejectValue, type ParseResult } from '../inputs';
import { parseIpv4Address } from './ipv4';

export const IPV6_BIT_COUNT = 128;

export type Ipv6Network = { address: ipaddr.IPv6; prefixLength: number };

/** ipaddr.js misreads "::1.2.3.4" as "::ffff:1.2.3.4", so a dotted tail becomes two groups before parsing. */
function replaceDottedTail(text: string): ParseResult<string> {
  const tailIndex = text.lastIndexOf(':') + 1;
  if (tailIndex === 0 || !text.includes('.', tailIndex)) return acceptValue(text);
  return mapParseResult(parseIpv4Address(text.slice(tailIndex)), (tail) => {
    const groups = [Math.floor(tail / 0x10000), tail % 0x10000].map((group) => group.toString(16));
    return acceptValue(text.slice(0, tailIndex) + groups.join(':'));
  });
}

function parseAddress(text: string): ParseResult<ipaddr.IPv6> {
  if (text.includes('%')) return rejectValue('zoneNotAllowed');
  if (/[[\]]/.test(text)) return rejectValue('bracketsNotAllowed');
  if (text.indexOf('::') !== text.lastIndexOf('::')) return rejectValue('repeatedDoubleColon');
  if (/[\da-f]{5}/i.test(text)) return rejectValue('groupTooLong');
  return mapParseResult(replaceDottedTail(text), (groupText) =>
    !groupText.includes('.') && ipaddr.IPv6.isValid(groupText)
      ? acceptValue(ipaddr.IPv6.parse(groupText))
      : rejectValue('invalidIpv6Address'),
  );
}

/** Reads "address/prefix"; an omitted prefix is 128. Host bits are kept. */
export function parseIpv6Network(typedText: string): ParseResult<Ipv6Network> {
  const [addressText, prefixText = String(IPV6_BIT_COUNT), ...extraParts] =
    normalizeCharacters(typedText).split(/ ?\/ ?/);
  const isPrefixValid =
    extraParts.length === 0 && /^\d{1,3}$/.test(prefixText) && Number(prefixText) <= IPV6_BIT_COUNT;
  return mapParseResult(parseAddress(addressText), (address) =>
    isPrefixValid
      ? acceptValue({ address, prefixLength: Number(prefixText) })
      : rejectValue('invalidIpv6Prefix'),
  );
}

/** Returns the RFC 5952 form, in which an IPv4-mapped address ends in dotted form. */
export function formatIpv6Address(address: ipaddr.IPv6): string {
  return address.isIPv4MappedAddress() ? `::ffff:${address.toIPv4Address()}` : address.toRFC5952String();
}

export function listExpandedGroups(address: ipaddr.IPv6): string[] {
  return address.parts.map((group) => group.toString(16).padStart(4, '0'));
}

export function getAddressBounds({ address, prefixLength }: Ipv6Network): {
  first: ipaddr.IPv6;
  last: ipaddr.IPv6;
} {
  const cidr = `${address.toNormalizedString()}/${prefixLength}`;
  return {
    first: ipaddr.IPv6.networkAddressFromCIDR(cidr),
    last: ipaddr.IPv6.broadcastAddressFromCIDR(cidr),
  };
}

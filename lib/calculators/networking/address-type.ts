import ipaddr from 'ipaddr.js';

/** Returns the first key of `rangesByType` that has a CIDR range containing `address`. */
export function findAddressType(
  address: ipaddr.IPv4 | ipaddr.IPv6,
  rangesByType: Record<string, string[]>,
): string | undefined {
  return Object.keys(rangesByType).find((typeId) =>
    rangesByType[typeId].some((range) => address.match(ipaddr.parseCIDR(range))),
  );
}

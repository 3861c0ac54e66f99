import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

describe('ipv6-prefix', () => {
  it('finds the bounds of the prefix', () => {
    expect(evaluateOutputs('ipv6-prefix', { address: '2001:db8:abcd:12::1/48' })).toMatchObject({
      networkCidr: '2001:db8:abcd::/48',
      lastAddress: '2001:db8:abcd:ffff:ffff:ffff:ffff:ffff',
    });
  });

  it('expands an address to eight lowercase groups', () => {
    expect(evaluateOutputs('ipv6-prefix', { address: '2001:DB8::1' })).toMatchObject({
      expandedAddress: '2001:0db8:0000:0000:0000:0000:0000:0001',
    });
  });

  it.each([
    ['2001:db8:0:0:1:0:0:1', '2001:db8::1:0:0:1'],
    ['2001:db8:0:1:1:1:1:1', '2001:db8:0:1:1:1:1:1'],
    ['1:0:0:2:0:0:0:3', '1:0:0:2::3'],
    ['::ffff:c000:201', '::ffff:192.0.2.1'],
    ['::1.2.3.4', '::102:304'],
  ])('compresses %s to %s', (address, expectedAddress) => {
    expect(evaluateOutputs('ipv6-prefix', { address }).compressedAddress).toBe(expectedAddress);
  });

  it('keeps all digits of the address count', () => {
    expect(evaluateOutputs('ipv6-prefix', { address: '::/0' })).toMatchObject({
      addressCount: '3.40282366920938463463374607431768211456e+38',
    });
  });

  it('counts /64 subnets by default', () => {
    expect(evaluateOutputs('ipv6-prefix', { address: '2001:db8::/48' })).toMatchObject({
      subnetCount: '65536',
    });
  });

  it('counts subnets of the given length', () => {
    expect(
      evaluateOutputs('ipv6-prefix', { address: '2001:db8::/48', subnetPrefixLength: '56' }),
    ).toMatchObject({ subnetCount: '256' });
  });

  it('has no default subnet count beyond /64', () => {
    expect(evaluateOutputs('ipv6-prefix', { address: '2001:db8::1' })).not.toHaveProperty('subnetCount');
  });

  it.each([
    ['::', 'unspecified'],
    ['::1', 'loopback'],
    ['::ffff:1.2.3.4', 'ipv4Mapped'],
    ['3fff:fff::1', 'documentation'],
    ['febf::1', 'linkLocal'],
    ['fd00::1', 'uniqueLocal'],
    ['ff02::1', 'multicast'],
    ['2600::1', 'globalUnicast'],
    ['4000::1', 'reserved'],
  ])('classifies %s as %s', (address, expectedType) => {
    expect(evaluateOutputs('ipv6-prefix', { address }).addressType).toBe(expectedType);
  });

  it.each([
    ['1::2::3', 'repeatedDoubleColon'],
    ['00001::', 'groupTooLong'],
    ['1:2:3:4:5:6:7', 'invalidIpv6Address'],
    ['fe80::1%eth0', 'zoneNotAllowed'],
    ['[::1]', 'bracketsNotAllowed'],
    ['::1/129', 'invalidIpv6Prefix'],
    ['::1/', 'invalidIpv6Prefix'],
    ['::ffff:1.2.3.04', 'leadingZero'],
  ])('rejects %s with %s', (address, expectedError) => {
    expect(evaluateErrors('ipv6-prefix', { address })).toEqual({ address: expectedError });
  });

  it('rejects a subnet length below the prefix', () => {
    expect(evaluateErrors('ipv6-prefix', { address: '2001:db8::/48', subnetPrefixLength: '47' })).toEqual({
      subnetPrefixLength: 'subnetShorterThanPrefix',
    });
  });
});

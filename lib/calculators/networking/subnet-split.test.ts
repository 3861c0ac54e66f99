import { evaluateErrors, evaluateOutputs, evaluateValid } from '@/dev/testing/calculator-assertions';

const network = '192.168.1.77/24';
const createHostGroups = (...hostCounts: number[]) =>
  hostCounts.map((hostCount) => ({ hostCount: String(hostCount) }));

describe('subnet-split', () => {
  it('rounds the subnet count up to a power of two', () => {
    expect(
      evaluateOutputs('subnet-split', { network, mode: 'bySubnetCount', requiredSubnetCount: '5' }),
    ).toMatchObject({
      subnetCount: '8',
      subnetPrefixLength: '27',
      usableHostsPerSubnet: '30',
      firstSubnet: '192.168.1.0/27',
      lastSubnet: '192.168.1.224/27',
    });
  });

  it('keeps the network for one subnet', () => {
    expect(
      evaluateOutputs('subnet-split', { network, mode: 'bySubnetCount', requiredSubnetCount: '1' }),
    ).toMatchObject({ firstSubnet: '192.168.1.0/24' });
  });

  it.each([
    ['1', '30'],
    ['62', '26'],
    ['63', '25'],
  ])('fits %s hosts in a /%s', (requiredHostCount, expectedLength) => {
    expect(
      evaluateOutputs('subnet-split', { network, mode: 'byHostCount', requiredHostCount }).subnetPrefixLength,
    ).toBe(expectedLength);
  });

  it('allocates the largest block first and reports in row order', () => {
    expect(
      evaluateOutputs('subnet-split', {
        network,
        mode: 'variableLength',
        hostGroups: createHostGroups(20, 100, 30),
      }),
    ).toMatchObject({
      allocatedSubnets: '192.168.1.128/27, 192.168.1.0/25, 192.168.1.160/27',
      freeAddressCount: '64',
    });
  });

  it('lists only 256 of 2^32 subnets', () => {
    const [list] =
      evaluateValid('subnet-split', {
        network: '0.0.0.0/0',
        mode: 'bySubnetCount',
        requiredSubnetCount: '4294967296',
      }).getVisuals?.() ?? [];
    expect(list.type === 'blockList' && list.blocks).toHaveLength(256);
  });

  it('rejects a split beyond /32', () => {
    expect(
      evaluateErrors('subnet-split', { network, mode: 'bySubnetCount', requiredSubnetCount: '257' }),
    ).toEqual({ requiredSubnetCount: 'tooManySubnets' });
  });

  it('rejects a block larger than the network', () => {
    expect(
      evaluateErrors('subnet-split', { network, mode: 'byHostCount', requiredHostCount: '255' }),
    ).toEqual({ requiredHostCount: 'tooManyHosts' });
  });

  it('rejects rows that do not fit together', () => {
    expect(
      evaluateErrors('subnet-split', {
        network,
        mode: 'variableLength',
        hostGroups: createHostGroups(100, 100, 1),
      }),
    ).toEqual({ network: 'groupsDoNotFit' });
  });
});

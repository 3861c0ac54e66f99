import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

describe('subnet', () => {
  it('clears the host bits of the address', () => {
    expect(evaluateOutputs('subnet', { address: '192.168.1.77/24' })).toEqual({
      usableHostCount: '254',
      networkCidr: '192.168.1.0/24',
      firstHost: '192.168.1.1',
      lastHost: '192.168.1.254',
      broadcastAddress: '192.168.1.255',
      subnetMask: '255.255.255.0',
      wildcardMask: '0.0.0.255',
      addressCount: '256',
      addressType: 'private',
    });
  });

  it.each(['10.1.2.3 255.255.0.0', '10.1.2.3/255.255.0.0', ' 10.1.2.3 / 16 ', '１０.１.２.３／１６'])(
    'reads %s as 10.1.0.0/16',
    (address) => {
      expect(evaluateOutputs('subnet', { address }).networkCidr).toBe('10.1.0.0/16');
    },
  );

  it.each([
    ['8.8.8.8/0', '4294967294'],
    ['8.8.8.8/31', '2'],
    ['8.8.8.8/32', '1'],
  ])('counts the hosts of %s', (address, expectedCount) => {
    expect(evaluateOutputs('subnet', { address }).usableHostCount).toBe(expectedCount);
  });

  it('has no broadcast address in a /31', () => {
    expect(evaluateOutputs('subnet', { address: '8.8.8.8/31' })).not.toHaveProperty('broadcastAddress');
  });

  it.each([
    ['192.168.1.0/33', 'invalidPrefix'],
    ['192.168.1.0', 'missingPrefix'],
    ['192.168.1/24', 'invalidAddress'],
    ['192.168.1.256/24', 'invalidAddress'],
    ['010.1.1.1/8', 'leadingZero'],
    ['10.1.1.1 0.0.0.255', 'invalidMask'],
  ])('rejects %s with %s', (address, expectedError) => {
    expect(evaluateErrors('subnet', { address })).toEqual({ address: expectedError });
  });
});

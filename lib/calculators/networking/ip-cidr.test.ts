import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

describe('ip-cidr', () => {
  it('lists the fewest aligned blocks', () => {
    expect(evaluateOutputs('ip-cidr', { startAddress: '10.0.0.1', endAddress: '10.0.0.6' })).toMatchObject({
      cidrBlocks: '10.0.0.1/32, 10.0.0.2/31, 10.0.0.4/31, 10.0.0.6/32',
      addressCount: '6',
    });
  });

  it('counts the extra addresses of the covering block', () => {
    expect(
      evaluateOutputs('ip-cidr', { startAddress: '192.168.1.10', endAddress: '192.168.1.100' }),
    ).toMatchObject({ coveringCidr: '192.168.1.0/25', extraAddressCount: '37' });
  });

  it('gives one /32 for equal ends', () => {
    expect(
      evaluateOutputs('ip-cidr', { startAddress: '255.255.255.255', endAddress: '255.255.255.255' }),
    ).toMatchObject({ cidrBlocks: '255.255.255.255/32', coveringCidr: '255.255.255.255/32' });
  });

  it('gives /0 for the whole address space', () => {
    expect(
      evaluateOutputs('ip-cidr', { startAddress: '0.0.0.0', endAddress: '255.255.255.255' }),
    ).toMatchObject({ cidrBlocks: '0.0.0.0/0' });
  });

  it('needs 62 blocks in the worst case', () => {
    expect(
      evaluateOutputs('ip-cidr', { startAddress: '0.0.0.1', endAddress: '255.255.255.254' }),
    ).toMatchObject({ blockCount: '62' });
  });

  it('compares the ends as numbers', () => {
    expect(evaluateErrors('ip-cidr', { startAddress: '10.0.0.10', endAddress: '10.0.0.9' })).toEqual({
      endAddress: 'endBeforeStart',
    });
  });

  it('rejects an end with a prefix', () => {
    expect(evaluateErrors('ip-cidr', { startAddress: '10.0.0.0/8', endAddress: '10.0.0.9' })).toEqual({
      startAddress: 'unexpectedPrefix',
    });
  });
});

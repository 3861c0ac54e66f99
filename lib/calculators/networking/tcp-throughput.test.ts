import { evaluateNoteKeys, evaluateOutputs, roundOutput } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  linkRate: { value: '1000', unit: 'megabit-per-second' },
  roundTripTime: { value: '40', unit: 'millisecond' },
  windowSize: { value: '64', unit: 'kibibyte' },
  maximumSegmentSize: '1460',
};

describe('tcp-throughput', () => {
  it('is limited by a small window', () => {
    expect(evaluateOutputs('tcp-throughput', EXAMPLE)).toMatchObject({
      maximumThroughput: '13.1072',
      limitingFactor: 'window',
    });
  });

  it('gives the window that fills the link', () => {
    expect(evaluateOutputs('tcp-throughput', EXAMPLE)).toMatchObject({ bandwidthDelayProduct: '5000000' });
  });

  it('subtracts the header overhead from the link', () => {
    const { linkLimit } = evaluateOutputs('tcp-throughput', EXAMPLE);
    expect(roundOutput(linkLimit, 2)).toBe('949.28');
  });

  it('is limited by packet loss', () => {
    expect(evaluateOutputs('tcp-throughput', { ...EXAMPLE, packetLossPercent: '1.5' })).toMatchObject({
      maximumThroughput: '2.92',
      limitingFactor: 'packetLoss',
    });
  });

  it('names the link on a tie with the window', () => {
    expect(
      evaluateOutputs('tcp-throughput', {
        ...EXAMPLE,
        linkRate: { value: '1.538', unit: 'megabit-per-second' },
        windowSize: { value: '7300', unit: 'byte' },
      }),
    ).toMatchObject({ windowLimit: '1.46', limitingFactor: 'link' });
  });

  it('has no loss limit at zero loss', () => {
    expect(evaluateOutputs('tcp-throughput', { ...EXAMPLE, packetLossPercent: '0' })).not.toHaveProperty(
      'lossLimit',
    );
  });

  it('warns above 1% loss', () => {
    expect(evaluateNoteKeys('tcp-throughput', { ...EXAMPLE, packetLossPercent: '1.1' })).toEqual([
      'highLoss',
      'renoModel',
    ]);
  });
});

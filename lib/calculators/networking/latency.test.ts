import { evaluateOutputs, roundOutput } from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  distance: { value: '1000', unit: 'kilometer' },
  medium: 'fiber',
  packetSize: { value: '1500', unit: 'byte' },
  linkRate: { value: '100', unit: 'megabit-per-second' },
  hopCount: '1',
};

describe('latency', () => {
  it('doubles the one-way delay for the round trip', () => {
    const { roundTripTime } = evaluateOutputs('latency', EXAMPLE);
    expect(roundOutput(roundTripTime, 3)).toBe('10.035');
  });

  it.each([
    ['fiber', '4.897'],
    ['copper', '5.054'],
    ['radio', '3.336'],
  ])('propagates over 1000 km of %s in %s ms', (medium, expectedDelay) => {
    expect(roundOutput(evaluateOutputs('latency', { ...EXAMPLE, medium }).propagationDelay, 3)).toBe(
      expectedDelay,
    );
  });

  it('serializes the packet on every hop', () => {
    expect(evaluateOutputs('latency', { ...EXAMPLE, hopCount: '10' })).toMatchObject({
      serializationDelay: '1.2',
    });
  });

  it('adds the processing delay on every hop', () => {
    expect(
      evaluateOutputs('latency', {
        ...EXAMPLE,
        hopCount: '12',
        perHopDelay: { value: '50', unit: 'microsecond' },
      }),
    ).toMatchObject({ processingDelay: '0.6' });
  });
});

import {
  evaluateErrors,
  evaluateOutputs,
  evaluateValid,
  roundOutput,
} from '@/dev/testing/calculator-assertions';

const EXAMPLE = {
  solveFor: 'transferTime',
  dataSize: { value: '10', unit: 'gigabyte' },
  transferRate: { value: '100', unit: 'megabit-per-second' },
  efficiencyPercent: '100',
};

describe('bandwidth', () => {
  it('solves for the time', () => {
    expect(evaluateOutputs('bandwidth', EXAMPLE)).toMatchObject({
      transferTime: '800',
      effectiveByteRate: '12.5',
    });
  });

  it('treats a gibibyte as a power of 1024', () => {
    const { transferTime } = evaluateOutputs('bandwidth', {
      ...EXAMPLE,
      dataSize: { value: '10', unit: 'gibibyte' },
    });
    expect(roundOutput(transferTime, 2)).toBe('858.99');
  });

  it('raises the required rate as the efficiency falls', () => {
    expect(
      evaluateOutputs('bandwidth', {
        ...EXAMPLE,
        solveFor: 'transferRate',
        transferTime: '0:13:20',
        efficiencyPercent: '50',
      }),
    ).toMatchObject({ transferRate: '200' });
  });

  it('solves for the size', () => {
    expect(
      evaluateOutputs('bandwidth', { ...EXAMPLE, solveFor: 'dataSize', transferTime: '1:00:00' }),
    ).toMatchObject({ dataSize: '45' });
  });

  it('makes the unknown the primary output', () => {
    expect(
      evaluateValid('bandwidth', { ...EXAMPLE, solveFor: 'dataSize', transferTime: '1:00:00' }).primaryKey,
    ).toBe('dataSize');
  });

  it('rejects a zero rate', () => {
    expect(
      evaluateErrors('bandwidth', { ...EXAMPLE, transferRate: { value: '0', unit: 'bit-per-second' } }),
    ).toEqual({ transferRate: 'range' });
  });
});

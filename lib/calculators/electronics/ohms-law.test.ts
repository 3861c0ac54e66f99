import {
  evaluateErrors,
  evaluateOutputs,
  evaluateValid,
  roundOutput,
} from '@/dev/testing/calculator-assertions';

const INPUTS = {
  voltage: { value: '12', unit: 'volt' },
  current: { value: '500', unit: 'milliampere' },
  resistance: { value: '24', unit: 'ohm' },
  power: { value: '6', unit: 'watt' },
};

describe('ohms-law', () => {
  it('gives 25.53 mA for 12 V across 470 Ω', () => {
    const outputs = evaluateOutputs('ohms-law', { ...INPUTS, resistance: { value: '470', unit: 'ohm' } });
    expect(roundOutput(outputs.current, 8)).toBe('0.02553191');
  });

  it('rejects a resistance of 0', () => {
    const errors = evaluateErrors('ohms-law', { ...INPUTS, resistance: { value: '0', unit: 'ohm' } });
    expect(errors).toEqual({ resistance: 'range' });
  });

  describe.each([
    ['voltageResistance', 'current'],
    ['voltageCurrent', 'resistance'],
    ['voltagePower', 'current'],
    ['currentResistance', 'voltage'],
    ['currentPower', 'voltage'],
    ['resistancePower', 'current'],
  ])('with knownPair=%s', (knownPair, expectedPrimaryKey) => {
    it('returns all four quantities', () => {
      const outputs = evaluateOutputs('ohms-law', { ...INPUTS, knownPair });
      expect(outputs).toEqual({ voltage: '12', current: '0.5', resistance: '24', power: '6' });
    });

    it('makes the first unknown the primary output', () => {
      expect(evaluateValid('ohms-law', { ...INPUTS, knownPair }).primaryKey).toBe(expectedPrimaryKey);
    });
  });

  it('keeps a terminating resistance exact when the current does not terminate', () => {
    const outputs = evaluateOutputs('ohms-law', {
      knownPair: 'voltagePower',
      voltage: { value: '3', unit: 'volt' },
      power: { value: '32', unit: 'watt' },
    });
    expect(outputs.resistance).toBe('0.28125');
  });
});

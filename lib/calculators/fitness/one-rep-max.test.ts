import { evaluateErrors, evaluateOutputs, roundOutput } from '@/dev/testing/calculator-assertions';

const EXAMPLE = { weight: { value: '80', unit: 'kilogram' }, repetitions: '5', formula: 'epley' };

describe('one-rep-max', () => {
  it.each([
    ['epley', '93.3'],
    ['brzycki', '90.0'],
    ['lombardi', '94.0'],
  ])('estimates with formula=%s', (formula, expected) => {
    const inputs = { ...EXAMPLE, formula };
    expect(roundOutput(evaluateOutputs('one-rep-max', inputs).oneRepMax, 1)).toBe(expected);
  });

  it('takes a single repetition as the maximum', () => {
    const inputs = { ...EXAMPLE, repetitions: '1' };
    expect(evaluateOutputs('one-rep-max', inputs)).toMatchObject({ oneRepMax: '80' });
  });

  it('reproduces the entered set', () => {
    const inputs = { ...EXAMPLE, formula: 'lombardi' };
    expect(evaluateOutputs('one-rep-max', inputs)).toMatchObject({ fiveRepMax: '80' });
  });

  it('keeps a rounding tie exact', () => {
    const inputs = { ...EXAMPLE, weight: { value: '82.5', unit: 'kilogram' } };
    expect(evaluateOutputs('one-rep-max', inputs)).toMatchObject({ oneRepMax: '96.25' });
  });

  it.each([
    ['5', 'high'],
    ['6', 'moderate'],
    ['10', 'moderate'],
    ['11', 'low'],
  ])('rates %s repetitions as %s reliability', (repetitions, reliability) => {
    const inputs = { ...EXAMPLE, repetitions };
    expect(evaluateOutputs('one-rep-max', inputs)).toMatchObject({ reliability });
  });

  it('rejects more than 15 repetitions', () => {
    const inputs = { ...EXAMPLE, repetitions: '16' };
    expect(evaluateErrors('one-rep-max', inputs)).toEqual({ repetitions: 'tooManyRepetitions' });
  });
});

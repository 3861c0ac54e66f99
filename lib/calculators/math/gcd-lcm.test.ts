import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

describe('gcd-lcm', () => {
  it('finds both for 12, 18 and 30', () => {
    const outputs = evaluateOutputs('gcd-lcm', { integers: '12 18 30' });
    expect(outputs).toMatchObject({
      greatestCommonDivisor: '6',
      leastCommonMultiple: '180',
      coprimality: 'notCoprime',
    });
  });

  it('rates 6, 10 and 15 as coprime only as a set', () => {
    const outputs = evaluateOutputs('gcd-lcm', { integers: '6,10;15' });
    expect(outputs).toMatchObject({ coprimality: 'setwiseCoprime' });
  });

  it('rates 4, 9 and 25 as pairwise coprime', () => {
    const outputs = evaluateOutputs('gcd-lcm', { integers: '4 9 25' });
    expect(outputs).toMatchObject({ coprimality: 'pairwiseCoprime' });
  });

  it('keeps every digit of the multiple', () => {
    const outputs = evaluateOutputs('gcd-lcm', { integers: '1000000000000000 999999999999999' });
    expect(outputs).toMatchObject({ leastCommonMultiple: '999999999999999000000000000000' });
  });

  it('has a multiple of 0 when a number is 0', () => {
    const outputs = evaluateOutputs('gcd-lcm', { integers: '0 12' });
    expect(outputs).toMatchObject({ greatestCommonDivisor: '12', leastCommonMultiple: '0' });
  });

  it('rejects numbers that are all 0', () => {
    const errors = evaluateErrors('gcd-lcm', { integers: '0 0' });
    expect(errors).toEqual({ integers: 'allZero' });
  });

  it('rejects a single number', () => {
    const errors = evaluateErrors('gcd-lcm', { integers: '12' });
    expect(errors).toEqual({ integers: 'integerCount' });
  });

  it('rejects a sign', () => {
    const errors = evaluateErrors('gcd-lcm', { integers: '12 -4' });
    expect(errors).toEqual({ integers: 'notWholeNumber' });
  });

  it('rejects a number above 1e15', () => {
    const errors = evaluateErrors('gcd-lcm', { integers: '2 1000000000000001' });
    expect(errors).toEqual({ integers: 'integerTooLarge' });
  });
});

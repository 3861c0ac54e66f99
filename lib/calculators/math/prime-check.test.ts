import { evaluateErrors, evaluateOutputs, evaluateValid } from '@/dev/testing/calculator-assertions';

describe('prime-check', () => {
  it('factors 360', () => {
    const outputs = evaluateOutputs('prime-check', { candidate: '360' });
    expect(outputs).toMatchObject({
      primality: 'composite',
      primeFactorization: '2^3 × 3^2 × 5',
      divisorCount: '24',
    });
  });

  it('recognizes the largest prime in range', () => {
    const outputs = evaluateOutputs('prime-check', { candidate: '999999999989' });
    expect(outputs).toMatchObject({
      primality: 'prime',
      previousPrime: '999999999961',
      nextPrime: '1000000000039',
    });
  });

  it('factors the square of a large prime', () => {
    const outputs = evaluateOutputs('prime-check', { candidate: '999966000289' });
    expect(outputs).toMatchObject({ primeFactorization: '999983^2' });
  });

  it('factors a strong pseudoprime to the bases 2, 3, 5 and 7', () => {
    const outputs = evaluateOutputs('prime-check', { candidate: '3215031751' });
    expect(outputs).toMatchObject({ primeFactorization: '151 × 751 × 28351' });
  });

  it('displays exponents as superscripts', () => {
    const { outputs } = evaluateValid('prime-check', { candidate: '3072' });
    expect(outputs.primeFactorization.display.value).toBe('2¹⁰ × 3');
  });

  it('gives no previous prime for 2', () => {
    const outputs = evaluateOutputs('prime-check', { candidate: '2' });
    expect(outputs).not.toHaveProperty('previousPrime');
  });

  it('explains that 1 is neither prime nor composite', () => {
    const errors = evaluateErrors('prime-check', { candidate: '1' });
    expect(errors).toEqual({ candidate: 'neitherPrimeNorComposite' });
  });

  it('rejects 0', () => {
    const errors = evaluateErrors('prime-check', { candidate: '0' });
    expect(errors).toEqual({ candidate: 'candidateRange' });
  });

  it('rejects a fraction', () => {
    const errors = evaluateErrors('prime-check', { candidate: '7.5' });
    expect(errors).toEqual({ candidate: 'wholeNumber' });
  });
});

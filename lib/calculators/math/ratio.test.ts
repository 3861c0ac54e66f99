import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

describe('ratio', () => {
  it('simplifies 18:24', () => {
    const outputs = evaluateOutputs('ratio', { firstTerm: '18', secondTerm: '24' });
    expect(outputs).toMatchObject({ simplifiedRatio: '3:4' });
  });

  it('makes decimal terms whole', () => {
    const outputs = evaluateOutputs('ratio', { firstTerm: '0.5', secondTerm: '0.75', thirdTerm: '1.25' });
    expect(outputs).toMatchObject({ simplifiedRatio: '2:3:5' });
  });

  it('takes typed fractions exactly', () => {
    const outputs = evaluateOutputs('ratio', { firstTerm: '1/3', secondTerm: '1/2' });
    expect(outputs).toMatchObject({ simplifiedRatio: '2:3' });
  });

  it('solves a proportion', () => {
    const outputs = evaluateOutputs('ratio', {
      mode: 'solveProportion',
      firstTerm: '18',
      secondTerm: '24',
      knownTerm: '30',
    });
    expect(outputs).toMatchObject({ missingTerm: '40' });
  });

  it('splits a total', () => {
    const outputs = evaluateOutputs('ratio', {
      mode: 'splitTotal',
      firstTerm: '18',
      secondTerm: '24',
      totalAmount: '700',
    });
    expect(outputs).toMatchObject({ firstShare: '300', secondShare: '400' });
  });

  it('simplifies 0:5 to 0:1', () => {
    const outputs = evaluateOutputs('ratio', { firstTerm: '0', secondTerm: '5' });
    expect(outputs).toMatchObject({ simplifiedRatio: '0:1' });
  });

  it('gives no unit ratio for a first term of 0', () => {
    const outputs = evaluateOutputs('ratio', { firstTerm: '0', secondTerm: '5' });
    expect(outputs).not.toHaveProperty('unitRatio');
  });

  it('rejects terms that are all 0', () => {
    const errors = evaluateErrors('ratio', { firstTerm: '0', secondTerm: '0' });
    expect(errors).toEqual({ firstTerm: 'allZero' });
  });

  it('rejects a first term of 0 in a proportion', () => {
    const errors = evaluateErrors('ratio', {
      mode: 'solveProportion',
      firstTerm: '0',
      secondTerm: '4',
      knownTerm: '10',
    });
    expect(errors).toEqual({ firstTerm: 'zeroFirstTerm' });
  });
});

import { evaluateOutputs, evaluateValid, roundOutput } from '@/dev/testing/calculator-assertions';

const createInputs = (a, b, c) => ({ quadraticCoefficient: a, linearCoefficient: b, constantTerm: c });

describe('quadratic', () => {
  it('lists two real roots in ascending order', () => {
    const outputs = evaluateOutputs('quadratic', createInputs('1', '-3', '2'));
    expect(outputs).toMatchObject({ solutionText: 'x = 1, x = 2', firstRoot: '1', secondRoot: '2' });
  });

  it('finds the vertex', () => {
    const outputs = evaluateOutputs('quadratic', createInputs('1', '-3', '2'));
    expect(outputs).toMatchObject({ vertexX: '1.5', vertexY: '-0.25' });
  });

  it('finds a repeated root of fractional coefficients', () => {
    const outputs = evaluateOutputs('quadratic', createInputs('1', '2/3', '1/9'));
    expect(outputs).toMatchObject({ rootType: 'repeatedRoot', discriminant: '0' });
  });

  it('gives a positive imaginary part when a is negative', () => {
    const outputs = evaluateOutputs('quadratic', createInputs('-1', '-2', '-5'));
    expect(outputs).toMatchObject({ solutionText: 'x = −1 ± 2i', imaginaryPart: '2' });
  });

  it('keeps the digits of the small root when b² is far above 4ac', () => {
    const outputs = evaluateOutputs('quadratic', createInputs('1e-15', '1e15', '1'));
    expect(roundOutput(outputs.secondRoot, 30)).toBe('-0.000000000000001000000000000000');
  });

  it('gives a root of 0 without a sign', () => {
    const outputs = evaluateOutputs('quadratic', createInputs('1', '3', '0'));
    expect(outputs).toMatchObject({ solutionText: 'x = −3, x = 0', secondRoot: '0' });
  });

  it('solves a linear equation when a is 0', () => {
    const outputs = evaluateOutputs('quadratic', createInputs('0', '2', '-3'));
    expect(outputs).toMatchObject({ rootType: 'linear', firstRoot: '1.5' });
  });

  it('has no solution for a non-zero constant alone', () => {
    const outputs = evaluateOutputs('quadratic', createInputs('0', '0', '1'));
    expect(outputs).toMatchObject({ rootType: 'noSolution' });
  });

  it('accepts every number when all coefficients are 0', () => {
    const outputs = evaluateOutputs('quadratic', createInputs('0', '0', '0'));
    expect(outputs).toMatchObject({ rootType: 'allNumbers' });
  });

  it('omits a graph that exceeds the range of a double', () => {
    const visuals = evaluateValid('quadratic', createInputs('1e-400', '1', '1')).getVisuals();
    expect(visuals).toEqual([]);
  });
});

import { evaluateOutputs, evaluateValid } from '@/dev/testing/calculator-assertions';

const createInputs = ([a1, b1, c1], [a2, b2, c2]) => ({
  firstXCoefficient: a1,
  firstYCoefficient: b1,
  firstConstant: c1,
  secondXCoefficient: a2,
  secondYCoefficient: b2,
  secondConstant: c2,
});

describe('linear-system', () => {
  it('finds a unique solution', () => {
    const outputs = evaluateOutputs('linear-system', createInputs(['2', '3', '8'], ['1', '-1', '-1']));
    expect(outputs).toMatchObject({ solutionText: 'x = 1, y = 2', determinant: '-5' });
  });

  it('writes the solution in lowest terms', () => {
    const outputs = evaluateOutputs('linear-system', createInputs(['6', '0', '-14'], ['0', '0.5', '1']));
    expect(outputs).toMatchObject({ xFraction: '-7/3', yFraction: '2' });
  });

  it('has no solution for parallel lines', () => {
    const outputs = evaluateOutputs('linear-system', createInputs(['1', '2', '3'], ['2', '4', '7']));
    expect(outputs).toMatchObject({ solutionType: 'noSolution' });
  });

  it('recognizes coincident lines without a tolerance', () => {
    const outputs = evaluateOutputs(
      'linear-system',
      createInputs(['0.1', '0.2', '0.3'], ['0.3', '0.6', '0.9']),
    );
    expect(outputs).toMatchObject({ solutionType: 'infinitelyManySolutions' });
  });

  it('has no solution when an equation reads 0 = 5', () => {
    const outputs = evaluateOutputs('linear-system', createInputs(['0', '0', '5'], ['0', '0', '0']));
    expect(outputs).toMatchObject({ solutionType: 'noSolution' });
  });

  it('draws a vertical line', () => {
    const visuals = evaluateValid(
      'linear-system',
      createInputs(['1', '0', '2'], ['0', '1', '3']),
    ).getVisuals();
    expect(visuals[0].series[0].points.map((point) => point.x)).toEqual([2, 2]);
  });
});

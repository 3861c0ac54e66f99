import { evaluateErrors, evaluateOutputs, evaluateValid } from '@/dev/testing/calculator-assertions';

const createInputs = (firstFraction, operation, secondFraction) => ({
  firstFraction,
  operation,
  secondFraction,
});

describe('fraction', () => {
  it('adds 3/4 and 5/6', () => {
    const outputs = evaluateOutputs('fraction', createInputs('3/4', 'add', '5/6'));
    expect(outputs).toMatchObject({ resultFraction: '19/12', mixedNumber: '1 7/12' });
  });

  it('applies a minus to the whole mixed number', () => {
    const outputs = evaluateOutputs('fraction', createInputs('-1 1/2', 'subtract', '2/3'));
    expect(outputs).toMatchObject({ resultFraction: '-13/6', mixedNumber: '-2 1/6' });
  });

  it('writes a whole product without a denominator', () => {
    const outputs = evaluateOutputs('fraction', createInputs('3 / 2', 'multiply', '2'));
    expect(outputs).toMatchObject({ resultFraction: '3', mixedNumber: '3' });
  });

  it('divides by a negative fraction', () => {
    const outputs = evaluateOutputs('fraction', createInputs('1/2', 'divide', '-3/4'));
    expect(outputs).toMatchObject({ resultFraction: '-2/3', mixedNumber: '-2/3' });
  });

  it('writes a result of 0 without a sign', () => {
    const outputs = evaluateOutputs('fraction', createInputs('-1/2', 'add', '1/2'));
    expect(outputs).toMatchObject({ resultFraction: '0' });
  });

  it('takes a decimal exactly', () => {
    const outputs = evaluateOutputs('fraction', createInputs('0.375', 'simplify'));
    expect(outputs).toMatchObject({ resultFraction: '3/8' });
  });

  it('reads the decimal comma of the locale', () => {
    const outputs = evaluateOutputs('fraction', createInputs('1,125', 'simplify'), { locale: 'de-DE' });
    expect(outputs).toMatchObject({ resultFraction: '9/8' });
  });

  it('rejects a grouped number', () => {
    const errors = evaluateErrors('fraction', createInputs('1,125', 'simplify'));
    expect(errors).toEqual({ firstFraction: 'unreadableFraction' });
  });

  it('rejects a denominator of 0', () => {
    const errors = evaluateErrors('fraction', createInputs('3/0', 'simplify'));
    expect(errors).toEqual({ firstFraction: 'zeroDenominator' });
  });

  it('rejects a mixed number with an improper fraction', () => {
    const errors = evaluateErrors('fraction', createInputs('1 4/4', 'simplify'));
    expect(errors).toEqual({ firstFraction: 'invalidMixedNumber' });
  });

  it('rejects a part of 16 digits', () => {
    const errors = evaluateErrors('fraction', createInputs('1/1234567890123456', 'simplify'));
    expect(errors).toEqual({ firstFraction: 'tooManyDigits' });
  });

  it('rejects division by 0', () => {
    const errors = evaluateErrors('fraction', createInputs('1/2', 'divide', '0/5'));
    expect(errors).toEqual({ secondFraction: 'divisionByZero' });
  });

  it('shows the addends over their least common denominator', () => {
    const visuals = evaluateValid('fraction', createInputs('3/4', 'add', '5/6')).getVisuals();
    expect(visuals[0].steps[1].tokens).toEqual([
      { numerator: '9', denominator: '12' },
      '+',
      { numerator: '10', denominator: '12' },
    ]);
  });
});

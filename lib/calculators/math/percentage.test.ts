import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';

describe('percentage', () => {
  it('takes 15% of 200', () => {
    const outputs = evaluateOutputs('percentage', { mode: 'percentOf', percent: '15', baseValue: '200' });
    expect(outputs).toMatchObject({ resultValue: '30' });
  });

  it('gives a part as a percentage', () => {
    const outputs = evaluateOutputs('percentage', { mode: 'partOfWhole', partValue: '30', baseValue: '200' });
    expect(outputs).toMatchObject({ resultValue: '15' });
  });

  it('finds the whole', () => {
    const outputs = evaluateOutputs('percentage', { mode: 'findWhole', partValue: '30', percent: '15' });
    expect(outputs).toMatchObject({ resultValue: '200' });
  });

  it('increases by a percentage', () => {
    const outputs = evaluateOutputs('percentage', { mode: 'increaseBy', baseValue: '200', percent: '15' });
    expect(outputs).toMatchObject({ resultValue: '230', changeAmount: '30' });
  });

  it('decreases by a percentage', () => {
    const outputs = evaluateOutputs('percentage', { mode: 'decreaseBy', baseValue: '200', percent: '15' });
    expect(outputs).toMatchObject({ resultValue: '170', changeAmount: '-30' });
  });

  it('counts −50 to −25 as a rise', () => {
    const outputs = evaluateOutputs('percentage', {
      mode: 'percentChange',
      oldValue: '-50',
      newValue: '-25',
    });
    expect(outputs).toMatchObject({ resultValue: '50' });
  });

  it('finds the value before a discount', () => {
    const outputs = evaluateOutputs('percentage', {
      mode: 'valueBeforeChange',
      newValue: '80',
      percent: '-20',
    });
    expect(outputs).toMatchObject({ resultValue: '100', changeAmount: '-20' });
  });

  it('measures a difference against the mean', () => {
    const outputs = evaluateOutputs('percentage', {
      mode: 'percentDifference',
      oldValue: '60',
      newValue: '40',
    });
    expect(outputs).toMatchObject({ resultValue: '40' });
  });

  it('rejects a whole of 0', () => {
    const errors = evaluateErrors('percentage', { mode: 'partOfWhole', partValue: '1', baseValue: '0' });
    expect(errors).toEqual({ baseValue: 'zeroWhole' });
  });

  it('rejects finding the whole from 0%', () => {
    const errors = evaluateErrors('percentage', { mode: 'findWhole', partValue: '1', percent: '0' });
    expect(errors).toEqual({ percent: 'zeroPercent' });
  });

  it('rejects a change from 0', () => {
    const errors = evaluateErrors('percentage', { mode: 'percentChange', oldValue: '0', newValue: '1' });
    expect(errors).toEqual({ oldValue: 'zeroStart' });
  });

  it('rejects reversing −100%', () => {
    const errors = evaluateErrors('percentage', {
      mode: 'valueBeforeChange',
      newValue: '1',
      percent: '-100',
    });
    expect(errors).toEqual({ percent: 'totalDecrease' });
  });

  it('rejects the difference of two zeros', () => {
    const errors = evaluateErrors('percentage', { mode: 'percentDifference', oldValue: '0', newValue: '0' });
    expect(errors).toEqual({ newValue: 'bothZero' });
  });
});

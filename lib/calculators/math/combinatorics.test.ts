import { evaluateNoteKeys, evaluateOutputs, evaluateValid } from '@/dev/testing/calculator-assertions';

const createInputs = (itemCount, selectionCount, toggles = {}) => ({ itemCount, selectionCount, ...toggles });

describe('combinatorics', () => {
  it('counts the draws of 6 from 49', () => {
    const outputs = evaluateOutputs('combinatorics', createInputs('49', '6'));
    expect(outputs).toMatchObject({ outcomeCount: '13983816', digitCount: '8' });
  });

  it('keeps every digit of 25!', () => {
    const outputs = evaluateOutputs('combinatorics', createInputs('25', '25', { isOrdered: true }));
    expect(outputs).toMatchObject({ outcomeCount: '15511210043330985984000000' });
  });

  it('counts combinations with repetition', () => {
    const outputs = evaluateOutputs('combinatorics', createInputs('5', '3', { allowsRepetition: true }));
    expect(outputs).toMatchObject({ outcomeCount: '35' });
  });

  it('counts permutations with repetition', () => {
    const outputs = evaluateOutputs(
      'combinatorics',
      createInputs('10', '4', { isOrdered: true, allowsRepetition: true }),
    );
    expect(outputs).toMatchObject({ outcomeCount: '10000' });
  });

  it('counts one way to select nothing', () => {
    const outputs = evaluateOutputs('combinatorics', createInputs('5', '0'));
    expect(outputs).toMatchObject({ outcomeCount: '1' });
  });

  it('counts no way to select more than all items', () => {
    const outputs = evaluateOutputs('combinatorics', createInputs('3', '5'));
    expect(outputs).toMatchObject({ outcomeCount: '0', digitCount: '1' });
  });

  it('explains a count of 0', () => {
    const noteKeys = evaluateNoteKeys('combinatorics', createInputs('3', '5'));
    expect(noteKeys).toEqual(['tooFewItems']);
  });

  it('offers all digits of a count in exponent form for copying', () => {
    const visuals = evaluateValid(
      'combinatorics',
      createInputs('25', '25', { isOrdered: true }),
    ).getVisuals();
    expect(visuals[1].copyText).toBe('15511210043330985984000000');
  });
});

import { editText } from './edit-text';

const at = (index) => ({ start: index, end: index });

describe('editText', () => {
  it('inserts at the caret', () => {
    expect(editText('13', at(1), { type: 'insert', text: '2' })).toEqual({ text: '123', caretIndex: 2 });
  });

  it('replaces a selection', () => {
    expect(editText('1234', { start: 3, end: 1 }, { type: 'insert', text: '0' }).text).toBe('104');
  });

  it('deletes only the selection on backspace', () => {
    expect(editText('1234', { start: 1, end: 3 }, { type: 'backspace' }).text).toBe('14');
  });

  it('ignores backspace at the start', () => {
    expect(editText('12', at(0), { type: 'backspace' })).toEqual({ text: '12', caretIndex: 0 });
  });

  it.each([
    ['', '('],
    ['2×(', '2×(('],
    ['2×(3+', '2×(3+('],
    ['2×(3+4', '2×(3+4)'],
  ])('continues %j with the fitting parenthesis', (text, expectedText) => {
    expect(editText(text, at(text.length), { type: 'parenthesis' }).text).toBe(expectedText);
  });
});

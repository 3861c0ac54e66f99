export type Selection = { start: number; end: number };

export type TextEdit = { type: 'insert'; text: string } | { type: 'backspace' | 'clear' | 'parenthesis' };

/** Closes an open parenthesis after an operand, and otherwise opens one. */
function chooseParenthesis(textBefore: string): string {
  const openCount = textBefore.split('(').length - textBefore.split(')').length;
  return openCount > 0 && /[^(+\-−×÷*/ ] *$/.test(textBefore) ? ')' : '(';
}

/** Applies a key press at `selection` and returns the new text with the caret's index. */
export function editText(
  text: string,
  selection: Selection,
  edit: TextEdit,
): { text: string; caretIndex: number } {
  if (edit.type === 'clear') return { text: '', caretIndex: 0 };

  const start = Math.min(selection.start, selection.end, text.length);
  const end = Math.min(Math.max(selection.start, selection.end), text.length);
  let textBefore = text.slice(0, start);
  if (edit.type === 'insert') textBefore += edit.text;
  else if (edit.type === 'parenthesis') textBefore += chooseParenthesis(textBefore);
  else if (start === end) textBefore = [...textBefore].slice(0, -1).join('');
  return { text: textBefore + text.slice(end), caretIndex: textBefore.length };
}

import { deleteBackward, insertText } from './editText';

it('replaces the selection with the inserted text', () => {
  expect(insertText('ⲁⲃⲅⲇ', { start: 1, end: 3 }, 'ⲱ')).toEqual({ text: 'ⲁⲱⲇ', caretOffset: 2 });
});

it.each([
  ['the letter before the caret', 'ⲁⲃⲅ', 2, 2, 'ⲁⲅ'],
  ['the selection', 'ⲁⲃⲅ', 1, 3, 'ⲁ'],
  ['a letter with its jinkim', 'ⲁⲛ\u0300', 3, 3, 'ⲁ'],
  ['a whole surrogate pair', 'ⲁ🙏', 3, 3, 'ⲁ'],
  ['nothing at the start', 'ⲁ', 0, 0, 'ⲁ'],
])('deletes %s', (_name, text, start, end, expectedText) => {
  expect(deleteBackward(text, { start, end }).text).toBe(expectedText);
});

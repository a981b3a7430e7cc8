import type { TextRange } from './findMatch';

export interface TextEdit {
  text: string;
  caretOffset: number;
}

/** The last code point, with the combining marks that follow it. */
const LAST_CHARACTER_PATTERN = /\P{M}?\p{M}*$/u;

/** Replaces `selection` with `insertedText`, as a key of a keyboard does. */
export function insertText(text: string, selection: TextRange, insertedText: string): TextEdit {
  const prefix = text.slice(0, selection.start) + insertedText;
  return { text: prefix + text.slice(selection.end), caretOffset: prefix.length };
}

/** Deletes `selection` or, if it is empty, the character before it. */
export function deleteBackward(text: string, { start, end }: TextRange): TextEdit {
  const deletionStart = start < end ? start : text.slice(0, start).search(LAST_CHARACTER_PATTERN);
  return insertText(text, { start: deletionStart, end }, '');
}

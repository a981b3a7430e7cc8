import { expect, it } from 'vitest';
import { orientBrackets } from './brackets';

// The rule does not depend on the script, and Latin text shows the brackets unmirrored in an editor.
it.each([
  ['a mirrored pair', 'see )John 3( and ]Luke[', 'see (John 3) and [Luke]'],
  ['a half-mirrored pair', 'see (John 3(.', 'see (John 3).'],
  ['a pair with inner spaces', 'see ) John 3 ( now', 'see ( John 3 ) now'],
  ['a pair that is typed against the preceding word', 'see) John 3 ( now', 'see( John 3 ) now'],
  ['a pair before another pair', 'see )John( and ) Luke (', 'see (John) and ( Luke )'],
  ['the end of a pair from the previous page', 'to you( and )Luke(', 'to you) and (Luke)'],
  ['a quotation across lines', 'said: »Peace\nto you.«', 'said: «Peace\nto you.»'],
  ['a nested pair', '(see (John 3))', '(see (John 3))'],
  ['list numbers', '1( Faith\n2( Hope', '1) Faith\n2) Hope'],
])('orients %s', (_name, text, expected) => {
  expect(orientBrackets(text)).toBe(expected);
});

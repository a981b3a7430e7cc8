import { expect, it } from 'vitest';
import { createGlyphs, reverseText } from '../../../test/support/createGlyphs';
import { buildLines, joinLines } from './textLines';

it.each([
  ['an Arabic', reverseText('(متى'), '.(17 - 13 :3'],
  ['an English', '(Matthew', '3: 13 - 17).'],
])('orders the end of a verse reference that wraps from %s line', (_language, firstLine, secondLine) => {
  const glyphs = [...createGlyphs(firstLine, { baseline: 20 }), ...createGlyphs(secondLine)];

  const text = joinLines(buildLines(glyphs));

  expect(text.split('\n')[1]).toBe('3: 13 - 17).');
});

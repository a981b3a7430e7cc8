import { expect, it } from 'vitest';
import { createGlyph, createGlyphs, joinGlyphs } from '../../../test/support/createGlyphs';
import { mergeActualTextSpans } from './actualTextSpans';

it('gives a span the position of its letter, not of the dot drawn before it', () => {
  const actualText = { mark: 1, text: 'ن' };
  const dot = createGlyph('?', { actualText, left: 12, width: 2, baseline: -6, outlineHeight: 2 });
  const letter = createGlyph('?', { actualText, left: 10, width: 8 });

  expect(mergeActualTextSpans([dot, letter])).toMatchObject([{ text: 'ن', left: 10, right: 18, baseline: 0 }]);
});

it('keeps adjacent spans apart even when their text is equal', () => {
  const glyphs = [1, 2].flatMap((mark) => createGlyphs('??', { actualText: { mark, text: 'ن' } }));

  expect(joinGlyphs(mergeActualTextSpans(glyphs))).toBe('نن');
});

it('ignores a span that lists presentation forms in visual order', () => {
  const glyphs = createGlyphs('نم', { actualText: { mark: 1, text: '\ufee6\ufee3' } });

  expect(mergeActualTextSpans(glyphs)).toEqual(glyphs);
});

it('turns the presentation form of a single glyph into its letter', () => {
  const glyph = createGlyph('?', { actualText: { mark: 1, text: '\ufee3' } });

  expect(joinGlyphs(mergeActualTextSpans([glyph]))).toBe('م');
});

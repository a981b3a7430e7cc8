import { expect, it } from 'vitest';
import { createGlyph, joinGlyphs } from '../../../test/support/createGlyphs';
import { groupLines } from './groupLines';

it.each([
  ['a superscript', { baseline: 4, fontSize: 6 }],
  ['a drop capital', { baseline: -24, fontSize: 45 }],
])('keeps %s on the line', (_name, options) => {
  expect(groupLines([createGlyph('a', options), createGlyph('b')])).toHaveLength(1);
});

it.each([
  ['another baseline', { baseline: -12 }],
  ['another angle', { angle: Math.PI / 4 }],
])('starts a line at %s', (_name, options) => {
  expect(groupLines([createGlyph('a'), createGlyph('b', options)])).toHaveLength(2);
});

it('gives a mark that is drawn before the first letter of a line to that line', () => {
  const glyphs = [createGlyph('a'), createGlyph('\u0300', { baseline: -11 }), createGlyph('b', { baseline: -12 })];

  expect(groupLines(glyphs).map(joinGlyphs)).toEqual(['a', '\u0300b']);
});

import { describe, expect, it } from 'vitest';
import { createGlyph, createGlyphs, joinGlyphs } from '../../../test/support/createGlyphs';
import { attachMarks, insertSpaces, sortLeftToRight, splitColumns } from './lineLayout';

const FATHA = '\u064e';

describe('sortLeftToRight', () => {
  it('orders a glyph before the neighbor that it overhangs', () => {
    const line = [createGlyph('b', { left: 7, width: 2 }), createGlyph('a', { width: 10 })];

    expect(joinGlyphs(sortLeftToRight(line))).toBe('ab');
  });
});

describe('attachMarks', () => {
  it('appends a mark to the letter beneath it', () => {
    const line = [createGlyph(FATHA, { left: 6, width: 2 }), ...createGlyphs('بر')];

    expect(attachMarks(line).map(({ text }) => text)).toEqual(['ب', `ر${FATHA}`]);
  });

  it('drops a mark on a line without letters', () => {
    expect(joinGlyphs(attachMarks([createGlyph(FATHA), createGlyph('.')]))).toBe('.');
  });
});

describe('insertSpaces', () => {
  it.each([
    ['at a gap between words', [0, 5, 13, 18], 'ab cd'],
    ['nowhere in a kerned word', [0, 5, 11, 15], 'abcd'],
    ['only between the words of a letter-spaced heading', [0, 7, 17, 24], 'ab cd'],
  ])('puts spaces %s', (_name, positions, expected) => {
    const line = positions.map((left, index) => createGlyph('abcd'.charAt(index), { left }));

    expect(insertSpaces(line).join('')).toBe(expected);
  });
});

describe('splitColumns', () => {
  it('separates an Arabic table cell from a Latin one, in drawing order', () => {
    const line = [...createGlyphs('Amen', { drawIndex: 1 }), ...createGlyphs('آمين', { left: 40 })];

    expect(splitColumns(line).map(joinGlyphs)).toEqual(['آمين', 'Amen']);
  });

  it('keeps a loosely justified line whole', () => {
    expect(splitColumns([...createGlyphs('رب'), ...createGlyphs('يا', { left: 40 })])).toHaveLength(1);
  });

  it('keeps a number that a tab sets apart on its Arabic line', () => {
    expect(splitColumns([...createGlyphs('رب'), ...createGlyphs('12', { left: 40 })])).toHaveLength(1);
  });
});

import { describe, expect, it } from 'vitest';
import { createGlyph, joinGlyphs, reverseText } from '../../../test/support/createGlyphs';
import { UNKNOWN_CHARACTER } from '../pdf/readGlyphs';
import {
  clearMismappedKashida,
  clearMismappedSpace,
  removeKashidas,
  removeOverlaidSpaces,
  restoreLigatureOrder,
} from './arabicGlyphs';

describe('restoreLigatureOrder', () => {
  it.each(['لا', 'لأ', 'الله', 'لله', 'بر', 'مح'])('restores %s after PDFium has reversed it', (ligature) => {
    expect(restoreLigatureOrder(createGlyph(reverseText(ligature))).text).toBe(ligature);
  });

  it.each(['لا', 'الله', 'ffi'])('leaves %s alone when it is already in order', (ligature) => {
    expect(restoreLigatureOrder(createGlyph(ligature)).text).toBe(ligature);
  });
});

describe('clearMismappedKashida', () => {
  it.each(['ب', UNKNOWN_CHARACTER])('clears a flat stroke that is mapped to %s', (text) => {
    expect(clearMismappedKashida(createGlyph(text, { outlineHeight: 1 })).text).toBe('');
  });

  it.each([
    ['a letter of normal height', 'ب', 4],
    ['a letter whose font is not embedded', 'ب', 0],
    ['a hyphen', '-', 1],
  ])('keeps %s', (_name, text, outlineHeight) => {
    expect(clearMismappedKashida(createGlyph(text, { outlineHeight })).text).toBe(text);
  });
});

describe('clearMismappedSpace', () => {
  it.each([
    [2, ''],
    [0, ' '],
  ])('turns a space with an outline height of %i into %j', (outlineHeight, expected) => {
    expect(clearMismappedSpace(createGlyph(' ', { outlineHeight })).text).toBe(expected);
  });
});

describe('removeOverlaidSpaces', () => {
  it('removes a space on top of a letter and keeps one beside it', () => {
    const line = [
      createGlyph('ا'),
      createGlyph(' ', { left: 5 }),
      createGlyph('ي', { left: 5 }),
      createGlyph(' ', { left: 10 }),
    ];

    expect(joinGlyphs(removeOverlaidSpaces(line))).toBe('اي ');
  });
});

describe('removeKashidas', () => {
  it.each([
    ['الكـــتـاب', 'الكتاب'],
    ['كِـتَـاب', 'كِتَاب'],
    ['٢٠ هـ', '٢٠ هـ'],
    ['قال ـ وهو', 'قال ـ وهو'],
  ])('turns %s into %s', (text, expected) => {
    expect(removeKashidas(text)).toBe(expected);
  });
});

import type { Glyph, TextRun } from '../../src/curator/pdf/readGlyphs';

const FONT_SIZE = 10;
const GLYPH_WIDTH = 5;

type GlyphOptions = Partial<Pick<Glyph, 'left' | 'baseline' | 'outlineHeight'> & TextRun & { width: number }>;

/** A glyph that is 5 points wide in a 10 point font, unless `options` say otherwise. */
export function createGlyph(text: string, options: GlyphOptions = {}): Glyph {
  const { left = 0, width = GLYPH_WIDTH, baseline = 0, outlineHeight = text === ' ' ? 0 : 7, ...run } = options;
  return {
    text,
    left,
    right: left + width,
    baseline,
    outlineCenter: left + width / 2,
    outlineHeight,
    run: { textObject: 1, drawIndex: 0, fontName: 'Arial', fontSize: FONT_SIZE, angle: 0, ...run },
  };
}

/** One glyph for each character, placed from left to right. */
export function createGlyphs(text: string, options: GlyphOptions = {}): Glyph[] {
  return Array.from(text, (character, index) =>
    createGlyph(character, { ...options, left: (options.left ?? 0) + index * GLYPH_WIDTH }),
  );
}

/** Gives the left-to-right order in which right-to-left text appears on a page. */
export function reverseText(text: string): string {
  return Array.from(text).reverse().join('');
}

export function joinGlyphs(glyphs: Glyph[]): string {
  return glyphs.map(({ text }) => text).join('');
}

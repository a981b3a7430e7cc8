import { getExtent } from '../pdf/box';
import type { Glyph } from '../pdf/readGlyphs';
import { splitBetween } from './splitBetween';

/** The code points for positional shapes and ligatures, which stand for ordinary Arabic letters. */
const ARABIC_PRESENTATION_FORM = /[\ufb50-\ufdff\ufe70-\ufefc]/;

/** Replaces the glyphs of each ActualText span with one glyph that has the span's text. */
export function mergeActualTextSpans(glyphs: Glyph[]): Glyph[] {
  const groups = splitBetween(
    glyphs,
    (previous, next) => !next.run.actualText || next.run.actualText.mark !== previous.run.actualText?.mark,
  );
  return groups.flatMap((group) => (isInVisualOrder(group) ? group : mergeGlyphs(group)));
}

/** Acrobat fills a span with the shapes of a whole phrase from left to right, which adds nothing to its glyphs. */
function isInVisualOrder(glyphs: [Glyph, ...Glyph[]]): boolean {
  return glyphs.length > 1 && ARABIC_PRESENTATION_FORM.test(glyphs[0].run.actualText?.text ?? '');
}

function mergeGlyphs(glyphs: Glyph[]): Glyph {
  // Dots and marks are drawn off the baseline, and are narrower than their letter or flatter than it.
  const base = glyphs.reduce((largest, glyph) => (getArea(glyph) > getArea(largest) ? glyph : largest));
  if (!base.run.actualText) return base;

  const onBaseline = glyphs.filter(({ baseline }) => baseline === base.baseline);
  return { ...base, ...getExtent(onBaseline), text: base.run.actualText.text.normalize('NFKC') };
}

function getArea({ left, right, outlineHeight }: Glyph): number {
  return (right - left) * outlineHeight;
}

import { getExtent } from '../pdf/box';
import type { Glyph } from '../pdf/readGlyphs';
import { splitBetween } from './splitBetween';

/** Replaces the glyphs of each ActualText span with one glyph that has the span's text. */
export function mergeActualTextSpans(glyphs: Glyph[]): Glyph[] {
  const groups = splitBetween(
    glyphs,
    (previous, next) => !next.run.actualText || next.run.actualText.mark !== previous.run.actualText?.mark,
  );
  return groups.map(mergeGlyphs);
}

function mergeGlyphs(glyphs: Glyph[]): Glyph {
  // Dots and marks are drawn off the baseline, and are narrower than their letter or flatter than it.
  const base = glyphs.reduce((largest, glyph) => (getArea(glyph) > getArea(largest) ? glyph : largest));
  if (!base.run.actualText) return base;

  const onBaseline = glyphs.filter(({ baseline }) => baseline === base.baseline);
  return { ...base, ...getExtent(onBaseline), text: base.run.actualText.text };
}

function getArea({ left, right, outlineHeight }: Glyph): number {
  return (right - left) * outlineHeight;
}

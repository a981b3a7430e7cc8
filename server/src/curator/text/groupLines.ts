import type { Glyph } from '../pdf/readGlyphs';
import { isMark } from './scripts';

/** About 6 degrees: enough for the skew of a scan's text layer, too little for a diagonal watermark. */
const MAX_ANGLE_DIFFERENCE = 0.1;
/** Height of the middle of the em square above the baseline. */
const MIDDLE_HEIGHT_EM = 0.3;

/**
 * Groups consecutively drawn glyphs that share a baseline. Following the drawing order keeps each column and table
 * cell together, which sorting the whole page from the top would not.
 */
export function groupLines(glyphs: Glyph[]): Glyph[][] {
  const lines: Glyph[][] = [];
  // A mark may be drawn before its letter, so one that is off the current line belongs to the next.
  const pendingMarks: Glyph[] = [];
  let previousBase: Glyph | undefined;

  for (const glyph of glyphs) {
    const continuesLine = previousBase !== undefined && isOnSameLine(previousBase, glyph);
    if (!isMark(glyph.text)) {
      if (!continuesLine) lines.push([]);
      lines.at(-1)?.push(...pendingMarks.splice(0), glyph);
      previousBase = glyph;
    } else if (continuesLine) lines.at(-1)?.push(glyph);
    else pendingMarks.push(glyph);
  }
  return lines;
}

/** The middle of the smaller glyph lies within the larger one, which also holds for superscripts and drop capitals. */
function isOnSameLine(first: Glyph, second: Glyph): boolean {
  const maxDistance = Math.max(first.run.fontSize, second.run.fontSize) / 2;
  return (
    Math.abs(first.run.angle - second.run.angle) < MAX_ANGLE_DIFFERENCE &&
    Math.abs(getMiddle(first) - getMiddle(second)) < maxDistance
  );
}

function getMiddle({ baseline, run }: Glyph): number {
  return baseline + MIDDLE_HEIGHT_EM * run.fontSize;
}

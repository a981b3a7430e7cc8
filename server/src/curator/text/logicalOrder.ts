import { countCharacters, LEFT_TO_RIGHT_LETTER, RIGHT_TO_LEFT_LETTER } from './scripts';

// Each glyph is reduced to a one-letter class, so that a run of glyphs can be found with a regular expression.
const GLYPH_CLASSES = [
  ['L', LEFT_TO_RIGHT_LETTER],
  ['R', RIGHT_TO_LEFT_LETTER],
  ['D', /\p{Nd}/u],
  // A separator inside a number.
  ['S', /[.,:/،٫٬]/],
  ['B', /[()[\]{}]/],
] as const;
const NEUTRAL_CLASS = 'N';

/** Left-to-right words with the numbers and bracketed text that follow them, or a number by itself. */
const LEFT_TO_RIGHT_RUN = /(?:D+(?=L))?L(?:[^RB]*(?:[LD]|B[^RB]*B))*|D+(?:SD+)*/g;
const RIGHT_TO_LEFT_RUN = /R(?:[^L]*R)?/g;

/** Turns the texts of a line's glyphs from left-to-right visual order into reading order. */
export function restoreLogicalOrder(texts: string[]): string[] {
  const classes = classifyGlyphs(texts);
  return isRightToLeftLine(classes) ? orderRightToLeft(texts) : replaceRuns(texts, RIGHT_TO_LEFT_RUN, orderRightToLeft);
}

/** The letters at both ends decide if they agree, and the majority otherwise. */
function isRightToLeftLine(classes: string): boolean {
  const letters = classes.replace(/[^RL]/g, '');
  if (letters.at(0) === letters.at(-1)) return letters.startsWith('R');
  return countCharacters(letters, /R/) >= letters.length / 2;
}

/** Reverses everything but the left-to-right runs, which are reversed twice. */
export function orderRightToLeft(texts: string[]): string[] {
  return replaceRuns(texts, LEFT_TO_RIGHT_RUN, (run) => run.toReversed()).reverse();
}

function replaceRuns(texts: string[], runPattern: RegExp, reorderRun: (run: string[]) => string[]): string[] {
  const reordered = [...texts];
  for (const { 0: run, index } of classifyGlyphs(texts).matchAll(runPattern)) {
    reordered.splice(index, run.length, ...reorderRun(texts.slice(index, index + run.length)));
  }
  return reordered;
}

function classifyGlyphs(texts: string[]): string {
  return texts.map((text) => GLYPH_CLASSES.find(([, pattern]) => pattern.test(text))?.[0] ?? NEUTRAL_CLASS).join('');
}

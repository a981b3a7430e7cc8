import { splitScriptRuns, type ScriptRun } from '@/lib/i18n/scripts';

import type { Snippet } from './createSnippet';

interface SnippetSpan extends ScriptRun {
  isHighlighted: boolean;
}

const ZERO_WIDTH_JOINER = '\u200D';

/** A final Arabic letter that connects to the next one. Alef, dal, thal, ra, zay, waw and ta marbuta do not. */
const JOINING_END_PATTERN =
  /[\u0626\u0628\u062A-\u062E\u0633-\u0647\u0649\u064A\u0678-\u0687\u069A-\u06BF\u06CC]\p{M}*$/u;
/** An initial Arabic letter that connects to the previous one: any but hamza. */
const JOINING_START_PATTERN = /^[\u0622-\u064A\u0671-\u0673\u0675-\u06D3]/;

const FINAL_LAM_PATTERN = /\u0644\p{M}*$/u;
const INITIAL_ALEF_PATTERN = /^[\u0622\u0623\u0625\u0627\u0671]\p{M}*/u;

/** Lam followed by alef is one glyph, so a match that holds half of it is extended over the other half. */
function includeLigatures({ before, match, after }: Snippet): Snippet {
  const lam = INITIAL_ALEF_PATTERN.test(match) ? (FINAL_LAM_PATTERN.exec(before)?.[0] ?? '') : '';
  const alef = FINAL_LAM_PATTERN.test(match) ? (INITIAL_ALEF_PATTERN.exec(after)?.[0] ?? '') : '';
  return {
    before: before.slice(0, before.length - lam.length),
    match: lam + match + alef,
    after: after.slice(alef.length),
  };
}

function getJoiner(precedingText: string, followingText: string): string {
  return JOINING_END_PATTERN.test(precedingText) && JOINING_START_PATTERN.test(followingText) ? ZERO_WIDTH_JOINER : '';
}

/** Android shapes each nested `Text` on its own, so both sides of a split word need a joiner to keep their forms. */
function insertJoiners({ before, match, after }: Snippet): Snippet {
  const startJoiner = getJoiner(before, match);
  const endJoiner = getJoiner(match, after);
  return { before: before + startJoiner, match: startJoiner + match + endJoiner, after: endJoiner + after };
}

/** Splits `snippet` into spans of one font and one color, with Arabic letters joined across the highlight's edges. */
export function splitSnippetSpans(snippet: Snippet): SnippetSpan[] {
  const { before, match, after } = insertJoiners(includeLigatures(snippet));
  const spans: SnippetSpan[] = [];
  let runOffset = 0;

  // Scripts are resolved on the whole text, so that a joiner keeps the font of the letter next to it.
  for (const { script, text } of splitScriptRuns(before + match + after)) {
    const start = Math.max(0, before.length - runOffset);
    const end = Math.max(0, before.length + match.length - runOffset);
    spans.push(
      { script, text: text.slice(0, start), isHighlighted: false },
      { script, text: text.slice(start, end), isHighlighted: true },
      { script, text: text.slice(end), isHighlighted: false },
    );
    runOffset += text.length;
  }
  return spans.filter(({ text }) => text !== '');
}

import { foldQuery, foldText } from './foldText';

/** UTF-16 offsets into a text; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

const LEADING_MARKS_PATTERN = /^\p{M}*/u;

/**
 * Returns the range in `text` of the first occurrence of `query`, compared after folding, or null.
 * The range includes the combining marks of its last letter.
 */
export function findMatch(text: string, query: string): TextRange | null {
  const foldedQuery = foldQuery(query);
  if (foldedQuery === null) return null;
  const sourceOffsets: number[] = [];
  const matchIndex = foldText(text, sourceOffsets).indexOf(foldedQuery);
  const start = sourceOffsets[matchIndex];
  const lastOffset = sourceOffsets[matchIndex + foldedQuery.length - 1];
  if (start === undefined || lastOffset === undefined) return null;
  const remainingText = text.slice(lastOffset + 1).replace(LEADING_MARKS_PATTERN, '');
  return { start, end: text.length - remainingText.length };
}

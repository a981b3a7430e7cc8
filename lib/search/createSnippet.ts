import { forceTextDirection, getTextDirection } from '@/lib/i18n/bidi';

import { findMatch } from './findMatch';

/** An excerpt of a page, on one line, split at the edges of the match. */
export interface Snippet {
  before: string;
  match: string;
  after: string;
}

/** Together about two lines on a phone. Context is counted in words, since tashkeel doubles the length of a text. */
const LEADING_WORD_COUNT = 6;
const TRAILING_WORD_COUNT = 9;

/** Bounds the context of a text that is written without spaces. */
const MAX_CONTEXT_LENGTH = 140;

/** Bidi embeddings, overrides and isolates, whose other end may lie outside the excerpt. */
const BIDI_SCOPE_PATTERN = /[\u202A-\u202E\u2066-\u2069]/g;

const ELLIPSIS = '…';
/** The row of dots between a title and its page number in a table of contents. */
const DOT_LEADER_PATTERN = /(?:[.…] ?){4,}/g;

function flattenText(text: string): string {
  return text.replace(BIDI_SCOPE_PATTERN, '').replace(/\s+/g, ' ').replace(DOT_LEADER_PATTERN, `${ELLIPSIS} `);
}

function getLeadingContext(text: string): string {
  const flatText = flattenText(text).trimStart();
  const context = flatText.slice(-MAX_CONTEXT_LENGTH).split(' ').slice(-LEADING_WORD_COUNT).join(' ');
  return context === flatText ? context : ELLIPSIS + context;
}

function getTrailingContext(text: string): string {
  const flatText = flattenText(text).trimEnd();
  const context = flatText.slice(0, MAX_CONTEXT_LENGTH).split(' ', TRAILING_WORD_COUNT).join(' ');
  return context === flatText ? context : context.replace(/[ .,;:،؛]+$/, '') + ELLIPSIS;
}

/** Returns the excerpt around the first match of `query`, or the start of `pageText` if there is none. */
export function createSnippet(pageText: string, query: string): Snippet {
  const { start, end } = findMatch(pageText, query) ?? { start: 0, end: 0 };
  const before = getLeadingContext(pageText.slice(0, start));
  const match = flattenText(pageText.slice(start, end));
  // On a bilingual page, the match decides the direction of the excerpt.
  const direction = getTextDirection(match);
  return {
    before: direction ? forceTextDirection(before, direction) : before,
    match,
    after: getTrailingContext(pageText.slice(end)),
  };
}

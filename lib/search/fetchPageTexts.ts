import { HttpStatusError, readJsonBody, RequestTimeoutError, type HttpClient } from '@/lib/api/httpClient';
import type { components } from '@/lib/api/schema.generated';
import type { Book } from '@/lib/catalog/book';

import { fetchTextInRanges } from './fetchTextInRanges';
import { MAX_PAGE } from './pageKeys';

export type PageText = components['schemas']['PageText'];

/** About 50 printed pages. A page is folded without yielding, so its length has to be bounded. */
export const MAX_PAGE_TEXT_LENGTH = 100_000;

/** The text file of one book is missing, truncated or malformed. Other books are not affected. */
export class TextFileError extends Error {}

/** Checked without yup, which would block the JavaScript thread on a book of several hundred pages. */
function isPageText(value: unknown, lastPage: number): value is PageText {
  if (typeof value !== 'object' || value === null || !('page' in value) || !('text' in value)) return false;
  const { page, text } = value;
  const isPageValid = typeof page === 'number' && Number.isInteger(page) && page >= 1 && page <= lastPage;
  return isPageValid && typeof text === 'string' && text.length <= MAX_PAGE_TEXT_LENGTH;
}

function parsePageTexts(body: unknown, pageCount: number): PageText[] {
  const lastPage = Math.min(pageCount, MAX_PAGE);
  if (!Array.isArray(body) || !body.every((value) => isPageText(value, lastPage))) {
    throw new Error(`Expected an array of {page: 1..${lastPage}, text: at most ${MAX_PAGE_TEXT_LENGTH} characters}`);
  }
  if (new Set(body.map(({ page }) => page)).size < body.length) throw new Error('Expected each page at most once');
  return body;
}

async function readPageTexts({ textPath, pageCount }: Book, readBody: () => unknown): Promise<PageText[]> {
  try {
    return parsePageTexts(await readBody(), pageCount);
  } catch (error) {
    throw new TextFileError(`Text file ${textPath} is missing, truncated or malformed`, { cause: error });
  }
}

/**
 * Downloads and validates the text file of `book`. Throws `TextFileError` if the file itself is at fault.
 * Only the whole file is served compressed, so ranges are used only if that request times out.
 */
export async function fetchPageTexts(httpClient: HttpClient, book: Book, signal: AbortSignal): Promise<PageText[]> {
  const { textPath } = book;
  try {
    return await httpClient.sendRequest(textPath, { signal }, (response) => {
      if (response.status >= 500) throw new HttpStatusError(response.status, textPath);
      return readPageTexts(book, () => readJsonBody(response, textPath));
    });
  } catch (error) {
    if (!(error instanceof RequestTimeoutError)) throw error;
    const json = await fetchTextInRanges(httpClient, textPath, signal);
    return readPageTexts(book, () => JSON.parse(json));
  }
}

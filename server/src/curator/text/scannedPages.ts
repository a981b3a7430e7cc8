import type { PdfPage } from '../pdf/document';
import { countPathSegments, measureImageCoverage } from '../pdf/pageGraphics';

/** A scan can carry a stamp, such as a web address, as real text. Body text is longer than this. */
export const MIN_BODY_LETTER_COUNT = 100;
/** A scan of a small book placed on an A4 sheet covers about this much of it. */
const MIN_IMAGE_COVERAGE = 0.4;
/** About a paragraph of letters that were converted to outlines for printing. */
const MIN_OUTLINE_SEGMENT_COUNT = 5000;
/** Two pages can share a line by chance. */
const MIN_STAMP_PAGE_COUNT = 3;

/** Whether the page shows its body text as an image or as outlines. `letterCount` is that of its text layer. */
export function isScannedPage(page: PdfPage, letterCount: number): boolean {
  if (letterCount >= MIN_BODY_LETTER_COUNT) return false;
  if (measureImageCoverage(page) >= MIN_IMAGE_COVERAGE) return true;
  return letterCount === 0 && countPathSegments(page) >= MIN_OUTLINE_SEGMENT_COUNT;
}

/** Removes the lines that most scanned pages share, so that a stamp does not make a book searchable. */
export function removeStamps<Page extends { text: string; isScanned: boolean }>(pages: Page[]): Page[] {
  const scannedPages = pages.filter(({ isScanned }) => isScanned);
  const pageCounts = new Map<string, number>();
  for (const { text } of scannedPages) {
    for (const line of new Set(text.split('\n'))) pageCounts.set(line, (pageCounts.get(line) ?? 0) + 1);
  }

  const minPageCount = Math.max(MIN_STAMP_PAGE_COUNT, scannedPages.length / 2);
  const isBodyLine = (line: string) => (pageCounts.get(line) ?? 0) < minPageCount;
  return pages.map((page) => ({ ...page, text: page.text.split('\n').filter(isBodyLine).join('\n') }));
}

import { createLocale } from '@/lib/i18n/createLocale';

import { dragAcross, expectCurrentPage, getRenderedPage, getScrubber } from './steps/reader';
import { expect, test } from './support/fixtures';

/** `start` and `end` are the sides of the first and the last page, as fractions of a width from the left. */
const BOOKS = [
  { bookId: 'coptic-calendar', pageCount: 114, start: 0.02, end: 0.98 },
  { bookId: 'desert-fathers-ar', pageCount: 44, start: 0.98, end: 0.02 },
];

for (const uiLanguage of ['en', 'ar'] as const) {
  for (const { bookId, pageCount, start, end } of BOOKS) {
    test.describe(`${bookId} with the interface in "${uiLanguage}"`, () => {
      const { t } = createLocale(uiLanguage).i18n;

      test.beforeEach(async ({ device, page }) => {
        await device.launchApp({ path: `/reader/${bookId}?page=37`, settings: { uiLanguage } });
        await expectCurrentPage(page, 37, t);
      });

      test("a swipe toward the book's start shows the next page", async ({ page }) => {
        await dragAcross(getRenderedPage(page, 37), end, start);

        await expectCurrentPage(page, 38, t);
      });

      test("the scrubber reaches the last page at the book's end", async ({ page }) => {
        await dragAcross(getScrubber(page, t), 0.5, end);

        await expectCurrentPage(page, pageCount, t);
      });

      test("the next thumbnail lies toward the book's end", async ({ page }) => {
        const getThumbnail = (pageNumber) => page.getByRole('button', { name: t('page', { page: pageNumber }) });

        await page.getByRole('button', { name: t('reader:pages') }).click();

        await expect(getThumbnail(37)).toBeInViewport();
        const [current, next] = [await getThumbnail(37).boundingBox(), await getThumbnail(38).boundingBox()];
        expect(Math.sign(next.x - current.x)).toBe(Math.sign(end - start));
      });
    });
  }
}

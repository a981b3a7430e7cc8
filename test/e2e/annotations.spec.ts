import { readFile } from 'node:fs/promises';

import { addNote, openNotesSegment } from './steps/annotations';
import { dragAcross, expectCurrentPage, goToPage } from './steps/reader';
import { expect, test } from './support/fixtures';

const EMPTY_FAVORITES_TEXT = 'Tap the heart on a book to keep it here';

test('acceptance 6: toggling a bookmarked page deletes only that bookmark', async ({ device, page }) => {
  await device.launchApp({ path: '/reader/coptic-calendar' });
  for (const pageNumber of [5, 12]) {
    await goToPage(page, pageNumber);
    await page.getByRole('button', { name: 'Bookmark this page' }).click();
  }

  await goToPage(page, 5);
  await page.getByRole('button', { name: 'Remove bookmark' }).click();
  await page.getByRole('button', { name: 'Bookmarks', exact: true }).click();

  await expect(page.getByRole('dialog').getByText(/^Page \d+$/)).toHaveText(['Page 12']);
});

test('acceptance 7: a favorite appears in My Books until it is swiped away', async ({ device, page }) => {
  await device.launchApp({ path: '/my-books' });
  await expect(page.getByText(EMPTY_FAVORITES_TEXT)).toBeVisible();
  await page.getByRole('button', { name: 'Browse the library' }).click();
  await page.getByRole('button', { name: 'The Coptic Year' }).click();

  await page.getByRole('button', { name: 'Add to Favorites' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'My Books' }).click();
  const favorite = page.getByRole('button', { name: /^The Coptic Year/ });
  await expect(favorite).toBeVisible();

  await dragAcross(favorite, 0.9, 0.3);
  await page.getByText('Remove', { exact: true }).click();
  await expect(page.getByText(EMPTY_FAVORITES_TEXT)).toBeVisible();
});

test('a note in My Books opens its page after a relaunch', async ({ device, page }) => {
  await device.launchApp({ path: '/reader/coptic-calendar?page=37' });
  await addNote(page, 'For the Sunday lesson');
  await goToPage(page, 2);
  await device.relaunchApp();

  await openNotesSegment(page);
  await page.getByRole('button', { name: 'For the Sunday lesson' }).click();

  await expectCurrentPage(page, 37);
});

test('notes are shared as a text file with title, author and page', async ({ device, page }) => {
  await device.launchApp({ path: '/reader/coptic-calendar?page=37' });
  await addNote(page, 'لدرس يوم الأحد');
  await device.relaunchApp('/my-books?segment=notes');

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share notes on The Coptic Year' }).click();

  const text = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(text).toBe('The Coptic Year, Day by Day\nPijom Sample Press\n\nNote on page 37\nلدرس يوم الأحد\n');
});

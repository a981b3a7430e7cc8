import type { Locator, Page } from '@playwright/test';

import type { Book } from '@/lib/catalog/book';
import { stripIsolates } from '@/test/support/stripIsolates';

import { checkFacetOption, closeFacetSheet } from './steps/catalog';
import { expect, test } from './support/fixtures';
import { translateToEnglish as t } from './support/translateToEnglish';

async function fetchManifestBooks(serverUrl: string): Promise<Book[]> {
  const response = await fetch(`${serverUrl}/v1/catalog`);
  return (await response.json()).books;
}

const getLabel = ({ title, author }: Book) => `${title}, ${author}`;

const getTiles = (page: Page, container: Page | Locator = page) =>
  container.getByRole('button').filter({ has: page.locator('img') });

async function getLabels(tiles: Locator) {
  const labels = await tiles.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
  return labels.map(stripIsolates);
}

async function expectListedBooks(page: Page, books: Book[]) {
  await expect.poll(async () => (await getLabels(getTiles(page))).sort()).toEqual(books.map(getLabel).sort());
}

test('acceptance 1: a fresh install that is offline asks to connect once', async ({ device, page }) => {
  await device.launchApp({ connection: 'offline' });

  await expect(page.getByRole('heading', { name: 'Connect once to load the library' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('acceptance 2: the first load sorts Newly Added by date and lists every book', async ({ device, page }) => {
  const books = await fetchManifestBooks(device.serverUrl);
  books.sort((first, second) => Date.parse(second.addedAt) - Date.parse(first.addedAt));

  await device.launchApp();

  const newlyAddedTiles = getTiles(page, page.getByRole('region', { name: 'Newly Added' }));
  await expect.poll(() => getLabels(newlyAddedTiles)).toEqual(books.map(getLabel));

  await page.getByRole('tab', { name: 'Library' }).click();

  await expect(page.getByText(`${books.length} books`)).toBeVisible();
  await expectListedBooks(page, books);
});

test('acceptance 3: language and author combine, and clearing them restores the list', async ({ device, page }) => {
  const books = await fetchManifestBooks(device.serverUrl);
  await device.launchApp({ path: '/library' });

  await checkFacetOption(page, t, 'language', 'Arabic');
  await closeFacetSheet(page);
  await checkFacetOption(page, t, 'author', 'Pijom Sample Press');
  await closeFacetSheet(page);

  await expect(page.getByText('2 books')).toBeVisible();
  await expectListedBooks(
    page,
    books.filter(({ language, author }) => language === 'ar' && author === 'Pijom Sample Press'),
  );

  await page.getByRole('button', { name: 'Clear filters' }).click();

  await expectListedBooks(page, books);
});

test.describe('with 5,000 books', () => {
  test.beforeEach(async ({ device, faultServer }) => {
    for (let index = 0; index < 5000; index++) {
      const id = String(index).padStart(4, '0');
      faultServer.publishBook({ id, author: `Author ${id}`, pageTexts: [''] });
    }
    await device.launchApp({ serverUrl: faultServer.url, path: '/library' });
  });

  test('the grid keeps fewer than 100 tiles mounted after scrolling past 200', async ({ page, faultServer }) => {
    await page.getByText(`${faultServer.books.length} books`).hover();

    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      await expect(page.getByRole('button', { name: /^Book 0[2-9]/ }).first()).toBeAttached({ timeout: 100 });
    }).toPass({ intervals: [100] });

    expect(await getTiles(page).count()).toBeLessThan(100);
  });

  test('the author sheet keeps fewer than 300 rows mounted', async ({ page }) => {
    await checkFacetOption(page, t, 'author', 'Author 0060');

    expect(await page.getByRole('checkbox').count()).toBeLessThan(300);
  });
});

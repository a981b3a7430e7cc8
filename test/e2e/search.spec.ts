import { downloadCurrentBook } from './steps/downloads';
import { expectCurrentPage } from './steps/reader';
import { getHit, waitForSampleIndex } from './steps/search';
import { expect, test } from './support/fixtures';
import { translateToEnglish as t } from './support/translateToEnglish';

test('acceptance 8: a hit opens the Reader at its page', async ({ device, page }) => {
  await device.launchApp({ path: '/search' });

  await page.getByRole('searchbox').fill('nilometer');
  await getHit(page, t, 88).click();

  await expectCurrentPage(page, 88);
});

test('acceptance 8: a hit opens its page offline after only a download', async ({ device, page }) => {
  await device.launchApp({ path: '/book/coptic-calendar', connection: 'cellular' });
  const textRequest = page.waitForEvent('requestfinished', (request) => request.url().endsWith('.json'));
  await downloadCurrentBook(page);
  await textRequest;
  await device.updateDevice({ connection: 'offline' });
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(page.getByText('Searching 1 of 16 books.')).toBeVisible();
  await page.getByRole('searchbox').fill('nilometer');
  await getHit(page, t, 88).click();

  await expectCurrentPage(page, 88);
});

test('Back returns to the same results and scroll position', async ({ device, page }) => {
  await device.launchApp({ path: '/search' });
  await waitForSampleIndex(page, t);
  await page.getByRole('searchbox').fill('the');
  await page.getByRole('button', { name: 'Show the first 20' }).first().click();
  const hit = getHit(page, t, 15);
  await hit.scrollIntoViewIfNeeded();
  await expect(page.getByText(/^Showing \d+ of/)).not.toBeInViewport();
  const expectedBounds = await hit.boundingBox();
  await hit.click();
  await expectCurrentPage(page, 15);

  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('searchbox')).toHaveValue('the');
  await expect.poll(() => hit.boundingBox()).toEqual(expectedBounds);
});

test('the index survives a relaunch without a connection', async ({ device, page }) => {
  await device.launchApp({ path: '/search' });
  await waitForSampleIndex(page, t);
  await device.updateDevice({ connection: 'offline' });

  await device.relaunchApp('/search');
  await page.getByRole('searchbox').fill('تواضع');

  await expect(page.getByText('Searching 16 of 16 books.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'من أقوال آباء البرية' })).toBeVisible();
});

test('a query sends no request that contains it', async ({ device, page }) => {
  await device.launchApp({ path: '/search' });

  await page.getByRole('searchbox').fill('nilometer');
  await expect(getHit(page, t, 88)).toBeVisible();

  expect(device.requestUrls.filter((url) => url.includes('nilometer'))).toEqual([]);
});

test('the Reader searches a book that was not indexed before', async ({ device, page }) => {
  await device.launchApp({ path: '/reader/coptic-calendar', connection: 'cellular' });

  await page.getByRole('button', { name: t('reader:searchInBook') }).click();
  await page.getByRole('searchbox').fill('nilometer');
  await getHit(page, t, 88).click();

  await expectCurrentPage(page, 88);
});

test('the Coptic letter panel types a query at 320 dp', async ({ device, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await device.launchApp({ path: '/search' });

  await page.getByRole('button', { name: 'Coptic letters' }).click();
  for (const letter of 'ⲡⲉⲛⲓⲱⲧ') await page.getByRole('button', { name: letter, exact: true }).click();

  await expect(page.getByRole('searchbox')).toHaveValue('ⲡⲉⲛⲓⲱⲧ');
  await expect(page.getByRole('button', { name: /^Ⲡⲓϫⲱⲙ/ })).toBeInViewport();
});
